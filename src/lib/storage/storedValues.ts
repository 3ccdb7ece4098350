import { z } from 'zod';

import type { KeyValueStore } from './KeyValueStore';

export interface StoredFormat<Value> {
  key: string;
  version: number;
  schema: z.ZodType<Value>;
}

/** Text that fails to parse is copied to this prefix plus its key, so that the next save does not destroy it. */
const UNREADABLE_KEY_PREFIX = 'unreadable/';

/** Resolves to null when the key is absent, or its value is corrupt or of another version. Never rejects. */
export async function loadStoredValue<Value>(
  store: KeyValueStore,
  { key, version, schema }: StoredFormat<Value>,
): Promise<Value | null> {
  try {
    const text = await store.getItem(key);
    if (text === null) return null;

    const envelope = z.object({ version: z.literal(version), value: schema }).safeParse(parseJson(text));
    if (envelope.success) return envelope.data.value;
    await store.setItem(UNREADABLE_KEY_PREFIX + key, text);
  } catch (error) {
    console.warn(`Cannot load the stored value of key=${key}`, error);
  }
  return null;
}

export function saveStoredValue<Value>(
  store: KeyValueStore,
  { key, version }: StoredFormat<Value>,
  value: Value,
): Promise<void> {
  return store.setItem(key, JSON.stringify({ version, value }));
}

/** Returns undefined for text that is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    if (error instanceof SyntaxError) return undefined;
    throw error;
  }
}
