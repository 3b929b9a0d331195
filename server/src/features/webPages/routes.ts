import express, { type Request, type Router } from 'express';

import type { Dependencies } from '../../dependencies.js';
import { RequestError } from '../../http/RequestError.js';
import { getRequestLanguage } from '../../http/requestLanguage.js';
import { ERROR_CATALOG } from '../../locales/errors/index.js';
import { type PageContext, renderDeletionPage, renderPrivacyPage } from './pages.js';
import { deletionFormSchema, webPageQuerySchema } from './schemas.js';
import { advanceDeletion } from './service.js';

/** The pages that the app stores require outside the app. */
export function registerWebPageRoutes(router: Router, dependencies: Dependencies): void {
  const getPageContext = (req: Request): PageContext => ({
    language: webPageQuerySchema.parse(req.query).language ?? getRequestLanguage(req),
    settings: dependencies.settings,
  });

  router.get('/privacy', (req, res) => {
    res.send(renderPrivacyPage(getPageContext(req)));
  });

  router.get('/account-deletion', (req, res) => {
    res.send(renderDeletionPage(getPageContext(req), { step: 'contact', contact: '' }));
  });

  router.post('/account-deletion', express.urlencoded({ limit: '4kb' }), async (req, res) => {
    const context = getPageContext(req);
    const form = deletionFormSchema.parse(req.body);
    try {
      const state = await advanceDeletion(dependencies, form, {
        language: context.language,
        clientAddress: req.ip ?? '',
      });
      res.send(renderDeletionPage(context, state));
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      res.status(ERROR_CATALOG[error.code].status).send(
        renderDeletionPage(context, {
          step: error.code === 'code_incorrect' ? 'code' : 'contact',
          contact: form.contact,
          errorMessage: error.getLocalizedMessage(context.language),
        }),
      );
    }
  });
}
