import type { Operation } from '../../http/operation.js';
import { checkInCountsSchema, checkInEntrySchema, checkInListSchema } from './schemas.js';

export const checkInOperations: Operation[] = [
  {
    operationId: 'getCheckInList',
    method: 'get',
    path: '/events/{eventId}/check-in-list',
    summary: 'Get all of an event’s entries in one response, for a check-in desk to search and use offline',
    response: checkInListSchema,
  },
  {
    operationId: 'getCheckInCounts',
    method: 'get',
    path: '/events/{eventId}/check-in-counts',
    summary: 'Count an event’s confirmed and checked-in entries',
    response: checkInCountsSchema,
  },
  {
    operationId: 'getCheckInEntry',
    method: 'get',
    path: '/events/{eventId}/check-ins/{entryId}',
    summary: 'Get an entry’s check-in status, and the skater’s details for the age check',
    response: checkInEntrySchema,
  },
  {
    operationId: 'checkInEntry',
    method: 'post',
    path: '/events/{eventId}/check-ins/{entryId}',
    summary: 'Check in a confirmed entry; a second check-in gets 409',
    response: checkInEntrySchema,
  },
  {
    operationId: 'undoCheckIn',
    method: 'delete',
    path: '/events/{eventId}/check-ins/{entryId}',
    summary: 'Undo an entry’s check-in',
    response: checkInEntrySchema,
  },
];
