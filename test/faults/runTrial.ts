import { setImmediate } from 'node:timers/promises';

import { createArchiveService } from '@/lib/archives/createArchiveService';
import { isJobActive } from '@/lib/jobs/jobStates';

import { createInProcessEngineHost } from '../fakes/archives/createInProcessEngineHost';
import { createJobHarness, type JobHarness } from '../support/jobs';
import { type CallSite, type Fault, FaultInjector } from './FaultInjector';
import { createScenarioVolumes, prepareRequest } from './prepareScenario';
import type { Scenario } from './scenarios';
import { type Snapshot, takeSnapshot } from './takeSnapshot';

export interface Trial {
  fault?: Fault;
  hasInjected: boolean;
  callSites: CallSite[];
  /** Before the job. For an undo, before the job that is undone. */
  initial: Snapshot;
  /** At the instant of process death, if there was one, and else the same as `recovered`. */
  unrepaired: Snapshot;
  /** When the job had ended, or startup had repaired it. */
  recovered: Snapshot;
  /** After the user's next step: Resume, Try again or Cancel. */
  final: Snapshot;
  /** After undoing the job, where that is possible. */
  undone: Snapshot;
  /** The job was neither cancelled nor an undo that failed, so it should have done all its work. */
  isComplete: boolean;
  wasRetried: boolean;
  journalNames: string[];
}

/** Restores the connection whenever a job waits for it. Stops at process death. */
async function waitUntilJobsEnd(harness: JobHarness) {
  do {
    await setImmediate();
    if (!harness.isOnline || harness.queue.getJobs().some((job) => job.pauseReason)) harness.setOnline(true);
  } while (harness.isProcessAlive && harness.queue.getJobs().some(isJobActive));
  // A cleanup that the fault has interrupted runs again on this event.
  harness.setOnline(true);
  await setImmediate();
}

function issueRecoveryCommand({ queue }: JobHarness, fault?: Fault) {
  for (const { id, state } of queue.getJobs()) {
    if (fault?.kind === 'deathThenCancel') queue.cancelJob(id);
    else if (state === 'paused') queue.resumeJob(id);
    else if (fault) queue.retryJob(id);
  }
}

/** Runs `scenario` on new volumes, with `fault` or without any. */
export async function runTrial(scenario: Scenario, fault?: Fault): Promise<Trial> {
  const volumes = await createScenarioVolumes(scenario);
  const archives = createArchiveService({ host: createInProcessEngineHost(), languageTag: 'en-US' });
  const harness = createJobHarness([], { archives });
  const injector = new FaultInjector(harness, fault);
  harness.volumes = [volumes.source, volumes.destination].map((volume) => injector.wrapVolume(volume));

  const request = await prepareRequest(scenario, volumes, harness);
  const initial = await takeSnapshot(volumes, harness);
  const jobToUndo = scenario.operation.startsWith('undo') ? await harness.runJob(request) : null;
  if (!jobToUndo) harness.queue.clearFinished();

  injector.isArmed = true;
  if (jobToUndo) void harness.queue.undoJob(jobToUndo.id);
  else harness.queue.enqueueJob(request);
  await waitUntilJobsEnd(harness);
  injector.isArmed = false;

  const unrepaired = await takeSnapshot(volumes, harness);
  if (!harness.isProcessAlive) await harness.restart();
  const recovered = await takeSnapshot(volumes, harness);

  const wasRetried = harness.queue.getJobs().some(({ state }) => state === 'failed');
  issueRecoveryCommand(harness, fault);
  await waitUntilJobsEnd(harness);
  const final = await takeSnapshot(volumes, harness);

  const [job] = harness.queue.getJobs();
  const isUndoIncomplete = jobToUndo && (job ? job.error : scenario.operation === 'undoCopy');
  const isComplete = !isUndoIncomplete && !fault?.kind.match(/cancel/i);
  if (job && !jobToUndo) await harness.queue.undoJob(job.id);
  const undone = await takeSnapshot(volumes, harness);

  const { hasInjected, callSites } = injector;
  const journalNames = [...harness.journalFiles.keys()];
  return {
    fault,
    hasInjected,
    callSites: fault ? [] : callSites,
    initial,
    unrepaired,
    recovered,
    final,
    undone,
    isComplete,
    wasRetried,
    journalNames,
  };
}
