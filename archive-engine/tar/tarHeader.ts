export const TAR_BLOCK_BYTE_COUNT = 512;

const CHECKSUM_START = 148;
const CHECKSUM_END = 156;
const TYPE_FLAG_OFFSET = 156;
const SPACE = 0x20;
const GNU_SPARSE_TYPE_FLAG = 'S'.charCodeAt(0);

/** Tests the checksum, because tars from before POSIX have no magic bytes. */
export function startsWithTarHeader(bytes: Uint8Array): boolean {
  if (bytes.length < TAR_BLOCK_BYTE_COUNT) return false;
  const storedChecksum = parseInt(String.fromCharCode(...bytes.subarray(CHECKSUM_START, CHECKSUM_END)), 8);
  const header = Uint8Array.from(bytes.subarray(0, TAR_BLOCK_BYTE_COUNT));
  return (
    header.fill(SPACE, CHECKSUM_START, CHECKSUM_END).reduce((sum, byte) => sum + byte) === storedChecksum
  );
}

export function isGnuSparseHeaderAt(bytes: Uint8Array, byteOffset: number): boolean {
  return (
    bytes[byteOffset + TYPE_FLAG_OFFSET] === GNU_SPARSE_TYPE_FLAG &&
    startsWithTarHeader(bytes.subarray(byteOffset))
  );
}
