import { describe, expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { clock } from '../support/context.js';
import {
  buildCategory,
  createClubFixture,
  createDistrict,
  createEntryFixture,
  createEvent,
  createMember,
  createMemberEntry,
  createPendingMember,
  createStateAdmin,
  createSubmittedEntryFixture,
} from '../support/factories/index.js';
import { listNotificationTypes } from '../support/storedNotifications.js';

async function listOpenEvents({ club, clubAdmin }) {
  return (await createClient(clubAdmin).get(`/clubs/${club.id}/open-events`)).body.items;
}

function sendReminder({ club, clubAdmin, event }) {
  return createClient(clubAdmin).post(`/clubs/${club.id}/open-events/${event.id}/remind`);
}

describe('open events', () => {
  it('counts and lists only the eligible members without an active entry', async () => {
    const { club, clubAdmin, event, skater } = await createEntryFixture();
    await createMemberEntry(club, event);
    await createMember(club, { dob: '2005-06-15' });
    await createPendingMember(club);

    const response = await createClient(clubAdmin).get(`/clubs/${club.id}/open-events/${event.id}/unentered`);

    expect(response.body.items).toMatchObject([{ id: skater.id }]);
    expect(await listOpenEvents({ club, clubAdmin })).toMatchObject([{ id: event.id, unenteredCount: 1 }]);
  });

  it('counts a member again after a withdrawal', async () => {
    const fixture = await createSubmittedEntryFixture();
    await createClient(fixture.owner).post(`/entries/${fixture.entry.id}/withdraw`);

    expect(await listOpenEvents(fixture)).toMatchObject([{ unenteredCount: 1 }]);
  });

  it('does not count a member whose category was removed', async () => {
    const fixture = await createEntryFixture();
    await createClient(await createStateAdmin())
      .patch(`/events/${fixture.event.id}`)
      .send({ categories: [buildCategory({ code: 'U10', minAge: 0, maxAge: 9 })] })
      .expect(200);

    expect(await listOpenEvents(fixture)).toMatchObject([{ unenteredCount: 0 }]);
  });

  it('leaves out drafts, closed events and events at their deadline', async () => {
    const fixture = await createClubFixture();
    await createEvent({ status: 'draft' });
    await createEvent({ status: 'closed' });
    await createEvent({ regDeadline: clock.getCurrentTime().toISOString() });

    expect(await listOpenEvents(fixture)).toEqual([]);
  });

  it('lists the events of other districts last', async () => {
    const fixture = await createClubFixture();
    const otherDistrict = await createDistrict();
    await createEvent({ title: 'Other', districtId: otherDistrict.id, regDeadline: '2027-02-03T00:00:00Z' });
    await createEvent({ title: 'State', regDeadline: '2027-02-05T00:00:00Z' });
    await createEvent({ title: 'Own', districtId: fixture.district.id, regDeadline: '2027-02-04T00:00:00Z' });

    expect((await listOpenEvents(fixture)).map((event) => event.title)).toEqual(['Own', 'State', 'Other']);
  });
});

describe('reminder', () => {
  it('notifies only the owners of members who have not entered', async () => {
    const fixture = await createEntryFixture();
    const entry = await createMemberEntry(fixture.club, fixture.event);

    const response = await sendReminder(fixture);

    expect(response.body).toEqual({ remindedCount: 1 });
    expect(await listNotificationTypes(fixture.owner)).toEqual(['member_reminder']);
    expect(await listNotificationTypes(entry.owner)).not.toContain('member_reminder');
  });

  it('is recorded in the audit log', async () => {
    const fixture = await createEntryFixture();

    await sendReminder(fixture);

    const response = await createClient(await createStateAdmin()).get('/audit-records');
    expect(response.body.items).toMatchObject([{ action: 'club_members_reminded' }]);
  });

  it('is refused a second time until midnight in India', async () => {
    const fixture = await createEntryFixture();
    await sendReminder(fixture);
    clock.setCurrentTime('2027-02-02T23:59:59+05:30');

    expect((await sendReminder(fixture)).body.code).toBe('already_reminded');
    expect(await listOpenEvents(fixture)).toMatchObject([{ isRemindedToday: true }]);
  });

  it('is accepted again on the next day', async () => {
    const fixture = await createEntryFixture();
    await sendReminder(fixture);
    clock.setCurrentTime('2027-02-03T00:00:00+05:30');

    expect(await listOpenEvents(fixture)).toMatchObject([{ isRemindedToday: false }]);
    expect((await sendReminder(fixture)).status).toBe(200);
  });

  it('is limited for each event separately', async () => {
    const fixture = await createEntryFixture();
    await sendReminder(fixture);

    expect((await sendReminder({ ...fixture, event: await createEvent() })).status).toBe(200);
  });

  it('is sent once by concurrent requests', async () => {
    const fixture = await createEntryFixture();

    await Promise.all([sendReminder(fixture), sendReminder(fixture), sendReminder(fixture)]);

    expect(await listNotificationTypes(fixture.owner)).toEqual(['member_reminder']);
  });

  it('is refused at the deadline', async () => {
    const fixture = await createEntryFixture();
    clock.setCurrentTime(fixture.event.regDeadline);

    expect((await sendReminder(fixture)).body.code).toBe('no_members_to_remind');
  });
});
