import type { Route } from '../../domain/route/route';
import type { MapArea } from '../../domain/tiles/mapArea';
import { runInBackground } from '../../lib/runtime/runInBackground';
import { useRuntime } from '../useRuntime';
import { useDownloadAction } from './useDownloadAction';
import { useIsPathSaved } from './useIsPathSaved';
import { useAreaProgress, useMapAreas } from './useMapAreas';

export interface RouteDownload {
  /** `ready` means that saved tiles cover the route, whichever area saved them. */
  status: 'checking' | 'none' | 'downloading' | 'ready' | 'failed';
  progressFraction: number;
  /** The plan's latest download. */
  area: MapArea | undefined;
  start(): void;
  cancel(): void;
}

function getStatus(area: MapArea | undefined, isSaved: boolean | null): RouteDownload['status'] {
  if (area?.status === 'downloading') return 'downloading';
  if (isSaved === null) return 'checking';
  if (area?.status === 'failed') return 'failed';
  return isSaved ? 'ready' : 'none';
}

export function useRouteDownload(planId: string | null, route: Route | null): RouteDownload {
  const { mapAreas, forecasts } = useRuntime();
  const runAction = useDownloadAction();
  const area = useMapAreas()
    .filter(({ kind, sourceId }) => kind === 'route' && sourceId === planId)
    .at(-1);

  return {
    status: getStatus(area, useIsPathSaved(route?.path ?? null)),
    progressFraction: useAreaProgress(area).fraction,
    area,
    start() {
      if (!planId || !route?.path.length) return;
      runAction(() => mapAreas.downloadRoute(planId, route));
      runInBackground('Refreshing the forecast', forecasts.refreshRouteForecast(route));
    },
    cancel() {
      if (area) runAction(() => mapAreas.cancelDownload(area.id));
    },
  };
}
