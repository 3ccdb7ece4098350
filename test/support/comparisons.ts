import type { Comparison } from '@/lib/compare/Comparison';
import { runComparison } from '@/lib/compare/runComparison';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

export function compareVolumes(
  providerA: VolumeProvider,
  providerB: VolumeProvider,
  { pathA = '/', pathB = '/', basis = 'size', showHidden = false, ...scanOptions } = {},
) {
  const roots = { A: { provider: providerA, path: pathA }, B: { provider: providerB, path: pathB } };
  return runComparison({ roots, basis, showHidden }, scanOptions);
}

/** The relative paths of each group that has entries. */
export function getPathsByStatus({ entries }: Comparison) {
  return Object.fromEntries(
    Object.entries(entries)
      .filter(([, group]) => group.length > 0)
      .map(([status, group]) => [status, group.map((entry) => entry.relativePath)]),
  );
}
