import type { Transaction } from '../../db/database';
import type { ClimbEvent } from '../../domain/climb/climbEvent';

export interface ClimbObserver {
  /**
   * Runs for each event, in order, inside the transaction that stores it. Query only through
   * `transaction`, and never wait for the network or the device.
   *
   * A rejection rolls a command back as a whole, and the climber sees the error. For a batch of
   * fixes it rolls back only this observer's writes.
   */
  onEvent?(transaction: Transaction, event: ClimbEvent): Promise<void>;
  /**
   * Runs after each commit, with the events that it stored. The background task waits for it for
   * a few seconds; later fixes and commands do not, so calls can overlap.
   */
  onCommit?(events: ClimbEvent[]): Promise<void>;
}
