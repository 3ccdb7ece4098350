import '../../../test/fakes/native/setUpNativeModules';

import fs from 'node:fs';
import path from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { createJobQueue } from '@/lib/jobs/createJobQueue';
import { createTrash } from '@/lib/trash/createTrash';

import { getItem } from '../../../dev/volumes/fileTrees';
import { computeDigest, createRandomBytes } from '../../../test/contract/contractFixtures';
import {
  createInternalVolume,
  createPathCardVolume,
  createSafCardVolume,
} from '../../../test/fakes/native/localVolumes';
import {
  CARD_PATH,
  nativeState,
  getHostPath,
  INTERNAL_STORAGE_PATH,
} from '../../../test/fakes/native/nativeState';
import { readTextTree } from '../../../test/support/volumes';
import { createJournalStore } from '../createJournalStore';
import { createNetworkMonitor } from '../createNetworkMonitor';
import { CHUNK_BYTE_COUNT } from './readFileChunks';

const BYTE_COUNT_BY_PATH = {
  'video.mp4': 2 * CHUNK_BYTE_COUNT + 1,
  'empty.txt': 0,
  '.hidden': 3,
  'a [1] #%20+&/no extension': 1000,
  'a [1] #%20+&/写真 📷/e\u0301.jpg': 70_000,
};

/** Writes `/Tree` with `node:fs`, so that the provider under test takes no part in it. */
function writeHostTree(mountPath: string) {
  const treePath = getHostPath(`${mountPath}/Tree`);
  fs.mkdirSync(path.join(treePath, 'Empty directory'), { recursive: true });
  for (const [relativePath, byteCount] of Object.entries(BYTE_COUNT_BY_PATH)) {
    fs.mkdirSync(path.join(treePath, path.dirname(relativePath)), { recursive: true });
    fs.writeFileSync(path.join(treePath, relativePath), createRandomBytes(byteCount));
  }
  return readHostDigests(mountPath);
}

function readHostDigests(mountPath: string) {
  const entries = fs.readdirSync(getHostPath(mountPath), { recursive: true }).map((relativePath) => {
    const hostPath = path.join(getHostPath(mountPath), relativePath);
    return [relativePath, fs.statSync(hostPath).isFile() ? computeDigest(fs.readFileSync(hostPath)) : null];
  });
  return Object.fromEntries(entries);
}

describe.each([
  ['by path', createPathCardVolume],
  ['through SAF', createSafCardVolume],
])('jobs on real files, with a card %s', (_description, createCardVolume) => {
  let internal, card, trash, queue;

  const runJob = (request) => queue.waitUntilFinished(queue.enqueueJob(request));

  async function transferTree(op, source, destination, conflictPolicy = 'keepBoth') {
    const sources = [await getItem(source, '/Tree')];
    return runJob({
      op,
      sources,
      destination: { volumeId: destination.volumeId, path: '/' },
      conflictPolicy,
    });
  }

  async function moveCardTreeToTrash() {
    await runJob({ op: 'delete', sources: [await getItem(card, '/Tree')], isPermanent: false });
  }

  beforeEach(async () => {
    internal = await createInternalVolume();
    card = await createCardVolume();
    const getProvider = (volumeId) => (volumeId === card.volumeId ? card : internal);
    trash = createTrash({ getProvider, keyValueStore: AsyncStorage });
    queue = createJobQueue({
      getProvider,
      trash,
      network: createNetworkMonitor(),
      journalStore: createJournalStore(),
    });
  });

  it('copies a directory tree byte for byte', async () => {
    const expectedDigests = writeHostTree(INTERNAL_STORAGE_PATH);

    await transferTree('copy', internal, card);

    expect(readHostDigests(CARD_PATH)).toEqual(expectedDigests);
  });

  it('overwrites each file and leaves no temporary file', async () => {
    const expectedDigests = writeHostTree(INTERNAL_STORAGE_PATH);
    writeHostTree(CARD_PATH);

    await transferTree('copy', internal, card, 'overwrite');

    expect(readHostDigests(CARD_PATH)).toEqual(expectedDigests);
  });

  it('moves a directory tree off the card', async () => {
    const expectedDigests = writeHostTree(CARD_PATH);

    await transferTree('move', card, internal);

    expect([readHostDigests(CARD_PATH), readHostDigests(INTERNAL_STORAGE_PATH)]).toEqual([
      {},
      expectedDigests,
    ]);
  });

  it('keeps the date of a file that is copied to internal storage', async () => {
    const date = new Date('2020-05-17T12:30:10Z');
    writeHostTree(CARD_PATH);
    fs.utimesSync(getHostPath(`${CARD_PATH}/Tree/video.mp4`), date, date);

    await transferTree('copy', card, internal);

    expect(await getItem(internal, '/Tree/video.mp4')).toMatchObject({ modifiedAt: date.getTime() });
  });

  it('undoes a copy', async () => {
    writeHostTree(INTERNAL_STORAGE_PATH);
    const job = await transferTree('copy', internal, card);

    await queue.undoJob(job.id);

    expect(queue.getJobs()).toMatchObject([{ state: 'undone' }]);
    expect(readHostDigests(CARD_PATH)).toEqual({});
  });

  it('keeps the source and leaves no partial file when a move fills the card', async () => {
    await createInternalVolume({ '/Tree': 'content' });
    const write = card.write.bind(card);
    jest.spyOn(card, 'write').mockImplementation((...parameters) => {
      nativeState.errnoByOperation.write = 'ENOSPC';
      return write(...parameters).finally(() => delete nativeState.errnoByOperation.write);
    });

    const job = await transferTree('move', internal, card);

    expect(job.error).toBe('diskFull');
    expect([await readTextTree(internal), await readTextTree(card)]).toEqual([{ '/Tree': 'content' }, {}]);
  });

  it("moves a deleted directory into the card's trash", async () => {
    writeHostTree(CARD_PATH);

    await moveCardTreeToTrash();

    expect(await card.list('/')).toMatchObject([{ name: '.trash' }]);
    expect(trash.getEntries()).toMatchObject([{ volumeId: card.volumeId, originalPath: '/Tree' }]);
  });

  it('restores a deleted directory byte for byte', async () => {
    const expectedDigests = writeHostTree(CARD_PATH);
    await moveCardTreeToTrash();

    await runJob({ op: 'restore', entries: [trash.getEntries()[0]] });

    expect(readHostDigests(CARD_PATH)).toEqual({ ...expectedDigests, '.trash': null });
  });
});
