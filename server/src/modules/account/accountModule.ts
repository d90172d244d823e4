import type { ModuleDefinition } from '../serverModule';

export const accountModule: ModuleDefinition = {
  entities: [],
  create: () => ({ routes: [] }),
};
