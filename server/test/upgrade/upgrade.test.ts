/** Each test starts from the first release's schema and data, with every later migration applied. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { runner } from 'node-pg-migrate';
import { beforeEach, describe, expect, it } from 'vitest';
import { applyMigrations } from '../../src/database/migrations.js';
import { createClient, downloadFile } from '../support/api.js';
import { clock, databaseUrl, dependencies, pool, runJobs } from '../support/context.js';
import { listSentPushes } from '../support/factories/index.js';
import { sendCallback } from '../support/paymentCallbacks.js';
import { APPROVAL } from '../support/requests.js';

const RELEASED_MIGRATION_COUNT = 12;
const RELEASED_DATA = readFileSync(new URL('firstRelease.sql', import.meta.url), 'utf8');

const parentClient = createClient({ token: 'parent-token' });
const clubAdminClient = createClient({ token: 'club-admin-token' });
const officialClient = createClient({ token: 'official-token' });
const stateAdminClient = createClient({ token: 'state-admin-token' });

function buildId(rowNumber: number) {
  return `00000000-0000-4000-8000-${String(rowNumber).padStart(12, '0')}`;
}

const CLUB_ID = buildId(21);
const CHAMPIONSHIP_ID = buildId(34);
const RINK_MEET_ID = buildId(55);
const SKATER_ID = buildId(46);
const PENDING_REQUEST_ID = buildId(54);
const CONFIRMED_ENTRY_ID = buildId(57);
const UNDECIDED_ENTRY_ID = buildId(65);
const UNPAID_ENTRY_ID = buildId(67);

async function getBody(client, url: string) {
  return (await client.get(url).expect(200)).body;
}

async function listItems(client, url: string) {
  return (await getBody(client, url)).items;
}

beforeEach(async () => {
  await pool.query('DROP SCHEMA public CASCADE; CREATE SCHEMA public');
  await runner({
    databaseUrl,
    dir: path.join(import.meta.dirname, '../../migrations'),
    direction: 'up',
    count: RELEASED_MIGRATION_COUNT,
    migrationsTable: 'migrations',
    singleTransaction: true,
    log: () => undefined,
  });
  await pool.query(RELEASED_DATA);
  await applyMigrations(databaseUrl);
  clock.setCurrentTime('2027-02-02T04:02:00Z');
});

describe('stored records', () => {
  it('keep a parent’s account, skaters, entries and inbox', async () => {
    expect(await getBody(parentClient, '/me')).toMatchObject({
      name: 'Lakshmi Rao',
      phone: '+919000000001',
      roles: ['parent'],
      mutedTopics: ['events'],
    });
    expect(await listItems(parentClient, '/skaters')).toMatchObject([
      { fullName: 'Ananya Rao', dob: '2014-02-22', registrationNo: 'RB-000001', clubName: 'Mysuru Wheelers' },
      { fullName: 'Arjun Rao', membershipStatus: 'approved', hasGuardianConsent: true },
      { fullName: 'Meera Rao', membershipStatus: 'pending', registrationNo: null },
    ]);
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
    expect((await getBody(parentClient, `/entries/${CONFIRMED_ENTRY_ID}`)).history).toMatchObject([
      { status: 'pending_payment' },
      { status: 'pending_club' },
      { status: 'confirmed', createdAt: '2027-01-27T04:05:00.000Z' },
    ]);
    expect(await listItems(parentClient, '/notifications')).toMatchObject([
      { body: 'Helmet and wheel rules for this season', read: false },
      { body: 'Ananya Rao is confirmed for State Speed Championship.', targetId: CONFIRMED_ENTRY_ID },
      { type: 'membership_approved', read: true },
    ]);
    expect(await getBody(parentClient, '/notifications/unread-count')).toEqual({ unreadCount: 1 });
  });

  it('keep the encrypted ID number and the files', async () => {
    const { idNumber, photoUrl } = await getBody(parentClient, `/skaters/${SKATER_ID}`);
    const [, { attachments }] = await listItems(parentClient, '/circulars');

    expect(idNumber).toBe('2345 6789 0123');
    expect(await downloadFile(photoUrl)).toMatchObject({ status: 200, type: 'image/jpeg' });
    expect(await downloadFile(attachments[0].url)).toMatchObject({ status: 200, type: 'application/pdf' });
  });

  it('keep the events and their entry lists', async () => {
    expect(await listItems(parentClient, '/events')).toMatchObject([
      { title: 'Mysuru Rink Meet', districtKannadaName: 'ಮೈಸೂರು', ageGroups: [{ minAge: 12, maxAge: 14 }] },
      { title: 'State Speed Championship', feeInr: 75_000, regDeadline: '2027-02-05T18:29:00.000Z' },
    ]);
    expect(await getBody(parentClient, `/events/${RINK_MEET_ID}`)).toMatchObject({
      categories: [{ code: '12-female-1' }, { code: '12-female-2' }],
      schedule: [{ title: 'Reporting and age check' }, {}, { title: 'Finals and medals' }],
      documents: [{ url: 'https://example.org/technical-rules.pdf' }],
    });
    expect(await listItems(officialClient, '/events?scope=drafts')).toMatchObject([
      { title: 'Summer Sprint Meet' },
    ]);
    expect(await listItems(officialClient, `/events/${RINK_MEET_ID}/entries`)).toMatchObject([
      { skaterName: 'Ananya Rao', chestNumber: 109, isCheckedIn: true },
    ]);
    expect(await getBody(stateAdminClient, `/events/${CHAMPIONSHIP_ID}/entry-summary`)).toMatchObject({
      countsByStatus: { pending_payment: 1, pending_club: 1, confirmed: 1, rejected: 1, withdrawn: 2 },
      collectedPaise: 150_000,
      refundDuePaise: 150_000,
      refundedPaise: 75_000,
    });
  });

  it('keep a club’s roster, queues and reminder', async () => {
    expect(await listItems(clubAdminClient, `/clubs/${CLUB_ID}/members`)).toMatchObject(
      ['Ananya Rao', 'Arjun Rao', 'Fathima Khan', 'Tejas Murthy'].map((fullName) => ({ fullName })),
    );
    expect(await listItems(clubAdminClient, '/membership-requests')).toMatchObject([
      { fullName: 'Meera Rao', hasDuplicate: false },
    ]);
    expect(await listItems(clubAdminClient, '/entry-requests')).toMatchObject([
      {
        skaterName: 'Fathima Khan',
        isPaid: true,
        categories: [{ code: '6-female-1' }, { code: '6-female-2' }],
      },
    ]);
    expect(await listItems(clubAdminClient, `/clubs/${CLUB_ID}/open-events`)).toMatchObject([
      { id: CHAMPIONSHIP_ID, unenteredCount: 1, isRemindedToday: true },
    ]);
  });

  it('keep the association’s clubs, refunds, searches and audit log', async () => {
    expect(await listItems(officialClient, '/clubs?status=any')).toMatchObject([
      { name: 'Belagavi Blades', adminNames: ['Smita Desai'], memberCount: 1 },
      { name: 'Mysuru Wheelers', memberCount: 4 },
      { name: 'Nanjangud Speed Club', status: 'pending' },
    ]);
    expect(await getBody(stateAdminClient, '/refunds')).toMatchObject({
      items: [
        { skaterName: 'Tejas Murthy', status: 'processing', reason: 'withdrawn' },
        { skaterName: null, status: 'pending', reason: 'rejected' },
      ],
      totalPaise: 150_000,
    });
    expect((await getBody(stateAdminClient, '/overview')).statistics).toMatchObject({ memberCount: 5 });
    expect(await listItems(stateAdminClient, '/users?search=lakshmi')).toMatchObject([
      { name: 'Lakshmi Rao' },
    ]);
    expect(await listItems(stateAdminClient, '/records/entries?search=ananya')).toHaveLength(2);
    expect(await listItems(stateAdminClient, '/records/payments?search=TXNDECLINED')).toMatchObject([
      { skaterName: 'Arjun Rao', status: 'failed' },
    ]);
    expect(await listItems(stateAdminClient, '/audit-records?subject=club')).toMatchObject([
      { action: 'club_approved', actorName: 'Joseph Pinto', targetName: 'Belagavi Blades' },
    ]);
  });
});

describe('work in progress', () => {
  it('accepts a sign-in code that was already sent', async () => {
    const response = await createClient()
      .post('/auth/verify')
      .send({ contact: '9000000001', code: '396300' });

    expect(response.body.user.name).toBe('Lakshmi Rao');
  });

  it('settles an open order', async () => {
    await sendCallback({ orderId: 'order_c05b5badacc0381e4fc3030d', amountPaise: 75_000 }, 'success');

    expect((await getBody(parentClient, `/entries/${UNPAID_ENTRY_ID}`)).status).toBe('pending_club');
  });

  it('repeats the provider call of a processing refund', async () => {
    await runJobs();

    expect(dependencies.paymentProvider.refundedOrders).toEqual([
      { orderId: 'order_da52780c1eba67cd133ae4a5', amountPaise: 75_000 },
    ]);
  });

  it('pushes a queued broadcast to a registered device', async () => {
    await runJobs();

    expect(listSentPushes('parent-device')).toContainEqual(
      expect.objectContaining({ body: 'ಸೋಮವಾರ ಕಚೇರಿಗೆ ರಜೆ' }),
    );
  });

  it('continues the registration numbers and the chest numbers', async () => {
    await clubAdminClient.post(`/membership-requests/${PENDING_REQUEST_ID}/decision`).send(APPROVAL);
    const response = await clubAdminClient.post(`/entries/${UNDECIDED_ENTRY_ID}/decision`).send(APPROVAL);

    expect((await listItems(parentClient, '/skaters')).at(-1).registrationNo).toBe('RB-000030');
    expect(response.body.chestNumber).toBe(209);
  });
});
