import { type FileItem, getItemKey } from './FileItem';

/** Computes the next selection from the rows in display order and the keys selected now. */
export type SelectionRule = (items: FileItem[], selectedKeys: ReadonlySet<string>) => string[];

export function selectAll(items: FileItem[]): string[] {
  return items.map(getItemKey);
}

export function invertSelection(items: FileItem[], selectedKeys: ReadonlySet<string>): string[] {
  return selectAll(items).filter((itemKey) => !selectedKeys.has(itemKey));
}

/** Every row from the first selected one to the last. */
export function selectRange(items: FileItem[], selectedKeys: ReadonlySet<string>): string[] {
  const itemKeys = selectAll(items);
  const isSelected = (itemKey: string) => selectedKeys.has(itemKey);
  return itemKeys.slice(itemKeys.findIndex(isSelected), itemKeys.findLastIndex(isSelected) + 1);
}
