import type { ModuleDefinition } from '../serverModule';

export const noticesModule: ModuleDefinition = {
  entities: [],
  create: () => ({ routes: [] }),
};
