import { expect, it } from 'vitest';

import { downloadFile } from '../support/api.js';
import {
  CHAMPIONSHIP_ID,
  CLUB_ID,
  clubAdminClient,
  CONFIRMED_ENTRY_ID,
  getBody,
  listItems,
  officialClient,
  parentClient,
  RINK_MEET_ID,
  SKATER_ID,
  stateAdminClient,
} from './releasedDatabase.js';

it('keeps a parent’s account', async () => {
  expect(await getBody(parentClient, '/me')).toMatchObject({
    name: 'Lakshmi Rao',
    phone: '+919000000001',
    roles: ['parent'],
    mutedTopics: ['events'],
  });
});

it('keeps a parent’s skaters', async () => {
  expect(await listItems(parentClient, '/skaters')).toMatchObject([
    { fullName: 'Ananya Rao', dob: '2014-02-22', registrationNo: 'RB-000001', clubName: 'Mysuru Wheelers' },
    { fullName: 'Arjun Rao', membershipStatus: 'approved', hasGuardianConsent: true },
    { fullName: 'Meera Rao', membershipStatus: 'pending', registrationNo: null },
  ]);
});

it('keeps a parent’s entries', async () => {
  expect(await listItems(parentClient, '/entries')).toMatchObject([
    { skaterName: 'Arjun Rao', status: 'pending_payment', feePaise: 75_000, payments: [] },
    {
      event: { title: 'State Speed Championship' },
      status: 'confirmed',
      chestNumber: 205,
      categories: [{ name: '12–14 Girls · Rink 500 m' }, { name: '12–14 Girls · Rink 1,000 m' }],
      payments: [{ reference: 'TXN607403483D', amountPaise: 75_000, refund: null }],
    },
    { event: { title: 'Mysuru Rink Meet' }, checkedInAt: '2027-02-02T04:01:00.000Z' },
  ]);
});

it('keeps an entry’s history', async () => {
  expect((await getBody(parentClient, `/entries/${CONFIRMED_ENTRY_ID}`)).history).toMatchObject([
    { status: 'pending_payment' },
    { status: 'pending_club' },
    { status: 'confirmed', createdAt: '2027-01-27T04:05:00.000Z' },
  ]);
});

it('keeps a parent’s inbox', async () => {
  expect(await listItems(parentClient, '/notifications')).toMatchObject([
    { body: 'Helmet and wheel rules for this season', read: false },
    { body: 'Ananya Rao is confirmed for State Speed Championship.', targetId: CONFIRMED_ENTRY_ID },
    { type: 'membership_approved', read: true },
  ]);
});

it('keeps the unread count', async () => {
  expect(await getBody(parentClient, '/notifications/unread-count')).toEqual({ unreadCount: 1 });
});

it('keeps an encrypted ID number', async () => {
  const { idNumber } = await getBody(parentClient, `/skaters/${SKATER_ID}`);

  expect(idNumber).toBe('2345 6789 0123');
});

it('keeps a skater’s photo', async () => {
  const { photoUrl } = await getBody(parentClient, `/skaters/${SKATER_ID}`);

  expect(await downloadFile(photoUrl)).toMatchObject({ status: 200, type: 'image/jpeg' });
});

it('keeps a circular’s attachment', async () => {
  const [, { attachments }] = await listItems(parentClient, '/circulars');

  expect(await downloadFile(attachments[0].url)).toMatchObject({ status: 200, type: 'application/pdf' });
});

it('keeps the event list', async () => {
  expect(await listItems(parentClient, '/events')).toMatchObject([
    { title: 'Mysuru Rink Meet', districtKannadaName: 'ಮೈಸೂರು', ageGroups: [{ minAge: 12, maxAge: 14 }] },
    { title: 'State Speed Championship', feeInr: 75_000, regDeadline: '2027-02-05T18:29:00.000Z' },
  ]);
});

it('keeps an event’s categories, schedule and documents', async () => {
  expect(await getBody(parentClient, `/events/${RINK_MEET_ID}`)).toMatchObject({
    categories: [{ code: '12-female-1' }, { code: '12-female-2' }],
    schedule: [{ title: 'Reporting and age check' }, {}, { title: 'Finals and medals' }],
    documents: [{ name: 'example.org', url: 'https://example.org/technical-rules.pdf' }],
  });
});

