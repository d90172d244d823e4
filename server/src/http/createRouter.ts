import { Router } from 'express';

import type { Context } from '../context';
import { createAuthenticator } from '../modules/auth/createAuthenticator';
import type { Route } from './route';

export function createRouter(context: Context, routes: Route[]): Router {
  const router = Router();
  const authenticate = createAuthenticator(context.dataSource);
  for (const { operation, handleRequest } of routes) {
    const { method, path } = operation;
    router[method](path.replace(/\{(\w+)\}/g, ':$1'), (request, response) => {
      response.locals.routePath = path;
      // A handler replaces this default when its response may be cached.
      response.set('Cache-Control', 'no-store');
      return handleRequest(authenticate, request, response);
    });
  }
  return router;
}
