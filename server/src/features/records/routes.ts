import type { Response, Router } from 'express';

import type { Dependencies } from '../../dependencies.js';
import { instantPageQuerySchema, type Page, textPageQuerySchema } from '../../http/pagination.js';
import type { Skater } from '../skaters/schemas.js';
import type { EntryRecord, PaymentRecord } from './schemas.js';
import { readEntryRecords, readPaymentRecords, readSkaterRecords } from './service.js';

export function registerRecordRoutes(router: Router, dependencies: Dependencies): void {
  router.get('/records/skaters', async (req, res: Response<Page<Skater>>) => {
    res.json(await readSkaterRecords(dependencies, req.user, textPageQuerySchema.parse(req.query)));
  });

  router.get('/records/entries', async (req, res: Response<Page<EntryRecord>>) => {
    res.json(await readEntryRecords(dependencies, req.user, instantPageQuerySchema.parse(req.query)));
  });

  router.get('/records/payments', async (req, res: Response<Page<PaymentRecord>>) => {
    res.json(await readPaymentRecords(dependencies, req.user, instantPageQuerySchema.parse(req.query)));
  });
}
