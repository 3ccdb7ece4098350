import type { FileItem } from '@/lib/files/FileItem';
import { getParentPath, joinPath } from '@/lib/files/paths';
import { createId } from '@/lib/storage/createId';
import { VolumeError } from '@/lib/volumes/VolumeError';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

type RecursiveProvider = VolumeProvider & Required<Pick<VolumeProvider, 'deleteRecursively'>>;

/**
 * Every native delete is recursive. So that no other writer can add a child between the check and the
 * delete, the directory is first renamed, and checked again under that name.
 */
export async function deleteEmptyDirectory(provider: RecursiveProvider, directory: FileItem): Promise<void> {
  await assertEmpty(provider, directory.path);

  // Not a hidden temporary name: after process death, a late child must remain visible.
  const name = `Bifold-${createId()}`;
  const renamedDirectory = { ...directory, name, path: joinPath(getParentPath(directory.path), name) };
  await provider.rename(directory, renamedDirectory.path);
  try {
    await assertEmpty(provider, renamedDirectory.path);
    await provider.deleteRecursively(renamedDirectory);
  } catch (error) {
    await provider.rename(renamedDirectory, directory.path);
    throw error;
  }
}

async function assertEmpty(provider: VolumeProvider, path: string): Promise<void> {
  const childCount = (await provider.list(path)).length;
  if (childCount > 0) throw new VolumeError('notEmpty', `Directory path=${path} has ${childCount} children`);
}
