import type {RequestHandler} from 'express';
import type {Logger} from 'pino';

/** Logs the route pattern and never the URL, headers or body, any of which can hold a token. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.once('finish', () =>
      logger.info({
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startTime),
      }),
    );
    next();
  };
}
