import { z } from 'zod';

import { trashEntrySchema } from '@/lib/trash/TrashEntry';

import { CONFLICT_POLICIES, type JobRequest } from '../JobRequest';

export const JOURNAL_VERSION = 1;

const itemSchema = z.object({
  volumeId: z.string(),
  path: z.string(),
  name: z.string(),
  isDir: z.boolean(),
  size: z.number(),
  modifiedAt: z.number().nullable(),
  remoteId: z.string().optional(),
  versionTag: z.enum(['latest', 'older']).optional(),
});
const sources = z.array(itemSchema);
const destination = z.object({ volumeId: z.string(), path: z.string() });

const requestSchema: z.ZodType<JobRequest> = z.discriminatedUnion('op', [
  z.object({
    op: z.enum(['copy', 'move']),
    sources,
    destination,
    conflictPolicy: z.enum(CONFLICT_POLICIES),
    sourceRootPath: z.string().optional(),
    excludesOlderVersions: z.boolean().optional(),
  }),
  z.object({ op: z.literal('delete'), sources, isPermanent: z.boolean() }),
  z.object({ op: z.literal('restore'), entries: z.array(trashEntrySchema) }),
  z.object({
    op: z.literal('rename'),
    renames: z.array(z.object({ item: itemSchema, newName: z.string() })),
  }),
  z.object({ op: z.literal('zip'), sources, destination, archiveName: z.string() }),
  z.object({ op: z.literal('extract'), archive: itemSchema, destination, directoryName: z.string() }),
]);

export const journalHeaderSchema = z.object({
  version: z.literal(JOURNAL_VERSION),
  jobId: z.string(),
  request: requestSchema,
  createdAt: z.number(),
  /** When the user confirmed the request. A retry keeps the time of the first attempt. */
  requestedAt: z.number(),
  /** What an interrupted job shows until it is resumed. */
  progress: z
    .object({ filesDone: z.number(), filesTotal: z.number(), bytesDone: z.number(), bytesTotal: z.number() })
    .optional(),
  /** The job will not be resumed. Its journal remains until its temporary files are removed. */
  hasEnded: z.boolean(),
});

export type JournalHeader = z.infer<typeof journalHeaderSchema>;
