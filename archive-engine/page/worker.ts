// Native from WebView 140. Android 7 to 9 no longer receive WebView updates.
import 'core-js/es/typed-array/from-base64';
import 'core-js/es/typed-array/to-base64';

import { inflate } from 'pako';

import { serveSession } from '../serveSession';
import { createSpoolFile } from './spoolStorage';

/** 7zz.wasm, gzipped and in base64, defined by the build script. */
declare const SEVEN_ZIP_WASM: string;

declare const self: DedicatedWorkerGlobalScope;

serveSession(
  {
    post: (payload) => self.postMessage(payload),
    on: (listener) => self.addEventListener('message', (event: MessageEvent<string>) => listener(event.data)),
  },
  {
    encodeBase64: (bytes) => bytes.toBase64(),
    decodeBase64: (text) => Uint8Array.fromBase64(text),
    // The page names each worker after its session.
    createSpoolFile: () => createSpoolFile(self.name),
    loadSevenZipWasm: () => inflate(Uint8Array.fromBase64(SEVEN_ZIP_WASM)).buffer,
  },
);
