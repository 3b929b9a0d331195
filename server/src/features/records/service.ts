import { assertStateAdmin } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import type { Dependencies } from '../../dependencies.js';
import { mapPage, type Page, type PageQuery } from '../../http/pagination.js';
import { addThumbnailUrl } from '../files/signedUrls.js';
import type { Skater } from '../skaters/schemas.js';
import { listEntryRecords, listPaymentRecords, listSkaterRecords } from './queries.js';
import type { EntryRecord, PaymentRecord } from './schemas.js';

export async function readSkaterRecords(
  dependencies: Dependencies,
  user: SessionUser,
  query: PageQuery,
): Promise<Page<Skater>> {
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
  query: PageQuery,
): Promise<Page<PaymentRecord>> {
  assertStateAdmin(user);
  return listPaymentRecords(pool, query);
}
