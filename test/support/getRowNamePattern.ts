/** Matches the accessible name of an item's row, which is the item's name followed by its details. */
export function getRowNamePattern(name: string) {
  return new RegExp(`^${name.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')}(,|$)`);
}
