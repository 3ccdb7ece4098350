import type { Action } from '@/components/ui/Action';
import { useActivePaneId, useIsPaneWritable, useSelectedItems } from '@/hooks/usePane';
import { useServices } from '@/hooks/useServices';
import { isPossibleArchive } from '@/lib/files/fileTypes';
import { invertSelection, selectAll, selectRange } from '@/lib/files/selectionRules';
import { browseArchive } from '@/stores/commands/browseArchive';
import { restoreVersion } from '@/stores/commands/jobCommands';
import { shareFile } from '@/stores/commands/openCommands';
import { applySelectionRule, bindToActiveSelection } from '@/stores/commands/selectionCommands';
import { transferToOtherPane } from '@/stores/commands/transferCommands';

interface SelectionMenuActions {
  selectAllAction: Action;
  detailsAction: Action;
  fileActions: Action[];
  selectionActions: Action[];
}

/** What the selection offers beyond the toolbar. */
export function useSelectionMenuActions(): SelectionMenuActions {
  const services = useServices();
  const paneId = useActivePaneId();
  const selectedItems = useSelectedItems(paneId);
  const isWritable = useIsPaneWritable(paneId);
  const singleItem = selectedItems.length === 1 ? selectedItems[0] : undefined;

  const fileActions: Action[] = [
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
    fileActions.push({
      label: 'Browse',
      icon: 'archive-eye-outline',
      onPress: () => browseArchive(services, singleItem),
    });
  }
  if (singleItem?.versionTag === 'older') {
    fileActions.push({
      label: 'Restore this version',
      icon: 'history',
      onPress: () => restoreVersion(services, singleItem),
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
    fileActions,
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
