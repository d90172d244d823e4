import type { EntityManager } from 'typeorm';

/** The LISTEN/NOTIFY channel whose payload is the id of a user whose watcher page has changed. */
export const SHARE_CHANNEL = 'share_changed';

/** Updates the user's open watcher pages on every process, once the transaction has committed. */
export async function notifyShareChanged(manager: EntityManager, userId: string): Promise<void> {
  await manager.query('SELECT pg_notify($1, $2)', [SHARE_CHANNEL, userId]);
}
