import express, { type Express } from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';

import type { Dependencies } from '../dependencies.js';
import { createAuthenticationMiddleware } from '../features/auth/middleware.js';
import { createErrorHandler } from './errorHandler.js';
import { RequestError } from './RequestError.js';
import { createPublicRouters, createSessionRouters } from './routers.js';

export function createHttpApp(dependencies: Dependencies): Express {
  const { clock, logger, settings } = dependencies;
  const app = express();
  app.set('trust proxy', settings.trustedProxyCount);
  app.set('etag', false);

  app.use(helmet());
  app.use(
    pinoHttp({
      logger,
      // Headers hold the session token, and query strings hold searched names and file signatures.
      serializers: {
        req: ({ id, method, url }: { id: string; method: string; url: string }) => ({
          id,
          method,
          path: url.split('?')[0],
        }),
        res: ({ statusCode }: { statusCode: number }) => ({ statusCode }),
      },
    }),
  );
  app.use((_req, res, next) => {
    // The app measures deadlines against the Date header, because a phone's clock can be wrong.
    res.setHeader('Date', clock.getCurrentTime().toUTCString());
    res.setHeader('Cache-Control', 'no-store');
    next();
  });

  app.use(createPublicRouters(dependencies));
  app.use(createAuthenticationMiddleware(dependencies));
  app.use(createSessionRouters(dependencies));

  app.use(() => {
    throw new RequestError('not_found');
  });
  app.use(createErrorHandler(logger));
  return app;
}
