import type { Operation } from '../../http/operation.js';
import { createPageSchema } from '../../http/pagination.js';
import {
  audienceSelectionSchema,
  circularChangesSchema,
  circularListQuerySchema,
  circularSchema,
  newCircularSchema,
  recipientCountSchema,
} from './schemas.js';

export const circularOperations: Operation[] = [
  {
    operationId: 'listCirculars',
    method: 'get',
    path: '/circulars',
    summary: 'List the circulars that address the user, latest first',
    query: circularListQuerySchema,
    response: createPageSchema(circularSchema),
  },
  {
    operationId: 'publishCircular',
    method: 'post',
    path: '/circulars',
    summary: 'Publish a circular and notify its audience',
    body: newCircularSchema,
    response: circularSchema,
    status: 201,
  },
  {
    operationId: 'countCircularRecipients',
    method: 'get',
    path: '/circulars/recipient-count',
    summary: 'Count the users that a circular to this audience would notify',
    query: audienceSelectionSchema,
    response: recipientCountSchema,
  },
  {
    operationId: 'getCircular',
    method: 'get',
    path: '/circulars/{circularId}',
    summary: 'Get a circular',
    response: circularSchema,
  },
  {
    operationId: 'correctCircular',
    method: 'patch',
    path: '/circulars/{circularId}',
    summary: 'Correct a circular without notifying its audience again',
    body: circularChangesSchema,
    response: circularSchema,
  },
  {
    operationId: 'retractCircular',
    method: 'post',
    path: '/circulars/{circularId}/retract',
    summary: 'Hide a circular from its audience',
    response: circularSchema,
  },
];
