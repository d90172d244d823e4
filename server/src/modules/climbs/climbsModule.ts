import type { ModuleDefinition } from '../serverModule';
import { Climb } from './climb.entity';
import { createClimbRoutes } from './climbRoutes';

export const climbsModule: ModuleDefinition = {
  entities: [Climb],
  create: (context) => ({ routes: createClimbRoutes(context) }),
};
