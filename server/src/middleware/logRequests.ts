import type { RequestHandler } from 'express';
import type { Parts } from '../config/parts';

/** Logs the route's pattern and never the URL, which may hold a signature or search text. */
export function logRequests({ logger }: Parts): RequestHandler {
  return (request, response, next) => {
    const startedAt = performance.now();
    response.on('finish', () => {
      logger.info({
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        ms: Math.round(performance.now() - startedAt),
      });
    });
    next();
  };
}
