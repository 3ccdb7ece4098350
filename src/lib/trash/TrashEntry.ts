import { z } from 'zod';

export interface TrashEntry {
  id: string;
  volumeId: string;
  originalPath: string;
  /** `/.trash/<id>/<name>`. */
  trashPath: string;
  /** Epoch milliseconds. */
  deletedAt: number;
  /** In bytes. A directory's size is 0 until `Trash.synchronize` has counted it. */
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
  size: z.number(),
  isDir: z.boolean(),
}) satisfies z.ZodType<TrashEntry>;
