/** Unique on this device and valid in a file name and a secure-store key. Not for cryptographic use. */
export function createId(): string {
  return Date.now().toString(36) + Math.random().toString(36).slice(2, 10).padEnd(8, '0');
}
