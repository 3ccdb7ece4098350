export interface NetworkMonitor {
  /** True on any network, also one without internet access. */
  isOnline(): boolean;
  /** Calls `listener` on each change. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
