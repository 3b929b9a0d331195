import { describe, expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { clock } from '../support/context.js';
import {
  buildEventBody,
  createDistrict,
  createDistrictOfficial,
  createEvent,
  createStateAdmin,
  disablePayments,
  PAYEE,
} from '../support/factories/index.js';
import { listNotificationTypes } from '../support/storedNotifications.js';

const OTHER_PAYEE = { name: 'Mysuru Association', upiId: 'mysuru@examplebank' };

async function createFixture(options = {}) {
  const district = await createDistrict();
  const event = await createEvent({ districtId: district.id, feeInr: 75_000, payee: PAYEE, ...options });
  const client = createClient(await createDistrictOfficial(district));
  return { district, event, client, stateAdmin: await createStateAdmin() };
}

it('publishes an event with a fee and a payee without a gateway', async () => {
  disablePayments();
  const { client, event } = await createFixture({ status: 'draft' });

  const response = await client.post(`/events/${event.id}/publish`);

  expect(response.body).toMatchObject({ status: 'published', payee: PAYEE });
});

it('stores a pasted UPI ID trimmed and in lower case', async () => {
  const body = buildEventBody({ payee: { name: 'Association', upiId: ' \u200eKRSA.2027@OkBank ' } });

  const response = await createClient(await createStateAdmin())
    .post('/events')
    .send(body);

  expect(response.body.payee.upiId).toBe('krsa.2027@okbank');
});

it.each(['9845012345', 'treasurer@gmail.com', 'two words@okbank', 'a@b&am=1'])(
  'refuses the UPI ID %s',
  async (upiId) => {
    const body = buildEventBody({ payee: { name: 'Association', upiId } });

    const response = await createClient(await createStateAdmin())
      .post('/events')
      .send(body);

    expect(response.body.fieldErrors).toEqual({ 'payee.upiId': 'Enter a UPI ID such as name@bank' });
  },
);

describe('changing the payee', () => {
  it('is audited and reported to the state admins after publishing', async () => {
    const { client, event, stateAdmin } = await createFixture();

    await client.patch(`/events/${event.id}`).send({ payee: OTHER_PAYEE });

    const inbox = await createClient(stateAdmin).get('/notifications');
    const auditLog = await createClient(stateAdmin).get('/audit-records');
    expect(inbox.body.items).toMatchObject([
      { body: `Fees for ${event.title} now go to the UPI ID mysuru@examplebank.` },
    ]);
    expect(auditLog.body.items).toContainEqual(
      expect.objectContaining({ action: 'event_payee_changed', contextName: 'mysuru@examplebank' }),
    );
  });

  it('to the gateway is reported too', async () => {
    const { client, event, stateAdmin } = await createFixture();

    await client.patch(`/events/${event.id}`).send({ payee: null });

    expect(await listNotificationTypes(stateAdmin)).toEqual(['event_payee_removed']);
  });

  it('to a gateway that does not exist is refused', async () => {
    disablePayments();
    const { client, event } = await createFixture();

    expect((await client.patch(`/events/${event.id}`).send({ payee: null })).body.code).toBe(
      'event_fee_unavailable',
    );
  });

  it('of a draft is not reported', async () => {
    const { client, event, stateAdmin } = await createFixture({ status: 'draft' });

    await client.patch(`/events/${event.id}`).send({ payee: OTHER_PAYEE });

    expect(await listNotificationTypes(stateAdmin)).toEqual([]);
  });

  it.each([{ title: 'District Open' }, { payee: PAYEE }])(
    'does not happen with the edit %j',
    async (changes) => {
      const { client, event, stateAdmin } = await createFixture();

      const response = await client.patch(`/events/${event.id}`).send(changes);

      expect(response.body.payee).toEqual(PAYEE);
      expect(await listNotificationTypes(stateAdmin)).toEqual([]);
    },
  );
});

describe('last payee', () => {
  it('is that of the district’s newest event that has one', async () => {
    const { client, district } = await createFixture();
    clock.advanceMinutes(1);
    await createEvent({ districtId: district.id, payee: OTHER_PAYEE });
    clock.advanceMinutes(1);
    await createEvent({ districtId: district.id });
    await createEvent({ payee: PAYEE });

    expect((await client.get(`/last-payee?districtId=${district.id}`)).body).toEqual({ payee: OTHER_PAYEE });
  });

  it('of state events is not a district’s', async () => {
    const { stateAdmin } = await createFixture();

    expect((await createClient(stateAdmin).get('/last-payee')).body).toEqual({ payee: null });
  });
});
