import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

import { getDestination, getVolumeIds } from '../describeRequest';
import type { JobDependencies } from '../JobDependencies';
import type { WriteRecord } from '../journal/journalRecords';
import type { OperationContext } from '../OperationContext';
import { recoverJournal } from '../recovery/recoverJournal';
import { ignoreItemError } from '../runItem';
import { createWriteLimiter } from '../write/createWriteLimiter';
import { createJobProvider } from './createJobProvider';
import { MediaScanQueue } from './MediaScanQueue';
import { TaskGroup } from './TaskGroup';

export type Operation = (context: OperationContext) => Promise<void>;

export type JobParts = Pick<
  OperationContext,
  'control' | 'journal' | 'progress' | 'reservations' | 'secrets'
>;

/** Runs `operation` to its end, again after each connectivity error that escapes it. Leaves no task running. */
export async function executeOperation(
  operation: Operation,
  jobParts: JobParts,
  dependencies: JobDependencies,
): Promise<void> {
  const { control, journal } = jobParts;
  for (;;) {
    await control.waitUntilRunnable();
    const context = createContext(jobParts, dependencies);
    try {
      await prepareRun(context);
      await operation(context).finally(() => context.tasks.drain());
      // The cleanup after the job tries again what fails here.
      return await recoverJournal(journal, context).catch(ignoreItemError);
    } catch (error) {
      control.pauseOrRethrow(
        error,
        dependencies.getProvider(getDestination(journal.header.request).volumeId),
      );
    } finally {
      context.mediaScans.flush();
    }
  }
}

function createContext(
  jobParts: JobParts,
  { getProvider, trash, archives }: JobDependencies,
): OperationContext {
  const { control, journal } = jobParts;
  const jobProviders = new Map<string, VolumeProvider>();
  const concurrencies = getVolumeIds(journal.header.request).map(
    (id) => getProvider(id).traits.maxConcurrency,
  );
  return {
    ...jobParts,
    signal: control.signal,
    getProvider(volumeId) {
      const jobProvider = jobProviders.get(volumeId) ?? createJobProvider(getProvider(volumeId), control);
      jobProviders.set(volumeId, jobProvider);
      return jobProvider;
    },
    tasks: new TaskGroup(),
    limitWrite: createWriteLimiter(Math.max(...concurrencies)),
    mediaScans: new MediaScanQueue(),
    trash,
    archives,
  };
}

/** Finishes what an earlier run left open, and gives each item the name that it had in that run. */
async function prepareRun(context: OperationContext): Promise<void> {
  const { journal, control, progress, reservations } = context;
  progress.reset();
  await recoverJournal(journal, context);
  const provider = context.getProvider(getDestination(journal.header.request).volumeId);
  for (const record of journal.getDestinationRecords()) {
    if (record.state !== 'discarded') reservations.reservePath(provider, record.path, record.key);
    if (record.type === 'write') countIfMoved(context, record);
    await control.waitUntilRunnable();
  }
}

/** No scan finds a source that an earlier run has moved. */
function countIfMoved({ journal, progress }: OperationContext, record: WriteRecord): void {
  const isRename = record.method === 'rename';
  if (record.state !== 'committed' || !(isRename || journal.findRecord('deletion', record.key))) return;
  const byteCount = isRename ? 0 : (record.expectedSize ?? 0);
  progress.addTotals(1, byteCount);
  progress.addDone(1, byteCount);
}
