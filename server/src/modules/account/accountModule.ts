import type { ModuleDefinition } from '../serverModule';
import { createAccountRoutes } from './accountRoutes';
import { User } from './user.entity';

export const accountModule: ModuleDefinition = {
  entities: [User],
  create: (context) => ({ routes: createAccountRoutes(context) }),
};
