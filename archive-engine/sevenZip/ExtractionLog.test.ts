import { ExtractionLog } from './ExtractionLog';

const ENTRIES = [{ name: 'link', linkTarget: 'a' }, { name: 'a' }];

/** A number represents that many bytes of output. */
function replayRun(events: (string | number)[], exitCode: number | null) {
  const log = new ExtractionLog(ENTRIES);
  for (const event of events) {
    if (typeof event === 'number') log.outputByteCount += event;
    else log.addLine(event);
  }
  log.finish(exitCode);
  return log;
}

describe('ExtractionLog', () => {
  it.each([
    ['does not log', ['- a', 5], 0],
    ['reports a data error for', ['- link', 'ERROR: Data Error : link', '- a', 5], 2],
  ])('gives no content to a RAR 5 link that 7-Zip %s', (_description, events, exitCode) => {
    expect(replayRun(events, exitCode)).toMatchObject({
      error: null,
      verifiedRanges: [
        { start: 0, end: 0 },
        { start: 0, end: 5 },
      ],
    });
  });

  it.each([
    ['its checksum fails', ['ERROR: CRC Failed : a'], 2],
    ['7-Zip throws', [], null],
  ])('does not verify a file after such a link when %s', (_description, lastEvents, exitCode) => {
    const log = replayRun(['- link', 'ERROR: Data Error : link', '- a', 5, ...lastEvents], exitCode);

    expect(log).toMatchObject({ error: { code: 'damagedArchive' }, verifiedRanges: [{ start: 0, end: 0 }] });
  });
});
