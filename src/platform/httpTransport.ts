import { fetch } from 'expo/fetch';
import { type DownloadTask, File, type UploadTask } from 'expo-file-system';

import { rejectOnAbort } from '@/lib/async/rejectOnAbort';
import type {
  FileTransferRequest,
  FileUploadResponse,
  HttpTransport,
} from '@/lib/volumes/http/HttpTransport';
import { VolumeError } from '@/lib/volumes/VolumeError';

import { findVolumeErrorCode } from './nativeErrors';

/** The native download task reports a status only in this error message. */
const DOWNLOAD_STATUS_MESSAGE = /Unable to download a file: HTTP (\d{3})/;

export const httpTransport: HttpTransport = { fetch, uploadFile, downloadFile };

async function uploadFile(request: FileTransferRequest): Promise<FileUploadResponse> {
  const { url, headers, fileUri, signal } = request;
  const file = new File(fileUri);
  const task = file.createUploadTask(url, { httpMethod: 'PUT', headers, signal });
  const subscription = task.addListener('progress', ({ bytesSent }) =>
    handleProgress(task, request, bytesSent),
  );
  const upload = task.uploadAsync().finally(() => subscription.remove());
  try {
    return await rejectOnAbort(upload, signal);
  } catch (error) {
    if (signal.aborted || file.exists) throw error;
    throw new VolumeError('notFound', `No file at fileUri=${fileUri}`, { cause: error });
  }
}

async function downloadFile(request: FileTransferRequest): Promise<{ status: number }> {
  const { url, fileUri, signal } = request;
  // OkHttp decodes gzip unless the request sets Accept-Encoding.
  const headers = { ...request.headers, 'accept-encoding': 'identity' };
  const task = File.createDownloadTask(url, new File(fileUri), { headers, signal });
  const subscription = task.addListener('progress', ({ bytesWritten }) =>
    handleProgress(task, request, bytesWritten),
  );
  const download = task.downloadAsync().finally(() => subscription.remove());
  try {
    // The promise of a task that is cancelled between two reads never settles.
    await rejectOnAbort(download, signal);
    return { status: 200 };
  } catch (error) {
    const status = DOWNLOAD_STATUS_MESSAGE.exec(String(error))?.[1];
    if (status) return { status: Number(status) };
    if (findVolumeErrorCode(error) !== 'diskFull') throw error;
    throw new VolumeError('diskFull', `No space for fileUri=${fileUri}`, { cause: error });
  }
}

/** Native code loses a cancel that is issued before its request exists. Releasing the task cancels again. */
function handleProgress(
  task: UploadTask | DownloadTask,
  request: FileTransferRequest,
  byteCount: number,
): void {
  if (request.signal.aborted) task.release();
  else request.onProgress(byteCount);
}
