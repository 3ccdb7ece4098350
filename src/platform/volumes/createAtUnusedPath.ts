import { findNameViolation, getComparisonKey } from '@/lib/files/names';
import { getBaseName } from '@/lib/files/paths';
import { VolumeError } from '@/lib/volumes/VolumeError';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

/** Module-level because each `listVolumes` call creates new providers for the same volumes. */
const reservedKeys = new Set<string>();

/**
 * Calls `createItem` only if `path` is legal and unused. The native calls do not check: they replace the
 * existing item or pick another name. `path` stays reserved meanwhile, so two concurrent calls cannot both pass.
 */
export async function createAtUnusedPath(
  provider: VolumeProvider,
  path: string,
  createItem: () => Promise<void>,
): Promise<void> {
  const violation = findNameViolation(getBaseName(path), provider.traits);
  if (violation) throw new VolumeError('invalidName', `Illegal name in path=${path}: ${violation}`);

  const key = provider.volumeId + getComparisonKey(path, provider.traits);
  if (reservedKeys.has(key)) throw new VolumeError('alreadyExists', `Another call is creating path=${path}`);
  reservedKeys.add(key);
  try {
    if (await provider.stat({ path }))
      throw new VolumeError('alreadyExists', `An item exists at path=${path}`);
    await createItem();
  } finally {
    reservedKeys.delete(key);
  }
}
