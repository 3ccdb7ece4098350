import { describeErrorCode } from '@/lib/errors/describeError';
import { describeNameViolation } from '@/lib/text/itemText';

import type { FileItem } from './FileItem';
import { createTakenNameCheck, findNameViolation, getComparisonKey, type NameRules } from './names';
import { joinPath } from './paths';
import { isAppInternalItem } from './visibility';

export interface NewNameContext {
  directoryPath: string;
  rules: NameRules;
  /** The items whose names are taken. For a rename, the renamed item is not among them. */
  otherItems: FileItem[];
}

/** The message to show at a name field, or null when `name` can be used. */
export function findNewNameError(
  name: string,
  { directoryPath, rules, otherItems }: NewNameContext,
): string | null {
  const violation = findNameViolation(name, rules);
  if (violation) return describeNameViolation(violation, rules);

  const nameKey = getComparisonKey(name, rules);
  if (isAppInternalItem({ path: joinPath(directoryPath, nameKey) }))
    return describeNameViolation('reserved', rules);

  const isTaken = createTakenNameCheck(otherItems, rules);
  return isTaken(name) ? describeErrorCode('alreadyExists').title : null;
}
