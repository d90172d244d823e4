import { useDeferredValue, useMemo } from 'react';

import type { TrackPoint } from '../../domain/climb/trackPoint';
import type { Coordinate } from '../../domain/geo/coordinate';
import { getStatisticsForRange } from '../../domain/record/recordTrack';
import {
  isWithinRange,
  type TimeRange,
  type TrackStatistics,
  type TripRecord,
} from '../../domain/record/tripRecord';

export interface KeptTrack {
  /** Null for a climb without a track. */
  path: Coordinate[] | null;
  statistics: TimeRange & TrackStatistics;
}

/** Returns the part of `track` within `range`. It lags behind a slider that is being dragged. */
export function useKeptTrack(record: TripRecord, track: TrackPoint[], range: TimeRange): KeptTrack {
  const startedAt = useDeferredValue(range.startedAt);
  const endedAt = useDeferredValue(range.endedAt);
  const keptRange = useMemo(() => ({ startedAt, endedAt }), [startedAt, endedAt]);
  const path = useMemo(
    () => (track.length > 1 ? track.filter((point) => isWithinRange(keptRange, point.t)) : null),
    [track, keptRange],
  );
  const statistics = useMemo(
    () => ({ ...keptRange, ...getStatisticsForRange(track, record, keptRange) }),
    [track, record, keptRange],
  );
  return { path, statistics };
}
