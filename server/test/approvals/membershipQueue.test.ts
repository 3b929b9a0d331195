import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { clock } from '../support/context.js';
import {
  createClubFixture,
  createMember,
  createPendingMember,
  createSkater,
  createUser,
} from '../support/factories/index.js';

async function listQueue(user, query = {}) {
  return (await createClient(user).get('/membership-requests').query(query).expect(200)).body;
}

it('describes a request with the skater’s age and the owner’s contact', async () => {
  const { club, clubAdmin } = await createClubFixture();
  const skater = await createPendingMember(club, { dob: '2015-01-20' });

  const { items } = await listQueue(clubAdmin, { clubId: club.id });

  expect(items).toMatchObject([
    {
      id: skater.membershipRequestId,
      skaterId: skater.id,
      fullName: skater.fullName,
      age: 12,
      owner: { name: skater.owner.name, phone: skater.owner.contact },
      hasDuplicate: false,
    },
  ]);
});

it('leaves out decided requests and those of other clubs', async () => {
  const { club, clubAdmin } = await createClubFixture();
  await createMember(club);
  await createPendingMember((await createClubFixture()).club);

  expect((await listQueue(clubAdmin)).items).toEqual([]);
});

it('pages through the requests, oldest first', async () => {
  const { club, clubAdmin } = await createClubFixture();
  for (const fullName of ['Charvi', 'Ananya', 'Bhavana']) {
    await createPendingMember(club, { fullName });
    clock.advanceMinutes(1);
  }

  const firstPage = await listQueue(clubAdmin, { limit: 2 });
  const secondPage = await listQueue(clubAdmin, { limit: 2, cursor: firstPage.nextCursor });

  expect(firstPage.items).toMatchObject([{ fullName: 'Charvi' }, { fullName: 'Ananya' }]);
  expect(secondPage).toMatchObject({ items: [{ fullName: 'Bhavana' }], nextCursor: null });
});

it('searches by part of the skater’s name', async () => {
  const { club, clubAdmin } = await createClubFixture();
  await createPendingMember(club, { fullName: 'Ananya Rao' });
  await createPendingMember(club, { fullName: 'Dhruv Shetty' });

  expect((await listQueue(clubAdmin, { search: 'SHET' })).items).toMatchObject([
    { fullName: 'Dhruv Shetty' },
  ]);
});

it.each([
  { otherName: 'a b dsouza', otherDob: '2015-06-15', hasDuplicate: true },
  { otherName: 'A. B. D’Souza', otherDob: '2015-06-16', hasDuplicate: false },
  { otherName: 'A. C. D’Souza', otherDob: '2015-06-15', hasDuplicate: false },
])(
  'sets hasDuplicate to $hasDuplicate beside $otherName born $otherDob',
  async ({ otherName, otherDob, hasDuplicate }) => {
    const { club, clubAdmin } = await createClubFixture();
    await createPendingMember(club, { fullName: 'A. B. D’Souza', dob: '2015-06-15' });
    await createSkater(await createUser(), { fullName: otherName, dob: otherDob });

    expect((await listQueue(clubAdmin)).items).toMatchObject([{ hasDuplicate }]);
  },
);

it('discloses nothing about the duplicate’s record', async () => {
  const { club, clubAdmin } = await createClubFixture();
  await createPendingMember(club, { fullName: 'Ananya Rao' });
  const duplicate = await createMember((await createClubFixture()).club, { fullName: 'Ananya Rao' });

  const responseText = JSON.stringify(await listQueue(clubAdmin));

  for (const value of [duplicate.id, duplicate.clubId, duplicate.owner.contact]) {
    expect(responseText).not.toContain(value);
  }
});

it('does not count a deleted skater as a duplicate', async () => {
  const { club, clubAdmin } = await createClubFixture();
  await createPendingMember(club, { fullName: 'Ananya Rao' });
  const duplicate = await createMember(club, { fullName: 'Ananya Rao' });
  await createClient(duplicate.owner).delete(`/skaters/${duplicate.id}`).expect(204);

  expect((await listQueue(clubAdmin)).items).toMatchObject([{ hasDuplicate: false }]);
});
