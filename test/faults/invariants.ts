import { TEMPORARY_NAME_SUFFIX } from '@/lib/files/visibility';

import type { Trial } from './runTrial';
import type { Scenario } from './scenarios';
import type { Snapshot } from './takeSnapshot';

/** `reference` is the trial of the same scenario with no fault. */
export type Invariant = (trial: Trial, reference: Trial, scenario: Scenario) => void;

const isTemporary = (path: string) => path.endsWith(TEMPORARY_NAME_SUFFIX);
const isOutsideTrashIndex = (path: string) => /\/\.trash\/<[^/]/.test(path);

function listContents(snapshot: Snapshot, includesPath = (_: string) => true) {
  return Object.entries(snapshot).flatMap(([path, contents]) => (includesPath(path) ? contents : []));
}

function dropCopyNumbers(snapshot: Snapshot) {
  return Object.entries(snapshot)
    .map(([path, contents]) => `${path.replace(/ \(\d+\)/g, '')}: ${contents}`)
    .sort();
}

function mayBeReplaced(path: string, { operation, conflictPolicy }: Scenario) {
  const isTransfer = ['copy', 'move', 'undoCopy'].includes(operation);
  return isTransfer && conflictPolicy === 'overwrite' && path.startsWith('destination:/to/');
}

function mayBeDeleted(path: string, { operation }: Scenario) {
  return operation === 'permanentDelete' && path.includes(':/from/');
}

export const assertNoContentLost: Invariant = (trial, _, scenario) => {
  const expectedContents = listContents(
    trial.initial,
    (path) => !mayBeReplaced(path, scenario) && !mayBeDeleted(path, scenario),
  );
  expect(listContents(trial.unrepaired)).toEqual(expect.arrayContaining(expectedContents));
  for (const snapshot of [trial.recovered, trial.final, trial.undone]) {
    const visibleContents = listContents(
      snapshot,
      (path) => !isTemporary(path) && !isOutsideTrashIndex(path),
    );
    expect(visibleContents).toEqual(expect.arrayContaining(expectedContents));
  }
};

export const assertOldOrNewContent: Invariant = (trial, _, scenario) => {
  const newContents = listContents(trial.initial, (path) => path.includes(':/from/'));
  for (const [path, [oldContent]] of Object.entries(trial.initial)) {
    if (oldContent === undefined || !mayBeReplaced(path, scenario)) continue;
    for (const snapshot of [trial.recovered, trial.final, trial.undone]) {
      expect([oldContent, ...newContents]).toContain(snapshot[path]?.[0]);
    }
  }
};

export const assertNoPartialFile: Invariant = (trial, reference) => {
  const wholeContents = new Set([...listContents(trial.initial), ...listContents(reference.final)]);
  for (const snapshot of [trial.recovered, trial.final]) {
    expect(listContents(snapshot).filter((content) => !wholeContents.has(content))).toEqual([]);
  }
  const finalNameContents = listContents(trial.unrepaired, (path) => !isTemporary(path));
  expect(finalNameContents.filter((content) => !wholeContents.has(content))).toEqual([]);
};

export const assertNoTemporaryFile: Invariant = (trial) => {
  const paths = [trial.recovered, trial.final, trial.undone].flatMap(Object.keys);
  expect([
    ...paths.filter((path) => isTemporary(path) || isOutsideTrashIndex(path)),
    ...trial.journalNames,
  ]).toEqual([]);
};

export const assertSameTreeAsUninterrupted: Invariant = (trial, reference) => {
  if (!trial.isComplete) return;
  // An item that failed gets its keep-both number after the others, so the numbers can be swapped.
  if (trial.wasRetried) expect(dropCopyNumbers(trial.final)).toEqual(dropCopyNumbers(reference.final));
  else expect(trial.final).toEqual(reference.final);
};

export const assertUndoKeepsOtherItems: Invariant = (trial) => {
  expect(Object.keys(trial.undone)).toEqual(expect.arrayContaining(Object.keys(trial.initial)));
};
