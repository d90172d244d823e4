import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's template and never the URL or headers, which hold tokens and positions. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    response.once('close', () => {
      const entry = {
        method: request.method,
        route: response.locals.routePath,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startMs),
      };
      logger.info(entry, response.writableFinished ? 'Request completed' : 'Request closed');
    });
    next();
  };
}
