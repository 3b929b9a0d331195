import { ALLOWED_TRANSITIONS } from '../../src/features/entries/statuses.js';
import { dependencies, pool } from '../support/context.js';

const ACTIVE_STATUSES = `('pending_payment', 'pending_club', 'confirmed')`;
const ALLOWED_TRANSITION_PAIRS = Object.entries(ALLOWED_TRANSITIONS)
  .flatMap(([from, statuses]) => statuses.map((to) => `('${from}', '${to}')`))
  .join(', ');

/** Each query selects the rows that violate its invariant. */
const VIOLATION_QUERIES = {
  'a successful payment funds one entry or has one refund, and no other payment does either': `
    SELECT id, status FROM payments
    WHERE (status IN ('success', 'refunded'))::integer <>
      (SELECT count(*) FROM entries WHERE payment_id = payments.id AND status IN ('pending_club', 'confirmed'))
      + (SELECT count(*) FROM refunds WHERE payment_id = payments.id)`,

  'a payment is refunded exactly when its refund is': `
    SELECT payments.id FROM payments LEFT JOIN refunds ON refunds.payment_id = payments.id
    WHERE (payments.status = 'refunded') <> coalesce(refunds.status = 'refunded', false)`,

  'a transfer’s amount, status and reference are those of its payments': `
    SELECT transfers.id FROM transfers JOIN payments ON payments.transfer_id = transfers.id
    GROUP BY transfers.id
    HAVING sum(payments.amount_paise) <> transfers.amount_paise OR bool_or(
      provider_txn_id <> reference OR transfers.status <> CASE payments.status
        WHEN 'created' THEN 'reported' WHEN 'failed' THEN 'not_received' ELSE 'received'
      END
    )`,

  'an unpaid entry’s clock is stopped exactly while its transfer is reported': `
    SELECT id FROM entries WHERE status = 'pending_payment' AND (payment_deadline IS NULL) <>
      EXISTS (SELECT FROM payments WHERE entry_id = entries.id AND method = 'upi' AND status = 'created')`,

  'a successful payment has a receipt number': `
    SELECT id FROM payments WHERE status IN ('success', 'refunded') AND receipt_number IS NULL`,

  'a skater has at most one active entry in an event': `
    SELECT event_id, skater_id FROM entries WHERE status IN ${ACTIVE_STATUSES}
    GROUP BY event_id, skater_id HAVING count(*) > 1`,

  'every entry of a cancelled event is cancelled': `
    SELECT entries.id, entries.status FROM entries JOIN events ON events.id = entries.event_id
    WHERE events.status = 'cancelled' AND entries.status <> 'cancelled'`,

  // No generated sequence reaches regDeadline, after which deletion leaves an entry active.
  'a deleted skater has no active entry': `
    SELECT entries.id, entries.status FROM entries JOIN skaters ON skaters.id = entries.skater_id
    WHERE skaters.deleted_at IS NOT NULL AND entries.status IN ${ACTIVE_STATUSES}`,

  'the history of an entry holds allowed transitions only': `
    SELECT * FROM (
      SELECT entry_id, lag(status) OVER (PARTITION BY entry_id ORDER BY id) AS previous_status, status
      FROM entry_history
    ) AS transitions
    WHERE previous_status IS NOT NULL AND (previous_status, status) NOT IN (${ALLOWED_TRANSITION_PAIRS})`,

  // Account deletion removes the owner's notifications. Cancelling an inactive entry notifies of its event at most.
  'the owner has one notification per status change and per finished refund': `
    SELECT * FROM (
      SELECT entries.id,
        ARRAY(
          SELECT 'entry_' || coalesce(status_cause, status) FROM entry_history
          WHERE entry_id = entries.id AND (status <> 'cancelled' OR status_before_cancellation IN ${ACTIVE_STATUSES})
          UNION ALL
          SELECT 'refund_completed' FROM payments WHERE entry_id = entries.id AND status = 'refunded'
          ORDER BY 1
        ) AS expected_types,
        ARRAY(
          SELECT regexp_replace(type, '^entry_payment_(reported|reversed)$', 'entry_pending_payment')
          FROM notifications
          WHERE user_id = users.id AND target_id = entries.id AND type !~ '^(refund_due|transfer_)' ORDER BY 1
        ) AS actual_types
      FROM entries JOIN skaters ON skaters.id = entries.skater_id JOIN users ON users.id = skaters.owner_user_id
      WHERE users.deleted_at IS NULL
    ) AS notification_types
    WHERE expected_types <> actual_types`,

  'a refund has one refund_processed record once it is finished, and none before': `
    SELECT id FROM refunds WHERE (status = 'refunded')::integer <>
      (SELECT count(*) FROM audit_records WHERE target_id = refunds.id AND action = 'refund_processed')`,
};

export async function listInvariantViolations() {
  const violations = [];
  for (const [invariant, query] of Object.entries(VIOLATION_QUERIES)) {
    const { rows } = await pool.query(query);
    violations.push(...rows.map((row) => ({ invariant, ...row })));
  }

  const { refundedOrders, refusedOrders } = dependencies.paymentProvider;
  const { rows } = await pool.query(
    `SELECT order_id FROM payments LEFT JOIN refunds ON refunds.payment_id = payments.id
     WHERE order_id = ANY($1) AND order_id <> ALL($2) AND (refunds.id IS NULL OR bank_reference IS NOT NULL)`,
    [refundedOrders, refusedOrders].map((orders) => orders.map((order) => order.orderId)),
  );
  const invariant = 'unless the provider refused, its call has a refund, which has no bank transfer';
  return [...violations, ...rows.map((row) => ({ invariant, ...row }))];
}
