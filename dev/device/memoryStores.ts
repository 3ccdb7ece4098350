import type { JournalStore } from '@/lib/storage/JournalStore';
import type { KeyValueStore } from '@/lib/storage/KeyValueStore';
import type { SecretStore } from '@/lib/storage/SecretStore';

export function createMemoryKeyValueStore(valueByKey = new Map<string, string>()): KeyValueStore {
  return {
    getItem: async (key) => valueByKey.get(key) ?? null,
    setItem: async (key, value) => void valueByKey.set(key, value),
    removeItem: async (key) => void valueByKey.delete(key),
    getAllKeys: async () => [...valueByKey.keys()],
  };
}

export function createMemorySecretStore(secretByKey = new Map<string, string>()): SecretStore {
  const { getItem, setItem, removeItem } = createMemoryKeyValueStore(secretByKey);
  return { getSecret: getItem, setSecret: setItem, deleteSecret: removeItem };
}

export function createMemoryJournalStore(textByName = new Map<string, string>()): JournalStore {
  return {
    appendText: async (name, text) => void textByName.set(name, (textByName.get(name) ?? '') + text),
    readText: async (name) => textByName.get(name) ?? '',
    listNames: async () => [...textByName.keys()],
    deleteFile: async (name) => void textByName.delete(name),
  };
}
