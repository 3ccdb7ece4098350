import { getParentPath } from '@/lib/files/paths';
import type { VolumeProvider, VolumeTraits } from '@/lib/volumes/VolumeProvider';

import { type FileTree, listAllItems, readFileBytes, writeFileTree } from '../../dev/volumes/fileTrees';
import { MemoryProvider } from '../../dev/volumes/MemoryProvider';

let volumeCount = 0;

export async function createMemoryVolume(
  tree: FileTree = {},
  { volumeId, ...traits }: { volumeId?: string } & Partial<VolumeTraits> = {},
) {
  volumeCount += 1;
  const provider = new MemoryProvider(volumeId ?? `memory-${volumeCount}`, traits);
  await writeFileTree(provider, tree);
  return provider;
}

export async function readTextFile(provider: VolumeProvider, path: string) {
  return new TextDecoder().decode(await readFileBytes(provider, path));
}

/** The inverse of `writeFileTree`: the text of each file's latest version, and null for each empty directory. */
export async function readTextTree(provider: VolumeProvider, rootPath = '/') {
  const items = await listAllItems(provider, rootPath);
  const parentPaths = new Set(items.map((item) => getParentPath(item.path)));
  const tree: Record<string, string | null> = {};
  for (const { path, isDir } of items) {
    if (!isDir) tree[path] = await readTextFile(provider, path);
    else if (!parentPaths.has(path)) tree[path] = null;
  }
  return tree;
}
