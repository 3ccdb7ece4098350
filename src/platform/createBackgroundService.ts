import { AppState, PermissionsAndroid } from 'react-native';
import BackgroundActions from 'react-native-background-actions';
import { shallow } from 'zustand/vanilla/shallow';

import { waitForDuration } from '@/lib/async/waitForDuration';
import { waitWithTimeout } from '@/lib/async/waitWithTimeout';
import type { BackgroundService, ProgressNotification } from '@/lib/device/BackgroundService';

import { waitForAppState } from './appState';
import { createScreenWakeLock } from './createScreenWakeLock';
import { isAtLeastAndroid } from './isAtLeastAndroid';
import { runForegroundService } from './runForegroundService';
import type { EngineUsage } from './trackEngineUsage';

/** A job that ends sooner, such as a rename, starts no service and so shows no notification. */
export const START_DELAY_MS = 500;
/** Android drops the updates of a notification that changes several times a second. */
const UPDATE_INTERVAL_MS = 1000;
/** A service that starts while the previous one shuts down can receive that one's stop. */
const RESTART_DELAY_MS = 250;
/** A shorter job ends before a notification is of any use, so it shows no permission prompt. */
const PERMISSION_PROMPT_DELAY_MS = 3000;
/** After 6 hours, Android 15 stops the service without a JS event, and an update would orphan its notification. */
const MAX_SERVICE_DURATION_MS = 355 * 60_000;
/** Limits how long an archive job that waits for the network keeps the screen on. */
const ENGINE_IDLE_TIMEOUT_MS = 15 * 60_000;
const PROGRESS_STEP_COUNT = 1000;
const ENGINE_SUSPENDED_DESCRIPTION = 'Open Bifold to continue with the archive';

/**
 * The archive engine receives no message while the activity is paused. So while a job uses the engine, the
 * service keeps the screen on, and in the background its notification asks the user to return.
 */
export function createBackgroundService(engine: EngineUsage): BackgroundService {
  const screenWakeLock = createScreenWakeLock();
  let requestedNotification: ProgressNotification | null = null;
  let postedNotification: ProgressNotification | null = null;
  let isSupervising = false;
  let firstJobStartedAt = 0;
  let hasRequestedPermission = false;

  async function superviseService(): Promise<void> {
    isSupervising = true;
    firstJobStartedAt = Date.now();
    // Timers stop when the app enters the background, so that ends the delay. Android still allows a start at that moment.
    if (AppState.currentState === 'active')
      await waitWithTimeout(waitForAppState('background'), START_DELAY_MS);
    while (requestedNotification) {
      const outcome = await runForegroundService(postUpdatesUntilStopped);
      // Android 12 and later refuse a start while the app is in the background.
      await (outcome === 'refused' ? waitForAppState('active') : waitForDuration(RESTART_DELAY_MS));
    }
    isSupervising = false;
  }

  async function postUpdatesUntilStopped(): Promise<void> {
    const startedAt = Date.now();
    const maxDurationMs = isAtLeastAndroid(15) ? MAX_SERVICE_DURATION_MS : Infinity;
    postedNotification = null;
    while (requestedNotification && Date.now() - startedAt < maxDurationMs) {
      if (Date.now() - startedAt >= PERMISSION_PROMPT_DELAY_MS) requestPermissionOnce().catch(logFailure);
      await updateNotification(requestedNotification).catch(logFailure);
      await screenWakeLock.setHeld(isEngineBusy()).catch(logFailure);
      await waitForDuration(UPDATE_INTERVAL_MS);
    }
    await screenWakeLock.setHeld(false).catch(logFailure);
  }

  function isEngineBusy(): boolean {
    return engine.isUsedSince(Math.max(firstJobStartedAt, Date.now() - ENGINE_IDLE_TIMEOUT_MS));
  }

  async function updateNotification(notification: ProgressNotification): Promise<void> {
    const isEngineSuspended = AppState.currentState !== 'active' && engine.isUsedSince(firstJobStartedAt);
    const nextNotification = isEngineSuspended
      ? { ...notification, description: ENGINE_SUSPENDED_DESCRIPTION }
      : notification;
    if (shallow(nextNotification, postedNotification)) return;
    postedNotification = nextNotification;
    await postNotification(nextNotification);
  }

  async function requestPermissionOnce(): Promise<void> {
    if (hasRequestedPermission || !isAtLeastAndroid(13) || AppState.currentState !== 'active') return;
    hasRequestedPermission = true;
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
    // A notification that was posted before the grant stays hidden until it is posted again.
    postedNotification = null;
  }

  return {
    showProgress(notification) {
      requestedNotification = notification;
      if (!isSupervising) void superviseService();
    },
    stop() {
      requestedNotification = null;
    },
  };
}

function postNotification({ title, description, progress }: ProgressNotification): Promise<void> {
  return BackgroundActions.updateNotification({
    taskTitle: title,
    taskDesc: description,
    progressBar: {
      max: PROGRESS_STEP_COUNT,
      value: (progress ?? 0) * PROGRESS_STEP_COUNT,
      indeterminate: progress === null,
    },
  });
}

function logFailure(error: unknown): void {
  console.warn('The notification or the screen wake lock failed; the service continues without it.', error);
}
