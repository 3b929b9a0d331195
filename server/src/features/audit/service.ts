import { assertStateAdmin } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import type { Dependencies } from '../../dependencies.js';
import type { Page } from '../../http/pagination.js';
import { buildLogConditions } from './conditionQueries.js';
import { listAuditRecords } from './queries.js';
import type { AuditListQuery, AuditRecord } from './schemas.js';

export function readAuditRecords(
  { pool }: Dependencies,
  user: SessionUser,
  query: AuditListQuery,
): Promise<Page<AuditRecord>> {
  assertStateAdmin(user);
  return listAuditRecords(pool, buildLogConditions(query), query);
}
