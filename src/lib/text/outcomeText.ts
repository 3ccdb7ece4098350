import { describeErrorCode } from '@/lib/errors/describeError';
import type { ItemOutcome, TransferJob } from '@/lib/jobs/TransferJob';

import { formatInteger, joinDetails } from './quantities';

const SKIP_REASON_TEXT = {
  nameTaken: 'The name was already taken',
  alreadyInDestination: 'It is already in this folder',
  unsafe: 'Unsafe: it points outside the new folder',
  link: 'A link, which phone storage can’t hold',
};

const RENAME_REASON_TEXT = { nameTaken: 'the name was taken', illegalName: 'the name isn’t allowed there' };

const KEEP_REASON_TEXT = {
  changed: 'It has changed since it was copied',
  sourceMissing: 'The original is gone, so this is the only copy',
  notEmpty: 'The folder still holds other files',
};

export function describeOutcome(outcome: ItemOutcome): string {
  switch (outcome.kind) {
    case 'failed':
      return describeErrorCode(outcome.error).title;
    case 'skipped':
      return SKIP_REASON_TEXT[outcome.reason];
    case 'renamed':
      return `Saved as “${outcome.newName}”, because ${RENAME_REASON_TEXT[outcome.reason]}`;
    case 'kept':
      return KEEP_REASON_TEXT[outcome.reason];
  }
}

/** `1 skipped as unsafe · 2 renamed`, or the empty string when there is nothing to report. */
export function summarizeOutcomes({ outcomes, skippedUnsafe }: TransferJob): string {
  function countOutcomes(kind: ItemOutcome['kind']): number {
    return outcomes.filter((outcome) => outcome.kind === kind).length;
  }

  const countByLabel = {
    failed: countOutcomes('failed'),
    'skipped as unsafe': skippedUnsafe,
    skipped: countOutcomes('skipped') - skippedUnsafe,
    renamed: countOutcomes('renamed'),
    kept: countOutcomes('kept'),
  };
  return joinDetails(
    ...Object.entries(countByLabel).map(([label, count]) => count > 0 && `${formatInteger(count)} ${label}`),
  );
}
