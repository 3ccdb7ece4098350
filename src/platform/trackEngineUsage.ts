import type { ArchiveEngineHost } from '@/lib/archives/ArchiveEngineHost';

export interface EngineUsage {
  /** True when the page is mounted, and was started or sent a message at or after `timestamp` (epoch ms). */
  isUsedSince(timestamp: number): boolean;
}

/** Distinguishes a page that a job uses from one that is mounted only for a browsed archive. */
export function trackEngineUsage(host: ArchiveEngineHost): ArchiveEngineHost & EngineUsage {
  let lastUsedAt: number | null = null;

  return {
    ...host,
    isUsedSince: (timestamp) => lastUsedAt !== null && lastUsedAt >= timestamp,
    start(listener) {
      const channel = host.start(listener);
      lastUsedAt = Date.now();
      return {
        postMessage(message) {
          lastUsedAt = Date.now();
          channel.postMessage(message);
        },
        close() {
          lastUsedAt = null;
          channel.close();
        },
      };
    },
  };
}
