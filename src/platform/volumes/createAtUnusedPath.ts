import { findNameViolation, getComparisonKey } from '@/lib/files/names';
import { getBaseName } from '@/lib/files/paths';
import { VolumeError } from '@/lib/volumes/VolumeError';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

/** Module-level because each `listVolumes` call creates new providers for the same volumes. */
const pendingCreationByKey = new Map<string, Promise<void>>();

/**
 * Calls `createItem` only if `path` is legal and unused. The native calls do not check: they replace the
 * existing item or pick another name. Calls for the same path run one at a time, so two cannot both pass.
 */
export async function createAtUnusedPath(
  provider: VolumeProvider,
  path: string,
  createItem: () => Promise<void>,
): Promise<void> {
  const violation = findNameViolation(getBaseName(path), provider.traits);
  if (violation) throw new VolumeError('invalidName', `Illegal name in path=${path}: ${violation}`);

  const key = provider.volumeId + getComparisonKey(path, provider.traits);
  while (pendingCreationByKey.has(key)) await Promise.allSettled([pendingCreationByKey.get(key)]);
  const creation = assertUnused(provider, path)
    .then(createItem)
    .finally(() => pendingCreationByKey.delete(key));
  pendingCreationByKey.set(key, creation);
  await creation;
}

async function assertUnused(provider: VolumeProvider, path: string): Promise<void> {
  if (await provider.stat({ path })) throw new VolumeError('alreadyExists', `An item exists at path=${path}`);
}
