import type { PoolClient } from 'pg';
import sql, { type Sql } from 'sql-template-tag';

import type { SessionUser } from '../../authorization/sessionUser.js';
import { buildEntryVisibility } from '../../authorization/visibility.js';
import { buildOptionalFilter, buildSearchFilter } from '../../database/filters.js';
import {
  executeStatement,
  prepareStatement,
  type Queryable,
  queryRow,
  queryRows,
} from '../../database/query.js';
import { buildPage, type Page } from '../../http/pagination.js';
import { buildCategoriesExpression } from '../events/queries.js';
import type { Skater } from '../skaters/schemas.js';
import type { Entry, EntryHistoryRow, EntryListQuery } from './schemas.js';
import { ACTIVE_ENTRY_CONDITION } from './statuses.js';

type EntryRow = Omit<Entry, 'refundStatus'>;
type Entrant = Pick<Skater, 'fullName' | 'dob' | 'gender'> & Pick<Entry, 'categoryCodes'>;
type NewEntryRow = Pick<
  Entry,
  'id' | 'eventId' | 'skaterId' | 'clubId' | 'categoryCodes' | 'status' | 'feePaise' | 'createdBy'
> & {
  paymentDeadline: Date | null;
  createdAt: Date;
};

export const ENTRY_CATEGORIES_EXPRESSION = buildCategoriesExpression(
  sql`event_id = entries.event_id AND code = ANY(entries.category_codes)`,
);

