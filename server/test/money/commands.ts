/** The requests that the money property test generates, and the records that they act on. */
import fc from 'fast-check';

import { createClient } from '../support/api.js';
import { clock, pool, runJobs } from '../support/context.js';
import {
  buildEntryBody,
  createClub,
  createClubAdmin,
  createEvent,
  createSkater,
  createStateAdmin,
  createUser,
  setNextPaymentResult,
  setNextRefundResult,
  submitEntry,
} from '../support/factories/index.js';
import { sendCallback } from '../support/paymentCallbacks.js';

/** A target is one skater and one event: two owners with one skater each, and two events. */
export const TARGET_COUNT = 4;

const PAYMENT_RESULTS = {
  success: { status: 'success' },
  failed: { status: 'failed' },
  created: { status: 'created' },
  timeout: 'timeout',
};

export const paymentResultArbitrary = fc.constantFrom(...Object.keys(PAYMENT_RESULTS));

function createCommandArbitrary(weight: number, name: string, variants: unknown[] = [null]) {
  return { weight, arbitrary: fc.record({ name: fc.constant(name), variant: fc.constantFrom(...variants) }) };
}

// The commands that end a target's activity are rare, so that most commands act on an active entry.
export const commandArbitrary = fc.oneof(
  createCommandArbitrary(15, 'enter'),
  createCommandArbitrary(20, 'pay', Object.keys(PAYMENT_RESULTS)),
  createCommandArbitrary(24, 'sendCallbacks', ['success', 'success', 'failed']),
  createCommandArbitrary(14, 'withdraw'),
  createCommandArbitrary(14, 'decide', ['approve', 'reject']),
  createCommandArbitrary(16, 'refund', ['success', 'failed', 'timeout', 'bank_transfer']),
  createCommandArbitrary(4, 'expire'),
  createCommandArbitrary(3, 'cancel'),
  createCommandArbitrary(1, 'deleteSkater'),
  createCommandArbitrary(1, 'deleteAccount'),
);

export async function createTargets() {
  const club = await createClub();
  const staff = { clubAdmin: await createClubAdmin(club), stateAdmin: await createStateAdmin() };
  const events = [await createEvent({ feeInr: 75_000 }), await createEvent({ feeInr: 50_000 })];
  const targets = [];
  for (const owner of [await createUser(), await createUser()]) {
    const skater = await createSkater(owner, { districtId: club.districtId, clubId: club.id });
    for (const event of events) {
      const entry = await submitEntry(owner, event, skater);
      targets.push({ ...staff, owner, skater, event, entryId: entry.id });
    }
  }
  return targets;
}

/** Returns the IDs and orders that the target's commands need, so that a batch sends its requests together. */
export async function loadTargetRecords({ skater, event }) {
  const { rows } = await pool.query(
    `SELECT payments.order_id AS "orderId", payments.amount_paise AS "amountPaise", refunds.id AS "refundId"
     FROM entries JOIN payments ON payments.entry_id = entries.id
     LEFT JOIN refunds ON refunds.payment_id = payments.id
     WHERE entries.skater_id = $1 AND entries.event_id = $2`,
    [skater.id, event.id],
  );
  return { orders: rows, refundIds: rows.flatMap((row) => row.refundId ?? []) };
}

/** Each command returns the responses of its requests. */
export const COMMANDS = {
  enter: async ({ target }) => {
    const response = await createClient(target.owner)
      .post('/entries')
      .send(buildEntryBody(target.event, target.skater));
    if (response.ok) target.entryId = response.body.id;
    return [response];
  },
  pay: async ({ target, variant }) => {
    setNextPaymentResult(PAYMENT_RESULTS[variant]);
    return [await createClient(target.owner).post('/payments').send({ entryId: target.entryId })];
  },
  sendCallbacks: ({ orders, variant }) => Promise.all(orders.map((order) => sendCallback(order, variant))),
  withdraw: async ({ target }) => [
    await createClient(target.owner).post(`/entries/${target.entryId}/withdraw`),
  ],
  decide: async ({ target, variant }) => [
    await createClient(target.clubAdmin)
      .post(`/entries/${target.entryId}/decision`)
      .send({ decision: variant, reason: 'Not ready to race' }),
  ],
  refund: ({ target, refundIds, variant }) => {
    const body = variant === 'bank_transfer' ? { bankReference: 'UTR123456789012' } : {};
    if (variant !== 'bank_transfer') setNextRefundResult(variant);
    return Promise.all(
      refundIds.map((refundId) =>
        createClient(target.stateAdmin).post(`/refunds/${refundId}/process`).send(body),
      ),
    );
  },
  expire: async () => {
    clock.advanceMinutes(30);
    await runJobs();
    return [];
  },
  cancel: async ({ target }) => [
    await createClient(target.stateAdmin)
      .post(`/events/${target.event.id}/cancel`)
      .send({ reason: 'Heavy rain' }),
  ],
  deleteSkater: async ({ target }) => [
    await createClient(target.owner).delete(`/skaters/${target.skater.id}`),
  ],
  deleteAccount: async ({ target }) => [await createClient(target.owner).delete('/me')],
};
