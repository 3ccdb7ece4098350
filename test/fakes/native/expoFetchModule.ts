import { EventEmitter } from 'node:events';

import { fakeServer } from './fakeServer';

class NativeResponse extends EventEmitter {
  reply: Awaited<ReturnType<typeof fakeServer.respond>>;

  get status() {
    return this.reply.status;
  }

  get _rawHeaders() {
    return Object.entries(this.reply.headers ?? {});
  }

  async arrayBuffer() {
    return Uint8Array.from(Buffer.from(this.reply.chunks?.join('') ?? '')).buffer;
  }
}

class NativeRequest {
  private readonly response: NativeResponse;

  constructor(response: NativeResponse) {
    this.response = response;
  }

  async start(url: string, { headers, ...options }, bytes: Uint8Array | null) {
    const body = Buffer.from(bytes ?? []).toString();
    fakeServer.requests.push({ ...options, url, headers: Object.fromEntries(headers), body });
    this.response.reply = await fakeServer.respond();
  }

  cancel() {}
}

/** The native module of expo/fetch, for buffered responses. */
export const expoFetchModule = { NativeRequest, NativeResponse };
