import { useEffect, useState } from 'react';

/** The time in epoch milliseconds, updated every `intervalMs` until it has passed `deadline`. */
export function useCurrentTime(intervalMs: number, deadline = Infinity): number {
  const [now, setNow] = useState(Date.now);
  const isRunning = now < deadline;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isRunning]);

  return now;
}
