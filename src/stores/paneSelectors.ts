import { type FileItem, getItemKey } from '@/lib/files/FileItem';
import { sortItems, type SortOrder } from '@/lib/files/sortItems';
import { isItemVisible } from '@/lib/files/visibility';

import type { Listing } from './listingStore';

const NO_ITEMS: FileItem[] = [];

// Each result is cached by the identity of its input, so every caller shares one sort and one index.
const getViewsOfListing = memoizeByIdentity((_listing: Listing) => new Map<string, FileItem[]>());
const getSelectedItemsCache = memoizeByIdentity((_items: FileItem[]) => new WeakMap<string[], FileItem[]>());

export const getSelectedKeys = memoizeByIdentity((selection: string[]) => new Set(selection));

/** The rows of a pane, in display order. */
export function getVisibleItems(listing: Listing, sortOrder: SortOrder, showHidden: boolean): FileItem[] {
  if (listing.status !== 'loaded') return NO_ITEMS;
  const viewKey = `${sortOrder.sortKey} ${sortOrder.sortDir} ${showHidden}`;
  return getOrCompute(getViewsOfListing(listing), viewKey, () =>
    sortItems(
      listing.items.filter((item) => isItemVisible(item, showHidden)),
      sortOrder,
    ),
  );
}

/** In display order. A selected key that has no row is ignored. */
export function getSelectedItems(visibleItems: FileItem[], selection: string[]): FileItem[] {
  if (selection.length === 0) return NO_ITEMS;
  const selectedKeys = getSelectedKeys(selection);
  return getOrCompute(getSelectedItemsCache(visibleItems), selection, () =>
    visibleItems.filter((item) => selectedKeys.has(getItemKey(item))),
  );
}

function memoizeByIdentity<Input extends object, Result>(
  computeResult: (input: Input) => Result,
): (input: Input) => Result {
  const cache = new WeakMap<Input, Result>();
  return (input) => getOrCompute(cache, input, () => computeResult(input));
}

function getOrCompute<Key, Value>(
  cache: { get(key: Key): Value | undefined; set(key: Key, value: Value): unknown },
  key: Key,
  computeValue: () => Value,
): Value {
  const value = cache.get(key) ?? computeValue();
  cache.set(key, value);
  return value;
}
