/** An entry belongs to the owner of its skater, whoever created it. */
import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { pool, runJobs } from '../support/context.js';
import {
  createRefundFixture,
  createStateAdmin,
  createSubmittedEntryFixture,
  createUnpaidEntryFixture,
  createUser,
} from '../support/factories/index.js';

async function assignOtherCreator(entry) {
  const creator = await createUser();
  await pool.query('UPDATE entries SET created_by = $1 WHERE id = $2', [creator.id, entry.id]);
  return creator;
}

it('lists the entry for the skater’s owner', async () => {
  const { owner, entry } = await createSubmittedEntryFixture();
  const creator = await assignOtherCreator(entry);

  const response = await createClient(owner).get('/entries');

  expect(response.body.items).toMatchObject([{ id: entry.id, ownerUserId: owner.id, createdBy: creator.id }]);
});

it.each(['', '/checkout'])('refuses GET /entries/{entryId}%s to the creator', async (pathSuffix) => {
  const { entry } = await createUnpaidEntryFixture();
  const creator = await assignOtherCreator(entry);

  expect((await createClient(creator).get(`/entries/${entry.id}${pathSuffix}`)).status).toBe(403);
});

it('lets the skater’s owner withdraw', async () => {
  const { owner, entry } = await createSubmittedEntryFixture();
  await assignOtherCreator(entry);

  expect((await createClient(owner).post(`/entries/${entry.id}/withdraw`)).body.status).toBe('withdrawn');
});

it('names the skater’s owner on a refund', async () => {
  const { owner, entry } = await createRefundFixture();
  await assignOtherCreator(entry);
  await createClient(owner).patch('/me').send({ name: 'Lakshmi Rao' });

  const response = await createClient(await createStateAdmin()).get('/refunds');

  expect(response.body.items).toMatchObject([{ ownerName: 'Lakshmi Rao' }]);
});

it('notifies the skater’s owner of a changed event', async () => {
  const { owner, event, entry } = await createSubmittedEntryFixture();
  await assignOtherCreator(entry);

  await createClient(await createStateAdmin())
    .patch(`/events/${event.id}`)
    .send({ venue: 'City Rink' });
  await runJobs();

  const response = await createClient(owner).get('/notifications');
  expect(response.body.items).toContainEqual(expect.objectContaining({ type: 'event_changed' }));
});
