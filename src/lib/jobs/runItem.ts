import { getErrorCode } from '@/lib/errors/describeError';
import type { ItemReference } from '@/lib/files/FileItem';
import { isConnectivityError, VolumeError } from '@/lib/volumes/VolumeError';

import { JobError } from './JobError';
import type { OperationContext } from './OperationContext';

/** A failure of one item, after which the job continues with the rest. */
export function isItemError(error: unknown): boolean {
  return (error instanceof VolumeError || error instanceof JobError) && !isConnectivityError(error);
}

/** Drops the other fields of a `FileItem`. */
export function getReference({ path, remoteId }: ItemReference): ItemReference {
  return remoteId === undefined ? { path } : { path, remoteId };
}

/** Reports an item error as a failed outcome of `source`, and rethrows any other. */
export function reportItemError(context: OperationContext, source: ItemReference, error: unknown): void {
  context.signal.throwIfAborted();
  if (!isItemError(error)) throw error;
  context.progress.addOutcome({ ...getReference(source), kind: 'failed', error: getErrorCode(error) });
}

/** Resolves to undefined when `action` fails with an item error, which it reports. */
export async function runItem<Result>(
  context: OperationContext,
  source: ItemReference,
  action: () => Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await action();
  } catch (error) {
    reportItemError(context, source, error);
    return undefined;
  }
}

/** A rejection handler for a step whose failure can be ignored, such as setting `modifiedAt`. */
export function ignoreItemError(error: unknown): undefined {
  if (!isItemError(error)) throw error;
}
