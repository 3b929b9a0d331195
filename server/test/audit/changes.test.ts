import { describe, expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { clock } from '../support/context.js';
import {
  createCircular,
  createClub,
  createClubAdmin,
  createClubApplicationFixture,
  createConfirmedEntryFixture,
  createDistrict,
  createDistrictOfficial,
  createEvent,
  createMembershipFixture,
  createRefundFixture,
  createStateAdmin,
  createSubmittedEntryFixture,
} from '../support/factories/index.js';

const REJECTION = { decision: 'reject', reason: 'Missed the trials' };

async function createAdminClient() {
  return createClient(await createStateAdmin());
}

async function listLog(query = {}) {
  return (await (await createAdminClient()).get('/audit-records').query(query).expect(200)).body.items;
}

async function listHistory(user, record) {
  return (await createClient(user).get(`/records/${record.id}/history`).expect(200)).body.items;
}

describe('the audit log', () => {
  it.each(['rao ananya', 'RB-1'])('finds the actions on a skater’s entry by "%s"', async (search) => {
    const { entry } = await createConfirmedEntryFixture({ skater: { fullName: 'Ananya Rao' } });
    await createConfirmedEntryFixture();

    expect(await listLog({ search })).toMatchObject([{ action: 'entry_confirmed', entryId: entry.id }]);
  });

  it('leads from a refund to its entry', async () => {
    const { entry, refund, skater } = await createRefundFixture({ skater: { fullName: 'Ananya Rao' } });
    await (await createAdminClient()).post(`/refunds/${refund.id}/process`).expect(200);

    expect(await listLog({ search: skater.fullName, subject: 'refund' })).toMatchObject([
      { entryId: entry.id },
    ]);
  });

  it.each([
    ['clubs', 'name', () => createClub({ name: 'Old Wheels' })],
    ['districts', 'name', () => createDistrict({ name: 'Old Wheels' })],
    ['events', 'title', () => createEvent({ title: 'Old Wheels' })],
    ['circulars', 'title', () => createCircular({ title: 'Old Wheels' })],
  ])('finds a renaming in %s by either name, with the old one', async (path, fieldName, createRecord) => {
    const { id } = await createRecord();
    await (
      await createAdminClient()
    )
      .patch(`/${path}/${id}`)
      .send({ [fieldName]: 'New Blades' })
      .expect(200);

    for (const search of ['old wheels', 'new blades']) {
      expect(await listLog({ search })).toContainEqual(
        expect.objectContaining({ targetName: 'New Blades', oldName: 'Old Wheels' }),
      );
    }
  });

  it('has no old name for an edit that keeps the name', async () => {
    const club = await createClub();
    await (await createAdminClient()).patch(`/clubs/${club.id}`).send({ address: 'Palace Road' }).expect(200);

    expect(await listLog()).toMatchObject([{ action: 'club_updated', oldName: null }]);
  });

  it('filters by the days of the association’s time zone', async () => {
    for (const [title, time] of [
      ['Before', '2027-02-02T18:29:59Z'],
      ['First', '2027-02-02T18:30:00Z'],
      ['Last', '2027-02-04T18:29:59Z'],
      ['After', '2027-02-04T18:30:00Z'],
    ]) {
      clock.setCurrentTime(time);
      await createCircular({ title });
    }

    expect(await listLog({ fromDate: '2027-02-03', toDate: '2027-02-04' })).toMatchObject([
      { targetName: 'Last' },
      { targetName: 'First' },
    ]);
  });

  it('erases a suspension’s reason that names the child of a deleted account', async () => {
    const { club, owner } = await createMembershipFixture({ fullName: 'Ananya Rao' });
    const reason = 'No helmet for Ananya Rao';
    await (await createAdminClient()).post(`/clubs/${club.id}/suspend`).send({ reason }).expect(200);
    expect(await listLog()).toMatchObject([{ reason }]);

    await createClient(owner).delete('/me').expect(204);

    expect(await listLog()).toMatchObject([{ action: 'club_suspended', reason: null }]);
  });

  it('erases the reason for rejecting the application of a deleted account', async () => {
    const { official, applicant, club } = await createClubApplicationFixture();
    await createClient(official).post(`/clubs/${club.id}/decision`).send(REJECTION).expect(200);

    await createClient(applicant).delete('/me').expect(204);

    expect(await listLog()).toMatchObject([{ action: 'club_rejected', reason: null }]);
  });
});

describe('a record’s history', () => {
  it('tells the club which state admin rejected its entry, and why', async () => {
    const { entry, clubAdmin } = await createSubmittedEntryFixture();
    const stateAdmin = await createStateAdmin();
    await createClient(stateAdmin).post(`/entries/${entry.id}/decision`).send(REJECTION).expect(200);

    expect(await listHistory(clubAdmin, entry)).toMatchObject([
      { action: 'entry_rejected', actorName: stateAdmin.name, reason: REJECTION.reason },
    ]);
  });

  it('includes an entry’s refund', async () => {
    const { entry, refund } = await createRefundFixture();
    const stateAdmin = await createStateAdmin();
    await createClient(stateAdmin).post(`/refunds/${refund.id}/process`).expect(200);

    expect(await listHistory(stateAdmin, entry)).toMatchObject([{ action: 'refund_processed' }]);
  });

  it('hides one club’s decision on a skater from the next club', async () => {
    const { owner, clubAdmin, skater } = await createMembershipFixture({ membershipStatus: 'pending' });
    await createClient(clubAdmin)
      .post(`/membership-requests/${skater.membershipRequestId}/decision`)
      .send(REJECTION);
    const nextClub = await createClub();
    const nextAdmin = await createClubAdmin(nextClub);
    const { body: request } = await createClient(owner)
      .post('/membership-requests')
      .send({ skaterId: skater.id, clubId: nextClub.id });
    await createClient(nextAdmin)
      .post(`/membership-requests/${request.id}/decision`)
      .send({ decision: 'approve' });

    expect(await listHistory(nextAdmin, skater)).toMatchObject([{ action: 'membership_approved' }]);
    expect(await listHistory(await createStateAdmin(), skater)).toHaveLength(2);
  });

  it('is read by the record’s own staff only', async () => {
    const { owner, district, club, entry } = await createSubmittedEntryFixture();
    const event = await createEvent({ districtId: district.id });
    const users = [
      await createDistrictOfficial(district),
      await createDistrictOfficial(await createDistrict()),
      owner,
    ];
    const listStatuses = ({ id }) =>
      Promise.all(users.map(async (user) => (await createClient(user).get(`/records/${id}/history`)).status));

    for (const record of [district, club, entry, event])
      expect(await listStatuses(record)).toEqual([200, 403, 403]);
    expect(await listStatuses(owner)).toEqual([403, 403, 403]);
  });

  it('names who changed an entry’s status to staff, and not to the family', async () => {
    const { owner, clubAdmin, entry } = await createConfirmedEntryFixture();
    const listActorNames = async (user) =>
      (await createClient(user).get(`/entries/${entry.id}`)).body.history.map(({ actorName }) => actorName);

    expect(await listActorNames(clubAdmin)).toEqual([owner.name, clubAdmin.name]);
    expect(await listActorNames(owner)).toEqual([null, null]);
  });
});
