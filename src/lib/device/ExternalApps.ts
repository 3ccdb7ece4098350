export interface ExternalFile {
  /** From `VolumeProvider.getLocalUri`. */
  uri: string;
  name: string;
  mimeType: string;
}

export interface ExternalApps {
  /** Resolves once the other app has been started, not when it returns. */
  openFile(file: ExternalFile, options: { isWritable: boolean }): Promise<'opened' | 'noApp'>;
  shareFile(file: ExternalFile): Promise<void>;
}
