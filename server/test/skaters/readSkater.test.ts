import { describe, expect, it } from 'vitest';

import { insertRoleGrant } from '../../src/features/users/roleQueries.js';
import { createClient } from '../support/api.js';
import { pool } from '../support/context.js';
import {
  addSkaterPhoto,
  createClub,
  createClubAdmin,
  createConfirmedEntryFixture,
  createDistrict,
  createDistrictOfficial,
  createMembershipFixture,
  createSkater,
  createStateAdmin,
  createSubmittedEntryFixture,
  createUser,
} from '../support/factories/index.js';

const ID_NUMBER = '1234 5678 9012';
const MASKED_ID_NUMBER = '•••• 9012';

function getSkater(user, skater) {
  return createClient(user).get(`/skaters/${skater.id}`);
}

it('lists the user’s own skaters only, also for staff', async () => {
  const { clubAdmin } = await createMembershipFixture();
  const ownSkater = await createSkater(clubAdmin);

  expect((await createClient(clubAdmin).get('/skaters')).body.items).toMatchObject([{ id: ownSkater.id }]);
});

describe.each(['pending', 'approved'] as const)('a skater whose membership is %s', (membershipStatus) => {
  it.each([
    ['the owner', ({ owner }) => owner, ID_NUMBER],
    ['the club admin', ({ clubAdmin }) => clubAdmin, MASKED_ID_NUMBER],
    [
      'the official of the club’s district',
      ({ district }) => createDistrictOfficial(district),
      MASKED_ID_NUMBER,
    ],
    ['a state admin', createStateAdmin, MASKED_ID_NUMBER],
  ])('is readable by %s', async (_reader, getReader, expectedIdNumber) => {
    const fixture = await createMembershipFixture({ membershipStatus, idNumber: ID_NUMBER });
    await addSkaterPhoto(fixture.owner, fixture.skater);

    const response = await getSkater(await getReader(fixture), fixture.skater);

    expect(response.body).toMatchObject({
      idNumber: expectedIdNumber,
      photoUrl: expect.any(String),
      owner: { phone: fixture.owner.contact },
    });
  });

  it.each([
    ['another parent', () => createUser()],
    [
      'the admin of another club in the district',
      async ({ district }) => createClubAdmin(await createClub({ districtId: district.id })),
    ],
    ['the official of another district', async () => createDistrictOfficial(await createDistrict())],
  ])('is forbidden to %s', async (_reader, getReader) => {
    const fixture = await createMembershipFixture({ membershipStatus });

    expect((await getSkater(await getReader(fixture), fixture.skater)).status).toBe(403);
  });
});

it('is forbidden to the admin of a suspended club', async () => {
  const club = await createClub({ status: 'suspended' });
  const skater = await createSkater(await createUser(), { clubId: club.id });

  expect((await getSkater(await createClubAdmin(club), skater)).status).toBe(403);
});

it('is forbidden to the admin of a club that rejected the skater', async () => {
  const { clubAdmin, skater } = await createMembershipFixture({ membershipStatus: 'pending' });
  await createClient(clubAdmin)
    .post(`/membership-requests/${skater.membershipRequestId}/decision`)
    .send({ decision: 'reject', reason: 'No places left' });

  expect((await getSkater(clubAdmin, skater)).status).toBe(403);
});

it('leaves the admin of a former club with that club’s entries only', async () => {
  const { owner, clubAdmin, skater, entry } = await createConfirmedEntryFixture();
  await createClient(owner).delete(`/skaters/${skater.id}/membership`);

  expect((await getSkater(clubAdmin, skater)).status).toBe(403);
  expect((await createClient(clubAdmin).get(`/entries/${entry.id}`)).status).toBe(200);
});

it('is forbidden to the official of the district where a skater without a club lives', async () => {
  const { district, skater } = await createMembershipFixture({ clubId: null });

  expect((await getSkater(await createDistrictOfficial(district), skater)).status).toBe(403);
});

it('is readable by the official of a district whose event the skater entered', async () => {
  const hostDistrict = await createDistrict();
  const { skater } = await createConfirmedEntryFixture({
    event: { districtId: hostDistrict.id },
    skater: { idNumber: ID_NUMBER },
  });

  expect((await getSkater(await createDistrictOfficial(hostDistrict), skater)).body.idNumber).toBe(
    MASKED_ID_NUMBER,
  );
});

