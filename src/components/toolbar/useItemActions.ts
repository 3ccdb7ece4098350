import { useStore } from 'zustand';

import type { Action } from '@/components/ui/Action';
import { useActivePaneId, useIsPaneWritable, useSelectedItems } from '@/hooks/usePane';
import { useServices } from '@/hooks/useServices';
import { isPossibleArchive } from '@/lib/files/fileTypes';
import { requestDelete, requestRename } from '@/stores/commands/jobCommands';
import { bindToActiveSelection } from '@/stores/commands/selectionCommands';
import { pasteClipboard, setClipboardSelection } from '@/stores/commands/transferCommands';

/** The seven toolbar actions that act on the active pane's selection or on the clipboard. */
export function useItemActions(): Action[] {
  const services = useServices();
  const { openOverlay } = services.overlays;
  const paneId = useActivePaneId();
  const selectedItems = useSelectedItems(paneId);
  const isReadOnly = !useIsPaneWritable(paneId);
  const clipboardCount = useStore(services.clipboard, (state) => state.content?.selection.items.length);
  const isEmpty = selectedItems.length === 0;
  const isOneArchive = selectedItems.length === 1 && selectedItems.every(isPossibleArchive);

  return [
    {
      label: 'Copy',
      icon: 'content-copy',
      isDisabled: isEmpty,
      onPress: bindToActiveSelection(services, (selection) =>
        setClipboardSelection(services, selection, 'copy'),
      ),
    },
    {
      label: 'Cut',
      icon: 'content-cut',
      isDisabled: isEmpty || isReadOnly,
      onPress: bindToActiveSelection(services, (selection) =>
        setClipboardSelection(services, selection, 'move'),
      ),
    },
    {
      label: 'Paste',
      icon: 'content-paste',
      isDisabled: !clipboardCount || isReadOnly,
      badgeCount: clipboardCount,
      onPress: () => pasteClipboard(services),
    },
    {
      label: 'Rename',
      icon: 'pencil-outline',
      isDisabled: isEmpty || isReadOnly,
      onPress: bindToActiveSelection(services, (selection) => requestRename(services, selection)),
    },
    {
      label: 'Zip',
      icon: 'folder-zip-outline',
      isDisabled: isEmpty,
      onPress: bindToActiveSelection(services, (selection) => openOverlay({ kind: 'zip', selection })),
    },
    {
      label: 'Extract',
      icon: 'archive-arrow-up-outline',
      isDisabled: !isOneArchive,
      onPress: bindToActiveSelection(services, ({ items }) =>
        openOverlay({ kind: 'extract', archive: items[0] }),
      ),
    },
    {
      label: 'Delete',
      icon: 'trash-can-outline',
      isDisabled: isEmpty || isReadOnly,
      onPress: bindToActiveSelection(services, (selection) => requestDelete(services, selection)),
    },
  ];
}
