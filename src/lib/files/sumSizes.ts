export function sumSizes(items: { size: number }[]): number {
  return items.reduce((byteCount, item) => byteCount + item.size, 0);
}
