import type { Operation } from '../../http/operation.js';
import { codeVerificationBodySchema } from '../auth/schemas.js';
import { accountChangesSchema, privacyNoticeSchema, userSchema } from './schemas.js';

export const accountOperations: Operation[] = [
  {
    operationId: 'getAccount',
    method: 'get',
    path: '/me',
    summary: 'Get the signed-in user',
    response: userSchema,
  },
  {
    operationId: 'updateAccount',
    method: 'patch',
    path: '/me',
    summary: 'Change the signed-in user',
    body: accountChangesSchema,
    response: userSchema,
  },
  {
    operationId: 'deleteAccount',
    method: 'delete',
    path: '/me',
    summary: 'Delete the signed-in user and their skaters, and keep their entries anonymized',
  },
  {
    operationId: 'addContact',
    method: 'post',
    path: '/me/contacts',
    summary: 'Add the second contact type, with a code from POST /auth/code',
    body: codeVerificationBodySchema,
    response: userSchema,
  },
  {
    operationId: 'getPrivacyNotice',
    method: 'get',
    path: '/privacy-notice',
    summary: 'Get the privacy notice in the language of Accept-Language',
    isPublic: true,
    response: privacyNoticeSchema,
  },
];
