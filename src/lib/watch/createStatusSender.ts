import type { Database } from '../../db/database';
import { listTrackPoints } from '../../db/trackPointRepository';
import type { ClimbSnapshot } from '../../domain/climb/climbEvent';
import type { Coordinate } from '../../domain/geo/coordinate';
import { HOUR_MS } from '../../domain/time/instant';
import { encodeWatchStatus } from '../../domain/watch/encodeWatchStatus';
import { WATCH_STATUS_PATH } from '../../domain/watch/watchMessages';
import { formatRoutePointName } from '../../i18n/formatName';
import type { Wearable } from '../../services/wearable';
import type { Core } from '../runtime/core';

const RECENT_TRACK_DURATION_MS = HOUR_MS;

/** A failed read leaves the track out, so that an off-route alert still reaches the watch. */
async function readRecentTrack(
  database: Database,
  { climb, lastFix }: ClimbSnapshot,
): Promise<Coordinate[]> {
  if (!lastFix) return [];
  try {
    return await listTrackPoints(database, climb.id, {
      after: lastFix.at - RECENT_TRACK_DURATION_MS,
    });
  } catch (error) {
    console.error('Reading the recent track for the watch failed', error);
    return [];
  }
}

/**
 * Returns a function that sends a snapshot's status as a message, which is quick but can be lost.
 * A change of phase or episode is also stored as a data item, which waits for the watch.
 */
export function createStatusSender({ services, database }: Core, wearable: Wearable) {
  let storedKey: string | null = null;

  return async function sendStatus(snapshot: ClimbSnapshot): Promise<void> {
    const status = encodeWatchStatus({
      ...snapshot,
      recentTrack: await readRecentTrack(database, snapshot),
      now: services.clock.now(),
      formatPointName: formatRoutePointName,
    });
    const json = JSON.stringify(status);
    const key = [status.climbId, status.phase, status.offRoute?.episodeId].join();

    async function storeStatus(): Promise<void> {
      if (key === storedKey) return;
      await wearable.putData(WATCH_STATUS_PATH, json);
      storedKey = key;
    }
    await Promise.all([wearable.sendMessage(WATCH_STATUS_PATH, json), storeStatus()]);
  };
}
