import { randomUUID } from 'node:crypto';

import { expireUnpaidEntries } from '../../../src/features/entries/expiry.js';
import { getEntry } from '../../../src/features/entries/queries.js';
import { recordCashPayment } from '../../../src/features/payments/organizerPayments.js';
import { decideTransfer, reverseTransfer } from '../../../src/features/transfers/decisions.js';
import { getTransfer } from '../../../src/features/transfers/queries.js';
import { reportTransfer } from '../../../src/features/transfers/reports.js';
import { clock, dependencies, pool } from '../context.js';
import { type EntryFixtureOptions, submitEntry } from './entries.js';
import { createEvent } from './events.js';
import { createOpenOrderFixture, settleOpenOrders } from './payments.js';
import { createMembershipFixture, createSkater, type SkaterOptions } from './skaters.js';
import { createDistrictOfficial, createStateAdmin, getSessionUser } from './users.js';

export const PAYEE = { name: 'State Skating Association', upiId: 'association@examplebank' };

type Session = { token: string };

let referenceCount = 0;

export function buildReference() {
  return String(500_000_000_000 + ++referenceCount);
}

/** The entry is `pending_payment` in a district event that collects ₹750 by UPI. `organizer` is its official. */
export async function createUpiEntryFixture(options: EntryFixtureOptions = {}) {
  const fixture = await createMembershipFixture(options.skater);
  const event = await createEvent({
    districtId: fixture.district.id,
    feeInr: 75_000,
    payee: PAYEE,
    ...options.event,
  });
  const organizer = await createDistrictOfficial(fixture.district);
  return { ...fixture, event, organizer, entry: await submitEntry(fixture.owner, event, fixture.skater) };
}

/** Enters another skater of the fixture's owner and club in its event. */
export async function submitSiblingEntry(
  fixture: {
    owner: Session & { id: string };
    club: { id: string; districtId: string };
    event: { id: string };
  },
  options: SkaterOptions = {},
) {
  const { owner, club, event } = fixture;
  const sibling = await createSkater(owner, { districtId: club.districtId, clubId: club.id, ...options });
  return submitEntry(owner, event, sibling);
}

export async function submitTransfer(
  payer: Session,
  entries: { id: string }[],
  reference = buildReference(),
) {
  const entryIds = entries.map((entry) => entry.id);
  return reportTransfer(dependencies, await getSessionUser(payer), { id: randomUUID(), entryIds, reference });
}

export async function approveTransfer(organizer: Session, transfer: { id: string }) {
  return decideTransfer(dependencies, await getSessionUser(organizer), transfer.id, { decision: 'approve' });
}

export async function rejectTransfer(
  organizer: Session,
  transfer: { id: string },
  reason = 'Not in the statement',
) {
  return decideTransfer(dependencies, await getSessionUser(organizer), transfer.id, {
    decision: 'reject',
    reason,
  });
}

export async function undoTransfer(
  organizer: Session,
  transfer: { id: string },
  reason = 'Marked by mistake',
) {
  return reverseTransfer(dependencies, await getSessionUser(organizer), transfer.id, reason);
}

export async function payInCash(organizer: Session, entry: { id: string }) {
  return recordCashPayment(dependencies, await getSessionUser(organizer), entry.id, { id: randomUUID() });
}

/** The entry is `pending_payment`, and `transfer` is `reported`. */
export async function createTransferFixture(options: EntryFixtureOptions & { reference?: string } = {}) {
  const fixture = await createUpiEntryFixture(options);
  return { ...fixture, transfer: await submitTransfer(fixture.owner, [fixture.entry], options.reference) };
}

/** The entry is `pending_club`, and `transfer` is `received`. */
export async function createReceivedTransferFixture(options?: EntryFixtureOptions & { reference?: string }) {
  const fixture = await createTransferFixture(options);
  const transfer = await approveTransfer(fixture.organizer, fixture.transfer);
  return { ...fixture, transfer, entry: await getEntry(pool, fixture.entry.id) };
}

/** Moves the clock past the payment window of every unpaid entry, and expires them. */
export async function expirePaymentWindows() {
  clock.advanceMinutes(30);
  await expireUnpaidEntries(dependencies);
}

/** The entry expired, and its gateway payment then succeeded and has a pending refund. */
export async function createLatePaymentFixture(options?: EntryFixtureOptions) {
  const fixture = await createOpenOrderFixture(options);
  await expirePaymentWindows();
  await settleOpenOrders('success');
  return { ...fixture, organizer: await createStateAdmin() };
}

export function getStoredTransfer(transfer: { id: string }) {
  return getTransfer(pool, transfer.id);
}

/**
 * Copies an unpaid entry and its skater `transferCount` times, each with a reported transfer, and returns the
 * references. The rows are inserted in one statement, because the services would take minutes.
 */
export async function copyEntryAsTransfers(entry: { id: string }, transferCount: number) {
  const { rows } = await pool.query(
    `WITH copies AS MATERIALIZED (
       SELECT entries.*, i, gen_random_uuid() AS copy_id FROM entries, generate_series(1, $2) AS i WHERE id = $1
     ), inserted_skaters AS (
       INSERT INTO skaters (
         id, owner_user_id, full_name, dob, gender, disciplines, district_id, club_id, membership_status, created_at
       )
       SELECT copy_id, owner_user_id, full_name || ' ' || i, dob, gender, disciplines, district_id, skaters.club_id,
         membership_status, skaters.created_at
       FROM copies JOIN skaters ON skaters.id = copies.skater_id
     ), inserted_entries AS (
       INSERT INTO entries (
         id, event_id, skater_id, club_id, category_codes, status, fee_paise, created_by, created_at, updated_at
       )
       SELECT copy_id, event_id, copy_id, club_id, category_codes, status, fee_paise, created_by, created_at, updated_at
       FROM copies
     ), inserted_transfers AS (
       INSERT INTO transfers (id, event_id, payer_user_id, reference, amount_paise, status, created_at)
       SELECT copy_id, event_id, created_by, (700000000000 + i)::text, fee_paise, 'reported', created_at FROM copies
     )
     INSERT INTO payments (
       entry_id, attempt_number, order_id, amount_paise, method, transfer_id, provider_txn_id, status, created_at
     )
     SELECT copy_id, 1, 'order_' || copy_id, fee_paise, 'upi', copy_id, (700000000000 + i)::text, 'created', created_at
     FROM copies RETURNING provider_txn_id AS reference`,
    [entry.id, transferCount],
  );
  return rows.map((row) => row.reference);
}
