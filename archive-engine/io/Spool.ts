import { ArchiveError } from '@/lib/archives/ArchiveError';
import type { ByteRange } from '@/lib/volumes/VolumeProvider';

import type { SpoolFile } from '../EngineEnvironment';
import { type ByteSource, sliceSource } from './ByteSource';

/** Shared by the spools of one session. */
export interface SpoolBudget {
  remainingByteCount: number;
}

/** Each write to the origin-private file system sends a message to the browser process. */
const WRITE_BUFFER_BYTE_COUNT = 64 * 1024;

/** An append-only temporary file with synchronous access, which 7-Zip requires. */
export class Spool implements ByteSource {
  size = 0;
  private readonly writeBuffer = new Uint8Array(WRITE_BUFFER_BYTE_COUNT);
  private writtenByteCount = 0;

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
    const bufferedByteCount = this.size - this.writtenByteCount;
    if (bufferedByteCount + bytes.length <= WRITE_BUFFER_BYTE_COUNT) {
      this.writeBuffer.set(bytes, bufferedByteCount);
    } else {
      this.flushWriteBuffer();
      this.writeToFile(bytes);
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
    this.flushWriteBuffer();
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

  private flushWriteBuffer(): void {
    const bufferedByteCount = this.size - this.writtenByteCount;
    if (bufferedByteCount > 0) this.writeToFile(this.writeBuffer.subarray(0, bufferedByteCount));
  }

  private writeToFile(bytes: Uint8Array): void {
    let acceptedByteCount = 0;
    try {
      acceptedByteCount = this.file.write(bytes, { at: this.writtenByteCount });
    } catch (error) {
      if (!(error instanceof Error && error.name === 'QuotaExceededError')) throw error;
    }
    if (acceptedByteCount !== bytes.length) {
      throw new ArchiveError('spoolFull', `The spool accepted ${acceptedByteCount} of ${bytes.length} bytes`);
    }
    this.writtenByteCount += bytes.length;
  }
}
