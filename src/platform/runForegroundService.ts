import BackgroundActions from 'react-native-background-actions';

/** Android ends a service that has not entered the foreground within this time. */
const START_TIMEOUT_MS = 30_000;

const SERVICE_OPTIONS: Parameters<typeof BackgroundActions.start>[1] = {
  taskName: 'BifoldJobs',
  // The library names the notification channel after the initial title and description.
  taskTitle: 'File transfers',
  taskDesc: 'Progress of copies, moves and other jobs',
  // Written by plugins/withNotificationIcon.
  taskIcon: { name: 'notification_icon', type: 'drawable' },
  color: '#D9500B',
  foregroundServiceType: ['dataSync'],
};

/**
 * Runs `task`, which must not reject, inside a foreground service. The library stops the service when the
 * task ends. Nothing else may stop it: Android crashes an app whose service stops before `startForeground`.
 */
export function runForegroundService(task: () => Promise<void>): Promise<'finished' | 'refused'> {
  return new Promise((resolve) => {
    // When Android refuses `startForeground` itself, `start` resolves and the task is never called.
    const startTimer = setTimeout(() => resolve('refused'), START_TIMEOUT_MS);

    async function runTask(): Promise<void> {
      clearTimeout(startTimer);
      await task();
      resolve('finished');
    }

    BackgroundActions.start(runTask, SERVICE_OPTIONS).catch(() => {
      clearTimeout(startTimer);
      resolve('refused');
    });
  });
}
