import { getItem } from '../../dev/volumes/fileTrees';
import { readTextTree } from '../support/volumes';
import type { ContractContext } from './ContractContext';
import {
  createInterruptedContent,
  createTextContent,
  expectAbortReason,
  LARGE_FILE_BYTE_COUNT,
  readItemText,
} from './contractFixtures';

const CALLS = Object.entries({
  test: (provider, _item, options) => provider.test(options),
  list: (provider, _item, options) => provider.list('/', options),
  stat: (provider, item, options) => provider.stat(item, options),
  read: (provider, item, options) => readItemText(provider, item, options),
  write: (provider, _item, options) => provider.write('/b.txt', createTextContent('b'), options),
  delete: (provider, item, options) => provider.delete(item, options),
  rename: (provider, item, options) => provider.rename(item, '/b.txt', options),
  createDirectory: (provider, _item, options) => provider.createDirectory('/docs', options),
});

export function describeAbort({ createVolume }: ContractContext) {
  describe('abort', () => {
    it.each(CALLS)('%s rejects with signal.reason and changes nothing', async (_methodName, startCall) => {
      const provider = await createVolume({ '/a.txt': 'a' });
      const item = await getItem(provider, '/a.txt');

      await expectAbortReason((options) => startCall(provider, item, options));

      expect(await readTextTree(provider)).toEqual({ '/a.txt': 'a' });
    });

    it('stops a read between two chunks', async () => {
      const provider = await createVolume({ '/a.bin': new Uint8Array(LARGE_FILE_BYTE_COUNT) });
      const controller = new AbortController();
      const reason = new Error('Aborted during the read');
      const chunks = provider.read(await getItem(provider, '/a.bin'), { signal: controller.signal });
      const iterator = chunks[Symbol.asyncIterator]();
      await iterator.next();

      controller.abort(reason);

      await expect(iterator.next().then(({ done }) => done)).rejects.toBe(reason);
    });

    it('stops a write between two chunks', async () => {
      const provider = await createVolume();
      const controller = new AbortController();
      const reason = new Error('Aborted during the write');
      const content = createInterruptedContent(() => controller.abort(reason));

      await expect(provider.write('/a.bin', content, { signal: controller.signal })).rejects.toBe(reason);
    });
  });
}
