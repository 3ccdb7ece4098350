import { z } from 'zod';

import { trashEntrySchema } from '@/lib/trash/TrashEntry';

const referenceSchema = z.object({ path: z.string(), remoteId: z.string().optional() });

const revisionSchema = z.object({
  size: z.number(),
  modifiedAt: z.number().nullable(),
  remoteId: z.string().optional(),
});

const destinationSchema = z.object({
  key: z.string(),
  source: referenceSchema,
  path: z.string(),
  /** Nothing existed at `path` before the job. */
  isNew: z.boolean(),
  renameReason: z.enum(['nameTaken', 'illegalName']).nullable(),
});

const writeRecordSchema = destinationSchema.extend({
  type: z.literal('write'),
  /** `staged` writes a temporary file, `atomic` writes to `path`, and `rename` moves the source itself. */
  method: z.enum(['staged', 'atomic', 'rename']),
  /** In the state `verified`, the item at `stagedPath` is complete and its rename to `path` may have run. */
  state: z.enum(['started', 'verified', 'committed', 'discarded']),
  stagedPath: z.string(),
  /** Holds the replaced file between the two renames of an overwrite. */
  backupPath: z.string().nullable(),
  expectedSize: z.number().nullable(),
  sourceRevision: revisionSchema.optional(),
  replacedRevision: revisionSchema.nullable(),
  committedRevision: revisionSchema.optional(),
  /** The commit was deduced from the file's size, because no response to the write was received. */
  isInferred: z.boolean().optional(),
});

const directoryRecordSchema = destinationSchema.extend({
  type: z.literal('directory'),
  state: z.enum(['started', 'committed', 'discarded']),
});

const renameStepSchema = z.object({
  source: referenceSchema,
  from: referenceSchema,
  toPath: z.string(),
  /** Set when several versions of one key move together. Empty means every version. */
  remoteIds: z.array(z.string()).optional(),
});

const renameRecordSchema = z.object({
  type: z.literal('rename'),
  key: z.string(),
  steps: z.array(renameStepSchema),
  /** The first step moves an item to an intermediate name, and the last one moves it on. */
  isCycle: z.boolean(),
  doneCount: z.number(),
  /** The rename of the step at index `doneCount` may have run. */
  isStepUncertain: z.boolean(),
  /** The index of the last step that fell back to copy, verify and delete. */
  copiedStepIndex: z.number().nullable(),
});

const trashRecordSchema = z.object({
  type: z.literal('trash'),
  key: z.string(),
  entry: trashEntrySchema,
  /** In the state `copying`, the original is whole and the trash holds only a copy. */
  state: z.enum(['moving', 'copying', 'reconciled']),
});

/** The job has deleted this source. An item now at its path is a new one, which the user never selected. */
const deletionRecordSchema = z.object({ type: z.literal('deletion'), key: z.string() });

export const journalRecordSchema = z.discriminatedUnion('type', [
  writeRecordSchema,
  directoryRecordSchema,
  renameRecordSchema,
  trashRecordSchema,
  deletionRecordSchema,
]);

export type JournalRecord = z.infer<typeof journalRecordSchema>;
export type WriteRecord = z.infer<typeof writeRecordSchema>;
export type DirectoryRecord = z.infer<typeof directoryRecordSchema>;
export type DestinationRecord = WriteRecord | DirectoryRecord;
export type RenameStep = z.infer<typeof renameStepSchema>;
export type RenameRecord = z.infer<typeof renameRecordSchema>;
export type TrashRecord = z.infer<typeof trashRecordSchema>;
