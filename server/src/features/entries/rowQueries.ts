/** How an `Entry` is selected. */
import sql from 'sql-template-tag';

import { buildJsonArray, convertJsonInstant } from '../../database/json.js';
import { buildCategoriesExpression } from '../events/categoryQueries.js';
import { PAYEE_EXPRESSION } from '../events/queries.js';
import type { EventStatus } from '../events/schemas.js';
import { calculateReportDeadline, getPaymentState } from './paymentState.js';
import type { Entry, EntryPayment } from './schemas.js';

export type EntryRow = Omit<
  Entry,
  'event' | 'payments' | 'refundStatus' | 'paymentState' | 'reportDeadline' | 'cancelReason'
> &
  Omit<Entry['event'], 'status'> & {
    eventStatus: EventStatus;
    entryCancelReason: string | null;
    payments: EntryPayment[];
    hasOpenOrder: boolean;
    isReinstatable: boolean;
  };

// Literals, not parameters, so that PostgreSQL can use the partial index entries_active_key.
export const ACTIVE_ENTRY_CONDITION = sql`entries.status IN ('pending_payment', 'pending_club', 'confirmed')`;

/** True for a cancelled entry that had ended before its event was cancelled. */
export const ENDED_BEFORE_CANCELLATION_CONDITION = sql`
  coalesce(entries.status_before_cancellation IN ('rejected', 'withdrawn', 'cancelled'), false)`;

/** True for an entry that is active, or was when its event was cancelled. */
export const ENTRANT_CONDITION = sql`
  coalesce(entries.status_before_cancellation, entries.status) NOT IN ('rejected', 'withdrawn', 'cancelled')`;

export const ENTRY_TABLES = sql`
  entries
  JOIN events ON events.id = entries.event_id
  JOIN skaters ON skaters.id = entries.skater_id
  JOIN clubs ON clubs.id = entries.club_id`;

export const HAS_ACTIVE_ENTRY_CONDITION = sql`
  EXISTS (
    SELECT FROM entries AS active_entries
    WHERE active_entries.event_id = entries.event_id AND active_entries.skater_id = entries.skater_id
      AND active_entries.status IN ('pending_payment', 'pending_club', 'confirmed')
  )`;

export const IS_MEMBER_CONDITION = sql`
  (skaters.club_id IS NOT DISTINCT FROM entries.club_id AND skaters.membership_status IS NOT DISTINCT FROM 'approved')`;

/** Selects the entries to offer for reinstatement until their event ends. `assertPayable` decides the write. */
export const REINSTATABLE_ENTRY_CONDITION = sql`
  (
    entries.status_cause IS NOT DISTINCT FROM 'payment_expired' AND events.status <> 'cancelled'
    AND ${IS_MEMBER_CONDITION} AND NOT ${HAS_ACTIVE_ENTRY_CONDITION}
  )`;

export const ENTRY_CATEGORIES_EXPRESSION = buildCategoriesExpression(
  sql`event_id = entries.event_id AND code = ANY(entries.category_codes)`,
);

export const PAYMENT_REFERENCE_EXPRESSION = sql`
  CASE WHEN payments.method <> 'cash' THEN coalesce(payments.provider_txn_id, payments.order_id) END`;

export const REFUND_REFERENCE_EXPRESSION = sql`coalesce(refunds.bank_reference, refunds.provider_refund_id)`;

const REFUND_EXPRESSION = sql`
  CASE WHEN refunds.id IS NOT NULL THEN json_build_object(
    'id', refunds.id, 'status', CASE refunds.status WHEN 'refunded' THEN 'refunded' ELSE 'due' END,
    'reason', refunds.reason, 'method', refunds.method, 'reference', ${REFUND_REFERENCE_EXPRESSION},
    'acceptsUpiId', refunds.status = 'pending' AND (payments.method <> 'gateway' OR refunds.refused_at IS NOT NULL),
    'createdAt', refunds.created_at, 'refundedAt', refunds.refunded_at
  ) END`;

// The fee condition saves an index lookup for each free entry.
const PAYMENTS_EXPRESSION = buildJsonArray(sql`
  SELECT payments.id, payments.method, receipt_number AS "receiptNumber",
    ${PAYMENT_REFERENCE_EXPRESSION} AS reference,
    payments.amount_paise AS "amountPaise",
    paid_at AS "paidAt", ${REFUND_EXPRESSION} AS refund
  FROM payments LEFT JOIN refunds ON refunds.payment_id = payments.id
  WHERE entries.fee_paise > 0 AND entry_id = entries.id AND paid_at IS NOT NULL ORDER BY attempt_number`);

