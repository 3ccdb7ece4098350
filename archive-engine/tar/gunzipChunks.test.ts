import { collectBytes } from '@/lib/volumes/chunks';

import { gzipBytes } from '../../test/fakes/archives/archiveFixtures';
import { gunzipChunks } from './gunzipChunks';

async function gunzipText(chunks: Uint8Array[]) {
  return new TextDecoder().decode(await collectBytes(gunzipChunks(chunks)));
}

describe('gunzipChunks', () => {
  it('continues with a member that starts exactly at a chunk boundary', async () => {
    expect(await gunzipText([gzipBytes('first '), gzipBytes('second')])).toBe('first second');
  });

  it('ignores zero padding after the last member', async () => {
    expect(await gunzipText([gzipBytes('text'), new Uint8Array(100)])).toBe('text');
  });

  it('rejects a stream that lacks its checksum', async () => {
    await expect(gunzipText([gzipBytes('text').subarray(0, -8)])).rejects.toMatchObject({
      code: 'damagedArchive',
    });
  });
});
