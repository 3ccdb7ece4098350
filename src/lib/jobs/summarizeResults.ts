import { getBaseName, joinPath, splitPath } from '@/lib/files/paths';
import type { TrashEntry } from '@/lib/trash/TrashEntry';

import type { Journal } from './journal/Journal';
import type { ItemOutcome, TransferJob } from './TransferJob';

/** Created and renamed items come from the journal, so they include those of the job's earlier runs. */
export function summarizeResults(
  journal: Journal,
  reportedOutcomes: ItemOutcome[],
): Pick<TransferJob, 'createdPaths' | 'outcomes'> {
  const createdPaths = new Set<string>();
  const outcomes = [...reportedOutcomes];
  for (const { source, path, isNew, renameReason } of journal.getCommittedRecords()) {
    if (isNew) createdPaths.add(path);
    if (renameReason) {
      outcomes.push({ ...source, kind: 'renamed', reason: renameReason, newName: getBaseName(path) });
    }
  }
  const { request } = journal.header;
  return {
    createdPaths: [...createdPaths],
    outcomes: request.op === 'restore' ? mapToOriginalPaths(outcomes, request.entries) : outcomes,
  };
}

/** Users know a restored item by its original path, not by its path in the trash. */
function mapToOriginalPaths(outcomes: ItemOutcome[], entries: TrashEntry[]): ItemOutcome[] {
  const originalPathsById = new Map(entries.map(({ id, originalPath }) => [id, originalPath]));
  return outcomes.map((outcome) => {
    // The segments are `.trash`, the entry's id, the item's name, and any names below the item.
    const [, entryId = '', , ...innerNames] = splitPath(outcome.path);
    const originalPath = originalPathsById.get(entryId);
    return originalPath ? { ...outcome, path: joinPath(originalPath, innerNames.join('/')) } : outcome;
  });
}
