import type { KeyValueStore } from '@/lib/storage/KeyValueStore';
import { loadStoredValue, saveStoredValue, type StoredFormat } from '@/lib/storage/storedValues';

import type { MessageStore } from './messageStore';

export interface Persistence {
  loadValue<Value>(format: StoredFormat<Value>): Promise<Value | null>;
  /** Saves in the background, and tells the user when it fails. */
  saveValue<Value>(format: StoredFormat<Value>, value: Value): void;
}

export function createPersistence(keyValueStore: KeyValueStore, messages: MessageStore): Persistence {
  return {
    loadValue: (format) => loadStoredValue(keyValueStore, format),
    saveValue(format, value) {
      saveStoredValue(keyValueStore, format, value).catch(() => {
        messages.showMessage('Couldn’t save your settings. The phone may be out of space.');
      });
    },
  };
}
