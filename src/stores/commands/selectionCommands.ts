import { type FileItem, getItemKey } from '@/lib/files/FileItem';
import { findExposedVersions } from '@/lib/files/findExposedVersions';
import { getParentLocation } from '@/lib/files/locations';
import type { SelectionRule } from '@/lib/files/selectionRules';

import type { AppServices } from '../AppServices';
import type { ItemSelection } from '../ItemSelection';
import { getSelectedItems, getSelectedKeys, getVisibleItems } from '../paneSelectors';
import type { PaneId } from '../PaneState';

function getPaneItems({ panes, listings, settings }: AppServices, paneId: PaneId): FileItem[] {
  const pane = panes.getPane(paneId);
  return getVisibleItems(listings.getListing(pane), pane, settings.getState().showHidden);
}

/** Null when the pane has no selected item. */
export function getPaneSelection(services: AppServices, paneId: PaneId): ItemSelection | null {
  const items = getSelectedItems(getPaneItems(services, paneId), services.panes.getPane(paneId).selection);
  const [firstItem, ...otherItems] = items;
  if (!firstItem) return null;

  const directoryItems = services.listings.getItems(getParentLocation(firstItem));
  return { items: [firstItem, ...otherItems], exposedVersions: findExposedVersions(items, directoryItems) };
}

/** Also activates the pane. Returns false when the item was selected already. */
export function addToSelection({ panes }: AppServices, paneId: PaneId, item: FileItem): boolean {
  const itemKey = getItemKey(item);
  const isSelected = getSelectedKeys(panes.getPane(paneId).selection).has(itemKey);
  panes.activatePane(paneId);
  if (!isSelected) panes.toggleSelection(paneId, itemKey);
  return !isSelected;
}

export function applySelectionRule(services: AppServices, selectKeys: SelectionRule): void {
  const { paneId, selection } = services.panes.getActivePane();
  services.panes.updatePane(paneId, {
    selection: selectKeys(getPaneItems(services, paneId), getSelectedKeys(selection)),
  });
}

/** Returns a press handler that runs `runCommand` on what the active pane has selected at that moment. */
export function bindToActiveSelection(
  services: AppServices,
  runCommand: (selection: ItemSelection) => void,
): () => void {
  return () => {
    const selection = getPaneSelection(services, services.panes.getState().activePaneId);
    if (selection) runCommand(selection);
  };
}
