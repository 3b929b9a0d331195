import sql, { join, type Sql } from 'sql-template-tag';

import {
  buildNormalizedSearchFilter,
  buildOptionalFilter,
  buildSearchFilter,
} from '../../database/filters.js';
import { buildUserSearchFilter } from '../users/searchQueries.js';
import type { AuditListQuery, AuditSubject } from './schemas.js';

/** For each subject, the IDs of the targets that `search` matches. */
function buildTargetQueries(search: string): Record<AuditSubject, Sql> {
  const selectIds = (table: Sql, normalizedText: Sql): Sql =>
    sql`SELECT id FROM ${table} WHERE true ${buildNormalizedSearchFilter(search, normalizedText)}`;
  const userIds = sql`SELECT id FROM users WHERE true ${buildUserSearchFilter(search)}`;
  const skaterIds = selectIds(sql`skaters`, sql`search_text`);
  const entryIds = sql`SELECT id FROM entries WHERE skater_id IN (${skaterIds})`;
  return {
    role: userIds,
    user: userIds,
    district: selectIds(sql`districts`, sql`search_text`),
    club: selectIds(sql`clubs`, sql`normalized_name`),
    membership: skaterIds,
    skater: skaterIds,
    event: selectIds(sql`events`, sql`normalized_title`),
    entry: entryIds,
    refund: buildRefundIdsQuery(entryIds),
    circular: selectIds(sql`circulars`, sql`search_text`),
  };
}

export function buildRefundIdsQuery(entryIds: Sql): Sql {
  return sql`
    SELECT refunds.id FROM refunds JOIN payments ON payments.id = refunds.payment_id
    WHERE payments.entry_id IN (${entryIds})`;
}

function buildSearchConditions(search: string): Sql[] {
  return [
    sql`actor_id IN (SELECT id FROM users WHERE true ${buildUserSearchFilter(search)})`,
    sql`old_name IS NOT NULL ${buildSearchFilter(search, sql`old_name`)}`,
    ...Object.entries(buildTargetQueries(search)).map(
      ([subject, targetIds]) => sql`subject = ${subject} AND target_id IN (${targetIds})`,
    ),
  ];
}

/** The conditions for `listAuditRecords`. `search` matches the actor, the target or its old name. */
export function buildLogConditions({ subject, fromDate, toDate, search }: AuditListQuery): Sql[] {
  const filters = join(
    [
      buildOptionalFilter(subject, sql`subject = ${subject}`),
      buildOptionalFilter(fromDate, sql`created_at >= ${fromDate}::timestamp AT TIME ZONE 'Asia/Kolkata'`),
      buildOptionalFilter(
        toDate,
        sql`created_at < (${toDate}::date + 1)::timestamp AT TIME ZONE 'Asia/Kolkata'`,
      ),
    ],
    ' ',
  );
  return (search ? buildSearchConditions(search) : [sql`true`]).map(
    (condition) => sql`${condition} ${filters}`,
  );
}
