import { useState } from 'react';

import { getBaseName } from '@/lib/files/paths';
import { isJobActive } from '@/lib/jobs/jobStates';
import { formatCount } from '@/lib/text/quantities';
import type { TrashEntry } from '@/lib/trash/TrashEntry';
import { refreshPanes } from '@/stores/commands/refreshPanes';

import { useJobs } from './useJobs';
import { useServices } from './useServices';

interface TrashActions {
  /** The entries that are being restored or deleted. They take no further action. */
  busyEntryIds: ReadonlySet<string>;
  restoreEntry(entry: TrashEntry): void;
  requestDeleteForever(entry: TrashEntry): void;
  requestEmptyTrash(entries: TrashEntry[]): void;
}

export function useTrashActions(): TrashActions {
  const services = useServices();
  const { jobQueue, messages, overlays, trash } = services;
  const [deletingBatches, setDeletingBatches] = useState<TrashEntry[][]>([]);
  const restoringEntries = useJobs()
    .filter(isJobActive)
    .flatMap(({ request }) => (request.op === 'restore' ? request.entries : []));
  const busyEntryIds = new Set([...restoringEntries, ...deletingBatches.flat()].map(({ id }) => id));

  function deleteForever(entries: TrashEntry[]): void {
    setDeletingBatches((batches) => [...batches, entries]);
    trash
      .deleteForever(entries)
      .then(() => refreshPanes(services))
      .finally(() => setDeletingBatches((batches) => batches.filter((batch) => batch !== entries)))
      .catch(messages.showError);
  }

  return {
    busyEntryIds,
    restoreEntry: (entry) => jobQueue.enqueueJob({ op: 'restore', entries: [entry] }),
    requestDeleteForever(entry) {
      overlays.openOverlay({
        kind: 'confirmation',
        title: 'Delete forever?',
        message: `${getBaseName(entry.originalPath)} will be deleted. This can’t be undone.`,
        confirmLabel: 'Delete forever',
        onConfirm: () => deleteForever([entry]),
      });
    },
    requestEmptyTrash(entries) {
      const idleEntries = entries.filter(({ id }) => !busyEntryIds.has(id));
      overlays.openOverlay({
        kind: 'confirmation',
        title: 'Empty the trash?',
        message: `${formatCount(idleEntries.length, 'item')} will be deleted forever. This can’t be undone.`,
        confirmLabel: 'Empty trash',
        onConfirm: () => deleteForever(idleEntries),
      });
    },
  };
}
