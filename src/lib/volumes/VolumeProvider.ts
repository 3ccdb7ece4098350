import type { FileItem, ItemReference } from '@/lib/files/FileItem';
import type { NameRules } from '@/lib/files/names';

export interface VolumeTraits extends NameRules {
  /** `write` publishes the whole file or nothing, so a job needs no temporary name. */
  hasAtomicWrite: boolean;
  requiresNetwork: boolean;
  /** How many calls generic code should keep in flight. */
  maxConcurrency: number;
}

export interface CallOptions {
  /** An aborted call rejects with `signal.reason`. */
  signal?: AbortSignal;
  /** The user is waiting for this call, so it goes ahead of queued transfer requests. */
  isInteractive?: boolean;
}

/** `start` is inclusive and `end` is exclusive. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface ReadOptions extends CallOptions {
  range?: ByteRange;
}

export interface FileContent {
  /** Iterated at most once. A provider that reads `localUri` instead never starts it. */
  chunks: AsyncIterable<Uint8Array>;
  /** Null when the size is known only at the end, as for a new zip. */
  size: number | null;
  /** The same bytes as a file on the device, for a provider that can transfer them natively. */
  localUri?: string;
}

export interface WriteOptions extends CallOptions {
  /** Receives the total written so far. It goes back down when a whole file is retried. */
  onProgress?: (writtenByteCount: number) => void;
  /**
   * Makes an atomic write reject with `alreadyExists` instead of replacing a file, where the server can check
   * that. The file can be this call's own, stored by an attempt whose response was lost.
   */
  isExclusive?: boolean;
  /**
   * Runs one repeatable request of a longer write. A job passes a function that waits out a connectivity
   * error and calls `sendRequest` again, so that finished parts are not sent twice.
   */
  runResumable?: <Result>(sendRequest: () => Promise<Result>) => Promise<Result>;
}

export interface WriteResult {
  /** The `remoteId` under which `list` and `stat` report the new item. */
  remoteId?: string;
}

export interface VolumeUsage {
  freeBytes: number;
  totalBytes: number;
}

/**
 * One storage location. Every failure is a `VolumeError`. Optional methods are capabilities: generic code
 * tests for them, never for a volume's kind. `test/contract` checks each rule below on every provider.
 */
export interface VolumeProvider {
  readonly volumeId: string;
  readonly traits: VolumeTraits;

  /** Resolves when the root is reachable and readable. */
  test(options?: CallOptions): Promise<void>;

  /**
   * The children of a directory, hidden ones included, in no order except that the versions of one path come
   * newest first. Rejects with `notFound` when `path` is not a directory. An unreadable directory is an
   * error, never an empty list.
   */
  list(path: string, options?: CallOptions): Promise<FileItem[]>;

  /** Null when the item does not exist. Without `remoteId`, describes the latest version. */
  stat(reference: ItemReference, options?: CallOptions): Promise<FileItem | null>;

  /**
   * Yields bounded chunks, which the consumer may keep. Rejects with `sourceChanged` rather than mix the
   * contents of two revisions.
   */
  read(item: FileItem, options?: ReadOptions): AsyncIterable<Uint8Array>;

  /**
   * Creates a file in an existing directory. Rejects with `sizeMismatch` when the chunks do not add up to
   * `content.size`. With `hasAtomicWrite`, a file at `path` is replaced. Without it, the caller must pass an
   * unused `path`, and deletes the partial file that a failure can leave.
   */
  write(path: string, content: FileContent, options?: WriteOptions): Promise<WriteResult>;

  /**
   * Deletes one file (one version, in a bucket), or a directory that is known to be empty, else rejects with
   * `notEmpty`. Resolves when the item does not exist.
   */
  delete(item: FileItem, options?: CallOptions): Promise<void>;

  /**
   * Moves an item to `newPath`, whose parent exists. Never replaces: rejects with `alreadyExists`, which
   * includes a case-only change on a case-insensitive volume. Rejects with `unsupported`, having changed
   * nothing, when the volume cannot do it in one call (a directory in a bucket, another parent on SAF).
   */
  rename(item: FileItem, newPath: string, options?: CallOptions): Promise<WriteResult>;

  /**
   * Creates one directory in an existing parent. The caller checks that the name is unused: on a taken name
   * it rejects with `alreadyExists` or, where the server does not tell, resolves having removed nothing.
   */
  createDirectory(path: string, options?: CallOptions): Promise<void>;

  /** Renames a file over the file at `targetPath` atomically: a failure leaves both as they were. */
  replace?(item: FileItem, targetPath: string, options?: CallOptions): Promise<WriteResult>;

  /** Copies a file within the volume without passing its bytes through the app. Follows the rules of `write`. */
  copy?(item: FileItem, newPath: string, options?: WriteOptions): Promise<WriteResult>;

  /** Deletes a directory with everything below it, listed or not. Only for a delete that the user confirmed. */
  deleteRecursively?(item: FileItem, options?: CallOptions): Promise<void>;

  /** Everything below `path`, in pages. A directory comes before its children, and comes once. */
  listRecursively?(path: string, options?: CallOptions): AsyncIterable<FileItem[]>;

  /** Discards the server-side parts of writes to exactly `path` that never ended, as after process death. */
  abortIncompleteWrites?(path: string, options?: CallOptions): Promise<void>;

  /** True only when it is certain that a `write` to a taken path keeps the old content as an older version. */
  isVersioningEnabled?(options?: CallOptions): Promise<boolean>;

  getUsage?(): Promise<VolumeUsage>;

  setModifiedAt?(path: string, modifiedAt: number): Promise<void>;

  /** A URI through which native code reads the file: thumbnails, open-with and native uploads. */
  getLocalUri?(path: string): string;

  /** Lower-case hex, computed natively. */
  computeSha256?(item: FileItem, options?: CallOptions): Promise<string>;

  /** Tells the system's media index that these paths were created or removed. */
  scanMedia?(paths: string[]): Promise<void>;
}

/** Throws `volumeUnavailable` for a removed card or connection. */
export type ProviderResolver = (volumeId: string) => VolumeProvider;
