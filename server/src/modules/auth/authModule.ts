import type { ModuleDefinition } from '../serverModule';

export const authModule: ModuleDefinition = {
  entities: [],
  create: () => ({ routes: [] }),
};
