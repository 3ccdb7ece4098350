import { createJobHarness } from '../../../test/support/jobs';
import { TrashIndex } from './TrashIndex';
import { createTrashEntry } from './trashLayout';

const RULES = { isCaseSensitive: false, hasFatRestrictions: true };

function createEntry(index: number) {
  const name = `${index}.jpg`;
  const path = `/${'directory/'.repeat(30)}${name}`;
  return createTrashEntry(
    { volumeId: 'internal', path, name, isDir: false, size: 1e7, modifiedAt: null },
    RULES,
  );
}

async function createFullIndex() {
  const { keyValueStore, storedValues } = createJobHarness([]);
  const index = new TrashIndex(keyValueStore);
  for (let entryIndex = 0; entryIndex < 10_000; entryIndex += 1) index.setEntry(createEntry(entryIndex));
  await index.saveEntries();
  return { index, keyValueStore, storedValues };
}

describe('an index of 10,000 entries with 300-byte paths', () => {
  it('fits the limits of AsyncStorage', async () => {
    const { storedValues } = await createFullIndex();

    const lengths = Array.from(storedValues.values(), (value) => value.length);
    expect(Math.max(...lengths)).toBeLessThan(2_000_000);
    expect(lengths.reduce((sum, length) => sum + length)).toBeLessThan(5_000_000);
  });

  it('rewrites one page for one change', async () => {
    const { index, keyValueStore } = await createFullIndex();
    const setItem = jest.spyOn(keyValueStore, 'setItem');

    index.removeEntry(index.sortedEntries[5000].id);
    await index.saveEntries();

    expect(setItem).toHaveBeenCalledTimes(1);
  });

  it('loads the other pages when one is corrupt', async () => {
    const { keyValueStore, storedValues } = await createFullIndex();
    storedValues.set([...storedValues.keys()][0], '{');
    const index = new TrashIndex(keyValueStore);

    await index.loadEntries();

    expect(index.sortedEntries).toHaveLength(9800);
  });
});
