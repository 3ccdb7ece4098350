import { once } from 'node:events';
import http, { type IncomingMessage, type ServerResponse } from 'node:http';
import { pipeline } from 'node:stream/promises';
import { setTimeout as waitForDuration } from 'node:timers/promises';

import { listenOnLoopback, LOOPBACK_HOST } from './serverProcess';

/** Throwing drops the connections to both the client and the server. */
export type BodyTransform = (chunks: AsyncIterable<Buffer>) => AsyncIterable<Buffer>;

/** What the proxy does with one request. By default it forwards it unchanged. */
export interface ProxyAction {
  delayMs?: number;
  /** Responds with this instead of forwarding. */
  response?: { status: number; headers?: Record<string, string> };
  transformRequestBody?: BodyTransform;
  transformResponseBody?: BodyTransform;
}

export type ActionChooser = (
  request: IncomingMessage,
) => ProxyAction | undefined | Promise<ProxyAction | undefined>;

/** A loopback proxy in front of a test server. It keeps the Host header, so signatures stay valid. */
export async function startProxy(serverEndpoint: string, chooseAction: ActionChooser) {
  const agent = new http.Agent({ keepAlive: true });

  async function handleRequest(request: IncomingMessage, response: ServerResponse) {
    const action = (await chooseAction(request)) ?? {};
    if (action.delayMs) await waitForDuration(action.delayMs);
    if (action.response) {
      await once(request.resume(), 'end');
      response.writeHead(action.response.status, action.response.headers).end();
      return;
    }
    const { method, url: path, headers } = request;
    const serverRequest = http.request(serverEndpoint, { method, path, headers, agent });
    const { transformRequestBody = passChunks, transformResponseBody = passChunks } = action;
    const [[serverResponse]] = await Promise.all([
      once(serverRequest, 'response'),
      pipeline(request, transformRequestBody, serverRequest),
    ]);
    response.writeHead(serverResponse.statusCode, serverResponse.headers);
    await pipeline(serverResponse, transformResponseBody, response);
  }

  const server = http.createServer((request, response) => {
    handleRequest(request, response).catch(() => response.destroy());
  });
  const port = await listenOnLoopback(server);

  async function stopProxy() {
    agent.destroy();
    server.closeAllConnections();
    await once(server.close(), 'close');
  }
  return { endpoint: `http://${LOOPBACK_HOST}:${port}`, stop: stopProxy };
}

/** Passes on at most `maxByteCount` bytes, and never the end of the body. */
export function dropConnectionAfter(maxByteCount: number): BodyTransform {
  return async function* (chunks) {
    let byteCount = 0;
    for await (const chunk of chunks) {
      byteCount += chunk.length;
      if (byteCount > maxByteCount) break;
      yield chunk;
    }
    throw new Error(`Dropped the connection at maxByteCount=${maxByteCount}`);
  };
}

async function* passChunks(chunks: AsyncIterable<Buffer>) {
  yield* chunks;
}
