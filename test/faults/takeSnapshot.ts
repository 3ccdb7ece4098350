import { collectBytes } from '@/lib/volumes/chunks';

import { listAllItems } from '../../dev/volumes/fileTrees';
import type { JobHarness } from '../support/jobs';
import type { ScenarioVolumes } from './prepareScenario';

/** The contents of each file's versions, newest first, by volume role and path. A directory has none. */
export type Snapshot = Record<string, string[]>;

const TRASH_ENTRY_ID = /(?<=^\/\.trash\/)[a-z0-9]+/;
const TRASH_RECORD_PATH = /^\/\.trash\/[a-z0-9]+\.json$/;

/** Replaces the random id of each indexed trash entry with its original path, so that runs are comparable. */
export async function takeSnapshot({ source, destination }: ScenarioVolumes, harness: JobHarness) {
  const entries = harness.trash.getEntries();
  const describeEntryId = (entryId) =>
    `<${entries.find(({ id }) => id === entryId)?.originalPath ?? entryId}>`;
  const snapshot: Snapshot = {};
  for (const volume of new Set([source, destination])) {
    for (const item of await listAllItems(volume)) {
      const key =
        (volume === destination ? 'destination:' : 'source:') +
        item.path.replace(TRASH_ENTRY_ID, describeEntryId);
      snapshot[key] ??= [];
      if (item.isDir || TRASH_RECORD_PATH.test(item.path)) continue;
      snapshot[key].push(Buffer.from(await collectBytes(volume.read(item))).toString('latin1'));
    }
  }
  return snapshot;
}
