export interface EngineListener {
  onMessage(message: string): void;
  /** The page or its process ended without `close`. The channel delivers nothing more. */
  onCrash(): void;
}

/** A running engine page. Messages are strings, the only type that a WebView's bridge carries. */
export interface EngineChannel {
  /** Valid once the page has sent its first message. */
  postMessage(message: string): void;
  /** Unmounts the page. */
  close(): void;
}

/** Native on Android, where a JavaScript codec would limit throughput. */
export interface Base64Codec {
  encodeBase64(bytes: Uint8Array): string;
  decodeBase64(text: string): Uint8Array;
}

export interface ArchiveEngineHost extends Base64Codec {
  /** Mounts the engine page. The caller closes one page before it starts the next. */
  start(listener: EngineListener): EngineChannel;
  /** The free space of the disk that holds the page's spool files. */
  getFreeSpoolBytes(): Promise<number>;
}
