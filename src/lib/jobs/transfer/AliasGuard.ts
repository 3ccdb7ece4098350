import { getBaseName, getParentPath, joinPath } from '@/lib/files/paths';
import { createByteContent } from '@/lib/volumes/chunks';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

import type { OperationContext } from '../OperationContext';
import { recoverWrite } from '../recovery/recoverWrite';
import { getReference } from '../runItem';
import type { DestinationDirectory } from '../write/DestinationDirectory';
import { createTemporaryPath, createWriteRecord } from '../write/writeRecords';
import type { Transfer } from './Transfer';

/**
 * Two connections can reach one directory, and a move between them would then delete what it has just written.
 * Both methods resolve to true when they have skipped and reported such an item.
 */
export class AliasGuard {
  private readonly resultsByPair = new Map<string, boolean>();

  constructor(
    private readonly context: OperationContext,
    private readonly sourceProvider: VolumeProvider,
  ) {}

  async skipOwnFile(transfer: Transfer): Promise<boolean> {
    const { source, directory, name, conflictPolicy } = transfer;
    const mayReplaceItself = conflictPolicy === 'overwrite' && directory.findChild(name) !== undefined;
    return mayReplaceItself && this.skipIfAlias(transfer, directory, getParentPath(source.path));
  }

  /** For an empty source directory, which no skipped file protects. */
  async skipOwnDirectory(transfer: Transfer, openedDirectory: DestinationDirectory): Promise<boolean> {
    const isMerged = !this.context.journal.findRecord('directory', transfer.key)?.isNew;
    return isMerged && this.skipIfAlias(transfer, openedDirectory, transfer.source.path);
  }

  private async skipIfAlias(
    { source }: Transfer,
    directory: DestinationDirectory,
    sourcePath: string,
  ): Promise<boolean> {
    if (source.volumeId === directory.provider.volumeId) return false;
    const pairKey = `${sourcePath}\0${directory.path}`;
    const isAlias = this.resultsByPair.get(pairKey) ?? (await this.probeDirectories(directory, sourcePath));
    this.resultsByPair.set(pairKey, isAlias);
    if (isAlias) {
      this.context.progress.addOutcome({
        ...getReference(source),
        kind: 'skipped',
        reason: 'alreadyInDestination',
      });
    }
    return isAlias;
  }

  /** Their addresses may share nothing, so this writes an empty file through one and looks it up through the other. */
  private async probeDirectories(directory: DestinationDirectory, sourcePath: string): Promise<boolean> {
    const { journal } = this.context;
    const path = createTemporaryPath(directory.path);
    const record = createWriteRecord(
      { key: path, source: { path } },
      { path, existingItem: null, renameReason: null },
      { method: 'staged', stagedPath: path, expectedSize: 0 },
    );
    await journal.saveRecord(record, { state: 'started' });
    try {
      await directory.provider.write(path, createByteContent(new Uint8Array()));
      return (await this.sourceProvider.stat({ path: joinPath(sourcePath, getBaseName(path)) })) !== null;
    } finally {
      await recoverWrite(directory.provider, journal, record);
    }
  }
}
