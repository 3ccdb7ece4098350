/** The part of `FileSystemSyncAccessHandle` that a spool uses. Both methods return the count of bytes moved. */
export interface SpoolFile {
  read(target: Uint8Array, options: { at: number }): number;
  write(bytes: Uint8Array, options: { at: number }): number;
}

/** What a session needs from the worker that runs it. */
export interface EngineEnvironment {
  /** An empty file that is deleted when the session ends. */
  createSpoolFile(): Promise<SpoolFile>;
  loadSevenZipWasm(): ArrayBuffer;
}
