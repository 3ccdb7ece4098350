import { AccessibilityInfo } from 'react-native';

import type { ErrorCode } from '@/lib/errors/describeError';
import { type DirectoryLocation, type FileItem, isSameLocation } from '@/lib/files/FileItem';
import { getParentLocation, pickLocation } from '@/lib/files/locations';
import { isDestinationInsideSource } from '@/lib/jobs/isDestinationInsideSource';
import type { TransferRequest } from '@/lib/jobs/JobRequest';
import { describeItems } from '@/lib/text/itemText';

import type { AppServices } from '../AppServices';
import type { ItemSelection } from '../ItemSelection';
import type { OverlayProps } from '../overlayStore';
import { getOtherPaneId } from '../PaneState';

/** Why `items` cannot go to `destination`, or null when they can. */
export function findTransferError(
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

/** Opens the transfer sheet with the operations that are possible, or shows why none is. */
export function requestTransfer(services: AppServices, transfer: OverlayProps['transfer']): void {
  const { selection, destination } = transfer;
  const moveError = findMoveError(services, selection.items[0], destination);
  const operations = transfer.operations.filter((op) => op === 'copy' || moveError === null);
  const errorCode =
    operations.length > 0 ? findTransferError(services, selection.items, destination) : moveError;

  if (errorCode) services.messages.showErrorCode(errorCode);
  else services.overlays.openOverlay({ kind: 'transfer', ...transfer, operations });
}

function findMoveError(
  { volumes }: AppServices,
  item: FileItem,
  destination: DirectoryLocation,
): ErrorCode | null {
  if (!volumes.findVolume(item.volumeId)?.writable) return 'readOnly';
  return isSameLocation(getParentLocation(item), destination) ? 'alreadyInDestination' : null;
}

export function setClipboardSelection(
  { clipboard, panes }: AppServices,
  selection: ItemSelection,
  op: TransferRequest['op'],
): void {
  clipboard.setContent(op, selection);
  panes.clearActiveSelection();
  AccessibilityInfo.announceForAccessibility(`${describeItems(selection.items)} ready to paste`);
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
