import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import type { TrackPoint } from '../../domain/climb/trackPoint';
import type { Coordinate } from '../../domain/geo/coordinate';
import type { Fix } from '../../domain/navigation/fix';
import { extendDrawnTrack, loadDrawnTrack } from '../../lib/climb/drawnTrack';
import { useRuntime } from '../useRuntime';

/** Returns the climb's track for the map. It reads only the new points when `lastFix` changes. */
export function useDrawnTrack(climbId: string, lastFix: Fix | null): Coordinate[] {
  const { database } = useRuntime();
  const { data: storedTrack, refetch } = useQuery({
    queryKey: ['drawnTrack', climbId],
    queryFn({ client, queryKey }) {
      const track = client.getQueryData<TrackPoint[]>(queryKey);
      return track ? extendDrawnTrack(database, climbId, track) : loadDrawnTrack(database, climbId);
    },
    staleTime: Infinity,
    structuralSharing: false,
  });

  useEffect(() => void refetch(), [lastFix, refetch]);

  // The line reaches the position at once, while the read is still under way.
  return useMemo(() => {
    const track = storedTrack ?? [];
    return lastFix && lastFix.at !== track.at(-1)?.t ? [...track, lastFix] : track;
  }, [storedTrack, lastFix]);
}
