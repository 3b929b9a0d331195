import { decisionBodySchema } from '../../http/fields.js';
import type { Operation } from '../../http/operation.js';
import { createPageSchema } from '../../http/pagination.js';
import {
  eligibilitySchema,
  entryDetailSchema,
  entryListQuerySchema,
  entrySchema,
  newEntrySchema,
} from './schemas.js';

export const entryOperations: Operation[] = [
  {
    operationId: 'listEligibility',
    method: 'get',
    path: '/events/{eventId}/eligibility',
    summary: 'List, for each of the user’s skaters, the categories open to them or the reason there is none',
    response: createPageSchema(eligibilitySchema),
  },
  {
    operationId: 'listEntries',
    method: 'get',
    path: '/entries',
    summary: 'List the user’s entries, newest first',
    query: entryListQuerySchema,
    response: createPageSchema(entrySchema),
  },
  {
    operationId: 'createEntry',
    method: 'post',
    path: '/entries',
    summary: 'Enter a skater in an event',
    body: newEntrySchema,
    response: entrySchema,
    status: 201,
  },
  {
    operationId: 'getEntry',
    method: 'get',
    path: '/entries/{entryId}',
    summary: 'Get an entry and its history',
    response: entryDetailSchema,
  },
  {
    operationId: 'withdrawEntry',
    method: 'post',
    path: '/entries/{entryId}/withdraw',
    summary: 'Withdraw an entry before the deadline',
    response: entrySchema,
  },
  {
    operationId: 'decideEntry',
    method: 'post',
    path: '/entries/{entryId}/decision',
    summary: 'Confirm or reject an entry',
    body: decisionBodySchema,
    response: entrySchema,
  },
];
