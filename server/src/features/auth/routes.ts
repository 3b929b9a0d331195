import type { Response, Router } from 'express';

import type { Dependencies } from '../../dependencies.js';
import { parseJsonBody } from '../../http/bodyParsers.js';
import { getRequestLanguage } from '../../http/requestLanguage.js';
import {
  codeRequestBodySchema,
  codeVerificationBodySchema,
  type SentCode,
  type SignInResult,
} from './schemas.js';
import { sendCode, signIn } from './service.js';
import { deleteSession, deleteUserSessions } from './sessions.js';

export function registerSignInRoutes(router: Router, dependencies: Dependencies): void {
  router.post('/auth/code', parseJsonBody, async (req, res: Response<SentCode>) => {
    const { contact } = codeRequestBodySchema.parse(req.body);
    res.json(
      await sendCode(dependencies, {
        contact,
        language: getRequestLanguage(req),
        clientAddress: req.ip ?? '',
      }),
    );
  });

  router.post('/auth/verify', parseJsonBody, async (req, res: Response<SignInResult>) => {
    const verification = codeVerificationBodySchema.parse(req.body);
    res.json(await signIn(dependencies, verification, getRequestLanguage(req)));
  });
}

export function registerSignOutRoutes(router: Router, { pool }: Dependencies): void {
  router.delete('/auth/session', async (req, res) => {
    await deleteSession(pool, req.user.sessionId);
    res.sendStatus(204);
  });

  router.delete('/auth/sessions', async (req, res) => {
    await deleteUserSessions(pool, req.user.id);
    res.sendStatus(204);
  });
}
