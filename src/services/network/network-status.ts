export interface NetworkStatus {
  /** False only if the device knows that it has no connection. */
  isOnline(): Promise<boolean>;
  /** Calls `listener` with the present status and after each change. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
