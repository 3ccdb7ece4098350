import { createId } from '@/lib/storage/createId';

import type { HttpHeaders, HttpRequest, HttpResponse } from '../http/HttpMessage';
import type { RemoteAccount } from '../http/RemoteEnvironment';
import {
  createDigestAuthorization,
  type DigestChallenge,
  hasBasicChallenge,
  parseDigestChallenge,
} from './digestAuth';

/** Stores the scheme that the server asked for, so that only a connection's first request is challenged. */
export class WebDavAuthenticator {
  private scheme: 'none' | 'basic' | DigestChallenge;
  private nonceCount = 0;

  constructor(private readonly account: RemoteAccount) {
    // Basic reveals the password, so without TLS it is sent only to a server that offers nothing better.
    const isEncrypted = account.endpoint.startsWith('https:');
    this.scheme = isEncrypted && account.username !== '' ? 'basic' : 'none';
  }

  async createHeaders({ method, target }: HttpRequest): Promise<HttpHeaders> {
    const { username } = this.account;
    if (username === '') return {};
    const password = await this.account.getSecret();
    if (this.scheme === 'none') return {};
    if (this.scheme === 'basic') {
      const credentialBytes = new TextEncoder().encode(`${username}:${password}`);
      return { authorization: `Basic ${btoa(String.fromCharCode(...credentialBytes))}` };
    }
    this.nonceCount += 1;
    const request = {
      method,
      target,
      username,
      password,
      nonceCount: this.nonceCount,
      clientNonce: createId(),
    };
    return { authorization: createDigestAuthorization(this.scheme, request) };
  }

  /** Adopts the challenge of a 401. Returns true when the request would now carry other credentials. */
  acceptChallenge({ status, headers, request }: HttpResponse): boolean {
    if (status !== 401 || this.account.username === '') return false;

    // A native download reports no response headers, which must not downgrade Digest to Basic.
    const defaultChallenge = this.scheme === 'none' || this.scheme === 'basic' ? 'Basic' : '';
    const challengeHeader = headers['www-authenticate'] ?? defaultChallenge;
    const digestChallenge = parseDigestChallenge(challengeHeader);
    if (digestChallenge) {
      const isSameNonce = typeof this.scheme === 'object' && this.scheme.nonce === digestChallenge.nonce;
      if (!isSameNonce) this.nonceCount = 0;
      this.scheme = digestChallenge;
      return true;
    }
    if (!hasBasicChallenge(challengeHeader)) return false;
    this.scheme = 'basic';
    return !request.headers?.authorization?.startsWith('Basic ');
  }
}