const TRANSFER_EXPRESSION = sql`
  (
    SELECT json_build_object(
      'id', transfers.id, 'status', transfers.status, 'reference', transfers.reference,
      'amountPaise', transfers.amount_paise, 'rejectReason', transfers.reject_reason
    )
    FROM payments JOIN transfers ON transfers.id = payments.transfer_id
    WHERE entries.fee_paise > 0 AND entry_id = entries.id ORDER BY attempt_number DESC LIMIT 1
  )`;

// While the entry is active, an order with a payment page waits for the payer, not for the gateway.
const OPEN_ORDER_CONDITION = sql`
  (
    entries.fee_paise > 0 AND entries.payment_id IS NULL
    AND EXISTS (
      SELECT FROM payments
      WHERE entry_id = entries.id AND method = 'gateway' AND status = 'created'
        AND (checkout_url IS NULL OR entries.status <> 'pending_payment')
    )
  )`;

/** What `getPaymentState` reads besides the status and its cause. */
export const PAYMENT_FACT_COLUMNS = sql`
  entries.fee_paise AS "feePaise", ${PAYMENTS_EXPRESSION} AS payments, ${TRANSFER_EXPRESSION} AS transfer,
  ${OPEN_ORDER_CONDITION} AS "hasOpenOrder"`;

/** Needs `ENTRY_TABLES`. */
export const ENTRY_COLUMNS = sql`
  entries.id, entries.event_id AS "eventId", entries.skater_id AS "skaterId", entries.club_id AS "clubId",
  entries.category_codes AS "categoryCodes", entries.status, entries.status_cause AS "statusCause",
  entries.reject_reason AS "rejectReason", entries.cancel_reason AS "entryCancelReason",
  entries.payment_deadline AS "paymentDeadline", entries.payment_id AS "paymentId",
  entries.chest_number AS "chestNumber", entries.checked_in_at AS "checkedInAt", entries.created_by AS "createdBy",
  entries.decided_by AS "decidedBy", entries.created_at AS "createdAt", entries.updated_at AS "updatedAt",
  events.title, events.venue, events.start_date AS "startDate", events.end_date AS "endDate",
  events.reg_deadline AS "regDeadline", events.status AS "eventStatus", events.cancel_reason AS "cancelReason",
  skaters.full_name AS "skaterName", skaters.registration_no AS "registrationNo",
  skaters.owner_user_id AS "ownerUserId", clubs.name AS "clubName",
  ${ENTRY_CATEGORIES_EXPRESSION} AS categories, ${PAYEE_EXPRESSION} AS payee, ${PAYMENT_FACT_COLUMNS},
  ${REINSTATABLE_ENTRY_CONDITION} AS "isReinstatable"`;

/** Names each field, because a rest pattern over this many slows My Entries measurably. */
export function convertEntryRow(row: EntryRow): Entry {
  const { title, venue, startDate, endDate, regDeadline, eventStatus, cancelReason, payee } = row;
  const expiredAt = row.isReinstatable && payee ? row.paymentDeadline : null;
  const payments = row.payments.map(convertPaymentInstants);
  const refundStatuses = payments.map((payment) => payment.refund?.status);
  return {
    id: row.id,
    eventId: row.eventId,
    skaterId: row.skaterId,
    skaterName: row.skaterName,
    registrationNo: row.registrationNo,
    ownerUserId: row.ownerUserId,
    clubId: row.clubId,
    clubName: row.clubName,
    categoryCodes: row.categoryCodes,
    categories: row.categories,
    status: row.status,
    statusCause: row.statusCause,
    rejectReason: row.rejectReason,
    cancelReason: row.entryCancelReason,
    feePaise: row.feePaise,
    paymentDeadline: row.paymentDeadline,
    paymentId: row.paymentId,
    transfer: row.transfer,
    chestNumber: row.chestNumber,
    checkedInAt: row.checkedInAt,
    createdBy: row.createdBy,
    decidedBy: row.decidedBy,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
    event: { title, venue, startDate, endDate, regDeadline, status: eventStatus, cancelReason, payee },
    payments,
    paymentState: getPaymentState(row),
    reportDeadline: expiredAt && calculateReportDeadline(expiredAt).toISOString(),
    refundStatus: refundStatuses.includes('due') ? 'due' : (refundStatuses.find(Boolean) ?? null),
  };
}

function convertPaymentInstants({ paidAt, refund, ...payment }: EntryPayment): EntryPayment {
  return {
    ...payment,
    paidAt: convertJsonInstant(paidAt),
    refund: refund && {
      ...refund,
      createdAt: convertJsonInstant(refund.createdAt),
      refundedAt: refund.refundedAt && convertJsonInstant(refund.refundedAt),
    },
  };
}
