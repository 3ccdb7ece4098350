/** A tree of `fileCount` one-byte files whose paths are `pathPrefix` plus an index. */
export function createNumberedFiles(pathPrefix: string, fileCount: number) {
  return Object.fromEntries(Array.from({ length: fileCount }, (_, index) => [`${pathPrefix}${index}`, 'x']));
}
