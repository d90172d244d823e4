import { listSavedPlaces } from '../../db/savedPlaceRepository';
import type { Climb } from '../../domain/climb/climb';
import { listPassages } from '../../domain/climb/listPassages';
import type { TrackPoint } from '../../domain/climb/trackPoint';
import { expandBoundingBox, getBoundingBox } from '../../domain/geo/boundingBox';
import { findWalkingRange } from '../../domain/record/findWalkingRange';
import { listRecordPassages, selectTitleSummits } from '../../domain/record/recordPassages';
import {
  calculateStatistics,
  estimateAltitudeOffsetM,
  extendRange,
} from '../../domain/record/recordTrack';
import {
  isWithinRange,
  MAX_RECORD_TITLE_LENGTH,
  type RecordPassage,
  type TripRecord,
} from '../../domain/record/tripRecord';
import { LANDMARK_RADIUS_M } from '../../domain/route/landmarks';
import { truncateText } from '../../domain/text/truncateText';
import type { Instant } from '../../domain/time/instant';
import { formatPlaceName } from '../../i18n/formatName';
import { formatShortDate } from '../../i18n/formatTime';
import { i18n } from '../../i18n/i18n';
import type { SqlExecutor } from '../../services/sqlConnection';

// The plan's title is never used: it was written in private, and can name the party.
function formatTitle(passages: RecordPassage[], startedAt: Instant): string {
  const summitNames = selectTitleSummits(passages).map(formatPlaceName);
  return (
    truncateText(summitNames.join(i18n.t('record.summitSeparator')), MAX_RECORD_TITLE_LENGTH) ||
    i18n.t('record.defaultTitle', { date: formatShortDate(startedAt) })
  );
}

async function listNearbyPlaces(executor: SqlExecutor, track: TrackPoint[]) {
  if (track.length === 0) return [];
  return listSavedPlaces(
    executor,
    expandBoundingBox(getBoundingBox(track), LANDMARK_RADIUS_M),
    null,
  );
}

/** Returns the private draft of a finished climb, with travel by vehicle cut from both ends. */
export async function buildDraft(
  executor: SqlExecutor,
  climb: Climb,
  track: TrackPoint[],
  now: Instant,
): Promise<TripRecord> {
  const { startedAt } = climb;
  const climbRange = extendRange({ startedAt, endedAt: startedAt }, [
    climb.endedAt ?? now,
    ...track.map((point) => point.t),
  ]);
  const range = findWalkingRange(track, climbRange);
  const places = await listNearbyPlaces(executor, track);
  const passages = listRecordPassages(listPassages(climb), track, places);
  const trackFields = {
    ...range,
    passages,
    altitudeOffsetM: estimateAltitudeOffsetM(track, passages),
  };
  const statistics = calculateStatistics(track, trackFields);
  const isTrackWhole = track.every((point) => isWithinRange(range, point.t));

  return {
    id: climb.id,
    userId: climb.userId,
    title: formatTitle(
      passages.filter(({ at }) => isWithinRange(range, at)),
      range.startedAt,
    ),
    body: '',
    visibility: 'private',
    state: 'draft',
    publishedAt: null,
    updatedAt: now,
    coverMediaId: null,
    captions: {},
    ...trackFields,
    ...statistics,
    // The climb's own totals leave out what was covered while paused, as its screen showed.
    ...(isTrackWhole && { distanceM: climb.distanceM, ascentM: climb.ascentM }),
  };
}
