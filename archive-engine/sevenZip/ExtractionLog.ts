import type { ArchiveEntry } from '@/lib/archives/ArchiveEntry';
import { ArchiveError, type ArchiveErrorCode } from '@/lib/archives/ArchiveError';
import type { ByteRange } from '@/lib/volumes/VolumeProvider';

const ENTRY_PREFIX = '- ';
const ERROR_PREFIX = 'ERROR: ';
const ERROR_EXIT_CODE = 2;

const ERROR_CODES: [pattern: RegExp, code: ArchiveErrorCode][] = [
  [/wrong password/i, 'wrongPassword'],
  [/unsupported/i, 'unsupportedArchive'],
  [/memory/i, 'dictionaryTooLarge'],
];

const TRAILING_DATA_REASON = 'data after the end';

/** Other bytes follow a complete compressed stream: padding, or a further stream whose signature is damaged. */
export class TrailingDataError extends ArchiveError {}

/**
 * Divides 7-Zip's output among the entries. 7-Zip logs `- name` before an entry's content and `ERROR: reason :
 * name` after content that fails its checksum, so an entry is verified once the next one starts.
 */
export class ExtractionLog {
  readonly verifiedRanges: ByteRange[] = [];
  outputByteCount = 0;
  error: ArchiveError | null = null;
  private currentIndex = -1;
  private expectedExitCode = 0;

  constructor(private readonly entries: ArchiveEntry[]) {}

  addLine(line: string): void {
    if (this.error) return;
    if (line.startsWith(ERROR_PREFIX)) this.addError(line);
    else if (line.startsWith(ENTRY_PREFIX)) this.startEntry(line.slice(ENTRY_PREFIX.length));
  }

  finish(exitCode: number | null): void {
    if (this.error) return;
    if (exitCode === this.expectedExitCode) this.verifyEntriesBefore(this.entries.length);
    else this.error = new ArchiveError('damagedArchive', `7-Zip failed with exitCode=${exitCode}`);
  }

  /** A RAR 5 link has its target in the header, and 7-Zip reports its lack of content as an error. */
  private addError(line: string): void {
    if (this.entries[this.currentIndex]?.linkTarget === undefined) this.error = parseErrorLine(line);
    else this.expectedExitCode = ERROR_EXIT_CODE;
  }

  /** 7-Zip does not log some entries that have no content, and adds a slash to a directory's name. */
  private startEntry(loggedName: string): void {
    for (let index = this.currentIndex + 1; index < this.entries.length; index += 1) {
      const name = this.entries[index]?.name;
      if (loggedName !== name && loggedName !== `${name}/`) continue;
      this.currentIndex = index;
      this.verifyEntriesBefore(index);
      return;
    }
    this.error = new ArchiveError('damagedArchive', `7-Zip extracted the unlisted entry name=${loggedName}`);
  }

  private verifyEntriesBefore(endIndex: number): void {
    while (this.verifiedRanges.length < endIndex) {
      this.verifiedRanges.push({ start: this.verifiedRanges.at(-1)?.end ?? 0, end: this.outputByteCount });
    }
  }
}

function parseErrorLine(line: string): ArchiveError {
  const [reason = ''] = line.split(' : ');
  if (reason.includes(TRAILING_DATA_REASON)) return new TrailingDataError('damagedArchive', line);
  const code = ERROR_CODES.find(([pattern]) => pattern.test(reason))?.[1] ?? 'damagedArchive';
  return new ArchiveError(code, line);
}
