import { rejectOnAbort } from './rejectOnAbort';

/** Resolves after `durationMs`, or rejects with `signal.reason` first. */
export function waitForDuration(durationMs: number, signal?: AbortSignal): Promise<void> {
  let timer: ReturnType<typeof setTimeout>;
  const elapsed = new Promise<void>((resolve) => {
    timer = setTimeout(resolve, durationMs);
  });
  return rejectOnAbort(elapsed, signal).finally(() => clearTimeout(timer));
}
