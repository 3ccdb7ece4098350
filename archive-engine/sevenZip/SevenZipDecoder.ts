import pLimit from 'p-limit';

import type { ArchiveEntry } from '@/lib/archives/ArchiveEntry';
import { MEBIBYTE } from '@/lib/archives/archiveLimits';
import { sumSizes } from '@/lib/files/sumSizes';
import type { ByteRange } from '@/lib/volumes/VolumeProvider';

import { getByEntryIndex, type ReaderContext } from '../ArchiveReader';
import { type ByteSource, sliceSource } from '../io/ByteSource';
import type { Spool } from '../io/Spool';
import { ExtractionLog } from './ExtractionLog';
import type { SevenZipResult, SevenZipRun } from './runSevenZip';

export type CommandRunner = (
  command: string[],
  listeners: Pick<SevenZipRun, 'onOutput' | 'onLogLine'>,
) => Promise<SevenZipResult>;

/** All content to standard output; each entry's name, and errors, to standard error. */
const EXTRACT_COMMAND = ['x', '-so', '-bb1', '-bso2', '-bsp0'];

/** A run cannot be continued. Each decodes this many times more than the last, so the total stays linear. */
const RUN_GROWTH_FACTOR = 4;
const MIN_RUN_BYTE_COUNT = 4 * MEBIBYTE;

/** Thrown through 7-Zip's stack, the only way to end its synchronous run early. */
class RunInterruption extends Error {}

/** Decodes the entries, from the first one on, into a spool file. */
export class SevenZipDecoder {
  private readonly runExclusively = pLimit(1);
  /** The spool range of each entry that 7-Zip has verified. */
  private ranges: ByteRange[] = [];

  constructor(
    private readonly runCommand: CommandRunner,
    private readonly entries: ArchiveEntry[],
    /** The decoded contents, concatenated. */
    readonly spool: Spool,
    private readonly context: ReaderContext,
  ) {}

  async decodeAll(): Promise<void> {
    this.spool.assertCapacity(sumSizes(this.entries) - this.spool.size);
    await this.decodeThrough(this.entries.length - 1);
  }

  async decodeEntry(index: number): Promise<ByteSource> {
    await this.decodeThrough(index);
    return sliceSource(this.spool, getByEntryIndex(this.ranges, index));
  }

  private decodeThrough(lastIndex: number): Promise<void> {
    return this.runExclusively(async () => {
      if (lastIndex < this.ranges.length) return;
      const log = await this.runExtraction(lastIndex);
      this.ranges = log.verifiedRanges;
      if (log.error && lastIndex >= this.ranges.length) throw log.error;
    });
  }

  private async runExtraction(lastIndex: number): Promise<ExtractionLog> {
    const log = new ExtractionLog(this.entries);
    const minByteCount = Math.max(MIN_RUN_BYTE_COUNT, this.spool.size * RUN_GROWTH_FACTOR);
    const onOutput = (bytes: Uint8Array): void => {
      const hasRequiredOutput = log.verifiedRanges.length > lastIndex && log.outputByteCount >= minByteCount;
      if (hasRequiredOutput || log.error) throw new RunInterruption();
      // The output of earlier runs is already in the spool.
      this.spool.append(bytes.subarray(this.spool.size - log.outputByteCount));
      log.outputByteCount += bytes.length;
      this.context.reportDecodedBytes(log.outputByteCount);
    };

    try {
      const command = [...EXTRACT_COMMAND, `-p${this.context.password ?? ''}`];
      const result = await this.runCommand(command, { onOutput, onLogLine: (line) => log.addLine(line) });
      log.finish(result.exitCode);
    } catch (error) {
      if (!(error instanceof RunInterruption)) throw error;
    }
    return log;
  }
}
