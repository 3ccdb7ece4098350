const ARCHIVE_EXTENSION = /\.(zip|7z|rar|tar|tgz|txz|tbz2?|(tar\.)?(gz|xz|bz2))$/i;

const DEFAULT_STEM = 'Archive';

/** Decides which files offer Extract and Browse. The engine detects the real format from the content. */
export function isArchiveName(name: string): boolean {
  return ARCHIVE_EXTENSION.test(name);
}

/** `name` without its archive extension: the default name of the output directory. */
export function getArchiveStem(name: string): string {
  return name.replace(ARCHIVE_EXTENSION, '').replace(/[. ]+$/, '') || DEFAULT_STEM;
}
