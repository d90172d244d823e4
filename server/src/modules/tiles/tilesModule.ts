import type { ModuleDefinition } from '../serverModule';

export const tilesModule: ModuleDefinition = {
  entities: [],
  create: () => ({ routes: [] }),
};
