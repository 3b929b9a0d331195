/** How an `Entry` is selected. */
import sql from 'sql-template-tag';

import { buildJsonArray, buildJsonInstant, buildJsonObject } from '../../database/json.js';
import { buildCategoriesExpression } from '../events/queries.js';
import type { Entry } from './schemas.js';

export type EntryRow = { entry: Omit<Entry, 'refundStatus'> };

export const ENTRY_TABLES = sql`
  entries
  JOIN events ON events.id = entries.event_id
  JOIN skaters ON skaters.id = entries.skater_id
  JOIN clubs ON clubs.id = entries.club_id`;

export const ENTRY_CATEGORIES_EXPRESSION = buildCategoriesExpression(
  sql`event_id = entries.event_id AND code = ANY(entries.category_codes)`,
);

const EVENT_EXPRESSION = buildJsonObject(sql`
  events.title, events.venue, events.start_date AS "startDate", events.end_date AS "endDate",
  ${buildJsonInstant(sql`events.reg_deadline`)} AS "regDeadline", events.status,
  events.cancel_reason AS "cancelReason"`);

const REFUND_EXPRESSION = buildJsonObject(sql`
  CASE refunds.status WHEN 'refunded' THEN 'refunded' ELSE 'due' END AS status,
  ${buildJsonInstant(sql`refunds.created_at`)} AS "createdAt",
  ${buildJsonInstant(sql`refunds.refunded_at`)} AS "refundedAt"`);

// The fee condition saves an index lookup for each free entry.
const PAYMENTS_EXPRESSION = buildJsonArray(sql`
  SELECT payments.id, coalesce(provider_txn_id, order_id) AS reference, amount_paise AS "amountPaise",
    ${buildJsonInstant(sql`paid_at`)} AS "paidAt",
    CASE WHEN refunds.id IS NOT NULL THEN ${REFUND_EXPRESSION} END AS refund
  FROM payments LEFT JOIN refunds ON refunds.payment_id = payments.id
  WHERE entries.fee_paise > 0 AND entry_id = entries.id AND paid_at IS NOT NULL ORDER BY attempt_number`);

/** Needs `ENTRY_TABLES`. */
export const ENTRY_EXPRESSION = buildJsonObject(sql`
  entries.id, entries.event_id AS "eventId", ${EVENT_EXPRESSION} AS event, entries.skater_id AS "skaterId",
  skaters.full_name AS "skaterName", skaters.registration_no AS "registrationNo", entries.club_id AS "clubId",
  clubs.name AS "clubName", entries.category_codes AS "categoryCodes", ${ENTRY_CATEGORIES_EXPRESSION} AS categories,
  entries.status, entries.status_cause AS "statusCause", entries.reject_reason AS "rejectReason",
  entries.fee_paise AS "feePaise", ${buildJsonInstant(sql`entries.payment_deadline`)} AS "paymentDeadline",
  entries.payment_id AS "paymentId", ${PAYMENTS_EXPRESSION} AS payments, entries.chest_number AS "chestNumber",
  ${buildJsonInstant(sql`entries.checked_in_at`)} AS "checkedInAt", entries.created_by AS "createdBy",
  entries.decided_by AS "decidedBy", ${buildJsonInstant(sql`entries.created_at`)} AS "createdAt",
  ${buildJsonInstant(sql`entries.updated_at`)} AS "updatedAt"`);

export function convertEntryRow({ entry }: EntryRow): Entry {
  const statuses = entry.payments.map((payment) => payment.refund?.status);
  const refundStatus = statuses.includes('due') ? 'due' : (statuses.find(Boolean) ?? null);
  return Object.assign(entry, { refundStatus });
}
