import type { ModuleDefinition } from '../serverModule';

export const weatherModule: ModuleDefinition = {
  entities: [],
  create: () => ({ routes: [] }),
};
