import { pickLocation } from '@/lib/files/locations';
import { isDestinationInsideSource } from '@/lib/jobs/isDestinationInsideSource';
import type { TransferRequest } from '@/lib/jobs/JobRequest';
import type { ErrorCode } from '@/lib/errors/describeError';
import type { DirectoryLocation, FileItem } from '@/lib/files/FileItem';

import type { AppServices } from '../AppServices';
import type { ItemSelection } from '../ItemSelection';
import type { OverlayProps } from '../overlayStore';
import { getOtherPaneId } from '../PaneState';

/** Why `items` cannot go to `destination`, or null when they can. */
export function findTransferRefusal(
  { volumes }: AppServices,
  items: FileItem[],
  destination: DirectoryLocation,
): ErrorCode | null {
  const volume = volumes.findVolume(destination.volumeId);
  if (!volume) return 'volumeUnavailable';
  if (!volume.writable) return 'readOnly';
  return isDestinationInsideSource(items, destination, volume.provider.traits)
    ? 'destinationInsideSource'
    : null;
}

/** Opens the transfer sheet, or shows why the destination is refused. A read-only source offers no move. */
export function requestTransfer(services: AppServices, transfer: OverlayProps['transfer']): void {
  const { items } = transfer.selection;
  const isSourceWritable = services.volumes.findVolume(items[0].volumeId)?.writable;
  const operations = transfer.operations.filter((op) => op === 'copy' || isSourceWritable);
  const refusal =
    operations.length > 0 ? findTransferRefusal(services, items, transfer.destination) : 'readOnly';

  if (refusal) services.messages.showErrorCode(refusal);
  else services.overlays.openOverlay({ kind: 'transfer', ...transfer, operations });
}

export function putOnClipboard(
  { clipboard, panes }: AppServices,
  selection: ItemSelection,
  op: TransferRequest['op'],
): void {
  clipboard.setContent(op, selection);
  panes.clearActiveSelection();
}

/** Copied items can be pasted again. Cut items leave the clipboard when their move starts. */
export function pasteClipboard(services: AppServices): void {
  const { clipboard, panes } = services;
  const { content } = clipboard.getState();
  if (!content) return;

  requestTransfer(services, {
    selection: content.selection,
    destination: pickLocation(panes.getActivePane()),
    operations: [content.op],
    onStarted() {
      if (content.op === 'move') clipboard.clearContent();
    },
  });
}

export function transferToOtherPane(
  services: AppServices,
  selection: ItemSelection,
  op: TransferRequest['op'],
): void {
  const { panes } = services;
  requestTransfer(services, {
    selection,
    destination: pickLocation(panes.getPane(getOtherPaneId(panes.getState().activePaneId))),
    operations: [op],
    onStarted: panes.clearActiveSelection,
  });
}
