import type { ModuleDefinition } from '../serverModule';

export const placesModule: ModuleDefinition = {
  entities: [],
  create: () => ({ routes: [] }),
};
