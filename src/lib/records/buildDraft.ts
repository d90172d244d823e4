import type { Climb, Passage } from '../../domain/climb/climb';
import type { TrackPoint } from '../../domain/climb/trackPoint';
import type { PlacePoint } from '../../domain/place/placePoint';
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
  type TimeRange,
  type TripRecord,
} from '../../domain/record/tripRecord';
import { truncateText } from '../../domain/text/truncateText';
import type { Instant } from '../../domain/time/instant';
import { formatPlaceName } from '../../i18n/formatName';
import { formatShortDate } from '../../i18n/formatTime';
import { i18n } from '../../i18n/i18n';

interface DraftSource extends TimeRange, Pick<TripRecord, 'id' | 'userId' | 'updatedAt'> {
  track: TrackPoint[];
  nearbyPlaces: PlacePoint[];
  /** Only the recording phone has these and `totals`. */
  routePassages?: Passage[];
  totals?: Pick<Climb, 'distanceM' | 'ascentM'>;
}

// The plan's title is never used: it was written in private, and can name the party.
function formatTitle(passages: RecordPassage[], startedAt: Instant): string {
  const summitNames = selectTitleSummits(passages).map(formatPlaceName);
  return (
    truncateText(summitNames.join(i18n.t('record.summitSeparator')), MAX_RECORD_TITLE_LENGTH) ||
    i18n.t('record.defaultTitle', { date: formatShortDate(startedAt) })
  );
}

/** Returns the private draft of a finished climb, with travel by vehicle cut from both ends. */
export function buildDraft(source: DraftSource): TripRecord {
  const { id, userId, updatedAt, startedAt, endedAt, track } = source;
  const climbRange = extendRange({ startedAt, endedAt: startedAt }, [
    endedAt,
    ...track.map((point) => point.t),
  ]);
  const range = findWalkingRange(track, climbRange);
  const passages = listRecordPassages(source.routePassages ?? [], track, source.nearbyPlaces);
  const trackFields = {
    ...range,
    passages,
    altitudeOffsetM: estimateAltitudeOffsetM(track, passages),
  };
  const isTrackWhole = track.every((point) => isWithinRange(range, point.t));

  return {
    id,
    userId,
    title: formatTitle(
      passages.filter(({ at }) => isWithinRange(range, at)),
      range.startedAt,
    ),
    body: '',
    visibility: 'private',
    state: 'draft',
    publishedAt: null,
    updatedAt,
    coverMediaId: null,
    captions: {},
    ...trackFields,
    ...calculateStatistics(track, trackFields),
    // The climb's own totals leave out what was covered while paused, as its screen showed.
    ...(isTrackWhole && source.totals),
  };
}
