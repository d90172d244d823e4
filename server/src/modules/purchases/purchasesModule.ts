import type { ModuleDefinition } from '../serverModule';

export const purchasesModule: ModuleDefinition = {
  entities: [],
  create: () => ({ routes: [] }),
};
