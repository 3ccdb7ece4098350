import { startsWithTarHeader } from './tar/tarHeader';

/** The values other than `zip`, `tar` and `gzip` are 7-Zip's own type names. */
export type ArchiveFormat = 'zip' | 'tar' | 'gzip' | 'xz' | 'bzip2' | '7z' | 'rar' | 'rar5';

const SIGNATURES: [signature: string, format: ArchiveFormat][] = [
  ['PK\x03\x04', 'zip'],
  ['PK\x05\x06', 'zip'],
  ['\x1f\x8b', 'gzip'],
  ['\xfd7zXZ\x00', 'xz'],
  ['BZh', 'bzip2'],
  ['7z\xbc\xaf\x27\x1c', '7z'],
  ['Rar!\x1a\x07\x00', 'rar'],
  ['Rar!\x1a\x07\x01', 'rar5'],
];

/** A zip can start with a self-extractor, and an empty tar consists of zeros. */
const EXTENSIONS: [pattern: RegExp, format: ArchiveFormat][] = [
  [/\.zip$/i, 'zip'],
  [/\.tar$/i, 'tar'],
  [/\.t?gz$/i, 'gzip'],
];

/** The content decides. The extension counts only when `prefix` matches no format. */
export function detectFormat(prefix: Uint8Array, name: string): ArchiveFormat | null {
  if (startsWithTarHeader(prefix)) return 'tar';
  const prefixText = String.fromCharCode(...prefix.subarray(0, 8));
  const match =
    SIGNATURES.find(([signature]) => prefixText.startsWith(signature)) ??
    EXTENSIONS.find(([pattern]) => pattern.test(name));
  return match?.[1] ?? null;
}
