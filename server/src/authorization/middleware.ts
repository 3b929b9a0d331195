import type { RequestHandler } from 'express';

import { assertAllowed, assertOrganizer, isStaff } from './scopes.js';

/** Runs before the parser of a large body, so that only staff can make the server buffer one. */
export const requireOrganizer: RequestHandler = (req, _res, next) => {
  assertOrganizer(req.user);
  next();
};

export const requireStaff: RequestHandler = (req, _res, next) => {
  assertAllowed(isStaff(req.user));
  next();
};
