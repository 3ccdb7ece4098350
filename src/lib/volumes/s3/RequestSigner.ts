import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import type { HttpHeaders } from '../http/HttpMessage';

export interface SigningCredentials {
  accessKey: string;
  secretKey: string;
  region: string;
}

export interface SignableRequest {
  method: string;
  /** The path and query in canonical form: strictly percent-encoded, with parameters sorted by name. */
  target: string;
  /** All of them are signed. */
  headers: HttpHeaders & { host: string; 'x-amz-date': string; 'x-amz-content-sha256': string };
}

const ALGORITHM = 'AWS4-HMAC-SHA256';

const textEncoder = new TextEncoder();

/** AWS Signature Version 4 for S3. */
export class RequestSigner {
  /** Deriving the key costs four times as much as one signature, and it changes only daily. */
  private cachedKey: { id: string; keyedHmac: ReturnType<typeof hmac.create> } | null = null;

  createAuthorization(
    request: SignableRequest,
    { accessKey, secretKey, region }: SigningCredentials,
  ): string {
    const timestamp = request.headers['x-amz-date'];
    const scope = `${timestamp.slice(0, 8)}/${region}/s3/aws4_request`;
    const headerNames = Object.keys(request.headers).sort();
    const requestHash = bytesToHex(sha256(textEncoder.encode(createCanonicalRequest(request, headerNames))));
    const stringToSign = [ALGORITHM, timestamp, scope, requestHash].join('\n');
    const signature = this.createHmac(secretKey, scope).update(textEncoder.encode(stringToSign)).digest();
    return `${ALGORITHM} Credential=${accessKey}/${scope}, SignedHeaders=${headerNames.join(';')}, Signature=${bytesToHex(signature)}`;
  }

  private createHmac(secretKey: string, scope: string): ReturnType<typeof hmac.create> {
    const id = `${scope}\n${secretKey}`;
    if (this.cachedKey?.id !== id) {
      let key: Uint8Array = textEncoder.encode(`AWS4${secretKey}`);
      for (const component of scope.split('/')) key = hmac(sha256, key, textEncoder.encode(component));
      this.cachedKey = { id, keyedHmac: hmac.create(sha256, key) };
    }
    return this.cachedKey.keyedHmac.clone();
  }
}

/** The value of `x-amz-date`, such as `20130524T000000Z`. */
export function formatTimestamp(epochMs: number): string {
  return new Date(epochMs).toISOString().replace(/[-:]|\.\d+/g, '');
}

function createCanonicalRequest({ method, target, headers }: SignableRequest, headerNames: string[]): string {
  const [path, query = ''] = target.split('?');
  const headerLines = headerNames.map((name) => `${name}:${headers[name]?.trim().replace(/ +/g, ' ')}\n`);
  return [
    method,
    path,
    query,
    headerLines.join(''),
    headerNames.join(';'),
    headers['x-amz-content-sha256'],
  ].join('\n');
}
