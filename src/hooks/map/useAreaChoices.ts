import { useQuery } from '@tanstack/react-query';

import { getBoundingBoxCenter } from '../../domain/geo/boundingBox';
import type { BoundingBox, Coordinate } from '../../domain/geo/coordinate';
import { getDistanceM } from '../../domain/geo/geometry';
import type { MapArea, ReadyMadeArea } from '../../domain/tiles/mapArea';
import { HOUR_MS } from '../../domain/time/instant';
import { useIsOnline } from '../useIsOnline';
import { useRuntime } from '../useRuntime';
import { useMapAreas } from './useMapAreas';

/** A row of the area picker: a ready-made area, a saved one, or both. */
export type AreaChoice = { id: string; bbox: BoundingBox; isUnfinished: boolean } & (
  | { source: ReadyMadeArea; savedArea: MapArea | undefined }
  | { source: undefined; savedArea: MapArea }
);

/** Returns the ready-made areas and the saved boxes, nearest to `origin` first. */
export function useAreaChoices(origin: Coordinate) {
  const { api } = useRuntime().services;
  const areas = useMapAreas();
  const query = useQuery({
    // The key makes a failed request run again when the signal returns.
    queryKey: ['readyMadeAreas', useIsOnline()],
    queryFn: async (): Promise<ReadyMadeArea[]> => {
      const response = await api.request('get', '/areas', {});
      return response.areas;
    },
    placeholderData: (previousData) => previousData,
    staleTime: HOUR_MS,
  });

  const sources = query.data ?? [];
  const savedAreas = areas.filter(({ status, kind }) => status === 'ready' && kind !== 'route');
  const choices: AreaChoice[] = [
    ...sources.map((source) => ({
      id: source.id,
      bbox: source.bbox,
      source,
      savedArea: savedAreas.find(({ sourceId }) => sourceId === source.id),
      isUnfinished: areas.some(
        ({ sourceId, status }) => sourceId === source.id && status !== 'ready',
      ),
    })),
    ...savedAreas
      .filter(({ sourceId }) => !sources.some(({ id }) => id === sourceId))
      .map((savedArea) => {
        const { id, bbox } = savedArea;
        return { id, bbox, source: undefined, savedArea, isUnfinished: false };
      }),
  ];
  const getDistanceToM = ({ bbox }: AreaChoice) => getDistanceM(origin, getBoundingBoxCenter(bbox));
  return { query, choices: choices.sort((a, b) => getDistanceToM(a) - getDistanceToM(b)) };
}
