import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { clock } from '../support/context.js';
import {
  buildEntryBody,
  createDistrict,
  createDistrictOfficial,
  createEntryFixture,
  createEvent,
  createMembershipFixture,
  createUser,
} from '../support/factories/index.js';
import { listNotificationTypes } from '../support/storedNotifications.js';

/** Returns the status of each attempt to enter. */
async function enterAndWithdraw({ owner, skater }, event, attemptCount: number) {
  const statuses = [];
  for (let index = 0; index < attemptCount; index++) {
    const { status, body } = await createClient(owner).post('/entries').send(buildEntryBody(event, skater));
    if (status === 201) await createClient(owner).post(`/entries/${body.id}/withdraw`).expect(200);
    statuses.push(status);
  }
  return statuses;
}

it('takes 5 club applications a day from one account, also in parallel', async () => {
  const district = await createDistrict();
  const official = await createDistrictOfficial(district);
  const client = createClient(await createUser());

  const responses = await Promise.all(
    Array.from({ length: 8 }, (_, index) =>
      client.post('/clubs').send({ name: `Club ${index}`, districtId: district.id }),
    ),
  );

  expect(responses.filter((response) => response.status === 429)).toHaveLength(3);
  expect(await listNotificationTypes(official)).toHaveLength(5);
});

it('lets a skater enter one event again 5 times a day', async () => {
  const fixture = await createEntryFixture();

  expect(await enterAndWithdraw(fixture, fixture.event, 7)).toEqual([201, 201, 201, 201, 201, 201, 429]);
  clock.advanceDays(1);
  expect(await enterAndWithdraw(fixture, fixture.event, 1)).toEqual([201]);
});

it('takes 20 repeated entries a day from one account, and any first entry', async () => {
  const fixture = await createEntryFixture();
  for (let index = 0; index < 4; index++) await enterAndWithdraw(fixture, await createEvent(), 6);

  expect(await enterAndWithdraw(fixture, fixture.event, 2)).toEqual([201, 429]);
});

it('takes 30 membership requests a day from one account', async () => {
  const { owner, skater, club, clubAdmin } = await createMembershipFixture({ clubId: null });
  const client = createClient(owner);

  for (let index = 0; index < 32; index++) {
    await client
      .post('/membership-requests')
      .send({ id: randomUUID(), skaterId: skater.id, clubId: club.id });
    await client.delete(`/skaters/${skater.id}/membership`).expect(204);
  }

  expect(await listNotificationTypes(clubAdmin)).toHaveLength(30);
});
