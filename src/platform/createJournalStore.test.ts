import '../../test/fakes/native/setUpNativeModules';

import { expectVolumeError } from '../../test/contract/contractFixtures';
import { nativeState } from '../../test/fakes/native/nativeState';
import { createJournalStore } from './createJournalStore';

const store = createJournalStore();

it('lists no names on a new installation', async () => {
  expect(await store.listNames()).toEqual([]);
});

it('lists each file by name', async () => {
  await store.appendText('job-1.jsonl', 'a\n');

  expect(await store.listNames()).toEqual(['job-1.jsonl']);
});

it('reads the appended text after a restart', async () => {
  await store.appendText('job-1.jsonl', 'é\n');
  await store.appendText('job-1.jsonl', '📁\n');

  expect(await createJournalStore().readText('job-1.jsonl')).toBe('é\n📁\n');
});

it('deletes a file', async () => {
  await store.appendText('job-1.jsonl', 'a\n');

  await store.deleteFile('job-1.jsonl');

  expect(await store.listNames()).toEqual([]);
});

it('resolves when the file to delete does not exist', async () => {
  await expect(store.deleteFile('job-1.jsonl')).resolves.toBeUndefined();
});

it('rejects an append with diskFull when the disk is full', async () => {
  nativeState.errnoByOperation.write = 'ENOSPC';

  await expectVolumeError(store.appendText('job-1.jsonl', 'a\n'), 'diskFull');
});
