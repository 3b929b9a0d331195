import type { SessionUser } from '../authorization/sessionUser.js';

declare module 'express-serve-static-core' {
  interface Request {
    requestId: string;
    /** Set by the authentication middleware; absent on public routes. */
    user: SessionUser;
  }
}
