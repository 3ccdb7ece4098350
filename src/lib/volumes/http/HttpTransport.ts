export interface FileTransferRequest {
  url: string;
  headers: Record<string, string>;
  /** An existing file, from `VolumeProvider.getLocalUri`. */
  fileUri: string;
  signal: AbortSignal;
  onProgress: (transferredByteCount: number) => void;
}

export interface FileUploadResponse {
  status: number;
  /** Names are in lower case. */
  headers: Record<string, string>;
  body: string;
}

/**
 * The device's HTTP stack. Each method resolves for any HTTP status and rejects when no response is received. A failure
 * of the local file is a `VolumeError`; any other error counts as a network failure.
 */
export interface HttpTransport {
  /** Buffers both bodies and always decodes gzip. */
  fetch: typeof fetch;
  /** Streams a whole file from disk as the body of a PUT. */
  uploadFile(request: FileTransferRequest): Promise<FileUploadResponse>;
  /** Streams the body of a GET to disk without decoding it. */
  downloadFile(request: FileTransferRequest): Promise<{ status: number }>;
}
