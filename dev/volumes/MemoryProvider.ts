import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import type { FileItem, ItemReference } from '@/lib/files/FileItem';
import { findNameViolation, getComparisonKey } from '@/lib/files/names';
import { getBaseName, getParentPath, isSameOrDescendantPath, joinPath, splitPath } from '@/lib/files/paths';
import { concatenateChunks } from '@/lib/volumes/chunks';
import { VolumeError } from '@/lib/volumes/VolumeError';
import type {
  CallOptions,
  FileContent,
  ReadOptions,
  VolumeProvider,
  VolumeTraits,
  WriteOptions,
  WriteResult,
} from '@/lib/volumes/VolumeProvider';

import { receiveChunks, sliceIntoChunks } from './memoryContent';

interface FileNode {
  name: string;
  modifiedAt: number;
  bytes: Uint8Array<ArrayBuffer>;
}

interface DirectoryNode {
  name: string;
  modifiedAt: number;
  /** Keyed by `getComparisonKey` of the child's name. */
  children: Map<string, FileNode | DirectoryNode>;
}

/** The traits of Android's shared storage. */
const DEFAULT_TRAITS: VolumeTraits = {
  isCaseSensitive: false,
  hasFatRestrictions: true,
  hasAtomicWrite: false,
  requiresNetwork: false,
  maxConcurrency: 4,
};

/** A volume held in memory. As on a disk, a failed write leaves a partial file. */
export class MemoryProvider implements VolumeProvider {
  readonly volumeId: string;
  readonly traits: VolumeTraits;
  private readonly root: DirectoryNode = { name: '', modifiedAt: Date.now(), children: new Map() };

  constructor(volumeId: string, traits: Partial<VolumeTraits> = {}) {
    this.volumeId = volumeId;
    this.traits = { ...DEFAULT_TRAITS, ...traits };
  }

  async test(options?: CallOptions): Promise<void> {
    options?.signal?.throwIfAborted();
  }

  async list(path: string, options?: CallOptions): Promise<FileItem[]> {
    options?.signal?.throwIfAborted();
    return Array.from(this.getDirectory(path).children.values(), (node) => this.createItem(path, node));
  }

  async stat({ path }: ItemReference, options?: CallOptions): Promise<FileItem | null> {
    options?.signal?.throwIfAborted();
    const node = this.findNode(path);
    return node ? this.createItem(getParentPath(path), node) : null;
  }

  async *read(item: FileItem, options: ReadOptions = {}): AsyncGenerator<Uint8Array> {
    yield* sliceIntoChunks(this.getBytes(item.path), options);
  }

  async write(path: string, content: FileContent, options: WriteOptions = {}): Promise<WriteResult> {
    options.signal?.throwIfAborted();
    const file: FileNode = { name: getBaseName(path), modifiedAt: Date.now(), bytes: new Uint8Array() };
    this.addNode(path, file);

    const chunks: Uint8Array[] = [];
    try {
      for await (const chunk of receiveChunks(path, content, options)) chunks.push(chunk);
    } finally {
      file.bytes = concatenateChunks(chunks);
    }
    return {};
  }

  async delete({ path }: FileItem, options?: CallOptions): Promise<void> {
    options?.signal?.throwIfAborted();
    const node = this.findNode(path);
    if (!node) return;
    if ('children' in node && node.children.size > 0) {
      throw new VolumeError('notEmpty', `Directory path=${path} has ${node.children.size} children`);
    }
    this.removeNode(path);
  }

  async rename({ path }: FileItem, newPath: string, options?: CallOptions): Promise<WriteResult> {
    options?.signal?.throwIfAborted();
    const node = this.findNode(path);
    if (!node) throw new VolumeError('notFound', `No item at path=${path}`);
    if (isSameOrDescendantPath(this.getKey(getParentPath(newPath)), this.getKey(path))) {
      throw new VolumeError('io', `newPath=${newPath} lies inside path=${path}`);
    }
    this.addNode(newPath, { ...node, name: getBaseName(newPath) });
    this.removeNode(path);
    return {};
  }

  async createDirectory(path: string, options?: CallOptions): Promise<void> {
    options?.signal?.throwIfAborted();
    this.addNode(path, { name: getBaseName(path), modifiedAt: Date.now(), children: new Map() });
  }

  async setModifiedAt(path: string, modifiedAt: number): Promise<void> {
    const node = this.findNode(path);
    if (!node) throw new VolumeError('notFound', `No item at path=${path}`);
    node.modifiedAt = modifiedAt;
  }

  async computeSha256({ path }: FileItem, options?: CallOptions): Promise<string> {
    options?.signal?.throwIfAborted();
    return bytesToHex(sha256(this.getBytes(path)));
  }

  /** The stored array itself. Its identity changes whenever the file is written. */
  getBytes(path: string): Uint8Array<ArrayBuffer> {
    const node = this.findNode(path);
    if (!node || !('bytes' in node)) throw new VolumeError('notFound', `No file at path=${path}`);
    return node.bytes;
  }

  private createItem(parentPath: string, node: FileNode | DirectoryNode): FileItem {
    return {
      volumeId: this.volumeId,
      path: joinPath(parentPath, node.name),
      name: node.name,
      isDir: 'children' in node,
      size: 'bytes' in node ? node.bytes.length : 0,
      modifiedAt: node.modifiedAt,
    };
  }

  private getKey(nameOrPath: string): string {
    return getComparisonKey(nameOrPath, this.traits);
  }

  private findNode(path: string): FileNode | DirectoryNode | undefined {
    let node: FileNode | DirectoryNode | undefined = this.root;
    for (const name of splitPath(path)) {
      node = node && 'children' in node ? node.children.get(this.getKey(name)) : undefined;
    }
    return node;
  }

  private getDirectory(path: string): DirectoryNode {
    const node = this.findNode(path);
    if (!node || !('children' in node)) throw new VolumeError('notFound', `No directory at path=${path}`);
    return node;
  }

  private addNode(path: string, node: FileNode | DirectoryNode): void {
    const parent = this.getDirectory(getParentPath(path));
    const violation = findNameViolation(node.name, this.traits);
    if (violation) throw new VolumeError('invalidName', `Illegal name in path=${path}: ${violation}`);
    if (parent.children.has(this.getKey(node.name))) {
      throw new VolumeError('alreadyExists', `An item exists at path=${path}`);
    }
    parent.children.set(this.getKey(node.name), node);
    parent.modifiedAt = Date.now();
  }

  private removeNode(path: string): void {
    const parent = this.getDirectory(getParentPath(path));
    parent.children.delete(this.getKey(getBaseName(path)));
    parent.modifiedAt = Date.now();
  }
}
