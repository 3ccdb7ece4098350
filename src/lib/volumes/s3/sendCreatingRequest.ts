import type { HttpHeaders } from '../http/HttpMessage';
import { hasVolumeErrorCode, VolumeError } from '../VolumeError';
import type { WriteTarget } from './multipartUpload';

/** Sends the request that creates the object, with `If-None-Match: *` when `options.isExclusive` is set. */
export async function sendCreatingRequest<Result>(
  target: WriteTarget,
  sendRequest: (conditionHeaders: HttpHeaders) => Promise<Result>,
): Promise<Result> {
  const { client, key, options } = target;
  if (!options.isExclusive || !client.acceptsConditionalWrites) return sendRequest({});

  try {
    return await sendRequest({ 'if-none-match': '*' });
  } catch (error) {
    // A 412 can also concern the source of a copy, and servers refuse the header with 400 as well as 501.
    if (!hasVolumeErrorCode(error, 'sourceChanged', 'serverError', 'unsupported')) throw error;
    if (hasVolumeErrorCode(error, 'unsupported')) client.acceptsConditionalWrites = false;
    if (await isKeyTaken(target)) {
      throw new VolumeError('alreadyExists', `An object exists at key=${key}`, { cause: error });
    }
    return sendRequest({});
  }
}

async function isKeyTaken({ client, key, options }: WriteTarget): Promise<boolean> {
  try {
    await client.send('HEAD', key, { signal: options.signal });
    return true;
  } catch (error) {
    if (hasVolumeErrorCode(error, 'notFound')) return false;
    throw error;
  }
}
