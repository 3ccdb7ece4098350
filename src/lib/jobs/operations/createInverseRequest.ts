import { getParentPath, joinPath } from '@/lib/files/paths';

import type { JobRequest, RenameRequest } from '../JobRequest';
import type { Journal } from '../journal/Journal';

/** The request that reverts a finished rename or move to the trash. Null for any other job. */
export function createInverseRequest(journal: Journal): JobRequest | null {
  const { request } = journal.header;
  if (request.op === 'rename') return { op: 'rename', renames: request.renames.map(invertRename) };
  if (request.op !== 'delete') return null;
  return { op: 'restore', entries: journal.getRecords('trash').map(({ entry }) => entry) };
}

function invertRename({ item, newName }: RenameRequest['renames'][number]): RenameRequest['renames'][number] {
  const path = joinPath(getParentPath(item.path), newName);
  // A rename gives an object a new `remoteId`. Its new name was unused, so the path alone identifies it.
  return { item: { ...item, path, name: newName, remoteId: undefined }, newName: item.name };
}
