import type { Response, Router } from 'express';

import type { Dependencies } from '../../dependencies.js';
import type { Page } from '../../http/pagination.js';
import { auditListQuerySchema, type AuditRecord } from './schemas.js';
import { readAuditRecords } from './service.js';

export function registerAuditRoutes(router: Router, dependencies: Dependencies): void {
  router.get('/audit-records', async (req, res: Response<Page<AuditRecord>>) => {
    res.json(await readAuditRecords(dependencies, req.user, auditListQuerySchema.parse(req.query)));
  });
}
