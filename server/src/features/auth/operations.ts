import type { Operation } from '../../http/operation.js';
import {
  codeRequestBodySchema,
  codeVerificationBodySchema,
  sentCodeSchema,
  signInResultSchema,
} from './schemas.js';

export const authOperations: Operation[] = [
  {
    operationId: 'sendCode',
    method: 'post',
    path: '/auth/code',
    summary: 'Send a one-time code to a mobile number or e-mail address',
    isPublic: true,
    body: codeRequestBodySchema,
    response: sentCodeSchema,
  },
  {
    operationId: 'signIn',
    method: 'post',
    path: '/auth/verify',
    summary: 'Exchange a one-time code for a session token',
    isPublic: true,
    body: codeVerificationBodySchema,
    response: signInResultSchema,
  },
  { operationId: 'signOut', method: 'delete', path: '/auth/session', summary: 'End this session' },
  {
    operationId: 'signOutEverywhere',
    method: 'delete',
    path: '/auth/sessions',
    summary: 'End every session of the user',
  },
];
