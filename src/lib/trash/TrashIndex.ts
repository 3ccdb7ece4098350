import { z } from 'zod';

import { ChangeEmitter } from '@/lib/async/ChangeEmitter';
import { createId } from '@/lib/storage/createId';
import type { KeyValueStore } from '@/lib/storage/KeyValueStore';
import { loadStoredValue, saveStoredValue, type StoredFormat } from '@/lib/storage/storedValues';

import type { TrashEntry } from './TrashEntry';
import {
  fromStoredEntry,
  type StoredEntry,
  storedEntrySchema,
  toStoredEntry,
  TRASH_FORMAT_VERSION,
} from './trashLayout';

const PAGE_KEY_PREFIX = 'trash/';
/** A page of the longest possible paths stays under AsyncStorage's 2 MB for one value. */
const PAGE_ENTRY_COUNT = 200;

interface Page {
  key: string;
  entriesById: Map<string, TrashEntry>;
}

/** The entries of all volumes, stored in pages so that a change rewrites only its own page. */
export class TrashIndex {
  readonly changes = new ChangeEmitter();
  /** Newest first, as of the last `saveEntries`. */
  sortedEntries: TrashEntry[] = [];
  private readonly pages: Page[] = [];
  private readonly pagesByEntryId = new Map<string, Page>();
  private readonly changedPages = new Set<Page>();
  private loading: Promise<void> | undefined;
  private lastSave = Promise.resolve();

  constructor(private readonly store: KeyValueStore) {}

  /** Reads the store only on the first call. */
  loadEntries(): Promise<void> {
    this.loading ??= this.loadPages().catch(logStoreError);
    return this.loading;
  }

  hasEntry(entryId: string): boolean {
    return this.pagesByEntryId.has(entryId);
  }

  setEntry(entry: TrashEntry): void {
    const page = this.pagesByEntryId.get(entry.id) ?? this.getPageWithCapacity();
    this.addToPage(page, entry);
    this.changedPages.add(page);
  }

  removeEntry(entryId: string): void {
    const page = this.pagesByEntryId.get(entryId);
    if (!page) return;
    page.entriesById.delete(entryId);
    this.pagesByEntryId.delete(entryId);
    this.changedPages.add(page);
  }

  saveEntries(): Promise<void> {
    if (this.changedPages.size > 0) this.publishEntries();
    for (const page of this.changedPages) {
      this.lastSave = this.lastSave.then(() => this.savePage(page)).catch(logStoreError);
    }
    this.changedPages.clear();
    return this.lastSave;
  }

  private async loadPages(): Promise<void> {
    for (const key of await this.store.getAllKeys()) {
      if (!key.startsWith(PAGE_KEY_PREFIX)) continue;
      const storedEntries = (await loadStoredValue(this.store, getPageFormat(key))) ?? [];
      const page = this.addPage(key);
      for (const storedEntry of storedEntries) {
        if (!this.hasEntry(storedEntry.id)) this.addToPage(page, fromStoredEntry(storedEntry));
      }
    }
    if (this.pagesByEntryId.size > 0) this.publishEntries();
  }

  private savePage({ key, entriesById }: Page): Promise<void> {
    if (entriesById.size === 0) return this.store.removeItem(key);
    return saveStoredValue(this.store, getPageFormat(key), Array.from(entriesById.values(), toStoredEntry));
  }

  private publishEntries(): void {
    this.sortedEntries = this.pages
      .flatMap(({ entriesById }) => [...entriesById.values()])
      .sort((first, second) => second.deletedAt - first.deletedAt);
    this.changes.emit();
  }

  private getPageWithCapacity(): Page {
    const page = this.pages.find(({ entriesById }) => entriesById.size < PAGE_ENTRY_COUNT);
    return page ?? this.addPage(PAGE_KEY_PREFIX + createId());
  }

  private addPage(key: string): Page {
    const page: Page = { key, entriesById: new Map() };
    this.pages.push(page);
    return page;
  }

  private addToPage(page: Page, entry: TrashEntry): void {
    page.entriesById.set(entry.id, entry);
    this.pagesByEntryId.set(entry.id, page);
  }
}

function getPageFormat(key: string): StoredFormat<StoredEntry[]> {
  return { key, version: TRASH_FORMAT_VERSION, schema: z.array(storedEntrySchema) };
}

/** Nothing is lost: `Trash.synchronizeIndex` rebuilds the index from the records on the volumes. */
function logStoreError(error: unknown): void {
  console.warn('Cannot access the trash index in the key-value store', error);
}
