import type { FileItem } from '@/lib/files/FileItem';
import { createUniqueName, type NameRules, sanitizeName } from '@/lib/files/names';
import { joinPath, ROOT_PATH } from '@/lib/files/paths';

import type { ArchiveEntry } from './ArchiveEntry';
import { resolveSafeSegments } from './entrySafety';
import { HardLinkTargets } from './HardLinkTargets';

export const ARCHIVE_NAME_RULES: NameRules = { isCaseSensitive: true, hasFatRestrictions: false };

export interface IndexNode {
  item: FileItem;
  /** For a file, the entry that holds its content. */
  entryIndex?: number;
  /** For a directory. */
  children?: FileItem[];
}

type ItemDetails = Pick<FileItem, 'isDir' | 'size' | 'modifiedAt'>;

const DIRECTORY_DETAILS: ItemDetails = { isDir: true, size: 0, modifiedAt: null };

/** The directory tree of a browsed archive. It leaves out unsafe entries, symlinks and special files. */
export class ArchiveIndex {
  private readonly root: IndexNode;
  private readonly nodesByPath = new Map<string, IndexNode>();
  /** Keyed by the name in the archive, which differs from the item's name when a file had taken it. */
  private readonly directoriesByStoredPath = new Map<string, IndexNode>();
  private readonly hardLinkTargets = new HardLinkTargets<ArchiveEntry>();

  constructor(volumeId: string) {
    this.root = { item: { volumeId, path: ROOT_PATH, name: '', ...DIRECTORY_DETAILS }, children: [] };
    this.nodesByPath.set(ROOT_PATH, this.root);
  }

  findNode(path: string): IndexNode | undefined {
    return this.nodesByPath.get(path);
  }

  addEntry(entry: ArchiveEntry): void {
    const segments = resolveSafeSegments(entry);
    if (segments === null) return;
    if (entry.type === 'directory') {
      this.ensureDirectory(segments).item.modifiedAt = entry.modifiedAt;
      return;
    }

    const contentEntry = entry.type === 'hardLink' ? this.hardLinkTargets.find(entry) : entry;
    if (contentEntry?.type !== 'file') return;
    this.hardLinkTargets.add(segments, contentEntry);
    const details = { isDir: false, size: contentEntry.size, modifiedAt: entry.modifiedAt };
    const node = this.addChild(this.ensureDirectory(segments.slice(0, -1)), segments.at(-1) ?? '', details);
    node.entryIndex = contentEntry.index;
  }

  private ensureDirectory(segments: string[]): IndexNode {
    let directory = this.root;
    for (const segment of segments) {
      const storedPath = joinPath(directory.item.path, segment);
      directory =
        this.directoriesByStoredPath.get(storedPath) ?? this.addChild(directory, segment, DIRECTORY_DETAILS);
      this.directoriesByStoredPath.set(storedPath, directory);
    }
    return directory;
  }

  /** Applies "keep both", so that every entry stays reachable. */
  private addChild(parent: IndexNode, storedName: string, details: ItemDetails): IndexNode {
    const { volumeId, path: parentPath } = parent.item;
    const legalName = sanitizeName(storedName, details.isDir, ARCHIVE_NAME_RULES);
    const name = createUniqueName(legalName, details.isDir, (candidateName) =>
      this.nodesByPath.has(joinPath(parentPath, candidateName)),
    );
    const item = { volumeId, path: joinPath(parentPath, name), name, ...details };
    const node = details.isDir ? { item, children: [] } : { item };
    this.nodesByPath.set(item.path, node);
    parent.children?.push(item);
    return node;
  }
}
