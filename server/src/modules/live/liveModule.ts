import type { ModuleDefinition } from '../serverModule';

export const liveModule: ModuleDefinition = {
  entities: [],
  create: () => ({ routes: [] }),
};
