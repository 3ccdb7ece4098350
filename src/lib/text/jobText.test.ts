import { createJobSnapshot } from '../../../test/support/createJobSnapshot';
import { describeJobHeadline, describeJobStatus } from './jobText';

const SKIPPED = { path: '/a.txt', kind: 'skipped', reason: 'nameTaken' };
const FAILED = { path: '/Trip/b.txt', kind: 'failed', error: 'diskFull' };

describe('job text', () => {
  it.each([
    [
      'Copying a.txt to Target',
      '1.3 of 2.1 GB · 38 MB/s · 22 s left',
      { state: 'running', bytesDone: 1.3e9, bytesTotal: 2.1e9, bytesPerSecond: 38e6 },
    ],
    [
      'Copying a.txt to Target',
      'Paused · Bifold was closed',
      { state: 'paused', pauseReason: 'interrupted' },
    ],
    [
      'Copied a.txt to Target',
      '1 file · 2 KB',
      { state: 'done', finishedAt: 1, filesDone: 1, bytesDone: 2000 },
    ],
    ['Nothing to copy', '1 skipped', { state: 'done', finishedAt: 1, outcomes: [SKIPPED] }],
    [
      'Couldn’t copy b.txt to Target',
      'Not enough space',
      { state: 'failed', finishedAt: 1, error: 'diskFull', outcomes: [FAILED] },
    ],
    ['Copied a.txt to Target', 'Undoing…', { state: 'done', finishedAt: 1, isUndoing: true }],
    [
      'Couldn’t undo copying a.txt',
      'Access denied',
      { state: 'undone', finishedAt: 1, error: 'accessDenied' },
    ],
  ])('reads "%s", "%s"', (expectedHeadline, expectedStatus, fields) => {
    const job = createJobSnapshot(fields);

    expect([describeJobHeadline(job, String), describeJobStatus(job)]).toEqual([
      expectedHeadline,
      expectedStatus,
    ]);
  });
});
