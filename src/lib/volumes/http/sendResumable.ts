import type { WriteOptions } from '../VolumeProvider';

/** Sends one repeatable request of a write, through the job's `runResumable` when there is one. */
export function sendResumable<Result>(
  { runResumable }: WriteOptions,
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  return runResumable ? runResumable(sendRequest) : sendRequest();
}
