import type { ModuleDefinition } from '../serverModule';

export const climbsModule: ModuleDefinition = {
  entities: [],
  create: () => ({ routes: [] }),
};
