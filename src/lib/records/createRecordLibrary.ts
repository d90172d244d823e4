import type { Plan } from '../../domain/plan/plan';
import type { RecordView } from '../../domain/record/recordView';
import { createRoute } from '../../domain/route/createRoute';
import { createMediaLibrary } from '../media/createMediaLibrary';
import { createMediaPicking } from '../media/createMediaPicking';
import { createNoteLibrary } from './createNoteLibrary';
import { createRecordReader } from './createRecordReader';
import { createRecordSync } from './createRecordSync';
import { createRecordWriter } from './createRecordWriter';
import { createTrackCache } from './createTrackCache';
import type { RecordDependencies } from './recordDependencies';

/** Trip records, with the photos, videos and notes of their climbs. Every write works offline. */
export function createRecordLibrary(runtime: Omit<RecordDependencies, 'trackCache'>) {
  const dependencies = { ...runtime, trackCache: createTrackCache() };
  const { services, places, plans } = dependencies;
  const media = createMediaLibrary(dependencies);
  const sync = createRecordSync(dependencies);

  /** Returns null, and creates nothing, when the track has no two distinct positions. */
  async function createPlanFromRecord({ title, path, passages }: RecordView): Promise<Plan | null> {
    const route = createRoute({
      points: path,
      places: await places.findNearPath(path),
      waypoints: passages.flatMap(({ name, lat, lon }) =>
        name === null ? [] : { name, lat, lon },
      ),
    });
    return route && plans.createPlan({ title, route, source: 'record' });
  }

  return {
    ...media,
    ...createMediaPicking(services.mediaPicker, media.addMedia),
    ...createNoteLibrary(dependencies),
    ...createRecordWriter(dependencies),
    ...createRecordReader(dependencies, sync),
    syncRecords: sync.syncRecords,
    createPlanFromRecord,
    getPublicUrl: (recordId: string) => `${services.api.baseUrl}/trips/${recordId}`,
  };
}
