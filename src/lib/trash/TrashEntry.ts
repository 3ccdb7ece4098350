import { z } from 'zod';

export interface TrashEntry {
  id: string;
  volumeId: string;
  originalPath: string;
  /** `/.trash/<id>/<name>`. */
  trashPath: string;
  /** Epoch milliseconds. */
  deletedAt: number;
  /** Replaces `deletedAt` for the purge, after the device's clock was found to be wrong. */
  retentionStartedAt?: number;
  /** In bytes. A directory's size is 0 until `Trash.synchronizeIndex` has counted it. */
  size: number;
  isDir: boolean;
}

export const trashEntrySchema = z.object({
  id: z.string().regex(/^[a-z0-9]+$/),
  volumeId: z.string(),
  // A record on a card can come from anywhere, and a restore must stay inside the volume.
  originalPath: z.string().regex(/^(\/(?!\.\.?(\/|$))[^/]+)+$/),
  trashPath: z.string(),
  deletedAt: z.number(),
  retentionStartedAt: z.number().optional(),
  size: z.number(),
  isDir: z.boolean(),
}) satisfies z.ZodType<TrashEntry>;
