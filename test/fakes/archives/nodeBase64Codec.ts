import { Buffer } from 'node:buffer';

import type { Base64Codec } from '@/lib/archives/ArchiveEngineHost';

export const NODE_BASE64_CODEC: Base64Codec = {
  encodeBase64: (bytes) => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString('base64'),
  decodeBase64(text) {
    const buffer = Buffer.from(text, 'base64');
    return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.length);
  },
};
