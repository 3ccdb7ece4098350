// Native from WebView 140. Android 7 to 9 no longer receive WebView updates.
import 'core-js/es/typed-array/from-base64';
import 'core-js/es/typed-array/to-base64';

import type { Base64Codec } from '@/lib/archives/ArchiveEngineHost';

export const WEB_BASE64_CODEC: Base64Codec = {
  encodeBase64: (bytes) => bytes.toBase64(),
  decodeBase64: (text) => Uint8Array.fromBase64(text),
};
