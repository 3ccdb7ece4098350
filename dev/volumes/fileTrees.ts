import type { FileItem } from '@/lib/files/FileItem';
import { getParentPath, joinPath, ROOT_PATH, splitPath } from '@/lib/files/paths';
import { collectBytes, createByteContent } from '@/lib/volumes/chunks';
import { VolumeError } from '@/lib/volumes/VolumeError';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';
import { walkTree } from '@/lib/volumes/walkTree';

/** Content by absolute path. Null represents an empty directory. */
export type FileTree = Record<string, string | Uint8Array | null>;

export function encodeContent(content: string | Uint8Array): Uint8Array {
  return typeof content === 'string' ? new TextEncoder().encode(content) : content;
}

export async function getItem(provider: VolumeProvider, path: string): Promise<FileItem> {
  const item = await provider.stat({ path });
  if (!item) throw new VolumeError('notFound', `No item at path=${path} on volumeId=${provider.volumeId}`);
  return item;
}

/** Creates missing parents. An existing file is replaced or, in a versioned bucket, gains a version. */
export async function writeFileTree(provider: VolumeProvider, tree: FileTree): Promise<void> {
  for (const [path, content] of Object.entries(tree)) {
    await createDirectories(provider, content === null ? path : getParentPath(path));
    if (content === null) continue;

    const existingItem = provider.traits.hasAtomicWrite ? null : await provider.stat({ path });
    if (existingItem) await provider.delete(existingItem);
    await provider.write(path, createByteContent(encodeContent(content)));
  }
}

export async function readFileBytes(
  provider: VolumeProvider,
  path: string,
): Promise<Uint8Array<ArrayBuffer>> {
  return collectBytes(provider.read(await getItem(provider, path)));
}

/** Every item below `rootPath`. Rejects when a directory is unreadable. */
export async function listAllItems(provider: VolumeProvider, rootPath = ROOT_PATH): Promise<FileItem[]> {
  const pages: FileItem[][] = [];
  for await (const step of walkTree(provider, rootPath)) {
    if (step.kind === 'unreadable') throw step.error;
    pages.push(step.items);
  }
  return pages.flat();
}

async function createDirectories(provider: VolumeProvider, directoryPath: string): Promise<void> {
  let path = ROOT_PATH;
  for (const name of splitPath(directoryPath)) {
    path = joinPath(path, name);
    if (!(await provider.stat({ path }))) await provider.createDirectory(path);
  }
}
