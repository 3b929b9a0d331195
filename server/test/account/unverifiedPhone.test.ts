import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { dependencies, pool } from '../support/context.js';
import {
  createMembershipFixture,
  createSkater,
  createStateAdmin,
  createUser,
} from '../support/factories/index.js';

const PHONE = '+919123456789';

async function createCallableParent() {
  dependencies.codeSender.isSmsEnabled = false;
  const owner = await createUser({ contact: 'lakshmi@example.org' });
  await createClient(owner).patch('/me').send({ unverifiedPhone: '91234 56789' }).expect(200);
  return owner;
}

it('is the number that the club sees', async () => {
  const { club, clubAdmin } = await createMembershipFixture();
  const skater = await createSkater(await createCallableParent(), { clubId: club.id });

  expect((await createClient(clubAdmin).get(`/skaters/${skater.id}`)).body.owner).toMatchObject({
    phone: PHONE,
    isPhoneVerified: false,
  });
  expect((await createClient(clubAdmin).get(`/clubs/${club.id}/members`)).text).toContain(PHONE);
});

it('finds the skaters in all records', async () => {
  const skater = await createSkater(await createCallableParent());

  const response = await createClient(await createStateAdmin())
    .get('/records/skaters')
    .query({ search: '091234 56789' });

  expect(response.body.items).toMatchObject([{ id: skater.id }]);
});

it('opens another account when it signs in', async () => {
  const owner = await createCallableParent();
  dependencies.codeSender.isSmsEnabled = true;
  await createClient().post('/auth/code').send({ contact: PHONE });

  const response = await createClient()
    .post('/auth/verify')
    .send({ contact: PHONE, code: dependencies.codeSender.getLastCode() });

  expect(response.body.user.id).not.toBe(owner.id);
});

it('is refused while SMS is on', async () => {
  const response = await createClient(await createUser())
    .patch('/me')
    .send({ unverifiedPhone: PHONE });

  expect(response.body.code).toBe('phone_verification_required');
});

it('is erased with the account', async () => {
  await createClient(await createCallableParent()).delete('/me');

  expect((await pool.query('SELECT unverified_phone FROM users')).rows).toEqual([{ unverified_phone: null }]);
});
