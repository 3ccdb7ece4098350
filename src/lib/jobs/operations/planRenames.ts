import { getItemKey } from '@/lib/files/FileItem';
import { getComparisonKey, type NameRules, sanitizeName } from '@/lib/files/names';
import { getParentPath, joinPath } from '@/lib/files/paths';
import { createId } from '@/lib/storage/createId';

import type { RenameRequest } from '../JobRequest';
import type { RenameRecord, RenameStep } from '../journal/journalRecords';
import { getReference } from '../runItem';

type Rename = RenameRequest['renames'][number];

/** Splits renames into independent sequences, in which each step frees the name that the next one takes. */
export function planRenames(renames: Rename[], rules: NameRules): RenameRecord[] {
  const getKey = (name: string) => getComparisonKey(name, rules);
  const oldNameKeys = new Set(renames.map(({ item }) => getKey(item.name)));
  const renamesByNewName = new Map(renames.map((rename) => [getKey(rename.newName), rename]));
  const unplannedRenames = new Set(renames);

  /** Plans the rename that waits for the old name of `first`, then the one that waits for that, and so on. */
  function takeDependentSteps(first: Rename): RenameStep[] {
    const steps: RenameStep[] = [];
    unplannedRenames.delete(first);
    let next = renamesByNewName.get(getKey(first.item.name));
    while (next && unplannedRenames.delete(next)) {
      steps.push(createStep(next));
      next = renamesByNewName.get(getKey(next.item.name));
    }
    return steps;
  }

  const records = renames
    .filter(({ newName }) => !oldNameKeys.has(getKey(newName)))
    .map((first) => createRecord(first, [createStep(first), ...takeDependentSteps(first)], false));

  for (const first of unplannedRenames) {
    // Not a hidden temporary name: whatever happens, the user can still see the item.
    const intermediateName = sanitizeName(`${createId()} ${first.item.name}`, first.item.isDir, rules);
    const firstStep = createStep({ item: first.item, newName: intermediateName });
    const lastStep = { ...createStep(first), from: { path: firstStep.toPath } };
    records.push(createRecord(first, [firstStep, ...takeDependentSteps(first), lastStep], true));
  }
  return records;
}

function createStep({ item, newName }: Rename): RenameStep {
  const source = getReference(item);
  return { source, from: source, toPath: joinPath(getParentPath(item.path), newName) };
}

function createRecord({ item }: Rename, steps: RenameStep[], isCycle: boolean): RenameRecord {
  const key = getItemKey(item);
  return { type: 'rename', key, steps, isCycle, doneCount: 0, isStepUncertain: false, copiedStepIndex: null };
}
