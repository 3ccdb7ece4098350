import type { FileContent, VolumeProvider, WriteOptions } from '@/lib/volumes/VolumeProvider';

/** Delays a call by resolving late, or fails it by throwing. */
export type CallGuard = (methodName: keyof VolumeProvider) => void | Promise<void>;

/** Runs `guardCall` before each asynchronous call of `provider`, and before each chunk that passes through it. */
export function guardProvider(provider: VolumeProvider, guardCall: CallGuard): VolumeProvider {
  async function* guardValues<Value>(
    methodName: keyof VolumeProvider,
    values: AsyncIterable<Value>,
  ): AsyncGenerator<Value> {
    await guardCall(methodName);
    for await (const value of values) {
      yield value;
      await guardCall(methodName);
    }
  }

  async function writeGuarded(path: string, content: FileContent, options?: WriteOptions): Promise<unknown> {
    await guardCall('write');
    return provider.write(path, { ...content, chunks: guardValues('write', content.chunks) }, options);
  }

  return new Proxy(provider, {
    get(target, name: keyof VolumeProvider) {
      const member: unknown = target[name];
      if (typeof member !== 'function') return member;
      const callMember = member.bind(target);

      if (name === 'getLocalUri') return callMember;
      if (name === 'write') return writeGuarded;
      if (name === 'read' || name === 'listRecursively')
        return (...parameters: unknown[]) => guardValues(name, callMember(...parameters));
      return async (...parameters: unknown[]) => {
        await guardCall(name);
        return callMember(...parameters);
      };
    },
  });
}
