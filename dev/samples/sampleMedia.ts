import { concatenateChunks } from '@/lib/volumes/chunks';

import { encodeContent } from '../volumes/fileTrees';
import { VIDEO_CLIP_MP4 } from './embeddedFiles';

const SAMPLE_RATE_HZ = 22_050;
const NOTES_PER_SECOND = 3;
const BASE_FREQUENCY_HZ = 261.63;

/** 16-bit mono PCM that loops `melody`, given in semitones above middle C, `loopCount` times. */
export function createWav(melody: number[], loopCount: number): Uint8Array {
  const loop = concatenateChunks(melody.map(synthesizeNote));
  // PCM, 1 channel, sample rate (32 bits), byte rate (32 bits), block alignment, bits per sample.
  const format = new Uint16Array([1, 1, SAMPLE_RATE_HZ, 0, SAMPLE_RATE_HZ * 2, 0, 2, 16]);
  return createRiffChunk('RIFF', [
    encodeContent('WAVE'),
    createRiffChunk('fmt ', [new Uint8Array(format.buffer)]),
    createRiffChunk('data', new Array<Uint8Array>(loopCount).fill(loop)),
  ]);
}

/** The embedded clip, extended to `byteCount` by a `free` box, which players skip. */
export function createMp4(byteCount: number): Uint8Array {
  const bytes = new Uint8Array(byteCount);
  const boxOffset = VIDEO_CLIP_MP4.length;
  bytes.set(VIDEO_CLIP_MP4);
  new DataView(bytes.buffer).setUint32(boxOffset, byteCount - boxOffset);
  bytes.set(encodeContent('free'), boxOffset + 4);
  return bytes;
}

function synthesizeNote(semitone: number): Uint8Array {
  const radiansPerSample = (2 * Math.PI * BASE_FREQUENCY_HZ * 2 ** (semitone / 12)) / SAMPLE_RATE_HZ;
  const sampleCount = SAMPLE_RATE_HZ / NOTES_PER_SECOND;
  const samples = new Int16Array(sampleCount).map(
    (_, index) => 8000 * (1 - index / sampleCount) ** 2 * Math.sin(index * radiansPerSample),
  );
  return new Uint8Array(samples.buffer);
}

function createRiffChunk(id: string, parts: Uint8Array[]): Uint8Array {
  const body = concatenateChunks(parts);
  return concatenateChunks([encodeContent(id), new Uint8Array(Uint32Array.of(body.length).buffer), body]);
}
