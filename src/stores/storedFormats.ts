import { z } from 'zod';

import { type Connection, connectionSchema } from '@/lib/connections/Connection';
import type { DirectoryLocation } from '@/lib/files/FileItem';
import { SORT_DIRECTIONS, SORT_KEYS } from '@/lib/files/sortItems';
import { CONFLICT_POLICIES } from '@/lib/jobs/JobRequest';
import type { StoredFormat } from '@/lib/storage/storedValues';

export const MIN_RETENTION_DAYS = 1;
export const MAX_RETENTION_DAYS = 365;
export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const CONNECTION_KEY_PREFIX = 'connection/';

const locationSchema = z.object({ volumeId: z.string().min(1), path: z.string().startsWith('/') });

const settingsSchema = z.object({
  showHidden: z.boolean(),
  trashRetentionDays: z.int().min(MIN_RETENTION_DAYS).max(MAX_RETENTION_DAYS),
  confirmDelete: z.boolean(),
  defaultConflict: z.enum(CONFLICT_POLICIES),
  theme: z.enum(THEME_PREFERENCES),
});

const storedPaneSchema = locationSchema.extend({
  sortKey: z.enum(SORT_KEYS),
  sortDir: z.enum(SORT_DIRECTIONS),
  viewMode: z.enum(['list', 'grid']),
  /** Item keys, in the order of selection. */
  selection: z.array(z.string()),
  /** Location keys, oldest first. */
  history: z.array(z.string().includes('/')),
});

const sdGrantsSchema = z.object({
  treeUriByVolumeId: z.record(z.string(), z.string()),
  /** Cards for which the user declined the grant. They open read-only without asking again. */
  refusedVolumeIds: z.array(z.string()),
});

export type Settings = z.infer<typeof settingsSchema>;
export type StoredPane = z.infer<typeof storedPaneSchema>;
export type SdGrants = z.infer<typeof sdGrantsSchema>;

export const SETTINGS_FORMAT: StoredFormat<Settings> = {
  key: 'settings',
  version: 1,
  schema: settingsSchema,
};

export const SD_GRANTS_FORMAT: StoredFormat<SdGrants> = {
  key: 'sdGrants',
  version: 1,
  schema: sdGrantsSchema,
};

export const FAVORITES_FORMAT: StoredFormat<DirectoryLocation[]> = {
  key: 'favorites',
  version: 1,
  schema: z.array(locationSchema),
};

export function getPaneFormat(paneId: string): StoredFormat<StoredPane> {
  return { key: `pane/${paneId}`, version: 1, schema: storedPaneSchema };
}

export function getConnectionFormat(connectionId: string): StoredFormat<Connection> {
  return { key: CONNECTION_KEY_PREFIX + connectionId, version: 1, schema: connectionSchema };
}
