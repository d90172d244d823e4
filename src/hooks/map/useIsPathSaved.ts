import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { Coordinate } from '../../domain/geo/coordinate';
import { useRuntime } from '../useRuntime';

/**
 * Returns whether saved tiles cover `path`, or null until the first check ends. It is not a query,
 * because a query key would hash the whole path on every render.
 */
export function useIsPathSaved(path: Coordinate[] | null): boolean | null {
  const { mapAreas } = useRuntime();
  const tileRevision = useStore(mapAreas.store, (state) => state.tileRevision);
  const [isSaved, setIsSaved] = useState<boolean | null>(null);

  useEffect(() => {
    if (!path) return;
    let isCurrent = true;
    void mapAreas
      .isRouteSaved({ path })
      .catch((error: unknown) => {
        console.error('Checking the saved tiles of a path failed', error);
        return false;
      })
      .then((result) => isCurrent && setIsSaved(result));
    return () => {
      isCurrent = false;
    };
  }, [mapAreas, path, tileRevision]);

  return path ? isSaved : false;
}
