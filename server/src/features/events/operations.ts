import { reasonBodySchema } from '../../http/fields.js';
import type { Operation } from '../../http/operation.js';
import { createPageSchema } from '../../http/pagination.js';
import {
  eventChangesSchema,
  eventEntryCountsSchema,
  eventListQuerySchema,
  eventSchema,
  eventSummarySchema,
  newEventSchema,
} from './schemas.js';

export const eventOperations: Operation[] = [
  {
    operationId: 'listEvents',
    method: 'get',
    path: '/events',
    summary: 'List events by start date',
    query: eventListQuerySchema,
    response: createPageSchema(eventSummarySchema),
  },
  {
    operationId: 'createEvent',
    method: 'post',
    path: '/events',
    summary: 'Create a draft event',
    body: newEventSchema,
    response: eventSchema,
    status: 201,
  },
  {
    operationId: 'getEvent',
    method: 'get',
    path: '/events/{eventId}',
    summary: 'Get an event',
    response: eventSchema,
  },
  {
    operationId: 'updateEvent',
    method: 'patch',
    path: '/events/{eventId}',
    summary: 'Change an event',
    body: eventChangesSchema,
    response: eventSchema,
  },
  {
    operationId: 'deleteDraftEvent',
    method: 'delete',
    path: '/events/{eventId}',
    summary: 'Delete a draft event',
  },
  {
    operationId: 'getEventEntryCounts',
    method: 'get',
    path: '/events/{eventId}/entry-counts',
    summary: "Count an event's entries by status, with the amount that cancelling would refund",
    response: eventEntryCountsSchema,
  },
  {
    operationId: 'publishEvent',
    method: 'post',
    path: '/events/{eventId}/publish',
    summary: 'Publish a draft, or reopen a closed event',
    response: eventSchema,
  },
  {
    operationId: 'closeEvent',
    method: 'post',
    path: '/events/{eventId}/close',
    summary: 'Stop taking entries before the deadline',
    response: eventSchema,
  },
  {
    operationId: 'cancelEvent',
    method: 'post',
    path: '/events/{eventId}/cancel',
    summary: 'Cancel an event and all its entries',
    body: reasonBodySchema,
    response: eventSchema,
  },
];
