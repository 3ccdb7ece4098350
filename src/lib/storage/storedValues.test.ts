import { z } from 'zod';

import { createMemoryKeyValueStore } from '../../../dev/device/memoryStores';
import { loadStoredValue, saveStoredValue } from './storedValues';

const FORMAT = { key: 'count', version: 1, schema: z.number() };
const UNREADABLE_TEXTS = ['{"version":1,"va', '{"version":1,"value":"7"}', '{"version":2,"value":7}'];

describe('stored values', () => {
  it('loads what was saved', async () => {
    const store = createMemoryKeyValueStore();

    await saveStoredValue(store, FORMAT, 7);

    expect(await loadStoredValue(store, FORMAT)).toBe(7);
  });

  it.each(UNREADABLE_TEXTS)('loads %s as null', async (text) => {
    expect(await loadStoredValue(createMemoryKeyValueStore(new Map([['count', text]])), FORMAT)).toBeNull();
  });

  it.each(UNREADABLE_TEXTS)('keeps a copy of %s when the key is saved again', async (text) => {
    const store = createMemoryKeyValueStore(new Map([['count', text]]));
    await loadStoredValue(store, FORMAT);

    await saveStoredValue(store, FORMAT, 7);

    expect(await store.getItem('unreadable/count')).toBe(text);
  });
});
