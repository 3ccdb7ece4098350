import { z } from 'zod';

import { createTimeSlicer } from '@/lib/async/createTimeSlicer';
import { createId } from '@/lib/storage/createId';
import type { JournalStore } from '@/lib/storage/JournalStore';
import { parseJson } from '@/lib/storage/storedValues';

import type { JobRequest } from '../JobRequest';
import { HEADER_ID, Journal } from './Journal';
import { JournalFile } from './JournalFile';
import { JOURNAL_VERSION, journalHeaderSchema } from './JournalHeader';
import { journalRecordSchema } from './journalRecords';

const lineSchema = z.tuple([z.number(), z.looseObject({})]);

export function getJournalName(jobId: string): string {
  return `${jobId}.jsonl`;
}

/** In memory only, until `saveHeader` is called. */
export function createJournal(store: JournalStore, request: JobRequest, requestedAt = Date.now()): Journal {
  const jobId = createId();
  return new Journal(new JournalFile(store, getJournalName(jobId)), {
    version: JOURNAL_VERSION,
    jobId,
    request,
    requestedAt,
    createdAt: Date.now(),
    hasEnded: false,
  });
}

/** One unreadable file does not hide the others. A file with no valid header describes no work, and is deleted. */
export async function loadJournals(
  store: JournalStore,
  isInUse: (name: string) => boolean,
): Promise<Journal[]> {
  const journals: Journal[] = [];
  for (const name of await store.listNames()) {
    if (isInUse(name)) continue;
    try {
      const journal = await loadJournal(store, name);
      if (journal) journals.push(journal);
      else await store.deleteFile(name);
    } catch (error) {
      console.warn(`Cannot load the journal name=${name}`, error);
    }
  }
  return journals;
}

/** Ignores lines that do not parse. Resolves to null when the header is corrupt or of another version. */
async function loadJournal(store: JournalStore, name: string): Promise<Journal | null> {
  const yieldWhenDue = createTimeSlicer();
  const fieldsById = new Map<number, object>();
  for (const line of (await store.readText(name)).split('\n')) {
    const [id, fields] = lineSchema.safeParse(parseJson(line)).data ?? [];
    if (id !== undefined) fieldsById.set(id, { ...fieldsById.get(id), ...fields });
    await yieldWhenDue();
  }

  const header = journalHeaderSchema.safeParse(fieldsById.get(HEADER_ID)).data;
  if (!header) return null;

  const journal = new Journal(new JournalFile(store, name), header);
  for (const [id, fields] of fieldsById) {
    const record = journalRecordSchema.safeParse(fields).data;
    if (record) journal.registerRecord(id, record);
    await yieldWhenDue();
  }
  return journal;
}

/**
 * Gives the unsaved journal of a retry the records of the failed job, so that it repeats nothing and reuses the
 * same names. The header comes last: resumed with only some of the records, the job would make second copies.
 */
export async function copyRecords(source: Journal, target: Journal): Promise<void> {
  const yieldWhenDue = createTimeSlicer();
  for (const record of source.getAllRecords()) {
    void target.saveRecord(record);
    await yieldWhenDue();
  }
  await target.saveHeader();
}
