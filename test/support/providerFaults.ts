import { collectBytes, createByteContent } from '@/lib/volumes/chunks';
import { VolumeError, type VolumeErrorCode } from '@/lib/volumes/VolumeError';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

import { interceptCall, interceptCalls, type Interceptor, type ProviderCall } from './interceptCalls';

export function createInjectedError(code: VolumeErrorCode) {
  return new VolumeError(code, `Injected fault code=${code}`);
}

export function failCall(
  provider: VolumeProvider,
  method: string,
  callNumber: number,
  code: VolumeErrorCode,
) {
  return interceptCall(provider, method, callNumber, () => Promise.reject(createInjectedError(code)));
}

export function failEveryCall(provider: VolumeProvider, method: string, code: VolumeErrorCode) {
  return interceptCalls(provider, (call) =>
    call.method === method ? Promise.reject(createInjectedError(code)) : call.callOriginal(),
  );
}

/** Stores the first half of a `write` call's content, and reports success. */
export async function writeFirstHalf({ args: [path, content], callOriginal }: ProviderCall) {
  const bytes = await collectBytes(content.chunks);
  return callOriginal(path, createByteContent(bytes.subarray(0, Math.floor(bytes.length / 2))));
}

export function truncateWrites(provider: VolumeProvider) {
  return interceptCalls(provider, (call) =>
    call.method === 'write' ? writeFirstHalf(call) : call.callOriginal(),
  );
}

/** Holds one call before it runs. `reached` resolves when it is made, and `release` lets it callOriginal. */
export function blockCall(provider: VolumeProvider, method: string, callNumber = 1) {
  let markReached: () => void;
  let release: () => void;
  const reached = new Promise<void>((resolve) => (markReached = resolve));
  const released = new Promise<void>((resolve) => (release = resolve));
  const volume = interceptCall(provider, method, callNumber, async (call) => {
    markReached();
    await released;
    return call.callOriginal();
  });
  return { volume, reached, release };
}

export function recordCalls(provider: VolumeProvider) {
  const calls: ProviderCall[] = [];
  const volume = interceptCalls(provider, (call) => {
    calls.push(call);
    return call.callOriginal();
  });
  return { volume, getCalls: (method: string) => calls.filter((call) => call.method === method) };
}

/** Lists as nginx does. */
export function omitDotFiles(provider: VolumeProvider) {
  return interceptCalls(provider, async ({ method, callOriginal }) =>
    method === 'list' ? (await callOriginal()).filter(({ name }) => !name.startsWith('.')) : callOriginal(),
  );
}

/** The call takes effect and then fails with `code`. */
export function dropResponse(code: VolumeErrorCode): Interceptor {
  return (call) => call.callOriginal().then(() => Promise.reject(createInjectedError(code)));
}
