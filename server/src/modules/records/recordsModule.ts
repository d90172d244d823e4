import type { ModuleDefinition } from '../serverModule';

export const recordsModule: ModuleDefinition = {
  entities: [],
  create: () => ({ routes: [] }),
};
