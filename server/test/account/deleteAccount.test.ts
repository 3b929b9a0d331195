import { describe, expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { clock, dependencies, listTableNames, pool, runJobs } from '../support/context.js';
import {
  addSkaterPhoto,
  createConfirmedEntryFixture,
  createEvent,
  createMembershipFixture,
  createOpenOrderFixture,
  createPaidEntryFixture,
  createSkater,
  createStateAdmin,
  createSubmittedEntryFixture,
  createUser,
  settleOpenOrders,
  submitEntry,
} from '../support/factories/index.js';
import { getStoredStatuses } from '../support/storedPayments.js';

const PARENT = { name: 'Lakshmi Rao', phone: '+918123456789', email: 'lakshmi@example.org' };
const ID_NUMBER = '234567890123';
const DOB = '2015-03-27';
const OLD_DOB = '2018-03-27';

function deleteAccount(user) {
  return createClient(user).delete('/me');
}

/** Returns the names of the tables in which a row contains `text`, also in a `bytea` column. */
async function searchTables(text: string): Promise<string[]> {
  const matchingTableNames = [];
  for (const tableName of await listTableNames()) {
    const { rowCount } = await pool.query(`SELECT FROM ${tableName} WHERE ${tableName}::text ILIKE ANY($1)`, [
      [`%${text}%`, `%${Buffer.from(text).toString('hex')}%`],
    ]);
    if (rowCount) matchingTableNames.push(tableName);
  }
  return matchingTableNames;
}

/** A family whose personal fields are in profiles, files, free-text reasons and public contacts. */
async function createFamilyFixture() {
  const { district, club, clubAdmin } = await createMembershipFixture();
  const stateAdmin = await createStateAdmin();
  const owner = await createUser({ name: PARENT.name, contact: PARENT.phone });
  const [ownerClient, adminClient] = [createClient(owner), createClient(clubAdmin)];
  await ownerClient.post('/auth/code').send({ contact: PARENT.email });
  await ownerClient
    .post('/me/contacts')
    .send({ contact: PARENT.email, code: dependencies.codeSender.getLastCode() })
    .expect(200);

  const childOptions = { districtId: district.id, clubId: club.id, dob: DOB, idNumber: ID_NUMBER };
  const member = await createSkater(owner, {
    ...childOptions,
    fullName: 'Anagha Rao',
    dob: OLD_DOB,
    rsfiId: 'RSFI/4471',
  });
  const cancelledEntry = await submitEntry(owner, await createEvent(), member, ['U10']);
  await createClient(stateAdmin)
    .patch(`/skaters/${member.id}`)
    .send({
      fullName: 'Ananya Rao',
      dob: DOB,
      reason: 'Ananya’s birth certificate',
      entryChanges: [{ entryId: cancelledEntry.id, categoryCodes: null }],
    })
    .expect(200);
  await addSkaterPhoto(owner, member);
  const rejectedEntry = await submitEntry(owner, await createEvent(), member);
  await adminClient
    .post(`/entries/${rejectedEntry.id}/decision`)
    .send({ decision: 'reject', reason: 'Ananya missed the trials' })
    .expect(200);
  const pendingEntry = await submitEntry(owner, await createEvent(), member);

  const applicant = await createSkater(owner, {
    ...childOptions,
    fullName: 'ಅರ್ಜುನ್ ರಾವ್',
    membershipStatus: 'pending',
  });
  await adminClient
    .post(`/membership-requests/${applicant.membershipRequestId}/decision`)
    .send({ decision: 'reject', reason: 'ಅರ್ಜುನ್ is too young' })
    .expect(200);
  const deletedSkater = await createSkater(owner, { ...childOptions, fullName: 'Meera Rao' });
  await ownerClient.delete(`/skaters/${deletedSkater.id}`).expect(204);

  const publicContacts = { contactPhone: PARENT.phone, contactEmail: PARENT.email };
  await ownerClient
    .post('/clubs')
    .send({ name: 'New Wheels', districtId: district.id, address: 'Lakshmi Nilaya' })
    .expect(201);
  await adminClient.patch(`/clubs/${club.id}`).send(publicContacts).expect(200);
  await createClient(stateAdmin).patch(`/districts/${district.id}`).send(publicContacts).expect(200);

  const { event } = await createConfirmedEntryFixture();
  await createClient(stateAdmin)
    .post(`/events/${event.id}/cancel`)
    .send({ reason: 'Anagha Rao’s fall damaged the rink' })
    .expect(200);
  await createClient(stateAdmin)
    .post(`/clubs/${(await createMembershipFixture()).club.id}/suspend`)
    .send({ reason: 'A complaint by Lakshmi Rao' })
    .expect(200);
  await runJobs();
  return { owner, clubAdmin, stateAdmin, member, entryIds: [rejectedEntry.id, pendingEntry.id] };
}

describe('personal fields', () => {
  it.each([
    'Lakshmi',
    'Ananya',
    'ಅರ್ಜುನ್',
    'Meera',
    '8123456789',
    PARENT.email,
    DOB,
    'RB-000002',
    'Anagha',
    OLD_DOB,
    'RSFI/4471',
  ])('leaves %s in no table', async (text) => {
    const { owner } = await createFamilyFixture();
    expect(await searchTables(text)).not.toEqual([]);

    await deleteAccount(owner);

    expect(await searchTables(text)).toEqual([]);
  });

  it('keeps a reason in which the name is only part of a word', async () => {
    const event = await createEvent();
    await createClient(await createStateAdmin())
      .post(`/events/${event.id}/cancel`)
      .send({ reason: 'Heavy rain' });

    await deleteAccount(await createUser({ name: 'Rai' })).expect(204);

    expect(await searchTables('Heavy rain')).toEqual(expect.arrayContaining(['audit_records', 'events']));
  });

  it('leaves no ID number, plain or encrypted', async () => {
    const { owner } = await createFamilyFixture();

    await deleteAccount(owner);

    expect(await searchTables(ID_NUMBER)).toEqual([]);
    expect((await pool.query('SELECT FROM skaters WHERE encrypted_id_number IS NOT NULL')).rowCount).toBe(0);
  });

  it.each([
    ['files', 'uploader_id'],
    ['notifications', 'user_id'],
    ['role_grants', 'user_id'],
    ['sessions', 'user_id'],
  ])('deletes the rows of the user in %s', async (tableName, columnName) => {
    const { owner } = await createFamilyFixture();
    const countRows = async () =>
      (await pool.query(`SELECT FROM ${tableName} WHERE ${columnName} = $1`, [owner.id])).rowCount;
    expect(await countRows()).toBeGreaterThan(0);

    await deleteAccount(owner);

    expect(await countRows()).toBe(0);
  });

  it('keeps the profile of another family', async () => {
    const { owner, skater } = await createMembershipFixture();

    await deleteAccount((await createFamilyFixture()).owner);

    expect((await createClient(owner).get(`/skaters/${skater.id}`)).body).toMatchObject({
      fullName: skater.fullName,
      membershipStatus: 'approved',
    });
  });

  it('gives the same contact a new account', async () => {
    const user = await createUser();
    await deleteAccount(user);

    const newUser = await createUser({ contact: user.contact });

    expect(newUser.id).not.toBe(user.id);
  });
});

describe('entries', () => {
  it('still lists the anonymized entries', async () => {
    const { owner, stateAdmin, entryIds } = await createFamilyFixture();

    await deleteAccount(owner);

    const { items } = (await createClient(stateAdmin).get('/records/entries')).body;
    expect(items).toEqual(
      expect.arrayContaining(entryIds.map((id) => expect.objectContaining({ id, skaterName: null }))),
    );
  });

  it.each(['/notifications', '/audit-records', '/clubs', '/records/skaters', '/users'])(
    'still serves %s to staff',
    async (path) => {
      const { owner, stateAdmin } = await createFamilyFixture();

      await deleteAccount(owner);

      expect((await createClient(stateAdmin).get(path)).status).toBe(200);
    },
  );

  it('withdraws a paid entry before its deadline and queues its refund', async () => {
    const { owner, clubAdmin, entry } = await createPaidEntryFixture();

    await deleteAccount(owner);

    expect((await createClient(clubAdmin).get(`/entries/${entry.id}`)).body.status).toBe('withdrawn');
    const { body: refunds } = await createClient(await createStateAdmin()).get('/refunds');
    expect(refunds.items).toMatchObject([{ entryId: entry.id, amountPaise: 75_000 }]);
  });

  it('queues the refund of a payment that succeeds after the deletion', async () => {
    const { owner, entry } = await createOpenOrderFixture();
    await deleteAccount(owner);

    await settleOpenOrders('success');

    expect(await getStoredStatuses(entry)).toEqual({
      entry: 'withdrawn',
      payments: ['success'],
      refunds: ['pending'],
    });
  });

  it.each(['entries', 'entries.csv', 'entry-summary', 'start-list', 'check-in-list'])(
    'still serves the event’s %s, without the skater’s name',
    async (resourceName) => {
      const { owner, skater, event } = await createConfirmedEntryFixture();
      clock.setCurrentTime(event.regDeadline);
      await deleteAccount(owner);

      const response = await createClient(await createStateAdmin()).get(
        `/events/${event.id}/${resourceName}`,
      );

      expect(response).toMatchObject({ status: 200, text: expect.not.stringContaining(skater.fullName) });
    },
  );

  it('keeps a confirmed entry after its deadline', async () => {
    const { owner, clubAdmin, event, entry } = await createConfirmedEntryFixture();
    clock.setCurrentTime(event.regDeadline);

    await deleteAccount(owner);

    expect((await createClient(clubAdmin).get(`/entries/${entry.id}`)).body.status).toBe('confirmed');
  });

  it('withdraws an undecided entry after its deadline, so that nobody can approve it', async () => {
    const { owner, clubAdmin, event, entry } = await createSubmittedEntryFixture();
    clock.setCurrentTime(event.regDeadline);

    await deleteAccount(owner);

    expect((await createClient(clubAdmin).get(`/entries/${entry.id}`)).body.status).toBe('withdrawn');
  });
});

describe('state admins', () => {
  it('refuses the last state admin', async () => {
    const response = await deleteAccount(await createStateAdmin());

    expect(response.body.code).toBe('last_state_admin');
  });

  it('refuses one of two state admins who delete their accounts concurrently', async () => {
    const stateAdmins = [await createStateAdmin(), await createStateAdmin()];

    const responses = await Promise.all(stateAdmins.map(deleteAccount));

    expect(responses.map((response) => response.status).sort()).toEqual([204, 409]);
  });
});
