import { inflate } from 'pako';

import { serveSession } from '../serveSession';
import { postPayload } from './postPayload';
import { createSpoolFile } from './spoolStorage';
import { WEB_BASE64_CODEC } from './webBase64Codec';

/** 7zz.wasm, gzipped and in base64, defined by the build script. */
declare const SEVEN_ZIP_WASM: string;

declare const self: DedicatedWorkerGlobalScope;

serveSession(
  {
    post: (payload) => postPayload(self, payload),
    on: (listener) => self.addEventListener('message', (event) => listener(event.data)),
  },
  {
    // The page names each worker after its session.
    createSpoolFile: () => createSpoolFile(self.name),
    loadSevenZipWasm: () => inflate(WEB_BASE64_CODEC.decodeBase64(SEVEN_ZIP_WASM)).buffer,
  },
);
