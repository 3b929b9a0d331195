import { randomUUID } from 'node:crypto';

import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Gives each request an ID, and logs one line when it ends. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (req, res, next) => {
    const startTime = performance.now();
    // Headers hold the session token, and query strings hold searched names and file signatures.
    const { method, path } = req;
    req.requestId = randomUUID();
    res.setHeader('X-Request-Id', req.requestId);
    res.once('close', () => {
      const durationMs = Math.round(performance.now() - startTime);
      logger.info(
        { requestId: req.requestId, method, path, status: res.statusCode, durationMs },
        'Request ended',
      );
    });
    next();
  };
}
