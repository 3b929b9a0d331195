import { describe, expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { clock, dependencies, pool, runJobs } from '../support/context.js';
import {
  approveTransfer,
  createDistrict,
  createDistrictOfficial,
  createRefundFixture,
  createStateAdmin,
  createTransferFixture,
  createUpiRefundFixture,
  payInCash,
  recordRefund,
} from '../support/factories/index.js';

const BANK_TRANSFER = { bankReference: 'UTR: 6123 4567 8901' };
const UPI_ID = 'meera@examplebank';

function postRefund(user, refund, body) {
  return createClient(user).post(`/refunds/${refund.id}/process`).send(body);
}

async function getEntryRefund({ owner, entry }) {
  const { body } = await createClient(owner).get(`/entries/${entry.id}`);
  return body.payments.find((payment) => payment.refund).refund;
}

async function listEventRefunds({ organizer, event }, query = {}) {
  return (await createClient(organizer).get(`/events/${event.id}/refunds`).query(query)).body.items;
}

describe('a UPI payment', () => {
  it.each([
    [BANK_TRANSFER, { method: 'bank_transfer', reference: BANK_TRANSFER.bankReference }],
    [{ isCash: true }, { method: 'cash', reference: null }],
  ])('is refunded by the event’s official with %o, which the family sees', async (body, expectedDetails) => {
    const fixture = await createUpiRefundFixture();

    await postRefund(fixture.organizer, fixture.refund, body).expect(200);

    expect(await getEntryRefund(fixture)).toMatchObject({
      status: 'refunded',
      reason: 'withdrawn',
      ...expectedDetails,
    });
  });

  it('is never sent to the provider', async () => {
    const { refund } = await createUpiRefundFixture();

    const response = await postRefund(await createStateAdmin(), refund, {});

    expect(response.body.code).toBe('refund_needs_record');
    expect(dependencies.paymentProvider.refundedOrders).toEqual([]);
  });

  it('is not refunded by another district’s official', async () => {
    const { refund } = await createUpiRefundFixture();
    const official = await createDistrictOfficial(await createDistrict());

    expect((await postRefund(official, refund, { isCash: true })).status).toBe(403);
  });

  it('is refunded once when two organizers record it at once', async () => {
    const { organizer, refund } = await createUpiRefundFixture();
    const stateAdmin = await createStateAdmin();

    const responses = await Promise.all([
      postRefund(organizer, refund, { isCash: true }),
      postRefund(stateAdmin, refund, BANK_TRANSFER),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });

  it('is refunded after the payer deleted their account', async () => {
    const { owner, organizer, refund } = await createUpiRefundFixture();
    await createClient(owner).delete('/me').expect(204);

    expect((await postRefund(organizer, refund, BANK_TRANSFER)).body.status).toBe('refunded');
  });

  it('is not refunded with both a reference and cash', async () => {
    const { organizer, refund } = await createUpiRefundFixture();

    expect((await postRefund(organizer, refund, { ...BANK_TRANSFER, isCash: true })).status).toBe(400);
  });

  it('is not refunded with the reference of a transfer', async () => {
    const { organizer, refund, transfer } = await createUpiRefundFixture();

    const response = await postRefund(organizer, refund, { bankReference: transfer.reference });

    expect(response.body.code).toBe('refund_reference_of_payment');
  });

  it('counts in the official’s badge while its refund is due', async () => {
    const { organizer, event } = await createUpiRefundFixture();
    const client = createClient(organizer);

    expect((await client.get('/me/waiting-count')).body.waitingCount).toBe(1);
    expect((await client.get('/overview')).body.queues.eventRefundQueues).toMatchObject([
      { eventId: event.id, refundCount: 1, totalPaise: 75_000 },
    ]);
  });
});

describe('a gateway payment', () => {
  it('is not refunded in cash', async () => {
    const { refund } = await createRefundFixture();

    const response = await postRefund(await createStateAdmin(), refund, { isCash: true });

    expect(response.body.code).toBe('refund_cash_unavailable');
  });

  it('is listed to the event’s official without a method', async () => {
    const district = await createDistrict();
    const { event } = await createRefundFixture({ event: { districtId: district.id } });
    const organizer = await createDistrictOfficial(district);

    expect(await listEventRefunds({ organizer, event })).toMatchObject([{ allowedMethods: [] }]);
  });
});

describe('the reason for a transfer that is received', () => {
  it.each([
    ['withdrawn', ({ owner, entry }) => createClient(owner).post(`/entries/${entry.id}/withdraw`)],
    ['duplicate_payment', ({ organizer, entry }) => payInCash(organizer, entry)],
    [
      'expired',
      () => {
        clock.setCurrentTime('2027-02-16T00:00:00Z');
        return runJobs();
      },
    ],
  ])('is %s', async (reason, changeEntry) => {
    const fixture = await createTransferFixture();
    await changeEntry(fixture);

    await approveTransfer(fixture.organizer, fixture.transfer);

    expect((await getEntryRefund(fixture)).reason).toBe(reason);
  });
});

describe('the payer’s UPI ID', () => {
  async function createFixture() {
    const fixture = await createUpiRefundFixture();
    await createClient(fixture.owner)
      .put(`/refunds/${fixture.refund.id}/upi-id`)
      .send({ upiId: UPI_ID })
      .expect(200);
    return fixture;
  }

  async function listStoredUpiIds() {
    return (await pool.query('SELECT payer_upi_id FROM refunds WHERE payer_upi_id IS NOT NULL')).rows;
  }

  it('is shown to the organizer', async () => {
    expect(await listEventRefunds(await createFixture())).toMatchObject([{ payerUpiId: UPI_ID }]);
  });

  it('is not shown to the club', async () => {
    const { clubAdmin, entry } = await createFixture();

    expect((await createClient(clubAdmin).get(`/entries/${entry.id}`).expect(200)).text).not.toContain(
      UPI_ID,
    );
  });

  it('is deleted when the refund is recorded', async () => {
    const { organizer, refund } = await createFixture();

    await recordRefund(organizer, refund, BANK_TRANSFER);

    expect(await listStoredUpiIds()).toEqual([]);
  });

  it('is deleted with the account', async () => {
    await createClient((await createFixture()).owner)
      .delete('/me')
      .expect(204);

    expect(await listStoredUpiIds()).toEqual([]);
  });

  it('is refused once the refund is recorded', async () => {
    const { owner, organizer, refund } = await createUpiRefundFixture();
    await recordRefund(organizer, refund, { isCash: true });

    const response = await createClient(owner).put(`/refunds/${refund.id}/upi-id`).send({ upiId: UPI_ID });

    expect(response.body.code).toBe('refund_finished');
  });

  it('is refused for a refund through the provider', async () => {
    const { owner, refund } = await createRefundFixture();

    const response = await createClient(owner).put(`/refunds/${refund.id}/upi-id`).send({ upiId: UPI_ID });

    expect(response.body.code).toBe('refund_upi_id_not_needed');
  });
});

describe('finished refunds', () => {
  async function createFinishedRefundFixture(request = BANK_TRANSFER) {
    const fixture = await createUpiRefundFixture();
    await recordRefund(fixture.organizer, fixture.refund, request);
    return fixture;
  }

  it.each(['612345678901', '6123 4567', 'utr 612345678901'])('are found by the search %s', async (search) => {
    const { refund } = await createFinishedRefundFixture();
    await createFinishedRefundFixture({ bankReference: 'NEFT0001' });

    const response = await createClient(await createStateAdmin())
      .get('/refunds')
      .query({ status: 'refunded', search });

    expect(response.body.items).toMatchObject([{ id: refund.id, isReferenceRepeated: false }]);
  });

  it('are paged latest first', async () => {
    const { refund: firstRefund } = await createFinishedRefundFixture();
    clock.advanceMinutes(1);
    await createFinishedRefundFixture();
    const client = createClient(await createStateAdmin());

    const { nextCursor: cursor } = (await client.get('/refunds').query({ status: 'refunded', limit: 1 }))
      .body;

    expect((await client.get('/refunds').query({ status: 'refunded', cursor })).body.items).toMatchObject([
      { id: firstRefund.id },
    ]);
  });

  it('are counted for a reference that is about to be used again', async () => {
    await createFinishedRefundFixture();
    const { organizer, refund } = await createUpiRefundFixture();

    const response = await createClient(organizer)
      .get(`/refunds/${refund.id}/reference-usage`)
      .query({ bankReference: '612345678901' });

    expect(response.body).toEqual({ refundCount: 1 });
  });

  it('are marked when they share a reference', async () => {
    const fixture = await createFinishedRefundFixture();
    await createFinishedRefundFixture({ bankReference: '612345678901' });

    expect(await listEventRefunds(fixture, { status: 'refunded' })).toMatchObject([
      { isReferenceRepeated: true },
    ]);
  });
});
