import type { Route } from '../../src/http/route';
import type { DevContext } from '../devContext';

export const createAuthDevRoutes: (context: DevContext) => Route[] = () => [];
