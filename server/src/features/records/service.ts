import { assertAllowed, assertStateAdmin } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import type { Dependencies } from '../../dependencies.js';
import { mapPage, type Page, type PageQuery } from '../../http/pagination.js';
import { listAuditRecords } from '../audit/queries.js';
import type { AuditRecord } from '../audit/schemas.js';
import { addThumbnailUrl } from '../files/signedUrls.js';
import { buildHistoryConditions, isRecordStaff } from './historyQueries.js';
import { listEntryRecords, listPaymentRecords, listSkaterRecords } from './queries.js';
import type {
  EntryRecord,
  PaymentRecord,
  PaymentRecordQuery,
  SkaterRecord,
  SkaterRecordQuery,
} from './schemas.js';

export async function readSkaterRecords(
  dependencies: Dependencies,
  user: SessionUser,
  query: SkaterRecordQuery,
): Promise<Page<SkaterRecord>> {
  assertStateAdmin(user);
  const page = await listSkaterRecords(dependencies.pool, query);
  return mapPage(page, (skater) => addThumbnailUrl(dependencies, skater));
}

export function readEntryRecords(
  { pool }: Dependencies,
  user: SessionUser,
  query: PageQuery,
): Promise<Page<EntryRecord>> {
  assertStateAdmin(user);
  return listEntryRecords(pool, query);
}

export function readPaymentRecords(
  { pool }: Dependencies,
  user: SessionUser,
  query: PaymentRecordQuery,
): Promise<Page<PaymentRecord>> {
  assertStateAdmin(user);
  return listPaymentRecords(pool, query);
}

export async function readRecordHistory(
  { pool }: Dependencies,
  user: SessionUser,
  recordId: string,
  query: PageQuery,
): Promise<Page<AuditRecord>> {
  assertAllowed(user.isStateAdmin || (await isRecordStaff(pool, user, recordId)));
  return listAuditRecords(pool, buildHistoryConditions(user, recordId), query);
}
