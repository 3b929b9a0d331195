import type { Operation } from '../../http/operation.js';
import { webPageQuerySchema } from './schemas.js';

const WEB_PAGE = { isPublic: true, query: webPageQuerySchema, response: 'text/html' } as const;

export const webPageOperations: Operation[] = [
  {
    operationId: 'getPrivacyPage',
    method: 'get',
    path: '/privacy',
    summary: 'Show the privacy notice, for the app stores’ listings',
    ...WEB_PAGE,
  },
  {
    operationId: 'getDeletionPage',
    method: 'get',
    path: '/account-deletion',
    summary: 'Show the form that deletes an account without the app',
    ...WEB_PAGE,
  },
  {
    operationId: 'submitDeletionPage',
    method: 'post',
    path: '/account-deletion',
    summary: 'Send a code to `contact` or, with that `code`, delete the account',
    body: 'application/x-www-form-urlencoded',
    ...WEB_PAGE,
  },
];
