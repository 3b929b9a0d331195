import { withdrawEntry } from '../../../src/features/entries/service.js';
import { reconcileProcessingRefunds } from '../../../src/features/refunds/providerRefunds.js';
import { getRefund } from '../../../src/features/refunds/queries.js';
import type { RefundRequest } from '../../../src/features/refunds/schemas.js';
import { processRefund } from '../../../src/features/refunds/service.js';
import { clock, dependencies, pool } from '../context.js';
import type { EntryFixtureOptions } from './entries.js';
import { createRefundFixture, setNextRefundResult } from './payments.js';
import { createReceivedTransferFixture } from './transfers.js';
import { createStateAdmin, getSessionUser } from './users.js';

type Session = { token: string };

/** Withdraws a paid entry and returns its refund. */
export async function withdrawPaidEntry(owner: Session, entry: { id: string }) {
  const { payments } = await withdrawEntry(dependencies, await getSessionUser(owner), entry.id);
  return getRefund(pool, payments[0].refund.id);
}

/** The entry was paid by UPI and then withdrawn, so `refund` is `pending`. */
export async function createUpiRefundFixture(options?: EntryFixtureOptions & { reference?: string }) {
  const fixture = await createReceivedTransferFixture(options);
  return { ...fixture, refund: await withdrawPaidEntry(fixture.owner, fixture.entry) };
}

export async function recordRefund(user: Session, refund: { id: string }, request: RefundRequest) {
  return processRefund(dependencies, await getSessionUser(user), refund.id, request);
}

/** The provider answered three calls for `refund` with the HTTP status 400. */
export async function createStalledRefundFixture(options?: EntryFixtureOptions) {
  const fixture = await createRefundFixture(options);
  const stateAdmin = await createStateAdmin();
  setNextRefundResult('error');
  await recordRefund(stateAdmin, fixture.refund, {});
  for (let retryIndex = 0; retryIndex < 2; retryIndex++) {
    clock.advanceSeconds(15);
    setNextRefundResult('error');
    await reconcileProcessingRefunds(dependencies);
  }
  return { ...fixture, stateAdmin };
}
