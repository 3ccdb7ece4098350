import fs from 'node:fs';
import { promisify } from 'node:util';

import { createIoException } from './fakeErrors';
import { nativeState, getHostPath } from './nativeState';

const readDescriptor = promisify(fs.read);
const writeDescriptor = promisify(fs.write);

/** expo-file-system's `FileSystemFileHandle`. */
export class FakeFileHandle {
  offset = 0;
  private isBusy = false;
  private readonly descriptor: number;
  private readonly hostMountPath: string;

  constructor(descriptor: number, devicePath: string) {
    this.descriptor = descriptor;
    this.hostMountPath = getHostPath(devicePath.split('/').slice(0, 3).join('/'));
    nativeState.openHandleCount += 1;
  }

  readBytes(maxByteCount: number) {
    return this.runOperation('read', async () => {
      const availableByteCount = Math.max(0, fs.fstatSync(this.descriptor).size - this.offset);
      const bytes = new Uint8Array(Math.min(maxByteCount, availableByteCount));
      await readDescriptor(this.descriptor, bytes, 0, bytes.length, this.offset);
      this.offset += bytes.length;
      return bytes;
    });
  }

  writeBytes(bytes: Uint8Array) {
    return this.runOperation('write', async () => {
      await writeDescriptor(this.descriptor, bytes);
    });
  }

  close() {
    this.assertIdle();
    fs.closeSync(this.descriptor);
    nativeState.openHandleCount -= 1;
  }

  private async runOperation<Result>(kind: 'read' | 'write', operation: () => Promise<Result>) {
    this.assertIdle();
    const errno = fs.existsSync(this.hostMountPath) ? nativeState.errnoByOperation[kind] : 'EIO';
    if (errno) throw createIoException(errno);
    this.isBusy = true;
    try {
      return await operation();
    } finally {
      this.isBusy = false;
    }
  }

  /** On Android, overlapping calls share one position and run in any order. */
  private assertIdle() {
    if (this.isBusy) throw new Error(`Overlapping calls on descriptor=${this.descriptor}`);
  }
}
