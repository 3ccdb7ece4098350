import type { ArchiveEntry, EntryContent } from './ArchiveEntry';
import { readPrefix } from './readPrefix';

/** PATH_MAX on Linux. */
const MAX_ENTRY_PATH_LENGTH = 4096;

/** Archives from Windows separate with backslashes. */
const SEPARATOR = /[/\\]/;
const ABSOLUTE_OR_DRIVE_PREFIX = /^([/\\]|[a-z]:)/i;

/**
 * The one safety check for every format. Returns the entry's path below the target as segments, none of which
 * is empty, `.` or `..`. Returns null when the entry, or the link that it holds, is unsafe.
 */
export function resolveSafeSegments({ name, type, linkTarget = '' }: ArchiveEntry): string[] | null {
  const segments = normalizeEntryPath(name);
  if (segments === null) return null;
  if (type === 'hardLink' && normalizeEntryPath(linkTarget) === null) return null;
  if (type === 'symlink' && normalizeEntryPath(linkTarget, segments.slice(0, -1)) === null) return null;
  return segments;
}

/** A zip or 7z stores a symlink's target as the entry's content. */
export async function readLinkTarget({ entry, chunks }: EntryContent): Promise<string | undefined> {
  if (entry.type !== 'symlink' || entry.linkTarget !== undefined) return entry.linkTarget;
  return new TextDecoder().decode(await readPrefix(chunks, MAX_ENTRY_PATH_LENGTH + 1));
}

/** Resolves `path` against `baseSegments`. Null when it is absolute, has a drive prefix or leaves the root. */
export function normalizeEntryPath(path: string, baseSegments: string[] = []): string[] | null {
  if (path.length > MAX_ENTRY_PATH_LENGTH || ABSOLUTE_OR_DRIVE_PREFIX.test(path)) return null;

  const segments = [...baseSegments];
  for (const segment of path.split(SEPARATOR)) {
    if (segment === '' || segment === '.') continue;
    if (segment !== '..') segments.push(segment);
    else if (segments.pop() === undefined) return null;
  }
  return segments;
}
