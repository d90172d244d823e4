import type { ModuleDefinition } from '../serverModule';

export const shareModule: ModuleDefinition = {
  entities: [],
  create: () => ({ routes: [] }),
};
