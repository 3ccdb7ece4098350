import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Action } from '@/components/ui/Action';
import { MenuButton } from '@/components/ui/MenuButton';
import { useActivePaneId, useSelectedItems, useVisibleItems } from '@/hooks/usePane';
import { useServices } from '@/hooks/useServices';
import type { DirectoryLocation } from '@/lib/files/FileItem';
import { isArchiveVolumeId } from '@/stores/archiveVolumes';
import { refreshVolumesAndPanes } from '@/stores/commands/refreshPanes';
import { PANE_IDS } from '@/stores/PaneState';

import { useSelectionMenuActions } from './useSelectionMenuActions';

interface OverflowMenuProps {
  /** The toolbar actions for which the bar has no space. */
  displacedActions: Action[];
}

export function OverflowMenu({ displacedActions }: OverflowMenuProps): ReactElement {
  const services = useServices();
  const { clipboard, favorites, listings, messages, panes } = services;
  const navigation = useNavigation();
  const paneId = useActivePaneId();
  const selectedItems = useSelectedItems(paneId);
  const hasItems = useVisibleItems(paneId).length > 0;
  const { selectAllAction, fileActions, selectionActions } = useSelectionMenuActions();

  function createFavoriteAction(location: DirectoryLocation): Action {
    const isFavorite = favorites.isFavorite(location);
    return {
      label: isFavorite ? 'Remove from favorites' : 'Add to favorites',
      icon: isFavorite ? 'star-off-outline' : 'star-outline',
      isDisabled: isArchiveVolumeId(location.volumeId),
      onPress() {
        favorites.toggleFavorite(location);
        panes.clearActiveSelection();
        messages.showMessage(isFavorite ? 'Removed from favorites' : 'Added to favorites');
      },
    };
  }

  function getSelectionSections(): Action[][] {
    const favoriteActions =
      selectedItems.length === 1 ? selectedItems.filter((item) => item.isDir).map(createFavoriteAction) : [];
    return [[...fileActions, ...favoriteActions], selectionActions, displacedActions];
  }

  function getDirectorySections(): Action[][] {
    const directoryActions: Action[] = [
      { ...selectAllAction, isDisabled: !hasItems },
      { label: 'Refresh', icon: 'refresh', onPress: () => refreshVolumesAndPanes(services) },
      createFavoriteAction(panes.getPane(paneId)),
      {
        label: 'Compare panes',
        icon: 'compare-horizontal',
        isDisabled: PANE_IDS.some((id) => listings.getListing(panes.getPane(id)).status === 'failed'),
        onPress: () => navigation.navigate('Compare'),
      },
    ];
    if (clipboard.getState().content) {
      directoryActions.push({
        label: 'Clear clipboard',
        icon: 'clipboard-remove-outline',
        onPress: clipboard.clearContent,
      });
    }
    return [displacedActions, directoryActions];
  }

  return (
    <MenuButton
      icon="dots-vertical"
      label="More options"
      getSections={selectedItems.length > 0 ? getSelectionSections : getDirectorySections}
    />
  );
}
