export const ZIP_EXTENSION = '.zip';

/** Adds the extension to a typed name that lacks it. An empty name stays empty, and so invalid. */
export function completeZipName(name: string): string {
  return name === '' || name.toLowerCase().endsWith(ZIP_EXTENSION) ? name : name + ZIP_EXTENSION;
}
