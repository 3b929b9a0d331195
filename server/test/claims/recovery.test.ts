import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { pool } from '../support/context.js';
import {
  createClaimFixture,
  createSkater,
  createStateAdmin,
  createUnclaimedSkater,
  createUser,
} from '../support/factories/index.js';
import { fetchSkater } from '../support/requests.js';
import { listNotificationTypes } from '../support/storedNotifications.js';

const FULL_NAME = 'Ananya Rao';

async function mergeSkaters(skater, duplicate, ownerUserId) {
  return createClient(await createStateAdmin())
    .post(`/skaters/${skater.id}/merge`)
    .send({ duplicateId: duplicate.id, ownerUserId });
}

it('moves an unclaimed skater to an account, which ends the offer', async () => {
  const { parent, skater } = await createClaimFixture();
  const owner = await createUser();

  await createClient(await createStateAdmin())
    .post(`/skaters/${skater.id}/move`)
    .send({ ownerUserId: owner.id })
    .expect(204);

  expect((await fetchSkater(owner, skater)).ownerUserId).toBe(owner.id);
  expect((await createClient(parent).get('/me/claims')).body.items).toEqual([]);
  expect(await listNotificationTypes(parent)).toEqual([]);
});

it('merges an unclaimed record into the one that its parent added, which cannot lose its owner', async () => {
  const { parent, skater: duplicate } = await createClaimFixture({
    fullName: FULL_NAME,
    oldRegistrationNo: 'KA/412',
  });
  const skater = await createSkater(parent, { fullName: FULL_NAME });
  const { body } = await createClient(await createStateAdmin()).get(`/skaters/${skater.id}/merge-candidates`);
  expect(body.items).toMatchObject([{ id: skater.id }, { id: duplicate.id, ownerUserId: null }]);
  expect((await mergeSkaters(skater, duplicate, null)).status).toBe(409);

  await mergeSkaters(skater, duplicate, parent.id);

  expect(await fetchSkater(parent, skater)).toMatchObject({
    oldRegistrationNo: 'KA/412',
    registrationNo: expect.any(String),
  });
});

it('merges two unclaimed records into one that can still be claimed', async () => {
  const { parent, skater, club } = await createClaimFixture({ fullName: FULL_NAME });
  const duplicate = await createUnclaimedSkater(club, { fullName: FULL_NAME, contact: parent.contact });

  await mergeSkaters(skater, duplicate, null);

  expect((await createClient(parent).get('/me/claims')).body.items).toMatchObject([{ id: skater.id }]);
});

it('keeps the offers of a contact that a recovery gives to another account', async () => {
  const { parent, skater } = await createClaimFixture();
  const user = await createUser();

  await createClient(await createStateAdmin())
    .put(`/users/${user.id}/contact`)
    .send({ contact: parent.contact, reason: 'Lost the phone' })
    .expect(200);

  const recoveredUser = await createUser({ contact: parent.contact });
  expect((await createClient(recoveredUser).get('/me/claims')).body.items).toMatchObject([{ id: skater.id }]);
});

it('offers nothing for an unverified phone number', async () => {
  const { parent } = await createClaimFixture();
  const user = await createUser({ contact: 'lakshmi@example.org' });
  await pool.query('UPDATE users SET unverified_phone = $1 WHERE id = $2', [parent.contact, user.id]);

  expect((await createClient(user).get('/me/claims')).body.items).toEqual([]);
});
