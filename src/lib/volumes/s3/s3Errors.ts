import { createResponseError } from '../http/httpErrors';
import { decodeBody, type HttpResponse } from '../http/HttpMessage';
import { getRootName, getText, parseXml } from '../http/xml';
import type { VolumeError, VolumeErrorCode } from '../VolumeError';

export interface S3Failure {
  /** Empty when the body is not an S3 error document. */
  code: string;
  /** The bucket's region, when the server names it. */
  region: string | null;
}

const CODES_BY_S3_CODE: Record<string, VolumeErrorCode> = {
  AccessDenied: 'accessDenied',
  AuthorizationHeaderMalformed: 'accessDenied',
  EntityTooLarge: 'fileTooLarge',
  InternalError: 'serverError',
  InvalidBucketName: 'containerNotFound',
  KeyTooLongError: 'invalidName',
  NoSuchBucket: 'containerNotFound',
  NotImplemented: 'unsupported',
  PermanentRedirect: 'crossOriginRedirect',
  QuotaExceeded: 'diskFull',
  RequestTimeout: 'timeout',
  RequestTimeTooSkewed: 'clockSkew',
  SlowDown: 'serverBusy',
  XMinioAdminBucketQuotaExceeded: 'diskFull',
  XMinioInvalidObjectName: 'invalidName',
  XMinioStorageFull: 'diskFull',
};

const CODES_BY_STATUS: Record<number, VolumeErrorCode> = {
  200: 'serverError',
  412: 'sourceChanged',
  416: 'sourceChanged',
};

const REGION_NAME = /^[\w-]+$/;

export function parseFailure(response: HttpResponse): S3Failure {
  const xml = decodeBody(response);
  const error = getRootName(xml) === 'Error' ? parseXml(xml, 'Error') : [];
  const regionCandidates = [
    getText(error, 'Region'),
    response.headers['x-amz-bucket-region'],
    /expecting '(.+?)'/.exec(getText(error, 'Message'))?.[1],
  ];
  return {
    code: getText(error, 'Code'),
    region: regionCandidates.find((region = '') => REGION_NAME.test(region)) ?? null,
  };
}

/** The status alone is ambiguous: a wrong clock is a 403, and a missing bucket a 404. */
export function createS3Error(response: HttpResponse): VolumeError {
  const { code } = parseFailure(response);
  return createResponseError(
    response,
    CODES_BY_S3_CODE[code] ?? CODES_BY_STATUS[response.status],
    `code=${code}`,
  );
}
