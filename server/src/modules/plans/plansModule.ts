import type { ModuleDefinition } from '../serverModule';

export const plansModule: ModuleDefinition = {
  entities: [],
  create: () => ({ routes: [] }),
};
