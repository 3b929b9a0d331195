import { describe, expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import {
  createClub,
  createClubFixture,
  createDistrictOfficial,
  createEvent,
  createMemberEntries,
  createMemberEntry,
  createPendingMember,
  createStateAdmin,
  createUser,
} from '../support/factories/index.js';
import { suspendClubAsStateAdmin } from '../support/requests.js';

async function createRequests(club) {
  await createPendingMember(club);
  await createMemberEntry(club, await createEvent());
}

describe.each(['/membership-requests', '/entry-requests'])('GET %s', (path) => {
  it('gives the state admin the requests of a club without an admin', async () => {
    const club = await createClub();
    await createRequests(club);

    const response = await createClient(await createStateAdmin()).get(path);

    expect(response.body.items).toMatchObject([{ clubId: club.id }]);
  });

  it('gives the state admin the requests of a suspended club', async () => {
    const { club } = await createClubFixture();
    await createRequests(club);
    await suspendClubAsStateAdmin(club);

    const response = await createClient(await createStateAdmin()).get(path);

    expect(response.body.items).toMatchObject([{ clubId: club.id }]);
  });

  it('gives the state admin the requests of a club with an admin only by clubId', async () => {
    const { club } = await createClubFixture();
    await createRequests(club);
    const client = createClient(await createStateAdmin());

    expect((await client.get(path)).body.items).toHaveLength(0);
    expect((await client.get(path).query({ clubId: club.id })).body.items).toHaveLength(1);
  });

  it('refuses the admin of a suspended club', async () => {
    const { club, clubAdmin } = await createClubFixture();
    await suspendClubAsStateAdmin(club);

    const response = await createClient(clubAdmin).get(path).query({ clubId: club.id });

    expect(response.status).toBe(403);
  });

  it('refuses the admin of another club', async () => {
    const { club } = await createClubFixture();
    const { clubAdmin: otherAdmin } = await createClubFixture();

    const response = await createClient(otherAdmin).get(path).query({ clubId: club.id });

    expect(response.status).toBe(403);
  });

  it('refuses a parent', async () => {
    const response = await createClient(await createUser()).get(path);

    expect(response.status).toBe(403);
  });
});

describe('queue counts', () => {
  it('equal the rows of the queues', async () => {
    const { club, clubAdmin } = await createClubFixture();
    await createPendingMember(club);
    await createMemberEntries(club, await createEvent(), 2);
    await createMemberEntry(club, await createEvent({ feeInr: 75_000 }));
    const client = createClient(clubAdmin);

    const expectedQueue = { clubId: club.id, clubName: club.name, membershipCount: 1, entryCount: 2 };
    expect((await client.get('/overview')).body.queues.clubQueues).toEqual([expectedQueue]);
    expect((await client.get(`/clubs/${club.id}/queue`)).body).toEqual(expectedQueue);
    expect((await client.get('/membership-requests')).body.items).toHaveLength(1);
    expect((await client.get('/entry-requests')).body.items).toHaveLength(2);
  });

  it('are refused to an official of the club’s district', async () => {
    const { club, district } = await createClubFixture();

    const response = await createClient(await createDistrictOfficial(district)).get(
      `/clubs/${club.id}/queue`,
    );

    expect(response.status).toBe(403);
  });
});
