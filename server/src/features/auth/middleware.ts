import DataLoader from 'dataloader';
import type { RequestHandler } from 'express';

import type { Dependencies } from '../../dependencies.js';
import { RequestError } from '../../http/RequestError.js';
import { resumeSessions } from './sessions.js';

export function createAuthenticationMiddleware({ pool, clock }: Dependencies): RequestHandler {
  // One statement serves the requests that arrive in one turn of the event loop. Nothing is cached, so that a
  // sign-out or a revoked role applies to the next request.
  const sessionLoader = new DataLoader(
    (tokens: readonly string[]) => resumeSessions(pool, tokens, clock.getCurrentTime()),
    { cache: false, batchScheduleFn: setImmediate },
  );

  return async (req, _res, next) => {
    const token = req.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const user = token && (await sessionLoader.load(token));
    if (!user) throw new RequestError('invalid_session');
    req.user = user;
    next();
  };
}
