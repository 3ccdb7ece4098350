import { usePaneLocation } from '@/hooks/usePane';
import { usePaneNames } from '@/hooks/usePaneNames';
import { useServices } from '@/hooks/useServices';
import { type BySide, mapSides } from '@/lib/compare/Comparison';
import { formatLocationName } from '@/lib/text/locationText';

/** Names that distinguish the two sides: the directories', else the volumes', else the panes'. */
export function useSideNames(): BySide<string> {
  const { getLabel } = useServices().volumes;
  const paneNames = usePaneNames();
  const locations = { A: usePaneLocation('A'), B: usePaneLocation('B') };
  const candidates = [
    mapSides((side) => formatLocationName(locations[side], getLabel)),
    mapSides((side) => getLabel(locations[side].volumeId)),
  ];
  return (
    candidates.find((names) => names.A !== names.B) ??
    mapSides((side) => `the ${paneNames[side].toLowerCase()}`)
  );
}