it('keeps a draft event', async () => {
  expect(await listItems(officialClient, '/events?scope=drafts')).toMatchObject([
    { title: 'Summer Sprint Meet' },
  ]);
});

it('keeps an event’s entry list', async () => {
  expect(await listItems(officialClient, `/events/${RINK_MEET_ID}/entries`)).toMatchObject([
    { skaterName: 'Ananya Rao', chestNumber: 109, isCheckedIn: true },
  ]);
});

it('keeps an event’s totals', async () => {
  expect(await getBody(stateAdminClient, `/events/${CHAMPIONSHIP_ID}/entry-summary`)).toMatchObject({
    countsByStatus: { pending_payment: 1, pending_club: 1, confirmed: 1, rejected: 1, withdrawn: 2 },
    collectedPaise: 150_000,
    refundDuePaise: 150_000,
    refundedPaise: 75_000,
  });
});

it('keeps a club’s roster', async () => {
  expect(await listItems(clubAdminClient, `/clubs/${CLUB_ID}/members`)).toMatchObject(
    ['Ananya Rao', 'Arjun Rao', 'Fathima Khan', 'Tejas Murthy'].map((fullName) => ({ fullName })),
  );
});

it('keeps the membership queue', async () => {
  expect(await listItems(clubAdminClient, '/membership-requests')).toMatchObject([
    { fullName: 'Meera Rao', hasDuplicate: false },
  ]);
});

it('keeps the entry queue', async () => {
  expect(await listItems(clubAdminClient, '/entry-requests')).toMatchObject([
    {
      skaterName: 'Fathima Khan',
      isPaid: true,
      categories: [{ code: '6-female-1' }, { code: '6-female-2' }],
    },
  ]);
});

it('keeps a club’s reminder', async () => {
  expect(await listItems(clubAdminClient, `/clubs/${CLUB_ID}/open-events`)).toMatchObject([
    { id: CHAMPIONSHIP_ID, unenteredCount: 1, isRemindedToday: true },
  ]);
});

it('keeps the clubs', async () => {
  expect(await listItems(officialClient, '/clubs?status=any')).toMatchObject([
    { name: 'Belagavi Blades', adminNames: ['Smita Desai'], memberCount: 1 },
    { name: 'Mysuru Wheelers', memberCount: 4 },
    { name: 'Nanjangud Speed Club', status: 'pending' },
  ]);
});

it('keeps the refund queue', async () => {
  expect(await getBody(stateAdminClient, '/refunds')).toMatchObject({
    items: [
      { skaterName: 'Tejas Murthy', status: 'processing', reason: 'withdrawn' },
      { skaterName: null, status: 'pending', reason: 'rejected' },
    ],
    totalPaise: 150_000,
  });
});

it('gives a finished refund its reason and method', async () => {
  expect(await listItems(stateAdminClient, '/refunds?status=refunded')).toMatchObject([
    { reason: 'withdrawn', method: 'provider', providerRefundId: 'refund_9d018194a3cfaf0da9884d1e' },
  ]);
});

it('keeps the member count', async () => {
  expect((await getBody(stateAdminClient, '/overview')).statistics).toMatchObject({ memberCount: 5 });
});

it('keeps users searchable', async () => {
  expect(await listItems(stateAdminClient, '/users?search=lakshmi')).toMatchObject([{ name: 'Lakshmi Rao' }]);
});

it('keeps entries searchable', async () => {
  expect(await listItems(stateAdminClient, '/records/entries?search=ananya')).toHaveLength(2);
});

it('keeps payments searchable', async () => {
  expect(await listItems(stateAdminClient, '/records/payments?search=TXNDECLINED')).toMatchObject([
    { skaterName: 'Arjun Rao', status: 'failed' },
  ]);
});

it('keeps the audit log', async () => {
  expect(await listItems(stateAdminClient, '/audit-records?subject=club')).toMatchObject([
    { action: 'club_approved', actorName: 'Joseph Pinto', targetName: 'Belagavi Blades' },
  ]);
});
