import { createJobSnapshot } from '../../../test/support/createJobSnapshot';
import { selectStripJobs } from './selectStripJobs';

const FINISHED_AT = 1_000_000;
const JOBS = [
  createJobSnapshot({ id: 'done', state: 'done', finishedAt: FINISHED_AT }),
  createJobSnapshot({ id: 'paused', state: 'paused' }),
  createJobSnapshot({ id: 'running', state: 'running' }),
];

describe('selectStripJobs', () => {
  it.each([
    [1, 1, ['done']],
    [6, 1, ['running']],
    [29, 2, ['done', 'running']],
    [30, 2, ['running', 'paused']],
  ])('%i s after a copy, with maxRowCount=%i, shows %j', (secondCount, maxRowCount, expectedIds) => {
    expect(selectStripJobs(JOBS, FINISHED_AT + secondCount * 1000, maxRowCount).map(({ id }) => id)).toEqual(
      expectedIds,
    );
  });
});
