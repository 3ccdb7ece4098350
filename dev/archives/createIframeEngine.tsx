import 'core-js/es/typed-array/from-base64';
import 'core-js/es/typed-array/to-base64';

import type { DevicePlatform } from '@/DevicePlatform';

import { mountEngineIframe } from './mountEngineIframe';

/** The preview's engine. The host attaches its iframe to the document, so the view renders nothing. */
export function createIframeEngine(): Pick<DevicePlatform, 'archiveEngineHost' | 'ArchiveEngineView'> {
  return {
    ArchiveEngineView: () => null,
    archiveEngineHost: {
      encodeBase64: (bytes) => bytes.toBase64(),
      decodeBase64: (text) => Uint8Array.fromBase64(text),
      start: (listener) => mountEngineIframe(listener.onMessage),
      async getFreeSpoolBytes() {
        const { quota = 0, usage = 0 } = await navigator.storage.estimate();
        return quota - usage;
      },
    },
  };
}
