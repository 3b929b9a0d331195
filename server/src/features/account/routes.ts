import type { Response, Router } from 'express';

import type { Dependencies } from '../../dependencies.js';
import { getRequestLanguage } from '../../http/requestLanguage.js';
import { renderPrivacyNotice } from '../../locales/privacyNotice.js';
import { codeVerificationBodySchema } from '../auth/schemas.js';
import { deleteAccount } from './deletion.js';
import { getUser } from './queries.js';
import { accountChangesSchema, type PrivacyNotice, type User } from './schemas.js';
import { addContact, updateAccount } from './service.js';

export function registerAccountRoutes(router: Router, dependencies: Dependencies): void {
  router.get('/me', async (req, res: Response<User>) => {
    res.json(await getUser(dependencies.pool, req.user.id));
  });

  router.patch('/me', async (req, res: Response<User>) => {
    res.json(await updateAccount(dependencies, req.user, accountChangesSchema.parse(req.body)));
  });

  router.delete('/me', async (req, res) => {
    await deleteAccount(dependencies, req.user);
    res.sendStatus(204);
  });

  router.post('/me/contacts', async (req, res: Response<User>) => {
    res.json(await addContact(dependencies, req.user, codeVerificationBodySchema.parse(req.body)));
  });
}

export function registerPrivacyNoticeRoutes(router: Router, { settings }: Dependencies): void {
  router.get('/privacy-notice', (req, res: Response<PrivacyNotice>) => {
    res.json(renderPrivacyNotice(getRequestLanguage(req), settings));
  });
}
