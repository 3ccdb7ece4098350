import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

export interface ProviderCall {
  method: string;
  /** The path of the call's first argument. */
  path: string;
  args: unknown[];
  /** Calls the real provider, with other arguments if given. A stream is collected into an array. */
  callOriginal(...args: unknown[]): Promise<unknown>;
}

export type Interceptor = (call: ProviderCall) => Promise<unknown>;

const STREAM_METHODS = ['read', 'listRecursively'];
const SYNCHRONOUS_METHODS = ['getLocalUri'];

/** Routes every asynchronous call of `provider` through `intercept`. */
export function interceptCalls(provider: VolumeProvider, intercept: Interceptor): VolumeProvider {
  function callMethod(method: string, args: unknown[]) {
    async function callOriginal(...otherArgs: unknown[]) {
      const result = provider[method](...(otherArgs.length > 0 ? otherArgs : args));
      if (!STREAM_METHODS.includes(method)) return result;
      const values = [];
      for await (const value of result) values.push(value);
      return values;
    }
    return intercept({ method, path: args[0]?.path ?? args[0], args, callOriginal });
  }

  return new Proxy(provider, {
    get(target, method: string) {
      if (typeof target[method] !== 'function' || SYNCHRONOUS_METHODS.includes(method)) return target[method];
      if (!STREAM_METHODS.includes(method)) return async (...args) => callMethod(method, args);
      return async function* (...args) {
        yield* await callMethod(method, args);
      };
    },
  });
}

/** Routes only the call number `callNumber` (from 1) of `method` through `intercept`. */
export function interceptCall(
  provider: VolumeProvider,
  method: string,
  callNumber: number,
  intercept: Interceptor,
) {
  let callCount = 0;
  return interceptCalls(provider, (call) => {
    if (call.method === method) callCount += 1;
    return call.method === method && callCount === callNumber ? intercept(call) : call.callOriginal();
  });
}
