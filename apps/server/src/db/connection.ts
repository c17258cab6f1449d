import type { Pool, Transaction } from "./sql";

export interface Listener {
  onMessage(payload: string): void;
  /** Listening has started, or started again after a gap in which messages were lost. */
  onListening(): void;
}

/** A migrated database whose connections idle as `gm_server`. */
export interface Connection {
  pool: Pool;
  listen(channel: string, listener: Listener): Promise<void>;
  /** With the tables' owner's rights, for a restore. */
  asOwner<T>(work: (tx: Transaction) => Promise<T>): Promise<T>;
  /** Upkeep that a database server would do by itself. */
  tidy?(): Promise<void>;
  close(): Promise<void>;
}
