import { useQuery } from '@tanstack/react-query';

import type { PlacePoint } from '../../domain/place/placePoint';
import { useRuntime } from '../useRuntime';

/** Returns null while the place is loading, and when it cannot be loaded. */
export function usePlace(placeId: string): PlacePoint | null {
  const { places } = useRuntime();
  const { data } = useQuery({
    queryKey: ['place', placeId],
    queryFn: () => places.getById(placeId),
  });
  return data ?? null;
}
