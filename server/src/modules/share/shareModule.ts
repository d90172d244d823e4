import type { ModuleDefinition } from '../serverModule';
import { createShareHub } from './createShareHub';
import { SharedPlan } from './sharedPlan.entity';
import { deleteExpiredShares } from './shareExpiry';
import { createShareRoutes } from './shareRoutes';

export const shareModule: ModuleDefinition = {
  entities: [SharedPlan],
  create(context) {
    const hub = createShareHub(context);
    return {
      routes: createShareRoutes(context, hub),
      jobs: [
        { name: 'Maintain watcher streams', intervalMs: 500, run: hub.runMaintenance },
        {
          name: 'Delete expired shares',
          intervalMs: 10 * 60_000,
          run: () => deleteExpiredShares(context),
        },
      ],
      start: hub.start,
      stop: hub.stop,
    };
  },
};
