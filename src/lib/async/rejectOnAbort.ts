/** Settles as `promise` does, or rejects with `signal.reason` first. The work behind `promise` continues. */
export function rejectOnAbort<Result>(promise: Promise<Result>, signal?: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(signal?.reason);
    if (signal?.aborted) handleAbort();
    signal?.addEventListener('abort', handleAbort);
    void promise.then(resolve, reject).finally(() => signal?.removeEventListener('abort', handleAbort));
  });
}
