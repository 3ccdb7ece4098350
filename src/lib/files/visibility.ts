import type { FileItem, ItemReference } from './FileItem';
import { isHiddenName } from './names';

export const TRASH_DIRECTORY_PATH = '/.trash';

/** No leading dot: some WebDAV servers omit dot files from the listing that verifies an upload. */
export const TEMPORARY_NAME_SUFFIX = '.bifold-tmp';

/** The result of `createId`. A probe for dot files puts a dot before it. */
const TEMPORARY_STEM = /\/\.?[a-z\d]{16}$/;

/** The trash and the temporary files of running jobs. Panes, search and compare never show them. */
export function isAppInternalItem({ path }: ItemReference): boolean {
  if (path === TRASH_DIRECTORY_PATH) return true;
  return (
    path.endsWith(TEMPORARY_NAME_SUFFIX) && TEMPORARY_STEM.test(path.slice(0, -TEMPORARY_NAME_SUFFIX.length))
  );
}

export function isItemVisible(item: FileItem, showHidden: boolean): boolean {
  return !isAppInternalItem(item) && (showHidden || !isHiddenName(item.name));
}
