import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { TrackPoint } from '../../domain/climb/trackPoint';
import type { Instant } from '../../domain/time/instant';
import { extendDrawnTrack } from '../../lib/climb/extendDrawnTrack';
import { useRuntime } from '../useRuntime';

/** Returns the climb's track for the map, and reads only the new points when `lastFixAt` changes. */
export function useDrawnTrack(
  climbId: string,
  lastFixAt: Instant | null,
): TrackPoint[] | undefined {
  const { database } = useRuntime();
  const { data, refetch } = useQuery({
    queryKey: ['drawnTrack', climbId],
    queryFn: ({ client, queryKey }) =>
      extendDrawnTrack(database, climbId, client.getQueryData<TrackPoint[]>(queryKey) ?? []),
    staleTime: Infinity,
    structuralSharing: false,
  });

  useEffect(() => void refetch(), [lastFixAt, refetch]);

  return data;
}
