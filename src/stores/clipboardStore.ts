import { createStore, type StoreApi } from 'zustand';

import { type FileItem, getItemKey } from '@/lib/files/FileItem';
import type { TransferRequest } from '@/lib/jobs/JobRequest';

import type { ItemSelection } from './ItemSelection';

export interface ClipboardContent {
  op: TransferRequest['op'];
  selection: ItemSelection;
  itemKeys: Set<string>;
}

export interface ClipboardStore extends StoreApi<{ content: ClipboardContent | null }> {
  setContent(op: TransferRequest['op'], selection: ItemSelection): void;
  clearContent(): void;
}

export function createClipboardStore(): ClipboardStore {
  const store = createStore<{ content: ClipboardContent | null }>(() => ({ content: null }));

  return {
    ...store,
    setContent(op, selection) {
      store.setState({ content: { op, selection, itemKeys: new Set(selection.items.map(getItemKey)) } });
    },
    clearContent: () => store.setState({ content: null }),
  };
}

export function isItemCut(content: ClipboardContent | null, item: FileItem): boolean {
  if (content?.op !== 'move') return false;
  return content.selection.items[0].volumeId === item.volumeId && content.itemKeys.has(getItemKey(item));
}
