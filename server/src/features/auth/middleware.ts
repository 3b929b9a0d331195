import type { RequestHandler } from 'express';

import type { Dependencies } from '../../dependencies.js';
import { RequestError } from '../../http/RequestError.js';
import { resumeSession } from './sessions.js';

export function createAuthenticationMiddleware({ pool, clock }: Dependencies): RequestHandler {
  return async (req, _res, next) => {
    const token = req.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const user = token && (await resumeSession(pool, token, clock.getCurrentTime()));
    if (!user) throw new RequestError('invalid_session');
    req.user = user;
    next();
  };
}
