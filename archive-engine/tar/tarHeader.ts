export const TAR_BLOCK_BYTE_COUNT = 512;

const CHECKSUM_START = 148;
const CHECKSUM_END = 156;
const TYPE_FLAG_OFFSET = 156;
const SPACE = 0x20;

/** Tests the checksum, because tars from before POSIX have no magic bytes. */
export function startsWithTarHeader(bytes: Uint8Array): boolean {
  if (bytes.length < TAR_BLOCK_BYTE_COUNT) return false;
  const storedChecksum = parseInt(String.fromCharCode(...bytes.subarray(CHECKSUM_START, CHECKSUM_END)), 8);
  const header = Uint8Array.from(bytes.subarray(0, TAR_BLOCK_BYTE_COUNT));
  return (
    header.fill(SPACE, CHECKSUM_START, CHECKSUM_END).reduce((sum, byte) => sum + byte) === storedChecksum
  );
}

export function isHeaderOfType(bytes: Uint8Array, byteOffset: number, typeFlag: string): boolean {
  return (
    bytes[byteOffset + TYPE_FLAG_OFFSET] === typeFlag.charCodeAt(0) &&
    startsWithTarHeader(bytes.subarray(byteOffset))
  );
}
