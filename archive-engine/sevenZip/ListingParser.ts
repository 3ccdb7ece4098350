import type { ArchiveEntry, EntryType } from '@/lib/archives/ArchiveEntry';
import { ArchiveError } from '@/lib/archives/ArchiveError';
import { assertEntryCount } from '@/lib/archives/archiveLimits';

import { UNNAMED_ENTRY_NAME } from './runSevenZip';

export interface ListedEntry {
  entry: ArchiveEntry;
  isEncrypted: boolean;
  /** The memory that the entry's decoders need, or 0 when 7-Zip does not list it. */
  dictionaryByteCount: number;
}

type Fields = Partial<Record<string, string>>;

const FIELD_SEPARATOR = ' = ';

/** Matches `LZMA2:24`, `LZMA:1536m`, `PPMD:o6:mem24` and RAR's `m3:128M`. A bare number is a power of two. */
const DICTIONARY_SIZE = /(?:LZMA2?:|:mem|\bm\d:)(\d+)([bkmg]?)/gi;
const UNIT_SUFFIXES = 'bkmg';

/** Parses the output of `7zz l -slt -ba -slmu`: for each entry, `Key = value` lines and an empty line. */
export class ListingParser {
  readonly listedEntries: ListedEntry[] = [];
  private fields: Fields = {};

  addLine(line: string): void {
    const separatorIndex = line.indexOf(FIELD_SEPARATOR);
    if (separatorIndex !== -1) {
      this.fields[line.slice(0, separatorIndex)] = line.slice(separatorIndex + FIELD_SEPARATOR.length);
    } else if (line === '' && Object.keys(this.fields).length > 0) {
      this.listedEntries.push(toListedEntry(this.fields, this.listedEntries.length));
      this.fields = {};
      assertEntryCount(this.listedEntries.length);
    }
  }
}

function toListedEntry(fields: Fields, index: number): ListedEntry {
  if (fields['Split Before'] === '+' || fields['Split After'] === '+') {
    throw new ArchiveError('splitArchive', `Entry name=${fields.Path} continues in another volume`);
  }
  const modifiedAt = Date.parse(fields.Modified?.replace(' ', 'T') ?? '');
  return {
    entry: {
      index,
      name: fields.Path ?? UNNAMED_ENTRY_NAME,
      type: getEntryType(fields),
      size: Number(fields.Size ?? 0),
      modifiedAt: Number.isNaN(modifiedAt) ? null : modifiedAt,
      linkTarget: fields['Symbolic Link'] || fields['Hard Link'] || undefined,
    },
    isEncrypted: fields.Encrypted === '+',
    dictionaryByteCount: parseDictionarySize(fields.Method ?? ''),
  };
}

/** `Attributes` holds the Windows letters, then optionally a Unix mode: `D drwxr-xr-x`. */
function getEntryType(fields: Fields): EntryType {
  const attributes = fields.Attributes ?? '';
  if (fields['Hard Link']) return 'hardLink';
  if (fields['Symbolic Link'] || / l[-r][-w]/.test(attributes)) return 'symlink';
  return fields.Folder === '+' || /^[A-Z]*D/.test(attributes) ? 'directory' : 'file';
}

function parseDictionarySize(method: string): number {
  const sizes = Array.from(method.matchAll(DICTIONARY_SIZE), ([, digits, unit]) =>
    unit ? Number(digits) * 1024 ** UNIT_SUFFIXES.indexOf(unit.toLowerCase()) : 2 ** Number(digits),
  );
  return Math.max(0, ...sizes);
}
