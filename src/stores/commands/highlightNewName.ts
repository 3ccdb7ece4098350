import { isHiddenName } from '@/lib/files/names';
import { joinPath } from '@/lib/files/paths';

import type { AppServices } from '../AppServices';
import type { PaneId } from '../PaneState';

/** Highlights the item that has just been given `name`, or shows why it has no row. */
export function highlightNewName(
  { messages, panes, settings }: AppServices,
  paneId: PaneId,
  name: string,
): void {
  if (isHiddenName(name) && !settings.getState().showHidden) {
    messages.showMessage(`“${name}” is hidden, because its name starts with a dot.`);
  } else {
    panes.updatePane(paneId, { highlightedItem: { path: joinPath(panes.getPane(paneId).path, name) } });
  }
}
