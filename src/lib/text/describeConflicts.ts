import type { FileItem } from '@/lib/files/FileItem';
import { createTakenNameCheck, createUniqueName, type NameRules } from '@/lib/files/names';
import type { ConflictPolicy } from '@/lib/jobs/JobRequest';

import { formatCount } from './quantities';

export interface ConflictPreview {
  takenCount: number;
  /** The name that "keep both" gives to the first item whose name is taken. */
  firstUniqueName: string | null;
  /** The items are copied into their own directory, where a copy never replaces its source. */
  conflictsWithSource: boolean;
}

const POLICY_EXPLANATIONS: Record<ConflictPolicy, string> = {
  skip: 'Files that are already there stay as they are.',
  overwrite: 'Files with the same name will be replaced.',
  keepBoth: 'A number is added to each name that is taken.',
};

export function previewConflicts(
  items: FileItem[],
  destinationItems: FileItem[],
  rules: NameRules,
): ConflictPreview {
  const isTaken = createTakenNameCheck(destinationItems, rules);
  const conflictingItems = items.filter(({ name }) => isTaken(name));
  const [firstItem] = conflictingItems;
  return {
    takenCount: conflictingItems.length,
    conflictsWithSource: destinationItems.some(
      ({ volumeId, path }) =>
        volumeId === firstItem?.volumeId && path === firstItem.path && firstItem.versionTag !== 'older',
    ),
    firstUniqueName: firstItem ? createUniqueName(firstItem.name, firstItem.isDir, isTaken) : null,
  };
}

/** `preview` is undefined when the destination could not be listed, as when offline. */
export function describeConflicts(policy: ConflictPolicy, preview: ConflictPreview | undefined): string {
  if (!preview) return POLICY_EXPLANATIONS[policy];
  if (preview.takenCount === 0) return 'No name is taken there.';

  const appliedPolicy = preview.conflictsWithSource && policy === 'overwrite' ? 'keepBoth' : policy;
  const isOneRenamed = appliedPolicy === 'keepBoth' && preview.takenCount === 1;
  const consequence = isOneRenamed
    ? `It will arrive as “${preview.firstUniqueName}”.`
    : POLICY_EXPLANATIONS[appliedPolicy];
  return `${formatCount(preview.takenCount, 'name is', 'names are')} taken. ${consequence}`;
}
