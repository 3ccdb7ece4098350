import { waitForDuration } from '@/lib/async/waitForDuration';

import { runScan, SNAPSHOT_INTERVAL_MS } from './runScan';
import { VolumeError } from './VolumeError';

const createNoResults = () => ({});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('runScan', () => {
  it('publishes the first snapshot synchronously', () => {
    const onSnapshot = jest.fn();

    void runScan(async () => {}, createNoResults, { onSnapshot });

    expect(onSnapshot.mock.calls).toEqual([[{ state: 'running', error: null }]]);
  });

  it('publishes once per interval however many steps there are', async () => {
    const onSnapshot = jest.fn();
    async function scanForTwoAndAHalfIntervals({ reportStep }) {
      for (let stepIndex = 0; stepIndex < 50; stepIndex += 1) {
        await reportStep();
        await waitForDuration(SNAPSHOT_INTERVAL_MS / 20);
      }
    }

    void runScan(scanForTwoAndAHalfIntervals, createNoResults, { onSnapshot });
    await jest.runAllTimersAsync();

    expect(onSnapshot.mock.calls.map(([{ state }]) => state)).toEqual([
      'running',
      'running',
      'running',
      'done',
    ]);
  });

  it('stops on abort without waiting for the scan', async () => {
    const controller = new AbortController();
    const finalSnapshot = runScan(() => new Promise(() => {}), createNoResults, {
      signal: controller.signal,
    });

    controller.abort();

    expect(await finalSnapshot).toEqual({ state: 'stopped', error: null });
  });

  it('stops with the code of a VolumeError', async () => {
    const scan = () => Promise.reject(new VolumeError('offline', 'No network'));

    expect(await runScan(scan, createNoResults, {})).toEqual({ state: 'stopped', error: 'offline' });
  });

  it('rejects with any other error', async () => {
    const error = new TypeError('Unexpected');

    await expect(runScan(() => Promise.reject(error), createNoResults, {})).rejects.toBe(error);
  });
});
