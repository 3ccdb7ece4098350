import { AccessibilityInfo } from 'react-native';

import { isSameLocation } from '@/lib/files/FileItem';
import { findFirstOutput, getJobDestination, subscribeToEndedJobs } from '@/lib/jobs/jobStates';
import type { TransferJob } from '@/lib/jobs/TransferJob';
import { describeJobHeadline, describeJobStatus } from '@/lib/text/jobText';

import type { AppServices } from '../AppServices';
import { retryJob } from '../commands/jobCommands';
import type { PaneStore } from '../paneStore';

/** After a longer job the user may be using the list, so it must not scroll. */
const MAX_HIGHLIGHTED_JOB_DURATION_MS = 5000;

/** Announces each result, highlights a new zip or extracted directory, and asks for a missing password. */
export function presentJobResults(services: AppServices): void {
  const { jobQueue, overlays, panes, volumes } = services;
  subscribeToEndedJobs(jobQueue, (job) => {
    AccessibilityInfo.announceForAccessibility(
      `${describeJobHeadline(job, volumes.getLabel)}. ${describeJobStatus(job)}`,
    );
    if (job.op === 'zip' || job.op === 'extract') highlightOutput(panes, job);
    if (job.error === 'passwordRequired' && !overlays.getState().isOpen) retryJob(services, job);
  });
}

function highlightOutput(panes: PaneStore, job: TransferJob): void {
  const output = findFirstOutput(job);
  if (!output || Date.now() - job.createdAt > MAX_HIGHLIGHTED_JOB_DURATION_MS) return;

  const candidatePanes = [panes.getActivePane(), ...Object.values(panes.getState().panes)];
  const pane = candidatePanes.find((candidate) => isSameLocation(candidate, getJobDestination(job)));
  if (pane?.selection.length === 0) panes.updatePane(pane.paneId, { highlightedItem: output });
}
