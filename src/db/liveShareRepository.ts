import type { LiveShare, SharedFix } from '../domain/sharing/liveShare';
import type { Instant } from '../domain/time/instant';
import type { SqlExecutor } from '../services/sqlConnection';

/** This phone's last change of an account's sharing switch. Both times are 0 without one. */
interface SwitchChange {
  /** Increases with each change, whatever the clock does, because the server keeps the latest. */
  changedAt: Instant;
  /** The clock's reading at the change. */
  clockTime: Instant;
}

export async function getSwitchChange(
  executor: SqlExecutor,
  userId: string,
): Promise<SwitchChange> {
  const [change] = await executor.getAll<SwitchChange>(
    `SELECT changed_at AS changedAt, clock_time AS clockTime
     FROM sharing_switches WHERE user_id = ?`,
    [userId],
  );
  return change ?? { changedAt: 0, clockTime: 0 };
}

export async function saveSwitchChange(executor: SqlExecutor, userId: string, now: Instant) {
  await executor.run(
    `INSERT INTO sharing_switches (user_id, changed_at, clock_time) VALUES (?, ?, ?)
     ON CONFLICT (user_id) DO UPDATE SET changed_at = max(changed_at + 1, excluded.changed_at),
       clock_time = excluded.clock_time`,
    [userId, now, now],
  );
}

export async function findLiveShare(
  executor: SqlExecutor,
  climbId: string,
): Promise<LiveShare | null> {
  const [share] = await executor.getAll<LiveShare>(
    `SELECT climb_id AS climbId, user_id AS userId, shared_since AS sharedSince,
       next_position_due_at AS nextPositionDueAt, waiting_count AS waitingCount,
       sent_at AS sentAt, sent_fix_at AS sentFixAt
     FROM live_shares WHERE climb_id = ?`,
    [climbId],
  );
  return share ?? null;
}

export async function saveLiveShare(executor: SqlExecutor, share: LiveShare): Promise<void> {
  await executor.run(
    `INSERT INTO live_shares
       (climb_id, user_id, shared_since, next_position_due_at, waiting_count, sent_at, sent_fix_at)
     VALUES (?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (climb_id) DO UPDATE SET next_position_due_at = excluded.next_position_due_at,
       waiting_count = excluded.waiting_count, sent_at = excluded.sent_at,
       sent_fix_at = excluded.sent_fix_at`,
    [
      share.climbId,
      share.userId,
      share.sharedSince,
      share.nextPositionDueAt,
      share.waitingCount,
      share.sentAt,
      share.sentFixAt,
    ],
  );
}

export async function listSharedClimbIds(executor: SqlExecutor, userId: string): Promise<string[]> {
  const rows = await executor.getAll<{ climb_id: string }>(
    'SELECT climb_id FROM live_shares WHERE user_id = ?',
    [userId],
  );
  return rows.map((row) => row.climb_id);
}

/** Deletes the share's fixes too. */
export async function deleteLiveShare(executor: SqlExecutor, climbId: string): Promise<void> {
  await executor.run('DELETE FROM live_shares WHERE climb_id = ?', [climbId]);
}

export async function insertSharedFix(executor: SqlExecutor, climbId: string, fix: SharedFix) {
  await executor.run(
    `INSERT OR IGNORE INTO shared_fixes (climb_id, at, lat, lon, accuracy_m)
     VALUES (?, ?, ?, ?, ?)`,
    [climbId, fix.at, fix.lat, fix.lon, fix.accuracyM],
  );
}

export function listSharedFixes(executor: SqlExecutor, climbId: string): Promise<SharedFix[]> {
  return executor.getAll(
    `SELECT at, lat, lon, accuracy_m AS accuracyM
     FROM shared_fixes WHERE climb_id = ? ORDER BY at`,
    [climbId],
  );
}

export async function deleteSharedFixesBefore(executor: SqlExecutor, climbId: string, at: Instant) {
  await executor.run('DELETE FROM shared_fixes WHERE climb_id = ? AND at < ?', [climbId, at]);
}
