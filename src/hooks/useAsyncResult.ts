import { useEffect, useState } from 'react';

import { type ErrorCode, getErrorCode } from '@/lib/errors/describeError';

/** May call `reportValue` with partial results before it resolves. */
export type AsyncTask<Value> = (signal: AbortSignal, reportValue: (value: Value) => void) => Promise<Value>;

export interface AsyncResult<Value> {
  isPending: boolean;
  value: Value | undefined;
  errorCode: ErrorCode | undefined;
}

const PENDING_RESULT = { isPending: true, value: undefined, errorCode: undefined };

/**
 * Runs `task` on mount and whenever its identity changes, and aborts the previous run. The previous result
 * stays until the new run reports.
 */
export function useAsyncResult<Value>(task: AsyncTask<Value>): AsyncResult<Value> {
  const [result, setResult] = useState<AsyncResult<Value>>(PENDING_RESULT);

  useEffect(() => {
    const controller = new AbortController();
    function publishResult(changes: Partial<AsyncResult<Value>>): void {
      if (!controller.signal.aborted) setResult({ ...PENDING_RESULT, ...changes });
    }

    task(controller.signal, (value) => publishResult({ value })).then(
      (value) => publishResult({ isPending: false, value }),
      (error: unknown) => publishResult({ isPending: false, errorCode: getErrorCode(error) }),
    );
    return () => controller.abort();
  }, [task]);

  return result;
}
