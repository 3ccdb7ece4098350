export interface ProgressNotification {
  title: string;
  description: string;
  /** From 0 to 1, or null when unknown. */
  progress: number | null;
}

/** A foreground service that keeps jobs running while the app is not on screen. A failure stops no job. */
export interface BackgroundService {
  /** Starts the service if it is not running, else updates its notification. */
  showProgress(notification: ProgressNotification): void;
  stop(): void;
}
