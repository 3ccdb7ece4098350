import dayjs from 'dayjs';

import type { FileItem } from '@/lib/files/FileItem';

import type { JournalHeader } from './JournalHeader';

const STALE_REQUEST_AGE_MS = 60_000;

/** True once the volumes may no longer hold what the user saw, as after an outage, Resume or Try again. */
export function isRequestStale({ requestedAt }: JournalHeader): boolean {
  return Date.now() - requestedAt > STALE_REQUEST_AGE_MS;
}

/** A date far in the future comes from a wrong clock, not from a change. */
export function isModifiedSinceRequest({ modifiedAt }: FileItem, { requestedAt }: JournalHeader): boolean {
  const maxPlausibleDate = dayjs().add(1, 'day');
  return modifiedAt !== null && modifiedAt > requestedAt && maxPlausibleDate.isAfter(modifiedAt);
}
