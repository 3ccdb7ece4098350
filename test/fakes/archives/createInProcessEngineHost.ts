import { readFileSync } from 'node:fs';

import type { ArchiveEngineHost, EngineListener } from '@/lib/archives/ArchiveEngineHost';
import type { Payload } from '@/lib/archives/protocol/frames';

import { createFrameRouter, type SessionWorkerOptions } from '../../../archive-engine/createFrameRouter';
import type { EngineEnvironment, SpoolFile } from '../../../archive-engine/EngineEnvironment';
import { serveSession } from '../../../archive-engine/serveSession';
import { NODE_BASE64_CODEC } from './nodeBase64Codec';

export interface InProcessEngineHost extends ArchiveEngineHost {
  isPageMounted(): boolean;
  /** Ends the page as Android does when it kills the WebView's process. */
  crashPage(): void;
}

const ENVIRONMENT: EngineEnvironment = {
  createSpoolFile: async () => createMemorySpoolFile(),
  loadSevenZipWasm: () => new Uint8Array(readFileSync(require.resolve('7z-wasm/7zz.wasm'))).buffer,
};

/** Runs the real readers and message protocol without a page. Messages travel as microtasks. */
export function createInProcessEngineHost({ freeSpoolBytes = 2 ** 40 } = {}): InProcessEngineHost {
  let mountedListener: EngineListener | null = null;
  return {
    ...NODE_BASE64_CODEC,
    getFreeSpoolBytes: async () => freeSpoolBytes,
    isPageMounted: () => mountedListener !== null,
    crashPage: () => mountedListener?.onCrash(),
    start(listener) {
      mountedListener = listener;
      const createSender = (receiveMessage: (message: string) => void) => (message: string) =>
        void Promise.resolve().then(() => mountedListener === listener && receiveMessage(message));

      const postToApp = createSender(listener.onMessage);
      const router = createFrameRouter({
        codec: NODE_BASE64_CODEC,
        postToApp,
        startWorker: startInProcessWorker,
      });
      router.reportReady();
      return {
        postMessage: createSender(router.routeMessage),
        close: () => (mountedListener = null),
      };
    },
  };
}

function startInProcessWorker({ onPayload }: SessionWorkerOptions) {
  let receivePayload: (payload: Payload) => void;
  serveSession({ post: onPayload, on: (listener) => (receivePayload = listener) }, ENVIRONMENT);
  return { post: (payload: Payload) => receivePayload(payload), terminate: async () => undefined };
}

function createMemorySpoolFile(): SpoolFile {
  let storage = new Uint8Array();
  let size = 0;
  return {
    read(target, { at }) {
      const bytes = storage.subarray(at, Math.min(size, at + target.length));
      target.set(bytes);
      return bytes.length;
    },
    write(bytes, { at }) {
      size = Math.max(size, at + bytes.length);
      if (size > storage.length) {
        const previousStorage = storage;
        storage = new Uint8Array(size * 2);
        storage.set(previousStorage);
      }
      storage.set(bytes, at);
      return bytes.length;
    },
  };
}
