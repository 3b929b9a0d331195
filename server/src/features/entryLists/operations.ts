import type { Operation } from '../../http/operation.js';
import { createPageSchema, datePageQuerySchema } from '../../http/pagination.js';
import {
  chestNumberRangeSchema,
  chestNumberRequestSchema,
  enteredEventSchema,
  entryFiltersSchema,
  entrySummarySchema,
  eventEntriesQuerySchema,
  listedEntrySchema,
  startListFiltersSchema,
  startListSchema,
} from './schemas.js';

export const entryListOperations: Operation[] = [
  {
    operationId: 'listEventEntries',
    method: 'get',
    path: '/events/{eventId}/entries',
    summary: 'List an event’s entries by chest number, then by name; a club admin gets their own clubs’',
    query: eventEntriesQuerySchema,
    response: createPageSchema(listedEntrySchema),
  },
  {
    operationId: 'getEntrySummary',
    method: 'get',
    path: '/events/{eventId}/entry-summary',
    summary: 'Total an event’s entries by status, category and club, with its fees and refunds',
    response: entrySummarySchema,
  },
  {
    operationId: 'getStartList',
    method: 'get',
    path: '/events/{eventId}/start-list',
    summary: 'List the confirmed skaters of each category',
    query: startListFiltersSchema,
    response: startListSchema,
  },
  {
    operationId: 'assignChestNumbers',
    method: 'post',
    path: '/events/{eventId}/chest-numbers',
    summary:
      'Number the confirmed entries by category and club, once; later confirmations continue the sequence',
    body: chestNumberRequestSchema,
    response: chestNumberRangeSchema,
  },
  {
    operationId: 'listEnteredEvents',
    method: 'get',
    path: '/clubs/{clubId}/entered-events',
    summary: 'List the events in which a club has entries, latest first',
    query: datePageQuerySchema,
    response: createPageSchema(enteredEventSchema),
  },
  {
    operationId: 'exportEntries',
    method: 'get',
    path: '/events/{eventId}/entries.csv',
    summary: 'Export one row per skater and category; without a status, the active entries',
    query: entryFiltersSchema,
    response: 'text/csv',
  },
  {
    operationId: 'exportRoster',
    method: 'get',
    path: '/clubs/{clubId}/members.csv',
    summary: 'Export a club’s roster',
    response: 'text/csv',
  },
  {
    operationId: 'exportRefundQueue',
    method: 'get',
    path: '/refunds.csv',
    summary: 'Export the unfinished refunds',
    response: 'text/csv',
  },
];
