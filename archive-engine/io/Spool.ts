import { ArchiveError } from '@/lib/archives/ArchiveError';
import type { ByteRange } from '@/lib/volumes/VolumeProvider';

import type { SpoolFile } from '../EngineEnvironment';
import { type ByteSource, sliceSource } from './ByteSource';

/** Shared by the spools of one session. */
export interface SpoolBudget {
  remainingByteCount: number;
}

/** An append-only temporary file with synchronous access, which 7-Zip requires. */
export class Spool implements ByteSource {
  size = 0;

  constructor(
    private readonly file: SpoolFile,
    private readonly budget: SpoolBudget,
  ) {}

  assertCapacity(byteCount: number): void {
    const { remainingByteCount } = this.budget;
    if (byteCount > remainingByteCount) {
      throw new ArchiveError('spoolFull', `The spool needs ${byteCount} bytes, ${remainingByteCount} remain`);
    }
  }

  append(bytes: Uint8Array): void {
    this.assertCapacity(bytes.length);
    const writtenByteCount = this.writeAtEnd(bytes);
    if (writtenByteCount !== bytes.length) {
      throw new ArchiveError('spoolFull', `The spool accepted ${writtenByteCount} of ${bytes.length} bytes`);
    }
    this.size += bytes.length;
    this.budget.remainingByteCount -= bytes.length;
  }

  /** Returns the appended region. Calls must not overlap. */
  async appendChunks(chunks: AsyncIterable<Uint8Array>): Promise<ByteSource> {
    const start = this.size;
    for await (const chunk of chunks) this.append(chunk);
    return sliceSource(this, { start, end: this.size });
  }

  /** Returns the count of bytes read. */
  readInto(target: Uint8Array, byteOffset: number): number {
    return this.file.read(target, { at: byteOffset });
  }

  async readRange({ start, end }: ByteRange): Promise<Uint8Array> {
    const bytes = new Uint8Array(end - start);
    const readByteCount = this.readInto(bytes, start);
    if (readByteCount !== bytes.length) {
      throw new ArchiveError('engineFailed', `Spool range ${start}-${end} has ${readByteCount} bytes`);
    }
    return bytes;
  }

  private writeAtEnd(bytes: Uint8Array): number {
    try {
      return this.file.write(bytes, { at: this.size });
    } catch (error) {
      if (error instanceof Error && error.name === 'QuotaExceededError') return 0;
      throw error;
    }
  }
}
