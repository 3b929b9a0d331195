import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { clock, pool } from '../support/context.js';
import {
  addSkaterPhoto,
  buildEntryBody,
  createConfirmedEntryFixture,
  createEntryFixture,
  createMembershipFixture,
  createStateAdmin,
  createSubmittedEntryFixture,
} from '../support/factories/index.js';

function deleteSkater(user, skater) {
  return createClient(user).delete(`/skaters/${skater.id}`);
}

it('hides the skater from the list and the detail', async () => {
  const { owner, skater } = await createMembershipFixture();

  await deleteSkater(owner, skater);

  expect((await createClient(owner).get('/skaters')).body.items).toEqual([]);
  expect((await createClient(owner).get(`/skaters/${skater.id}`)).status).toBe(404);
});

it.each([
  ['pending_payment', () => createSubmittedEntryFixture({ event: { feeInr: 50_000 } })],
  ['pending_club', createSubmittedEntryFixture],
  ['confirmed', createConfirmedEntryFixture],
])('withdraws a %s entry and keeps it in the history', async (_status, createFixture) => {
  const { owner, skater, entry } = await createFixture();

  await deleteSkater(owner, skater);

  expect((await createClient(owner).get(`/entries/${entry.id}`)).body).toMatchObject({
    status: 'withdrawn',
    skaterName: skater.fullName,
  });
});

it('keeps an entry whose deadline has passed', async () => {
  const { owner, skater, event, entry } = await createConfirmedEntryFixture();
  clock.setCurrentTime(event.regDeadline);

  await deleteSkater(owner, skater);

  expect((await createClient(owner).get(`/entries/${entry.id}`)).body.status).toBe('confirmed');
});

it('cancels the pending membership request', async () => {
  const { owner, skater } = await createMembershipFixture({ membershipStatus: 'pending' });

  await deleteSkater(owner, skater);

  expect((await pool.query('SELECT status FROM membership_requests')).rows).toEqual([
    { status: 'cancelled' },
  ]);
});

it('keeps the row without the club, the photo and the ID number', async () => {
  const { owner, skater } = await createMembershipFixture({ idNumber: 'AB123456' });
  await addSkaterPhoto(owner, skater);

  await deleteSkater(owner, skater);

  expect((await pool.query('SELECT club_id, encrypted_id_number FROM skaters')).rows).toEqual([
    { club_id: null, encrypted_id_number: null },
  ]);
  expect((await pool.query('SELECT FROM files')).rowCount).toBe(0);
});

it('leaves no active entry after a concurrent entry request', async () => {
  const { owner, skater, event } = await createEntryFixture();

  await Promise.all([
    createClient(owner).post('/entries').send(buildEntryBody(event, skater)),
    deleteSkater(owner, skater),
  ]);

  expect((await pool.query(`SELECT FROM entries WHERE status <> 'withdrawn'`)).rowCount).toBe(0);
});

it('refuses deletion by a state admin', async () => {
  const { skater } = await createMembershipFixture();

  expect((await deleteSkater(await createStateAdmin(), skater)).status).toBe(403);
});
