import type { Operation } from '../../http/operation.js';
import { createPageSchema } from '../../http/pagination.js';
import { auditListQuerySchema, auditRecordSchema } from './schemas.js';

export const auditOperations: Operation[] = [
  {
    operationId: 'listAuditRecords',
    method: 'get',
    path: '/audit-records',
    summary: 'List staff actions, newest first; search matches the actor’s name',
    query: auditListQuerySchema,
    response: createPageSchema(auditRecordSchema),
  },
];
