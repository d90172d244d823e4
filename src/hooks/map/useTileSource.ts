import { useQuery } from '@tanstack/react-query';

import {
  DEFAULT_TILE_SOURCE,
  fetchTileSource,
  readStoredTileSource,
  type TileSource,
} from '../../lib/tiles/tileSource';
import { useIsOnline } from '../useIsOnline';
import { useRuntime } from '../useRuntime';

/** Returns the server's tile source, or the last one known while the server is out of reach. */
export function useTileSource(): TileSource {
  const { api } = useRuntime().services;
  const stored = useQuery({ queryKey: ['tileSource', 'stored'], queryFn: readStoredTileSource });
  const fetched = useQuery({
    queryKey: ['tileSource', 'server'],
    queryFn: () => fetchTileSource(api),
    enabled: useIsOnline(),
    staleTime: Infinity,
  });
  return fetched.data ?? stored.data ?? DEFAULT_TILE_SOURCE;
}
