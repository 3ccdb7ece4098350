import type { JournalFile } from './JournalFile';
import type { JournalHeader } from './JournalHeader';
import type { DestinationRecord, JournalRecord, WriteRecord } from './journalRecords';

export const HEADER_ID = 0;

type RecordType = JournalRecord['type'];
type RecordOfType<Type extends RecordType> = Extract<JournalRecord, { type: Type }>;

/**
 * What one job has done and is about to do, in memory and in its file. Each line is `[id, fields]`: the first
 * line with an id holds a whole record, and later ones hold only the changed fields.
 */
export class Journal {
  private readonly recordsByType: { [Type in RecordType]: Map<string, RecordOfType<Type>> } = {
    directory: new Map(),
    write: new Map(),
    rename: new Map(),
    trash: new Map(),
    deletion: new Map(),
  };
  private readonly idsByRecord = new WeakMap<JournalRecord, number>();
  private readonly versionWritesBySourcePath = new Map<string, WriteRecord[]>();
  private lastId = HEADER_ID;

  constructor(
    readonly file: JournalFile,
    readonly header: JournalHeader,
  ) {}

  findRecord<Type extends RecordType>(type: Type, key: string): RecordOfType<Type> | undefined {
    return this.recordsByType[type].get(key);
  }

  getRecords<Type extends RecordType>(type: Type): RecordOfType<Type>[] {
    return [...this.recordsByType[type].values()];
  }

  getAllRecords(): JournalRecord[] {
    return Object.values(this.recordsByType).flatMap((records): JournalRecord[] => [...records.values()]);
  }

  getDestinationRecords(): DestinationRecord[] {
    return [...this.getRecords('directory'), ...this.getRecords('write')];
  }

  /** The files and directories that exist at the destination. */
  getCommittedRecords(): DestinationRecord[] {
    return this.getDestinationRecords().filter(({ state }) => state === 'committed');
  }

  /** The most recent copy of any version of the object at `sourcePath`. */
  findLastCommittedWrite(sourcePath: string): WriteRecord | undefined {
    return this.versionWritesBySourcePath.get(sourcePath)?.findLast(({ state }) => state === 'committed');
  }

  /** Assigns `changes` to `record` at once, and resolves when they are in the file. */
  saveRecord<Saved extends JournalRecord>(record: Saved, changes: Partial<Saved> = {}): Promise<void> {
    Object.assign(record, changes);
    const knownId = this.idsByRecord.get(record);
    if (knownId !== undefined) return this.appendFields(knownId, changes);

    this.registerRecord(this.lastId + 1, record);
    return this.appendFields(this.lastId, record);
  }

  /** Adds a record in memory only. It replaces an earlier one of the same type and key. */
  registerRecord(id: number, record: JournalRecord): void {
    const recordsByKey: Map<string, JournalRecord> = this.recordsByType[record.type];
    recordsByKey.set(record.key, record);
    this.idsByRecord.set(record, id);
    this.lastId = Math.max(this.lastId, id);
    if (record.type !== 'write' || record.source.remoteId === undefined) return;

    const versionWrites = this.versionWritesBySourcePath.get(record.source.path) ?? [];
    versionWrites.push(record);
    this.versionWritesBySourcePath.set(record.source.path, versionWrites);
  }

  saveHeader(changes: Partial<JournalHeader> = this.header): Promise<void> {
    Object.assign(this.header, changes);
    return this.appendFields(HEADER_ID, changes);
  }

  private appendFields(id: number, fields: object): Promise<void> {
    return this.file.appendLine(JSON.stringify([id, fields]));
  }
}
