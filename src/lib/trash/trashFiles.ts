import { z } from 'zod';

import type { FileItem } from '@/lib/files/FileItem';
import { parseJson } from '@/lib/storage/storedValues';
import { collectBytes, createByteContent } from '@/lib/volumes/chunks';
import { deleteTree } from '@/lib/volumes/deleteTree';
import { VolumeError } from '@/lib/volumes/VolumeError';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

import type { TrashEntry } from './TrashEntry';
import {
  fromStoredEntry,
  getContainerPath,
  getRecordPath,
  RECORD_EXTENSION,
  storedEntrySchema,
  toStoredEntry,
  TRASH_FORMAT_VERSION,
} from './trashLayout';

const MAX_RECORD_BYTE_COUNT = 32 * 1024;

const recordSchema = z.object({
  app: z.literal('bifold'),
  version: z.literal(TRASH_FORMAT_VERSION),
  entry: storedEntrySchema,
});

/** The record comes first, so that every container can be identified as Bifold's. */
export async function createEntryFiles(provider: VolumeProvider, entry: TrashEntry): Promise<void> {
  const path = getRecordPath(entry.id);
  const record = { app: 'bifold', version: TRASH_FORMAT_VERSION, entry: toStoredEntry(entry) };
  const bytes = new TextEncoder().encode(JSON.stringify(record));
  await provider.write(path, createByteContent(bytes));
  if ((await provider.stat({ path }))?.size !== bytes.length) {
    throw new VolumeError('sizeMismatch', `Size mismatch for path=${path}: expected ${bytes.length} bytes`);
  }
  await provider.createDirectory(getContainerPath(entry.id));
}

/** Rejects with `notEmpty`, keeping the record, while the container holds anything. */
export async function deleteEntryFiles(provider: VolumeProvider, { id }: TrashEntry): Promise<void> {
  for (const path of [getContainerPath(id), getRecordPath(id)]) {
    const item = await provider.stat({ path });
    if (item) await provider.delete(item);
  }
}

/** Permanently deletes the entry's item. */
export async function deleteContainer(provider: VolumeProvider, { id }: TrashEntry): Promise<void> {
  const container = await provider.stat({ path: getContainerPath(id) });
  if (container) await deleteTree(provider, container);
}

/** Null when `item`, a child of the trash directory, is not one of Bifold's records. */
export async function readRecord(provider: VolumeProvider, item: FileItem): Promise<TrashEntry | null> {
  if (item.isDir || !item.name.endsWith(RECORD_EXTENSION) || item.size > MAX_RECORD_BYTE_COUNT) return null;

  const text = new TextDecoder().decode(await collectBytes(provider.read(item)));
  const entry = recordSchema.safeParse(parseJson(text)).data?.entry;
  if (!entry || getRecordPath(entry.id) !== item.path) return null;
  return fromStoredEntry({ ...entry, volumeId: provider.volumeId });
}
