import type { FileItem } from '@/lib/files/FileItem';
import { createUniqueName, type NameRules, sanitizeName } from '@/lib/files/names';

import type { OperationContext } from '../OperationContext';
import { getReference } from '../runItem';
import type { SourceTree } from '../transfer/scanSources';

export interface PlannedZipEntry {
  /** The path inside the zip. */
  entryName: string;
  item: FileItem;
}

/** Extractors read a backslash as a separator and `a:` as a drive, and both are legal on a server. */
const PATH_SYNTAX = /\\|^[a-z]:/i;
const PORTABLE_NAME_RULES: NameRules = { isCaseSensitive: true, hasFatRestrictions: true };

/** Orders the items depth-first and gives each a name of its own, which versions of one object lack. */
export async function planZipEntries(
  context: OperationContext,
  sources: FileItem[],
  tree: SourceTree,
): Promise<PlannedZipEntry[]> {
  const plannedEntries: PlannedZipEntry[] = [];

  async function addItems(items: FileItem[], namePrefix: string): Promise<void> {
    const takenNames = new Set<string>();
    const isOlder = (item: FileItem): boolean => item.versionTag === 'older';
    for (const item of [...items.filter((item) => !isOlder(item)), ...items.filter(isOlder)]) {
      await context.control.waitUntilRunnable();
      const entryName = namePrefix + reserveName(context, item, takenNames);
      plannedEntries.push({ entryName, item });
      if (item.isDir) await addItems(tree.get(item.path) ?? [], `${entryName}/`);
    }
  }

  await addItems(sources, '');
  return plannedEntries;
}

function reserveName({ progress }: OperationContext, item: FileItem, takenNames: Set<string>): string {
  const hasPathSyntax = PATH_SYNTAX.test(item.name);
  const legalName = hasPathSyntax ? sanitizeName(item.name, item.isDir, PORTABLE_NAME_RULES) : item.name;
  const newName = createUniqueName(legalName, item.isDir, (name) => takenNames.has(name));
  takenNames.add(newName);
  if (newName !== item.name) {
    const reason = hasPathSyntax ? 'illegalName' : 'nameTaken';
    progress.addOutcome({ ...getReference(item), kind: 'renamed', reason, newName });
  }
  return newName;
}
