export interface Clock {
  /** Returns epoch milliseconds. */
  getNow(): number;
  /** Calls `listener` at each full minute and whenever the time may have jumped. */
  subscribe(listener: () => void): () => void;
}