describe('ID number', () => {
  function revealIdNumber(user, skater) {
    return createClient(user).post(`/skaters/${skater.id}/id-number/reveal`);
  }

  it('is encrypted at rest with a new IV each time', async () => {
    const owner = await createUser();
    for (const skater of [await createSkater(owner), await createSkater(owner)]) {
      await createClient(owner).patch(`/skaters/${skater.id}`).send({ idNumber: ID_NUMBER });
    }

    const { rows } = await pool.query('SELECT DISTINCT encrypted_id_number FROM skaters');

    expect(rows.map((row) => row.encrypted_id_number.includes(ID_NUMBER))).toEqual([false, false]);
  });

  it.each([
    ['೧೨೩೪ ೫೬೭೮ ೯೦೧೨', '•••• 9012'],
    ['KA/2015/48-21', '•••• 4821'],
  ])('typed as %s is shown to staff as %s', async (idNumber, expectedIdNumber) => {
    const { owner, clubAdmin, skater } = await createMembershipFixture();

    await createClient(owner).patch(`/skaters/${skater.id}`).send({ idNumber });

    expect((await getSkater(clubAdmin, skater)).body.idNumber).toBe(expectedIdNumber);
  });

  it('is absent from the owner’s list', async () => {
    const { owner } = await createMembershipFixture({ idNumber: ID_NUMBER });

    const [listedSkater] = (await createClient(owner).get('/skaters')).body.items;

    expect(listedSkater.hasIdNumber).toBe(true);
    expect(listedSkater).not.toHaveProperty('idNumber');
  });

  it.each([
    ['the roster', ({ club }) => `/clubs/${club.id}/members`],
    ['the entry queue', () => '/entry-requests'],
    ['the entry list', ({ event }) => `/events/${event.id}/entries`],
    ['the check-in list', ({ event }) => `/events/${event.id}/check-in-list`],
    ['the skater records', () => '/records/skaters'],
    ['the inbox', () => '/notifications'],
  ])('is absent from %s', async (_listName, buildPath) => {
    const fixture = await createSubmittedEntryFixture({ skater: { idNumber: 'PASSPORT-WXYZ' } });
    await insertRoleGrant(pool, fixture.clubAdmin.id, { role: 'state_admin' });

    const { text } = await createClient(fixture.clubAdmin).get(buildPath(fixture));

    expect(text).toContain(fixture.skater.fullName);
    expect(text).not.toContain('WXYZ');
  });

  it('is removed by idNumber=null', async () => {
    const { owner, skater } = await createMembershipFixture({ idNumber: ID_NUMBER });

    const response = await createClient(owner).patch(`/skaters/${skater.id}`).send({ idNumber: null });

    expect(response.body).toMatchObject({ idNumber: null, hasIdNumber: false });
  });

  it('is revealed to a state admin with an audit record', async () => {
    const { skater } = await createMembershipFixture({ idNumber: ID_NUMBER });
    const stateAdmin = await createStateAdmin();

    const response = await revealIdNumber(stateAdmin, skater);

    expect(response.body).toEqual({ idNumber: ID_NUMBER });
    expect((await pool.query('SELECT actor_id, action, target_id, details FROM audit_records')).rows).toEqual(
      [{ actor_id: stateAdmin.id, action: 'skater_id_number_viewed', target_id: skater.id, details: {} }],
    );
  });

  it.each([
    ['the club admin', ({ clubAdmin }) => clubAdmin],
    ['the district official', ({ district }) => createDistrictOfficial(district)],
  ])('is not revealed to %s', async (_reader, getReader) => {
    const fixture = await createMembershipFixture({ idNumber: ID_NUMBER });

    expect((await revealIdNumber(await getReader(fixture), fixture.skater)).status).toBe(403);
  });

  it('is not found for a skater without one', async () => {
    const { skater } = await createMembershipFixture();

    expect((await revealIdNumber(await createStateAdmin(), skater)).status).toBe(404);
  });
});
