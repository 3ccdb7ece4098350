/** expo-file-system's native upload and download tasks. */
import type { FileSystemFile } from './expoFileClasses';
import { createNativeError } from './fakeErrors';
import { fakeServer } from './fakeServer';

class TransferTask {
  protected isCancelled = false;
  private readonly listeners = new Set<(progress: object) => void>();

  addListener(_eventName: 'progress', listener: (progress: object) => void) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  cancel() {
    this.isCancelled = true;
  }

  release() {
    this.cancel();
  }

  /** `start` runs on another thread and resets the flag, so an immediate cancel is lost. */
  protected async enterNativeThread() {
    await Promise.resolve();
    this.isCancelled = false;
  }

  protected emitProgress(progress: object) {
    for (const listener of this.listeners) listener(progress);
  }
}

export class FileSystemUploadTask extends TransferTask {
  async start(url: string, file: FileSystemFile, { httpMethod, headers }) {
    await this.enterNativeThread();
    const body = await file.text();
    this.emitProgress({ bytesSent: file.size, totalBytes: file.size });
    if (this.isCancelled) throw createNativeError('ERR_UPLOAD_CANCELLED', 'Upload was cancelled');
    fakeServer.requests.push({ method: httpMethod, url, headers, body });
    const response = await fakeServer.respond();
    return {
      status: response.status,
      headers: response.headers ?? {},
      body: response.chunks?.join('') ?? '',
    };
  }
}

export class FileSystemDownloadTask extends TransferTask {
  async start(url: string, file: FileSystemFile, { headers }) {
    await this.enterNativeThread();
    file.validatePermission('WRITE');
    fakeServer.requests.push({ method: 'GET', url, headers });
    const { status, chunks = [] } = await fakeServer.respond();
    if (status >= 300)
      throw createNativeError('ERR_UNABLE_TO_DOWNLOAD', `Unable to download a file: HTTP ${status}`);
    await this.writeBody(file, chunks);
    // After a cancel between two reads, the native promise never settles.
    return this.isCancelled ? new Promise(() => {}) : file.uri;
  }

  private async writeBody(file: FileSystemFile, chunks: string[]) {
    const handle = file.open('wt');
    try {
      for (const chunk of chunks) {
        if (this.isCancelled) return;
        await handle.writeBytes(Buffer.from(chunk));
        this.emitProgress({ bytesWritten: file.size, totalBytes: -1 });
      }
    } finally {
      handle.close();
    }
  }
}
