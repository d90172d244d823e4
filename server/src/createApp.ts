import compression from 'compression';
import express, { type Express, type Request, type Response } from 'express';
import helmet from 'helmet';

import type { Context } from './context';
import { createErrorHandler } from './http/createErrorHandler';
import { createRequestLogger } from './http/createRequestLogger';
import { createRouter } from './http/createRouter';
import { createNotFoundError } from './http/httpError';
import { MODULE_DEFINITIONS } from './modules/moduleDefinitions';
import type { ServerModule } from './modules/serverModule';

export interface App {
  handler: Express;
  modules: ServerModule[];
}

const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'self'"],
  imgSrc: ["'self'", 'data:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

export function createApp(context: Context, additionalModules: ServerModule[] = []): App {
  const { config, logger } = context;
  const modules = MODULE_DEFINITIONS.map((definition) => definition.create(context)).concat(
    additionalModules,
  );
  const routes = modules.flatMap((module) => module.routes);

  const handler = express();
  handler.set('trust proxy', config.trustedProxyCount);
  handler.use(createRequestLogger(logger));
  handler.use(
    helmet({
      contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_POLICY },
      // Other origins may embed tiles and public photos. Private responses need a bearer token.
      crossOriginResourcePolicy: { policy: 'cross-origin' },
      strictTransportSecurity: config.publicUrl.startsWith('https:'),
      // These serve only Internet Explorer and Flash, and add bytes to every reply on a weak signal.
      xDownloadOptions: false,
      xPermittedCrossDomainPolicies: false,
      xXssProtection: false,
    }),
  );
  handler.use(compression({ filter: isCompressible }));
  handler.use(createRouter(context, routes));
  handler.use(() => {
    throw createNotFoundError('Route');
  });
  handler.use(createErrorHandler(logger));
  return { handler, modules };
}

/** Compression would buffer the events of a stream. */
function isCompressible(request: Request, response: Response): boolean {
  const isEventStream = response.get('Content-Type')?.startsWith('text/event-stream');
  return !isEventStream && compression.filter(request, response);
}
