import { getItemKey } from '@/lib/files/FileItem';
import { groupBy } from '@/lib/files/groupItems';
import { getComparisonKey, type NameRules, sanitizeName } from '@/lib/files/names';
import { getParentPath, joinPath } from '@/lib/files/paths';
import { createId } from '@/lib/storage/createId';

import type { RenameRequest } from '../JobRequest';
import type { RenameRecord, RenameStep } from '../journal/journalRecords';
import { getReference } from '../runItem';

type Rename = RenameRequest['renames'][number] & Pick<RenameStep, 'remoteIds'>;

/** Splits renames into independent sequences, in which each step frees the name that the next one takes. */
export async function planRenames(
  requestedRenames: Rename[],
  rules: NameRules,
  yieldWhenDue: () => Promise<void>,
): Promise<RenameRecord[]> {
  const renames = mergeVersions(requestedRenames);
  const getKey = (name: string) => getComparisonKey(name, rules);
  const unplannedRenames = new Set(renames);
  const oldNameKeys = new Set<string>();
  const renamesByNewName = new Map<string, Rename>();
  for (const rename of renames) {
    await yieldWhenDue();
    oldNameKeys.add(getKey(rename.item.name));
    renamesByNewName.set(getKey(rename.newName), rename);
  }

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

  const records: RenameRecord[] = [];
  for (const first of renames) {
    await yieldWhenDue();
    if (oldNameKeys.has(getKey(first.newName))) continue;
    records.push(createRecord(first, [createStep(first), ...takeDependentSteps(first)], false));
  }

  for (const first of unplannedRenames) {
    await yieldWhenDue();
    // Not a hidden temporary name: whatever happens, the user can still see the item.
    const intermediateName = sanitizeName(`${createId()} ${first.item.name}`, first.item.isDir, rules);
    const firstStep = createStep({ ...first, newName: intermediateName });
    const lastStep = {
      ...createStep(first),
      from: { path: firstStep.toPath },
      remoteIds: first.remoteIds && [],
    };
    records.push(createRecord(first, [firstStep, ...takeDependentSteps(first), lastStep], true));
  }
  return records;
}

/** The first item of a cycle takes two steps. */
export function countItems({ steps, isCycle }: RenameRecord): number {
  return isCycle ? steps.length - 1 : steps.length;
}

/** An unfinished cycle counts as 0, because it can be reverted. */
export function countRenamedItems(record: RenameRecord): number {
  if (record.doneCount === record.steps.length) return countItems(record);
  return record.isCycle ? 0 : record.doneCount;
}

/** The versions of one key that get the same new name are one rename. */
function mergeVersions(renames: Rename[]): Rename[] {
  const groups = groupBy(renames, ({ item, newName }) => joinPath(item.path, newName));
  return Array.from(groups.values(), (versions) => {
    if (versions.length === 1) return versions[0];
    return { ...versions[0], remoteIds: versions.flatMap(({ item }) => item.remoteId ?? []) };
  });
}

function createStep({ item, newName, remoteIds }: Rename): RenameStep {
  const source = getReference(item);
  return { source, from: source, toPath: joinPath(getParentPath(item.path), newName), remoteIds };
}

function createRecord({ item }: Rename, steps: RenameStep[], isCycle: boolean): RenameRecord {
  const key = getItemKey(item);
  return { type: 'rename', key, steps, isCycle, doneCount: 0, isStepUncertain: false, copiedStepIndex: null };
}
