import pLimit from 'p-limit';

import type { FileItem } from '@/lib/files/FileItem';
import { hasVolumeErrorCode, VolumeError } from '@/lib/volumes/VolumeError';
import type { CallOptions, VolumeProvider, WriteOptions, WriteResult } from '@/lib/volumes/VolumeProvider';

import type { JobControl } from './JobControl';
import { listResumably, readResumably } from './resumableStreams';

/**
 * Wraps `provider` for one job: each call waits while the job is paused, is repeated after an outage, and
 * rejects once the job is cancelled. `write` and `copy` are not idempotent, so they pause the job and
 * still reject with the connectivity error.
 */
export function createJobProvider(provider: VolumeProvider, control: JobControl): VolumeProvider {
  const limitConcurrency = pLimit(provider.traits.maxConcurrency);
  const { signal } = control;

  function runResumable<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
    return control.runResumable(provider, sendRequest);
  }

  /** `options.signal` prevents the next attempt, and does not abort a running one. */
  function runCall<Result>(sendRequest: () => Promise<Result>, options?: CallOptions): Promise<Result> {
    return limitConcurrency(() =>
      runResumable(() => {
        options?.signal?.throwIfAborted();
        return sendRequest();
      }),
    );
  }

  function combineSignals(options?: CallOptions): AbortSignal {
    return options?.signal && options.signal !== signal ? AbortSignal.any([signal, options.signal]) : signal;
  }

  async function runWrite(
    sendWrite: (options: WriteOptions) => Promise<WriteResult>,
    options?: WriteOptions,
  ): Promise<WriteResult> {
    await control.waitUntilRunnable();
    try {
      return await sendWrite({ ...options, signal: combineSignals(options), runResumable });
    } catch (error) {
      control.pauseOrRethrow(error, provider);
      throw error;
    }
  }

  /** A rename whose response was lost fails when it is repeated, although the item has moved. */
  async function runRename(
    item: FileItem,
    newPath: string,
    sendRequest: () => Promise<WriteResult>,
  ): Promise<WriteResult> {
    try {
      return await runCall(sendRequest);
    } catch (error) {
      if (!(error instanceof VolumeError) || hasVolumeErrorCode(error, 'unsupported')) throw error;
      if (await jobProvider.stat(item)) throw error;
      const movedItem = await jobProvider.stat({ path: newPath });
      if (movedItem?.isDir !== item.isDir || movedItem.size !== item.size) throw error;
      return { remoteId: movedItem.remoteId };
    }
  }

  // A server can still run an aborted rename, after the cleanup has checked the path. In a bucket it is a long copy.
  const renameOptions = provider.traits.hasAtomicWrite ? { signal } : {};
  const { replace, copy, deleteRecursively, listRecursively, abortIncompleteWrites } = provider;
  const { isVersioningEnabled, getUsage, setModifiedAt } = provider;

  const jobProvider: VolumeProvider = {
    volumeId: provider.volumeId,
    traits: provider.traits,
    test: () => runCall(() => provider.test({ signal })),
    list: (path) => runCall(() => provider.list(path, { signal })),
    stat: (reference) => runCall(() => provider.stat(reference, { signal })),
    read: (item, options) =>
      readResumably(provider, control, item, { ...options, signal: combineSignals(options) }),
    write: (path, content, options) =>
      runWrite((writeOptions) => provider.write(path, content, writeOptions), options),
    delete: (item, options) => runCall(() => provider.delete(item, { signal }), options),
    rename: (item, path) => runRename(item, path, () => provider.rename(item, path, renameOptions)),
    createDirectory: (path) => runCall(() => provider.createDirectory(path, { signal })),
    replace:
      replace &&
      ((item, path) => runRename(item, path, () => replace.call(provider, item, path, renameOptions))),
    copy:
      copy &&
      ((item, path, options) =>
        runWrite((writeOptions) => copy.call(provider, item, path, writeOptions), options)),
    deleteRecursively:
      deleteRecursively &&
      ((item, options) => runCall(() => deleteRecursively.call(provider, item, { signal }), options)),
    listRecursively:
      listRecursively &&
      ((path) => listResumably(provider, control, () => listRecursively.call(provider, path, { signal }))),
    abortIncompleteWrites:
      abortIncompleteWrites &&
      ((path) => runCall(() => abortIncompleteWrites.call(provider, path, { signal }))),
    isVersioningEnabled:
      isVersioningEnabled && (() => runCall(() => isVersioningEnabled.call(provider, { signal }))),
    getUsage: getUsage && (() => runCall(() => getUsage.call(provider))),
    setModifiedAt:
      setModifiedAt && ((path, modifiedAt) => runCall(() => setModifiedAt.call(provider, path, modifiedAt))),
    getLocalUri: provider.getLocalUri?.bind(provider),
    scanMedia: provider.scanMedia?.bind(provider),
  };
  return jobProvider;
}
