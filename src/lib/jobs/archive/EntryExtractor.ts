import type { ArchiveEntry, ArchiveTotals, EntryContent } from '@/lib/archives/ArchiveEntry';
import { DamagedEntryError } from '@/lib/archives/ArchiveError';
import { readLinkTarget, resolveSafeSegments } from '@/lib/archives/entrySafety';
import { HardLinkTargets } from '@/lib/archives/HardLinkTargets';
import { VolumeError } from '@/lib/volumes/VolumeError';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

import type { ExtractRequest } from '../JobRequest';
import type { WriteRecord } from '../journal/journalRecords';
import type { OperationContext } from '../OperationContext';
import { ignoreItemError, reportItemError } from '../runItem';
import { assertFreeSpace } from '../write/assertFreeSpace';
import type { DestinationDirectory } from '../write/DestinationDirectory';
import { openDestination, openDirectoryPath, openSubdirectory } from '../write/openDirectories';
import { writeStream } from '../write/writeStream';
import type { ExtractionProgress } from './ExtractionProgress';
import { FreeSpaceGuard } from './FreeSpaceGuard';

/** Writes an archive's safe entries below one new directory, and reports the others. */
export class EntryExtractor {
  private readonly provider: VolumeProvider;
  private readonly freeSpace: FreeSpaceGuard;
  private readonly hardLinkTargets = new HardLinkTargets<number>();
  private readonly directoryDates = new Map<string, number>();
  private outputDirectory: DestinationDirectory | null = null;

  constructor(
    private readonly context: OperationContext,
    private readonly request: ExtractRequest,
    private readonly progress: ExtractionProgress,
  ) {
    this.provider = context.getProvider(request.destination.volumeId);
    this.freeSpace = new FreeSpaceGuard(this.provider, context.tasks);
  }

  async assertTotalsFit(totals: ArchiveTotals): Promise<void> {
    let remainingByteCount = totals.byteCount;
    for (const { state, expectedSize } of this.context.journal.getRecords('write')) {
      if (state === 'committed') remainingByteCount -= expectedSize ?? 0;
    }
    await assertFreeSpace(this.provider, remainingByteCount);
  }

  /** A failure of this entry alone becomes an outcome. */
  async extractEntry(content: EntryContent): Promise<void> {
    const { index, name, size } = content.entry;
    await this.context.control.waitUntilRunnable();
    if (!this.findCommittedRecord(index)) await this.freeSpace.reserveBytes(size);
    const outputDirectory = await this.ensureOutputDirectory();
    try {
      await this.writeEntry(outputDirectory, content);
    } catch (error) {
      if (!(error instanceof DamagedEntryError)) return reportItemError(this.context, { path: name }, error);
      this.context.progress.addOutcome({ path: name, kind: 'failed', error: error.code });
    }
  }

  /** Directories get their dates last, because each write into one changes its date. */
  async finish(): Promise<void> {
    await this.ensureOutputDirectory();
    await this.context.tasks.drain();
    for (const [path, modifiedAt] of this.directoryDates) {
      await this.provider.setModifiedAt?.(path, modifiedAt).catch(ignoreItemError);
    }
  }

  /** Created on first use, so that an archive which cannot be decoded leaves no directory. */
  private async ensureOutputDirectory(): Promise<DestinationDirectory> {
    const { archive, destination, directoryName } = this.request;
    this.outputDirectory ??= await openSubdirectory(this.context, {
      key: this.getJournalKey('root'),
      source: archive,
      directory: await openDestination(this.context, destination),
      name: directoryName,
      conflictPolicy: 'keepBoth',
    });
    if (!this.outputDirectory) throw new VolumeError('alreadyExists', `Cannot create name=${directoryName}`);
    return this.outputDirectory;
  }

  private async writeEntry(outputDirectory: DestinationDirectory, content: EntryContent): Promise<void> {
    const entry = { ...content.entry, linkTarget: await readLinkTarget(content) };
    const segments = resolveSafeSegments(entry);
    if (segments === null) return this.reportSkipped(entry, 'unsafe');
    if (entry.type === 'directory') {
      const { path } = await openDirectoryPath(this.context, outputDirectory, segments.join('/'));
      if (entry.modifiedAt !== null && segments.length > 0) this.directoryDates.set(path, entry.modifiedAt);
      return;
    }

    const fileContent = entry.type === 'file' ? content : await this.findLinkedContent(entry);
    if (!fileContent) return this.reportSkipped(entry, 'link');
    this.hardLinkTargets.add(segments, entry.index);
    const directory = await openDirectoryPath(this.context, outputDirectory, segments.slice(0, -1).join('/'));
    await this.writeFile(directory, segments.at(-1) ?? '', fileContent);
  }

  private writeFile(
    directory: DestinationDirectory,
    name: string,
    { entry, chunks }: EntryContent,
  ): Promise<void> {
    return writeStream(this.context, {
      key: this.getJournalKey(entry.index),
      source: { path: entry.name },
      directory,
      name,
      size: entry.size,
      modifiedAt: entry.modifiedAt,
      chunks,
      progress: this.progress.trackFile(name, entry),
    });
  }

  /** A hard link becomes a copy of the file already extracted. No volume can hold a symlink or a device. */
  private async findLinkedContent(entry: ArchiveEntry): Promise<EntryContent | null> {
    const targetIndex = entry.type === 'hardLink' ? this.hardLinkTargets.find(entry) : undefined;
    if (targetIndex === undefined) return null;
    await this.context.tasks.drain();
    const record = this.findCommittedRecord(targetIndex);
    const item = record && (await this.provider.stat({ path: record.path }));
    if (!item)
      throw new VolumeError('notFound', `The target of the link name=${entry.name} was not extracted`);
    return { entry: { ...entry, size: item.size }, chunks: this.provider.read(item) };
  }

  private reportSkipped(entry: ArchiveEntry, reason: 'unsafe' | 'link'): void {
    this.progress.skipEntry(entry);
    this.context.progress.addOutcome({ path: entry.name, kind: 'skipped', reason });
  }

  private findCommittedRecord(entryIndex: number): WriteRecord | undefined {
    const record = this.context.journal.findRecord('write', this.getJournalKey(entryIndex));
    return record?.state === 'committed' ? record : undefined;
  }

  /** Includes the revision, so that an archive which changed between two runs gets a directory of its own. */
  private getJournalKey(itemId: number | 'root'): string {
    const { size, modifiedAt } = this.request.archive;
    return `${size}:${modifiedAt}:${itemId}`;
  }
}
