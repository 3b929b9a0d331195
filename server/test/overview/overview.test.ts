import { describe, expect, it } from 'vitest';

import { updateClubStatus } from '../../src/features/clubs/queries.js';
import { createClient } from '../support/api.js';
import { clock, pool } from '../support/context.js';
import {
  createCircular,
  createClub,
  createClubApplicationFixture,
  createDistrictOfficial,
  createEntryFixture,
  createEvent,
  createRefundFixture,
  createSkater,
  createStateAdmin,
  createSubmittedEntryFixture,
  createUser,
} from '../support/factories/index.js';
import { INITIAL_TIME } from '../support/testClock.js';

async function getWaitingCount(user) {
  return (await createClient(user).get('/me/waiting-count')).body.waitingCount;
}

async function getOverview(user) {
  return (await createClient(user).get('/overview')).body;
}

describe('waiting count', () => {
  it('is 0 for a parent', async () => {
    const { owner } = await createSubmittedEntryFixture();

    expect(await getWaitingCount(owner)).toBe(0);
  });

  it('sums the membership and entry requests of a club admin’s own club', async () => {
    const { club, clubAdmin, owner } = await createSubmittedEntryFixture();
    await createSkater(owner, { clubId: club.id, membershipStatus: 'pending' });
    await createSubmittedEntryFixture();

    expect(await getWaitingCount(clubAdmin)).toBe(2);
  });

  it('counts only the applications of an official’s own district', async () => {
    const { official, district } = await createClubApplicationFixture();
    await createClubApplicationFixture();
    await createClub({ districtId: district.id });
    await createRefundFixture();

    expect(await getWaitingCount(official)).toBe(1);
  });

  it('sums applications, clubs without an admin and refunds for a state admin', async () => {
    await createClubApplicationFixture();
    await createClub();
    await createRefundFixture();
    await createSubmittedEntryFixture();

    expect(await getWaitingCount(await createStateAdmin())).toBe(3);
  });

  it('moves the requests of a suspended club from its admin to the state admin', async () => {
    const { club, clubAdmin } = await createSubmittedEntryFixture();
    await updateClubStatus(pool, club.id, 'suspended', 'Annual fee is unpaid');

    expect(await getWaitingCount(clubAdmin)).toBe(0);
    expect(await getWaitingCount(await createStateAdmin())).toBe(1);
  });

  it('counts a request once for a state admin who also administers the club', async () => {
    const { club } = await createSubmittedEntryFixture();
    const user = await createUser({
      roles: [{ role: 'state_admin' }, { role: 'club_admin', clubId: club.id }],
    });

    expect(await getWaitingCount(user)).toBe(1);
  });
});

describe('overview', () => {
  it('gives the number and the total of the refunds due', async () => {
    await createRefundFixture({ event: { feeInr: 75_000 } });
    await createRefundFixture({ event: { feeInr: 30_000 } });

    const { queues } = await getOverview(await createStateAdmin());

    expect(queues).toMatchObject({ refundCount: 2, refundTotalPaise: 105_000 });
  });

  it('gives the time of the oldest club application', async () => {
    await createClubApplicationFixture();
    clock.advanceMinutes(60);
    await createClubApplicationFixture();

    const { queues } = await getOverview(await createStateAdmin());

    expect(queues).toMatchObject({ clubApplicationCount: 2, oldestClubApplicationAt: INITIAL_TIME });
  });

  it('limits an official’s statistics to their district', async () => {
    const { district } = await createEntryFixture();
    await createEntryFixture();
    await createEvent({ districtId: district.id });
    await createEvent({ districtId: district.id, status: 'draft' });

    const { statistics } = await getOverview(await createDistrictOfficial(district));

    expect(statistics).toMatchObject({ memberCount: 1, clubCount: 1, openEventCount: 1, draftEventCount: 1 });
  });

  it('counts only the approved members of a club admin’s club', async () => {
    const { club, clubAdmin, owner } = await createEntryFixture();
    await createSkater(owner, { clubId: club.id, membershipStatus: 'pending' });
    await createEntryFixture();

    expect((await getOverview(clubAdmin)).statistics.memberCount).toBe(1);
  });

  it('gives an official the time of their district’s last circular', async () => {
    const { district, official } = await createClubApplicationFixture();
    await createCircular({ districtId: district.id });
    clock.advanceMinutes(1);
    await createCircular();

    expect((await getOverview(official)).statistics.lastCircularAt).toBe(INITIAL_TIME);
  });

  it('does not count an event as open at its deadline', async () => {
    const event = await createEvent();
    clock.setCurrentTime(event.regDeadline);

    const { statistics } = await getOverview(await createStateAdmin());

    expect(statistics).toMatchObject({ openEventCount: 0, eventCount: 1 });
  });
});
