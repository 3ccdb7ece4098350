import type { Payload } from '@/lib/archives/protocol/frames';

/** Transfers the payload's buffer instead of copying it, so the sender must not use it again. */
export function postPayload(target: Pick<Worker, 'postMessage'>, payload: Payload): void {
  target.postMessage(payload, payload.bytes ? [payload.bytes.buffer] : []);
}
