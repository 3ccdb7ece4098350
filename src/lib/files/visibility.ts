import type { FileItem, ItemReference } from './FileItem';
import { isHiddenName } from './names';

export const TRASH_DIRECTORY_PATH = '/.trash';

/** No leading dot: some WebDAV servers omit dot files from the listing that verifies an upload. */
export const TEMPORARY_NAME_SUFFIX = '.bifold-tmp';

/** The trash and the temporary files of running jobs. Panes, search and compare never show them. */
export function isAppInternalItem({ path }: ItemReference): boolean {
  return path === TRASH_DIRECTORY_PATH || path.endsWith(TEMPORARY_NAME_SUFFIX);
}

export function isItemVisible(item: FileItem, showHidden: boolean): boolean {
  return !isAppInternalItem(item) && (showHidden || !isHiddenName(item.name));
}