/** Inside JSON, a timestamp bypasses the pool's type parser, so it needs the API's format here. */
function buildInstantExpression(column: Sql): Sql {
  return sql`to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

const ENTRY_EVENT_EXPRESSION = sql`(
  SELECT to_json(event) FROM (
    SELECT events.title, events.venue, events.start_date AS "startDate", events.end_date AS "endDate",
      ${buildInstantExpression(sql`events.reg_deadline`)} AS "regDeadline", events.status,
      events.cancel_reason AS "cancelReason"
  ) AS event
)`;

const ENTRY_PAYMENTS_EXPRESSION = sql`(
  SELECT coalesce(json_agg(entry_payments), '[]') FROM (
    SELECT payments.id, coalesce(provider_txn_id, order_id) AS reference, amount_paise AS "amountPaise",
      ${buildInstantExpression(sql`paid_at`)} AS "paidAt",
      CASE WHEN refunds.id IS NOT NULL THEN json_build_object(
        'status', CASE refunds.status WHEN 'refunded' THEN 'refunded' ELSE 'due' END,
        'createdAt', ${buildInstantExpression(sql`refunds.created_at`)},
        'refundedAt', ${buildInstantExpression(sql`refunded_at`)}
      ) END AS refund
    FROM payments LEFT JOIN refunds ON refunds.payment_id = payments.id
    WHERE entries.fee_paise > 0 AND entry_id = entries.id AND paid_at IS NOT NULL ORDER BY attempt_number
  ) AS entry_payments
)`;

const ENTRY_COLUMNS = sql`
  entries.id, entries.event_id AS "eventId", entries.skater_id AS "skaterId", skaters.full_name AS "skaterName",
  skaters.registration_no AS "registrationNo", entries.club_id AS "clubId", clubs.name AS "clubName",
  entries.category_codes AS "categoryCodes", ${ENTRY_CATEGORIES_EXPRESSION} AS categories, entries.status,
  entries.status_cause AS "statusCause", entries.reject_reason AS "rejectReason", entries.fee_paise AS "feePaise",
  entries.payment_deadline AS "paymentDeadline", entries.payment_id AS "paymentId",
  entries.created_by AS "createdBy", entries.decided_by AS "decidedBy", entries.created_at AS "createdAt",
  entries.updated_at AS "updatedAt", entries.chest_number AS "chestNumber", entries.checked_in_at AS "checkedInAt",
  ${ENTRY_EVENT_EXPRESSION} AS event, ${ENTRY_PAYMENTS_EXPRESSION} AS payments`;

export const ENTRY_TABLES = sql`
  entries
  JOIN events ON events.id = entries.event_id
  JOIN skaters ON skaters.id = entries.skater_id
  JOIN clubs ON clubs.id = entries.club_id`;

function addRefundStatus<Row extends EntryRow>(row: Row): Row & Pick<Entry, 'refundStatus'> {
  const refunds = row.payments.flatMap((payment) => payment.refund ?? []);
  const refund = refunds.find(({ status }) => status === 'due') ?? refunds[0];
  return { ...row, refundStatus: refund?.status ?? null };
}

export async function listEntries(
  database: Queryable,
  user: SessionUser,
  query: EntryListQuery,
  today: string,
): Promise<Page<Entry>> {
  const { skaterId, period, search, cursor, limit } = query;
  const scopeCondition = skaterId
    ? sql`entries.skater_id = ${skaterId} AND ${buildEntryVisibility(user)}`
    : sql`entries.created_by = ${user.id}`;
  const rows = await queryRows<EntryRow>(
    database,
    prepareStatement(sql`
      SELECT ${ENTRY_COLUMNS} FROM ${ENTRY_TABLES}
      WHERE ${scopeCondition}
        ${buildOptionalFilter(period, period === 'past' ? sql`events.end_date < ${today}` : sql`events.end_date >= ${today}`)}
        ${buildSearchFilter(search, sql`concat_ws(' ', events.title, skaters.full_name)`)}
        ${buildOptionalFilter(cursor, sql`(entries.created_at, entries.id) < (${cursor?.sortKey}, ${cursor?.id})`)}
      ORDER BY entries.created_at DESC, entries.id DESC LIMIT ${limit + 1}`),
  );
  return buildPage(rows.map(addRefundStatus), limit, (entry) => entry.createdAt);
}

export async function getEntry(database: Queryable, entryId: string): Promise<Entry> {
  const row = await queryRow<EntryRow>(
    database,
    prepareStatement(sql`SELECT ${ENTRY_COLUMNS} FROM ${ENTRY_TABLES} WHERE entries.id = ${entryId}`),
  );
  return addRefundStatus(row);
}

export async function getEntryWithVisibility(
  database: Queryable,
  user: SessionUser,
  entryId: string,
): Promise<Entry & { isVisible: boolean }> {
  const row = await queryRow<EntryRow & { isVisible: boolean }>(
    database,
    prepareStatement(sql`
      SELECT ${ENTRY_COLUMNS}, ${buildEntryVisibility(user)} AS "isVisible" FROM ${ENTRY_TABLES}
      WHERE entries.id = ${entryId}`),
  );
  return addRefundStatus(row);
}

export function listEntryHistory(database: Queryable, entryId: string): Promise<EntryHistoryRow[]> {
  return queryRows<EntryHistoryRow>(
    database,
    sql`
      SELECT status, status_cause AS "statusCause", created_at AS "createdAt" FROM entry_history
      WHERE entry_id = ${entryId} ORDER BY id`,
  );
}

export function listActiveEntriesOfSkaters(
  database: Queryable,
  skaterIds: string[],
  eventId?: string,
): Promise<EntryRow[]> {
  return queryRows<EntryRow>(
    database,
    sql`
      SELECT ${ENTRY_COLUMNS} FROM ${ENTRY_TABLES}
      WHERE entries.skater_id = ANY(${skaterIds}) AND ${ACTIVE_ENTRY_CONDITION}
        ${buildOptionalFilter(eventId, sql`entries.event_id = ${eventId}`)}`,
  );
}

/** Leaves out anonymized skaters, whose eligibility can no longer be evaluated. */
export function listActiveEntrants(database: Queryable, eventId: string): Promise<Entrant[]> {
  return queryRows<Entrant>(
    database,
    sql`
      SELECT skaters.full_name AS "fullName", skaters.dob, skaters.gender, entries.category_codes AS "categoryCodes"
      FROM entries JOIN skaters ON skaters.id = entries.skater_id
      WHERE entries.event_id = ${eventId} AND ${ACTIVE_ENTRY_CONDITION} AND skaters.dob IS NOT NULL
      ORDER BY skaters.full_name`,
  );
}

export async function insertEntry(client: PoolClient, entry: NewEntryRow): Promise<void> {
  await executeStatement(
    client,
    prepareStatement(sql`
      INSERT INTO entries (
        id, event_id, skater_id, club_id, category_codes, status, fee_paise, payment_deadline, created_by,
        created_at, updated_at
      )
      VALUES (
        ${entry.id}, ${entry.eventId}, ${entry.skaterId}, ${entry.clubId}, ${entry.categoryCodes}, ${entry.status},
        ${entry.feePaise}, ${entry.paymentDeadline}, ${entry.createdBy}, ${entry.createdAt}, ${entry.createdAt}
      )`),
  );
}
