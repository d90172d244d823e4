import { createDatabase } from '../../db/database';
import { restoreLanguage } from '../../i18n/language';
import type { Services } from '../../services/services';
import { createAccount } from '../auth/createAccount';
import { createSession } from '../auth/createSession';
import { createClimbRecorder } from '../climb/createClimbRecorder';
import { createNotices } from '../notices/createNotices';
import { createPlaceCatalog } from '../places/createPlaceCatalog';
import { createPlanLibrary } from '../plans/createPlanLibrary';
import { createPositionTracker } from '../position/createPositionTracker';
import { createPurchases } from '../purchases/createPurchases';
import { createRecordLibrary } from '../records/createRecordLibrary';
import { createLiveSharing } from '../sharing/createLiveSharing';
import { createMapAreas } from '../tiles/createMapAreas';
import { createUploadQueue } from '../uploads/createUploadQueue';
import { createWatchLink } from '../watch/createWatchLink';
import { createForecasts } from '../weather/createForecasts';
import { createQueryClient } from './createQueryClient';

export type Runtime = ReturnType<typeof createRuntime>;

/** Builds every store and use case. None of them needs a mounted screen. */
export function createRuntime(services: Services) {
  const core = {
    services,
    database: createDatabase(services.openDatabase),
    queryClient: createQueryClient(),
  };
  const session = createSession(core);
  const uploads = createUploadQueue({ ...core, session });
  const accountCore = { ...core, session, uploads };

  const position = createPositionTracker(core);
  const places = createPlaceCatalog(core);
  const mapCore = { ...accountCore, position, places };
  const mapAreas = createMapAreas(mapCore);
  const forecasts = createForecasts(mapCore);

  const planCore = { ...mapCore, mapAreas, forecasts };
  const plans = createPlanLibrary(planCore);
  const climbCore = { ...planCore, plans };
  const climb = createClimbRecorder(climbCore);

  const observerCore = { ...climbCore, climb };
  const notices = createNotices(observerCore);
  const sharing = createLiveSharing(observerCore);
  const records = createRecordLibrary(observerCore);
  const watch = createWatchLink(observerCore);
  const purchases = createPurchases(observerCore);
  const fullCore = { ...observerCore, notices, sharing, records, watch, purchases };
  const account = createAccount(fullCore);

  async function loadStoredState(): Promise<void> {
    await session.start();
    // The climb's observers start before the climb, and their failure must not stop navigation.
    const features = [uploads, position, mapAreas, plans, records, account];
    const results = await Promise.allSettled([
      restoreLanguage(),
      ...features.map((feature) => feature.start()),
    ]);
    for (const result of results) {
      if (result.status === 'rejected') console.error('Starting a feature failed', result.reason);
    }
    await climb.start();
  }

  /** No step waits for the network. */
  function start(): Promise<void> {
    const startup = loadStoredState();
    services.backgroundTask.setHandler(() => startup.then(uploads.flushInBackground));
    return startup;
  }

  return { ...fullCore, account, start };
}
