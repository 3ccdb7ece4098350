import { useNavigation } from '@react-navigation/native';

import type { Action } from '@/components/ui/Action';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useActivePaneId, usePaneListing, useIsPaneWritable } from '@/hooks/usePane';
import { useServices } from '@/hooks/useServices';

/** The three toolbar actions that need no selection. */
export function usePaneActions(): Action[] {
  const { overlays, panes } = useServices();
  const navigation = useNavigation();
  const paneId = useActivePaneId();
  const isWritable = useIsPaneWritable(paneId);
  const isLoaded = usePaneListing(paneId).status === 'loaded';
  const swapIcon = useIsWideLayout() ? 'swap-horizontal' : 'swap-vertical';

  return [
    { label: 'Search', icon: 'magnify', onPress: () => navigation.navigate('Search', { paneId }) },
    {
      label: 'New folder',
      icon: 'folder-plus-outline',
      isDisabled: !isWritable || !isLoaded,
      onPress: () => overlays.openOverlay({ kind: 'newDirectory', paneId }),
    },
    { label: 'Swap panes', icon: swapIcon, onPress: panes.swapPanes },
  ];
}
