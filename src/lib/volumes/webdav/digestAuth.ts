import { md5 } from '@noble/hashes/legacy.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { encodeComponent } from '../http/percentEncoding';

export interface DigestChallenge {
  realm: string;
  nonce: string;
  algorithm: string;
  opaque: string | undefined;
  /** False for a server that implements only RFC 2069. */
  hasQop: boolean;
}

export interface DigestRequest {
  method: string;
  target: string;
  username: string;
  password: string;
  /** How many requests have used the challenge's nonce, this one included. */
  nonceCount: number;
  clientNonce: string;
}

/** A scheme name, or a parameter whose value is a quoted string or a token. */
const CHALLENGE_TOKEN = /([\w-]+)(?:\s*=\s*(?:"((?:[^"\\]|\\.)*)"|([^\s,]*)))?/g;
const SUPPORTED_ALGORITHM = /^(MD5|SHA-256)(-sess)?$/i;
const PRINTABLE_ASCII = /^[ -~]*$/;

/** The first supported Digest challenge of a WWW-Authenticate header, which can hold several challenges. */
export function parseDigestChallenge(header: string): DigestChallenge | null {
  for (const { scheme, parameters } of parseChallenges(header)) {
    const { realm = '', nonce, algorithm = 'MD5', opaque, qop } = parameters;
    if (scheme === 'digest' && nonce !== undefined && SUPPORTED_ALGORITHM.test(algorithm)) {
      return { realm, nonce, algorithm, opaque, hasQop: qop !== undefined };
    }
  }
  return null;
}

export function hasBasicChallenge(header: string): boolean {
  return parseChallenges(header).some(({ scheme }) => scheme === 'basic');
}

/** The Authorization header of RFC 7616. */
export function createDigestAuthorization(challenge: DigestChallenge, request: DigestRequest): string {
  const { realm, nonce, algorithm, opaque, hasQop } = challenge;
  const { username, target, nonceCount, clientNonce } = request;
  const parameters = [
    PRINTABLE_ASCII.test(username)
      ? `username=${quoteString(username)}`
      : `username*=UTF-8''${encodeComponent(username)}`,
    `realm=${quoteString(realm)}`,
    `nonce=${quoteString(nonce)}`,
    `uri=${quoteString(target)}`,
    `algorithm=${algorithm}`,
    `response="${computeResponse(challenge, request)}"`,
  ];
  if (hasQop) parameters.push('qop=auth', `nc=${formatNonceCount(nonceCount)}`, `cnonce="${clientNonce}"`);
  if (opaque !== undefined) parameters.push(`opaque=${quoteString(opaque)}`);
  return `Digest ${parameters.join(', ')}`;
}

function parseChallenges(header: string): { scheme: string; parameters: Record<string, string> }[] {
  const challenges = [];
  let parameters: Record<string, string> = {};
  for (const [, name = '', quotedValue, tokenValue] of header.matchAll(CHALLENGE_TOKEN)) {
    const value = quotedValue?.replace(/\\(.)/g, '$1') ?? tokenValue;
    if (value === undefined) {
      parameters = {};
      challenges.push({ scheme: name.toLowerCase(), parameters });
    } else {
      parameters[name.toLowerCase()] = value;
    }
  }
  return challenges;
}

function computeResponse(
  { realm, nonce, algorithm, hasQop }: DigestChallenge,
  request: DigestRequest,
): string {
  const { method, target, username, password, nonceCount, clientNonce } = request;
  const hashBytes = /^MD5/i.test(algorithm) ? md5 : sha256;
  const hashFields = (...fields: string[]) => bytesToHex(hashBytes(utf8ToBytes(fields.join(':'))));

  const passwordHash = hashFields(username, realm, password);
  const key = /-sess$/i.test(algorithm) ? hashFields(passwordHash, nonce, clientNonce) : passwordHash;
  const qopFields = hasQop ? [formatNonceCount(nonceCount), clientNonce, 'auth'] : [];
  return hashFields(key, nonce, ...qopFields, hashFields(method, target));
}

function formatNonceCount(nonceCount: number): string {
  return nonceCount.toString(16).padStart(8, '0');
}

function quoteString(value: string): string {
  return `"${value.replace(/["\\]/g, '\\$&')}"`;
}
