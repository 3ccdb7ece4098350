import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

import { type FileTree, listAllItems, readFileBytes } from '../../../dev/volumes/fileTrees';
import { computeDigest } from '../../contract/contractFixtures';

/** Expects `volume` to hold exactly the files of `tree`. Compares digests, so the files may be large. */
export async function expectFiles(volume: VolumeProvider, tree: FileTree) {
  const digestsByPath: Record<string, string> = {};
  for (const { path, isDir } of await listAllItems(volume)) {
    if (!isDir) digestsByPath[path] = computeDigest(await readFileBytes(volume, path));
  }
  const expectedEntries = Object.entries(tree).map(([path, content]) => [
    path,
    computeDigest(Buffer.from(content)),
  ]);
  expect(digestsByPath).toEqual(Object.fromEntries(expectedEntries));
}
