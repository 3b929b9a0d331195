import { expect, it } from 'vitest';

import { listenForSignals, publishSignals } from '../../src/features/notifications/signalQueries.js';
import { createClient } from '../support/api.js';
import { pool, runJobs } from '../support/context.js';
import {
  clearSkaterOwner,
  createCheckInFixture,
  createCircular,
  createClaimFixture,
  createEvent,
  createRefundFixture,
  createSkater,
  createStateAdmin,
  createUser,
} from '../support/factories/index.js';
import { listNotificationTypes } from '../support/storedNotifications.js';

const CONTACT = '+919845012345';

async function createUnclaimedEntryFixture() {
  const fixture = await createCheckInFixture();
  await clearSkaterOwner(fixture.skater, CONTACT);
  return fixture;
}

it('is in every list and export that staff read', async () => {
  const { club, event, entry, skater } = await createUnclaimedEntryFixture();
  const client = createClient(await createStateAdmin());

  for (const path of [
    `/skaters/${skater.id}`,
    `/clubs/${club.id}/members?search=lakshmi`,
    `/clubs/${club.id}/members.csv`,
    '/register.csv',
    '/records/skaters?search=98450+12345',
    '/records/entries?search=ananya',
    `/entries/${entry.id}`,
    `/events/${event.id}/entries`,
    `/events/${event.id}/entries.csv`,
    `/events/${event.id}/check-in-list`,
  ]) {
    expect((await client.get(path)).text, path).toContain('Ananya Rao');
  }
  expect((await client.get('/register.csv')).text).toMatch(/Lakshmi Rao.*98450 ?12345/);
});

it('is found by its old registration number', async () => {
  const { club, clubAdmin, skater } = await createClaimFixture({ oldRegistrationNo: 'KRSA/2019/0412' });

  const { body } = await createClient(clubAdmin)
    .get(`/clubs/${club.id}/members`)
    .query({ search: 'krsa/2019/0412' });

  expect(body.items).toMatchObject([{ id: skater.id }]);
});

it('is listed apart from the claimed members', async () => {
  const { club, clubAdmin, skater } = await createClaimFixture();
  await createSkater(await createUser(), { clubId: club.id });

  const { body } = await createClient(clubAdmin).get(`/clubs/${club.id}/members?scope=unclaimed`);

  expect(body.items).toMatchObject([{ id: skater.id, isClaimed: false }]);
});

it('is checked in, with a live update for its staff only', async () => {
  const { official, checkInPath } = await createUnclaimedEntryFixture();
  await publishSignals(pool);
  const listener = await pool.connect();
  const userIds = [];
  await listenForSignals(listener, ({ userId }) => userIds.push(userId));

  const response = await createClient(official).post(checkInPath);
  await publishSignals(listener);
  await listener.query('SELECT');
  listener.release(true);

  expect(response.ok).toBe(true);
  expect(userIds).toContain(official.id);
  expect(userIds).not.toContain(null);
});

it('keeps its payment and refund in the organizer’s lists', async () => {
  const { event, skater } = await createRefundFixture();
  await clearSkaterOwner(skater, CONTACT);
  const client = createClient(await createStateAdmin());

  expect((await client.get('/refunds')).body.items).toMatchObject([
    { ownerName: 'Lakshmi Rao', ownerContact: CONTACT },
  ]);
  expect((await client.get(`/events/${event.id}/payments`)).body.items).toHaveLength(1);
});

it('lets its event be cancelled, and tells the contact nothing', async () => {
  const { event, official } = await createUnclaimedEntryFixture();
  const contactHolder = await createUser({ contact: CONTACT });

  await createClient(official)
    .post(`/events/${event.id}/cancel`)
    .send({ reason: 'The rink is flooded' })
    .expect(200);
  await runJobs();

  expect(await listNotificationTypes(contactHolder)).toEqual([]);
});

it('does not keep a district circular from the other families', async () => {
  const { district, parent } = await createClaimFixture();
  const owner = await createUser();
  await createSkater(owner, { districtId: district.id });

  await createCircular({ districtId: district.id });
  await runJobs();

  expect(await listNotificationTypes(owner)).toHaveLength(1);
  expect(await listNotificationTypes(parent)).toEqual([]);
});

it('counts as not entered, but gets no reminder', async () => {
  const { club, clubAdmin, parent } = await createClaimFixture();
  await createSkater(await createUser(), { clubId: club.id });
  const event = await createEvent();
  const client = createClient(clubAdmin);

  const { body } = await client.post(`/clubs/${club.id}/open-events/${event.id}/remind`);

  expect(body).toEqual({ remindedCount: 1 });
  expect((await client.get(`/clubs/${club.id}/open-events`)).body.items).toMatchObject([
    { unenteredCount: 2, remindableCount: 1 },
  ]);
  expect(await listNotificationTypes(parent)).toEqual([]);
});

it('cannot be removed from its club, which would leave it to nobody', async () => {
  const { clubAdmin, skater } = await createClaimFixture();

  const { body } = await createClient(clubAdmin)
    .post(`/skaters/${skater.id}/membership/removal`)
    .send({ reason: 'Left the club' });

  expect(body.code).toBe('member_unclaimed');
});
