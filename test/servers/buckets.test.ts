import { gzipSync } from 'node:zlib';

import { forEachConcurrently } from '@/lib/async/forEachConcurrently';
import { createByteContent } from '@/lib/volumes/chunks';
import { decodeBody } from '@/lib/volumes/http/HttpMessage';
import { COPY_PART_BYTE_COUNT } from '@/lib/volumes/s3/copyObject';
import { ObjectLister } from '@/lib/volumes/s3/ObjectLister';
import { getListedKeys } from '@/lib/volumes/s3/parseListingPage';

import { getItem } from '../../dev/volumes/fileTrees';
import {
  collectValues,
  createRandomBytes,
  createTextContent,
  listNames,
  MIB,
} from '../contract/contractFixtures';
import { createS3Client } from './support/createS3Client';
import { expectFiles } from './support/expectFiles';
import { BUCKET_SERVER_KINDS } from './support/serverKinds';
import { connectToServer, createServerVolume, setUpServer } from './support/serverVolumes';

afterEach(() => jest.restoreAllMocks());

describe.each(BUCKET_SERVER_KINDS)('$name', ({ startServer }) => {
  const server = setUpServer(startServer);

  async function hasOpenUpload(key: string) {
    const response = await createS3Client(server.connection).send('GET', '', {
      query: { uploads: '', prefix: key },
    });
    return decodeBody(response).includes('<Upload>');
  }

  // At a page size of 1, MinIO itself ends a listing after the first directory that has a marker and children.
  it('pages through keys that need encoding', async () => {
    const names = ['a b', 'a b2/', 'a%2Fb', 'a+b', 'a+b2/', 'é'];
    const tree = Object.fromEntries(names.map((name) => [`/${name.replace(/\/$/, '/child')}`, 'x']));
    const prefix = `${(await createServerVolume(server, tree)).volumeId}/`;
    const lister = new ObjectLister(createS3Client(server.connection));

    const pages = await collectValues(lister.listPages({ prefix, isRecursive: false, pageSize: 2 }));

    expect(pages.flatMap(getListedKeys).sort()).toEqual(['', ...names].map((name) => prefix + name));
  });

  it('lists more than 1,000 keys', async () => {
    const volume = await createServerVolume(server);
    const names = Array.from({ length: 1005 }, (_, index) => `a +${index}`);
    await forEachConcurrently(names, 5, (name) => volume.write(`/${name}`, createTextContent('x')));

    expect(await listNames(volume)).toEqual(names.sort());
  });

  it.each([100, 5 * MIB])(
    'reads the stored bytes of %i bytes with Content-Encoding: gzip',
    async (byteCount) => {
      const volume = await createServerVolume(server);
      const body = gzipSync(createRandomBytes(byteCount));
      const client = createS3Client(server.connection);
      // Garage drops a large request that is signed for another region, so a listing learns the region first.
      await client.send('GET', '');

      await client.send('PUT', `${volume.volumeId}/a.js`, { body, headers: { 'content-encoding': 'gzip' } });

      await expectFiles(volume, { '/a.js': body });
    },
  );

  it('renames a large object with a multipart copy', async () => {
    const bytes = Buffer.alloc(COPY_PART_BYTE_COUNT + 2 * MIB, 'a pattern of 21 bytes');
    const volume = await createServerVolume(server, { '/a b.bin': bytes });

    await volume.rename(await getItem(volume, '/a b.bin'), '/c.bin');

    await expectFiles(volume, { '/c.bin': bytes });
  });

  it('aborts the multipart upload of a cancelled write', async () => {
    const volume = await createServerVolume(server);
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(
      volume.write('/a.bin', createByteContent(new Uint8Array(30 * MIB)), options),
    ).rejects.toBeDefined();

    expect(await hasOpenUpload(`${volume.volumeId}/a.bin`)).toBe(false);
  });

  it('aborts the multipart upload of a process that ended', async () => {
    const volume = await createServerVolume(server);
    const key = `${volume.volumeId}/a b+é.bin`;
    await createS3Client(server.connection).send('POST', key, { query: { uploads: '' } });
    expect(await hasOpenUpload(key)).toBe(true);

    await volume.abortIncompleteWrites('/a b+é.bin');

    expect(await hasOpenUpload(key)).toBe(false);
  });

  it.each([20, -20, -25 * 60])('connects while the clock is %i minutes off', async (minutes) => {
    const getTrueTime = Date.now;
    jest.spyOn(Date, 'now').mockImplementation(() => getTrueTime() + minutes * 60_000);

    await expect(connectToServer(server).test()).resolves.toBeUndefined();
  });
});
