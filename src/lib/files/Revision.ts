import type { FileItem } from './FileItem';

const SECOND_MS = 1000;

/** The attributes that change when a file's content does. */
export type Revision = Pick<FileItem, 'size' | 'modifiedAt' | 'remoteId'>;

export function getRevision({ size, modifiedAt, remoteId }: Revision): Revision {
  return { size, modifiedAt, remoteId };
}

export function isSameRevision(first: Revision, second: Revision): boolean {
  return (
    first.size === second.size &&
    first.remoteId === second.remoteId &&
    isSameTime(first.modifiedAt, second.modifiedAt)
  );
}

/** Some volumes report milliseconds in a listing and whole seconds from `stat`. */
function isSameTime(first: number | null, second: number | null): boolean {
  if (first === null || second === null) return first === second;
  const hasWholeSeconds = first % SECOND_MS === 0 || second % SECOND_MS === 0;
  return hasWholeSeconds ? Math.abs(first - second) < SECOND_MS : first === second;
}
