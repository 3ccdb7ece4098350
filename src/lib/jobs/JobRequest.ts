import type { DirectoryLocation, FileItem } from '@/lib/files/FileItem';
import type { TrashEntry } from '@/lib/trash/TrashEntry';

export const CONFLICT_POLICIES = ['skip', 'overwrite', 'keepBoth'] as const;

export type ConflictPolicy = (typeof CONFLICT_POLICIES)[number];

export interface TransferRequest {
  op: 'copy' | 'move';
  /** All on one volume. */
  sources: FileItem[];
  destination: DirectoryLocation;
  conflictPolicy: ConflictPolicy;
  /** When set, each source keeps its path relative to this directory, and missing parents are created. */
  sourceRootPath?: string;
  /** Leaves out the older versions found inside a source directory. */
  excludesOlderVersions?: boolean;
}

export interface DeleteRequest {
  op: 'delete';
  sources: FileItem[];
  /** False moves the sources to the trash, and never falls back to a permanent delete. */
  isPermanent: boolean;
}

export interface RestoreRequest {
  op: 'restore';
  /** All on one volume. */
  entries: TrashEntry[];
}

export interface RenameRequest {
  op: 'rename';
  /** All in one directory. Chains, swaps and case-only changes are allowed. */
  renames: { item: FileItem; newName: string }[];
}

export interface ZipRequest {
  op: 'zip';
  sources: FileItem[];
  destination: DirectoryLocation;
  archiveName: string;
}

export interface ExtractRequest {
  op: 'extract';
  archive: FileItem;
  destination: DirectoryLocation;
  /** The new directory, inside `destination`, that receives the entries. */
  directoryName: string;
}

/** What the user asked for. It is written to the journal, so it never holds a password. */
export type JobRequest =
  TransferRequest | DeleteRequest | RestoreRequest | RenameRequest | ZipRequest | ExtractRequest;

/** Held in memory only. */
export interface JobSecrets {
  password?: string;
}
