import { createStore, type StoreApi } from 'zustand';

import type { Persistence } from './createPersistence';
import { type Settings, SETTINGS_FORMAT } from './storedFormats';

const DEFAULT_SETTINGS: Settings = {
  showHidden: false,
  trashRetentionDays: 30,
  confirmDelete: true,
  defaultConflict: 'keepBoth',
  theme: 'system',
};

export interface SettingsStore extends StoreApi<Settings> {
  updateSettings(changes: Partial<Settings>): void;
}

export async function loadSettingsStore(persistence: Persistence): Promise<SettingsStore> {
  const storedSettings = await persistence.loadValue(SETTINGS_FORMAT);
  const store = createStore<Settings>(() => storedSettings ?? DEFAULT_SETTINGS);

  return {
    ...store,
    updateSettings(changes) {
      store.setState(changes);
      persistence.saveValue(SETTINGS_FORMAT, store.getState());
    },
  };
}
