import type { Action } from '@/components/ui/Action';
import { useActivePaneId, usePaneLocation, useSelectedItems } from '@/hooks/usePane';
import { useServices } from '@/hooks/useServices';
import { useVolume } from '@/hooks/useVolume';
import { isPossibleArchive } from '@/lib/files/fileTypes';
import { invertSelection, selectAll, selectRange } from '@/lib/files/selectionRules';
import { browseArchive } from '@/stores/commands/browseArchive';
import { shareFile } from '@/stores/commands/openCommands';
import { applySelectionRule, bindToActiveSelection } from '@/stores/commands/selectionCommands';
import { transferToOtherPane } from '@/stores/commands/transferCommands';

interface SelectionMenuActions {
  selectAllAction: Action;
  detailsAction: Action;
  itemActions: Action[];
  selectionActions: Action[];
}

/** What the selection offers beyond the toolbar. */
export function useSelectionMenuActions(): SelectionMenuActions {
  const services = useServices();
  const paneId = useActivePaneId();
  const selectedItems = useSelectedItems(paneId);
  const isWritable = useVolume(usePaneLocation(paneId).volumeId)?.writable;
  const singleItem = selectedItems.length === 1 ? selectedItems[0] : undefined;

  const itemActions: Action[] = [
    {
      label: 'Copy to other pane',
      icon: 'content-duplicate',
      onPress: bindToActiveSelection(services, (selection) =>
        transferToOtherPane(services, selection, 'copy'),
      ),
    },
    {
      label: 'Move to other pane',
      icon: 'file-move-outline',
      isDisabled: !isWritable,
      onPress: bindToActiveSelection(services, (selection) =>
        transferToOtherPane(services, selection, 'move'),
      ),
    },
    {
      label: 'Share',
      icon: 'share-variant-outline',
      isDisabled: !singleItem || singleItem.isDir,
      onPress: bindToActiveSelection(services, ({ items }) =>
        shareFile(services, items[0]).catch(services.messages.showError),
      ),
    },
  ];
  if (singleItem && isPossibleArchive(singleItem)) {
    itemActions.push({
      label: 'Browse',
      icon: 'archive-eye-outline',
      onPress: () => browseArchive(services, singleItem),
    });
  }

  return {
    selectAllAction: {
      label: 'Select all',
      icon: 'select-all',
      onPress: () => applySelectionRule(services, selectAll),
    },
    detailsAction: {
      label: 'Details',
      icon: 'information-outline',
      onPress: bindToActiveSelection(services, (selection) =>
        services.overlays.openOverlay({ kind: 'details', selection }),
      ),
    },
    itemActions,
    selectionActions: [
      {
        label: 'Select range',
        icon: 'arrow-expand-vertical',
        isDisabled: selectedItems.length < 2,
        onPress: () => applySelectionRule(services, selectRange),
      },
      {
        label: 'Invert selection',
        icon: 'select-inverse',
        onPress: () => applySelectionRule(services, invertSelection),
      },
    ],
  };
}
