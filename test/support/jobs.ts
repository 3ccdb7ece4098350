import { ChangeEmitter } from '@/lib/async/ChangeEmitter';
import { createJobQueue } from '@/lib/jobs/createJobQueue';
import type { JobQueue } from '@/lib/jobs/JobQueue';
import type { JobRequest, JobSecrets, TransferRequest } from '@/lib/jobs/JobRequest';
import type { TransferJob } from '@/lib/jobs/TransferJob';
import { createTrash } from '@/lib/trash/createTrash';
import type { TrashStore } from '@/lib/trash/Trash';
import { VolumeError } from '@/lib/volumes/VolumeError';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

import { guardProvider } from '../../dev/device/guardProvider';
import { createMemoryJournalStore, createMemoryKeyValueStore } from '../../dev/device/memoryStores';
import { getItem } from '../../dev/volumes/fileTrees';

/** What a call returns once the app's process has ended. */
export const waitForever = () => new Promise<never>(() => {});

/** The job queue and the trash of one device, over in-memory stores that survive `restart`. */
export class JobHarness {
  queue: JobQueue;
  trash: TrashStore;
  readonly journalFiles = new Map<string, string>();
  readonly storedValues = new Map<string, string>();
  readonly journalStore = createMemoryJournalStore(this.journalFiles);
  readonly keyValueStore = createMemoryKeyValueStore(this.storedValues);
  isOnline = true;
  private appProcess: { isAlive: boolean; networkChanges: ChangeEmitter };

  /** `volumes` is read on each use, so a test can add or remove one. */
  constructor(
    public volumes: VolumeProvider[],
    private readonly archives,
  ) {
    this.startProcess();
  }

  get isProcessAlive() {
    return this.appProcess.isAlive;
  }

  runJob(request: JobRequest, secrets?: JobSecrets) {
    return this.queue.waitUntilFinished(this.queue.enqueueJob(request, secrets));
  }

  retryJob(jobId: string, secrets?: JobSecrets) {
    return this.queue.waitUntilFinished(this.queue.retryJob(jobId, secrets));
  }

  getJob(jobId: string) {
    return this.queue.getJobs().find(({ id }) => id === jobId);
  }

  waitForJob(jobId: string, predicate: (job: TransferJob) => boolean) {
    return new Promise<TransferJob>((resolve) => {
      const resolveOnMatch = () =>
        this.getJob(jobId) && predicate(this.getJob(jobId)) && resolve(this.getJob(jobId));
      this.queue.subscribe(resolveOnMatch);
      resolveOnMatch();
    });
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.appProcess.networkChanges.emit();
  }

  /** Simulates process death: no later call of the running queue reaches a volume or a store. */
  killProcess() {
    this.appProcess.isAlive = false;
  }

  async restart() {
    this.killProcess();
    this.startProcess();
    await this.trash.loadIndex();
    await this.queue.recoverInterruptedJobs();
  }

  private startProcess() {
    const appProcess = { isAlive: true, networkChanges: new ChangeEmitter() };
    const blockAfterProcessDeath = (target) =>
      guardProvider(target, () => (appProcess.isAlive ? undefined : waitForever()));
    const getProvider = (volumeId: string) => {
      const volume = this.volumes.find((candidate) => candidate.volumeId === volumeId);
      if (!volume) throw new VolumeError('volumeUnavailable', `No volume with volumeId=${volumeId}`);
      return blockAfterProcessDeath(volume);
    };
    this.appProcess = appProcess;
    this.trash = createTrash({ getProvider, keyValueStore: blockAfterProcessDeath(this.keyValueStore) });
    this.queue = createJobQueue({
      getProvider,
      network: {
        isOnline: () => this.isOnline,
        subscribe: (listener) => appProcess.networkChanges.subscribe(() => listener(this.isOnline)),
      },
      journalStore: blockAfterProcessDeath(this.journalStore),
      trash: this.trash,
      archives: this.archives,
    });
  }
}

export function createJobHarness(volumes: VolumeProvider[], { archives = undefined } = {}) {
  return new JobHarness(volumes, archives);
}

export function getItems(volume: VolumeProvider, paths: string[]) {
  return Promise.all(paths.map((path) => getItem(volume, path)));
}

interface TransferOptions extends Partial<Omit<TransferRequest, 'destination'>> {
  source: VolumeProvider;
  destination: VolumeProvider;
  /** Everything in the source's root by default. */
  paths?: string[];
  destinationPath?: string;
}

export async function createTransferRequest(options: TransferOptions): Promise<TransferRequest> {
  const { source, destination, paths, destinationPath = '/', ...fields } = options;
  return {
    op: 'copy',
    conflictPolicy: 'keepBoth',
    sources: fields.sources ?? (paths ? await getItems(source, paths) : await source.list('/')),
    destination: { volumeId: destination.volumeId, path: destinationPath },
    ...fields,
  };
}

/** Starts a copy, or a move with `op: 'move'`, in a new harness. */
export async function startTransferJob(options: TransferOptions) {
  const harness = createJobHarness([options.source, options.destination]);
  return { harness, jobId: harness.queue.enqueueJob(await createTransferRequest(options)) };
}

export async function runCopyJob(options: TransferOptions) {
  const { harness, jobId } = await startTransferJob(options);
  return { harness, job: await harness.queue.waitUntilFinished(jobId) };
}

export function runMoveJob(options: TransferOptions) {
  return runCopyJob({ ...options, op: 'move' });
}

export async function runDeleteJob(
  volume: VolumeProvider,
  paths: string[],
  { isPermanent = false, harness = createJobHarness([volume]) } = {},
) {
  return {
    harness,
    job: await harness.runJob({ op: 'delete', sources: await getItems(volume, paths), isPermanent }),
  };
}
