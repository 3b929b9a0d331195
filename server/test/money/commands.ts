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
  PAYEE,
  setNextPaymentResult,
  setNextRefundResult,
  submitEntry,
} from '../support/factories/index.js';
import { sendCallback } from '../support/paymentCallbacks.js';
import { TRANSFER_COMMANDS } from './transferCommands.js';

/** A target is one skater and one event. Each method has this many: two for each of two owners. */
export const TARGET_COUNT = 4;

const PAYMENT_RESULTS = {
  success: { status: 'success' },
  failed: { status: 'failed' },
  created: { status: 'created' },
  timeout: 'timeout',
};

function createCommandArbitrary(weight: number, name: string, variants: unknown[] = [null]) {
  return { weight, arbitrary: fc.record({ name: fc.constant(name), variant: fc.constantFrom(...variants) }) };
}

// The commands that end a target's activity are rare, so that most commands act on an active entry.
const SHARED_COMMANDS = [
  createCommandArbitrary(15, 'enter'),
  createCommandArbitrary(8, 'recordCash'),
  createCommandArbitrary(14, 'withdraw'),
  createCommandArbitrary(14, 'decide', ['approve', 'reject']),
  createCommandArbitrary(16, 'refund', ['success', 'failed', 'timeout', 'bank_transfer']),
  createCommandArbitrary(4, 'expire'),
  createCommandArbitrary(3, 'cancel'),
  createCommandArbitrary(6, 'move'),
  createCommandArbitrary(6, 'merge'),
  createCommandArbitrary(1, 'deleteSkater'),
  createCommandArbitrary(1, 'deleteAccount'),
];

/** `preparation` runs in order before a batch, so that its commands find a payment to act on. */
export const METHOD_ARBITRARIES = {
  gateway: {
    preparation: fc.constantFrom(
      [],
      ...Object.keys(PAYMENT_RESULTS).map((variant) => [{ name: 'enter' }, { name: 'pay', variant }]),
      [
        { name: 'enter' },
        { name: 'pay', variant: 'created' },
        { name: 'expire' },
        { name: 'sendCallbacks', variant: 'success' },
      ],
    ),
    command: fc.oneof(
      ...SHARED_COMMANDS,
      createCommandArbitrary(20, 'pay', Object.keys(PAYMENT_RESULTS)),
      createCommandArbitrary(24, 'sendCallbacks', ['success', 'success', 'failed']),
      createCommandArbitrary(16, 'reinstate'),
    ),
  },
  upi: {
    preparation: fc.constantFrom(
      [],
      [{ name: 'enter' }, { name: 'expire' }],
      [{ name: 'enter' }, { name: 'report', variant: 'alone' }],
      [{ name: 'enter' }, { name: 'report', variant: 'siblings' }],
      [
        { name: 'enter' },
        { name: 'report', variant: 'siblings' },
        { name: 'decideTransfer', variant: 'approve' },
      ],
    ),
    command: fc.oneof(
      ...SHARED_COMMANDS,
      createCommandArbitrary(20, 'report', ['alone', 'siblings', 'shared']),
      createCommandArbitrary(10, 'correct', ['new', 'shared']),
      createCommandArbitrary(20, 'decideTransfer', ['approve', 'approve', 'reject']),
      createCommandArbitrary(10, 'decideEventTransfers', ['approve', 'reject']),
      createCommandArbitrary(20, 'reverse'),
    ),
  },
};

export async function createTargets() {
  const club = await createClub();
  const staff = { clubAdmin: await createClubAdmin(club), stateAdmin: await createStateAdmin() };
  const events = [await createEvent({ feeInr: 75_000 }), await createEvent({ feeInr: 50_000 })];
  const upiEvent = await createEvent({ feeInr: 60_000, payee: PAYEE });
  const targets = { gateway: [], upi: [] };
  for (const owner of [await createUser(), await createUser()]) {
    const membership = { districtId: club.districtId, clubId: club.id };
    const [skater, sibling] = [await createSkater(owner, membership), await createSkater(owner, membership)];
    const createTarget = async (event, enteredSkater) => {
      const entry = await submitEntry(owner, event, enteredSkater);
      return { ...staff, owner, skater: enteredSkater, event, entryId: entry.id };
    };
    for (const event of events) targets.gateway.push(await createTarget(event, skater));
    const [first, second] = [await createTarget(upiEvent, skater), await createTarget(upiEvent, sibling)];
    targets.upi.push(Object.assign(first, { sibling: second }), Object.assign(second, { sibling: first }));
  }
  return targets;
}

/** Returns the IDs and orders that the target's commands need, so that a batch sends its requests together. */
export async function loadTargetRecords({ skater, event }) {
  const { rows } = await pool.query(
    `SELECT payments.order_id AS "orderId", payments.amount_paise AS "amountPaise", refunds.id AS "refundId",
       payments.method, payments.transfer_id AS "transferId"
     FROM entries JOIN payments ON payments.entry_id = entries.id
     LEFT JOIN refunds ON refunds.payment_id = payments.id
     WHERE entries.skater_id = $1 AND entries.event_id = $2`,
    [skater.id, event.id],
  );
  return {
    orders: rows.filter((row) => row.method === 'gateway'),
    refundIds: rows.flatMap((row) => row.refundId ?? []),
    transfers: rows.flatMap((row) => (row.transferId ? { id: row.transferId } : [])),
  };
}

/** Each command returns the responses of its requests. */
export const COMMANDS = {
  ...TRANSFER_COMMANDS,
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
  move: async ({ target }) => {
    const owner = await createUser();
    const response = await createClient(target.stateAdmin)
      .post(`/skaters/${target.skater.id}/move`)
      .send({ ownerUserId: owner.id });
    if (response.ok) target.owner = owner;
    return [response];
  },
  // The new record enters the target's event while it receives the entries of the old one.
  merge: async ({ target }) => {
    const owner = await createUser();
    const skater = await createSkater(owner, {
      districtId: target.skater.districtId,
      clubId: target.skater.clubId,
    });
    const responses = await Promise.all([
      createClient(target.stateAdmin)
        .post(`/skaters/${skater.id}/merge`)
        .send({ duplicateId: target.skater.id, ownerUserId: owner.id }),
      createClient(owner).post('/entries').send(buildEntryBody(target.event, skater)),
    ]);
    if (responses[0].ok) Object.assign(target, { owner, skater });
    return responses;
  },
  deleteSkater: async ({ target }) => [
    await createClient(target.owner).delete(`/skaters/${target.skater.id}`),
  ],
  deleteAccount: async ({ target }) => [await createClient(target.owner).delete('/me')],
};
