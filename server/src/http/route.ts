import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import type { Request, Response } from 'express';

import type { Authenticate } from '../modules/auth/createAuthenticator';

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

export interface Route {
  /** The OpenAPI operation, which also gives the method and the path. */
  operation: RouteConfig & { method: HttpMethod };
  handleRequest(authenticate: Authenticate, request: Request, response: Response): Promise<void>;
}
