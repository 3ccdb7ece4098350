import { getBaseName, joinPath } from '@/lib/files/paths';
import { createByteContent } from '@/lib/volumes/chunks';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

import type { OperationContext } from '../OperationContext';
import { settleWrite } from '../recovery/settleWrite';
import type { DestinationDirectory } from '../write/DestinationDirectory';
import { createTemporaryPath, createWriteRecord } from '../write/writeRecords';

/**
 * Two connections can reach one directory under addresses that share nothing. This finds out by writing an
 * empty temporary file through one and looking for it through the other.
 */
export async function isDirectoryAlias(
  { journal }: OperationContext,
  directory: DestinationDirectory,
  otherProvider: VolumeProvider,
  otherPath: string,
): Promise<boolean> {
  const path = createTemporaryPath(directory.path);
  const record = createWriteRecord(
    { key: path, source: { path } },
    { path, existingItem: null, renameReason: null },
    { method: 'staged', stagedPath: path, expectedSize: 0 },
  );
  await journal.saveRecord(record, { state: 'started' });
  try {
    await directory.provider.write(path, createByteContent(new Uint8Array()));
    return (await otherProvider.stat({ path: joinPath(otherPath, getBaseName(path)) })) !== null;
  } finally {
    await settleWrite(directory.provider, journal, record);
  }
}
