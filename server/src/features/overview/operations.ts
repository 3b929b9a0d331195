import type { Operation } from '../../http/operation.js';
import { overviewSchema, waitingCountSchema } from './schemas.js';

export const overviewOperations: Operation[] = [
  {
    operationId: 'getWaitingCount',
    method: 'get',
    path: '/me/waiting-count',
    summary: 'Count the items that wait for the signed-in user’s decision',
    response: waitingCountSchema,
  },
  {
    operationId: 'getOverview',
    method: 'get',
    path: '/overview',
    summary: 'Get a staff member’s queues and the statistics of their scope',
    response: overviewSchema,
  },
];
