import sql, { type Sql } from 'sql-template-tag';

import { buildNewestIdsQuery } from '../../database/newestIds.js';
import { executeStatement, type Queryable, queryRows } from '../../database/query.js';
import { buildPage, type Page, type PageQuery } from '../../http/pagination.js';
import type { AuditAction } from './actions.js';
import type { AuditRecord } from './schemas.js';

// A user who has not completed Role Setup has no name yet.
const USER_LABEL = sql`coalesce(users.name, users.phone, users.email)`;

/** Yields a dash for a deleted account. */
function buildUserLabel(userId: Sql): Sql {
  return sql`coalesce((SELECT ${USER_LABEL} FROM users WHERE id = (${userId})::uuid), '—')`;
}

const TARGET_ENTRY_ID = sql`
  CASE subject
    WHEN 'entry' THEN target_id
    WHEN 'refund' THEN (
      SELECT entry_id FROM refunds JOIN payments ON payments.id = refunds.payment_id WHERE refunds.id = target_id
    )
  END`;

const TARGET_NAME = sql`
  CASE
    WHEN subject IN ('role', 'user') THEN (SELECT ${USER_LABEL} FROM users WHERE id = target_id)
    WHEN subject = 'district' THEN (SELECT name FROM districts WHERE id = target_id)
    WHEN subject = 'club' THEN (SELECT name FROM clubs WHERE id = target_id)
    WHEN subject = 'event' THEN coalesce((SELECT title FROM events WHERE id = target_id), details ->> 'title')
    WHEN subject = 'circular' THEN (SELECT title FROM circulars WHERE id = target_id)
    WHEN subject IN ('membership', 'skater') THEN (SELECT full_name FROM skaters WHERE id = target_id)
    WHEN subject IN ('entry', 'refund') THEN (SELECT full_name FROM skaters WHERE id = entries.skater_id)
  END`;

const CONTEXT_NAME = sql`
  coalesce(
    (SELECT title FROM events WHERE id = entries.event_id),
    (SELECT name FROM clubs WHERE id = (details ->> 'clubId')::uuid),
    (SELECT name FROM districts WHERE id = (details ->> 'districtId')::uuid),
    details ->> 'upiId',
    CASE WHEN action = 'skater_moved' THEN
      ${buildUserLabel(sql`details ->> 'fromUserId'`)} || ' → ' || ${buildUserLabel(sql`details ->> 'toUserId'`)}
    END
  )`;

/** Lists the newest records that meet any of `conditions`. */
export async function listAuditRecords(
  database: Queryable,
  conditions: Sql[],
  query: PageQuery,
): Promise<Page<AuditRecord>> {
  const { limit } = query;
  const rows = await queryRows<AuditRecord>(
    database,
    sql`
      WITH records AS (
        SELECT audit_records.*, ${USER_LABEL} AS actor_name
        FROM audit_records JOIN users ON users.id = audit_records.actor_id
        WHERE audit_records.id IN (${buildNewestIdsQuery(sql`audit_records`, conditions, query)})
        ORDER BY audit_records.created_at DESC, audit_records.id DESC LIMIT ${limit + 1}
      )
      SELECT records.id, action, subject, actor_name AS "actorName", target_id AS "targetId",
        ${TARGET_NAME} AS "targetName", details ->> 'role' AS role, ${CONTEXT_NAME} AS "contextName",
        (details ->> 'amountPaise')::integer AS "amountPaise", details ->> 'method' AS "refundMethod",
        entries.id AS "entryId", records.reason, old_name AS "oldName", records.created_at AS "createdAt"
      FROM records LEFT JOIN entries ON entries.id = ${TARGET_ENTRY_ID}
      ORDER BY records.created_at DESC, records.id DESC`,
  );
  return buildPage(rows, limit, (record) => record.createdAt);
}

type AuditRecordDraft = {
  actorId: string;
  action: AuditAction;
  /** One row is written per ID. */
  targetIds: string[];
  /** IDs, amounts, enum values and an event's UPI ID only: a personal field stored here would survive account deletion. */
  details?: Record<string, string | number | null>;
  /** The actor's own words. Account deletion erases them for the user's own records. */
  reason?: string | null;
  /** For an edit of a club, district, event or circular. The old name is stored when the two differ. */
  names?: { old: string; new: string };
  createdAt: Date;
};

/** Records a staff action. Call it in the transaction of that action. */
export async function insertAuditRecords(database: Queryable, draft: AuditRecordDraft): Promise<void> {
  const { actorId, action, targetIds, details = {}, reason, names, createdAt } = draft;
  const oldName = names?.old === names?.new ? null : names?.old;
  await executeStatement(
    database,
    sql`
      INSERT INTO audit_records (actor_id, action, target_id, details, reason, old_name, created_at)
      SELECT ${actorId}, ${action}, unnest(${targetIds}::uuid[]), ${details}, ${reason}, ${oldName}, ${createdAt}`,
  );
}

/** Returns the user who last performed `action` on the target, which tells a retry from a second user's attempt. */
export async function findLatestActorId(
  database: Queryable,
  action: AuditAction,
  targetId: string,
): Promise<string | undefined> {
  const [record] = await queryRows<{ actorId: string }>(
    database,
    sql`
      SELECT actor_id AS "actorId" FROM audit_records
      WHERE subject = split_part(${action}, '_', 1) AND action = ${action} AND target_id = ${targetId}
      ORDER BY created_at DESC LIMIT 1`,
  );
  return record?.actorId;
}
