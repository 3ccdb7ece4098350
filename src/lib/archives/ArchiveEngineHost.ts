export interface EngineListener {
  onMessage(message: string): void;
  /** The page's process ended. The channel delivers nothing more. */
  onCrash(): void;
}

/** A running engine page. Messages are strings, the only type that a WebView's bridge carries. */
export interface EngineChannel {
  postMessage(message: string): void;
  /** Unmounts the page. */
  close(): void;
}

export interface ArchiveEngineHost {
  /** Mounts the engine page, and resolves when it can receive messages. One page runs at a time. */
  start(listener: EngineListener): Promise<EngineChannel>;
  /** Native on the phone, where a JavaScript base64 codec would limit throughput. */
  encodeBase64(bytes: Uint8Array): string;
  decodeBase64(text: string): Uint8Array;
}
