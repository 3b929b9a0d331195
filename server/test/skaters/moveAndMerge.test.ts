import { describe, expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { pool } from '../support/context.js';
import {
  createSkater,
  createStateAdmin,
  createSubmittedEntryFixture,
  createUpiEntryFixture,
  createUpiRefundFixture,
  createUser,
  payInCash,
  submitEntry,
  withdrawPaidEntry,
} from '../support/factories/index.js';
import { fetchSkater } from '../support/requests.js';
import { listNotificationTypes } from '../support/storedNotifications.js';

async function postAsStateAdmin(path, body) {
  return createClient(await createStateAdmin())
    .post(path)
    .send(body);
}

describe('move', () => {
  it('hands over the skater and the entries, and tells both owners once', async () => {
    const { owner, skater, entry } = await createSubmittedEntryFixture();
    const newOwner = await createUser();

    await postAsStateAdmin(`/skaters/${skater.id}/move`, { ownerUserId: newOwner.id });
    await postAsStateAdmin(`/skaters/${skater.id}/move`, { ownerUserId: newOwner.id });

    await createClient(owner).get(`/skaters/${skater.id}`).expect(403);
    await createClient(owner).get(`/entries/${entry.id}`).expect(403);
    await createClient(newOwner).get(`/entries/${entry.id}`).expect(200);
    expect(await listNotificationTypes(owner)).toEqual(['skater_moved_out']);
    expect(await listNotificationTypes(newOwner)).toEqual(['entry_pending_club', 'skater_moved_in']);
  });

  it('names both accounts in the audit log', async () => {
    const { owner, skater } = await createSubmittedEntryFixture();
    const newOwner = await createUser();

    await postAsStateAdmin(`/skaters/${skater.id}/move`, { ownerUserId: newOwner.id });

    expect((await createClient(await createStateAdmin()).get('/audit-records')).body.items).toMatchObject([
      { action: 'skater_moved', contextName: `${owner.name} → ${newOwner.name}` },
    ]);
  });

  async function createCashRefundFixture() {
    const fixture = await createUpiEntryFixture();
    await payInCash(fixture.organizer, fixture.entry);
    return { ...fixture, refund: await withdrawPaidEntry(fixture.owner, fixture.entry) };
  }

  it.each([
    ['clears the UPI ID for the refund of cash', createCashRefundFixture, null],
    ['keeps the payer’s UPI ID for the refund of a transfer', createUpiRefundFixture, 'lakshmi@okbank'],
  ])('%s', async (_name, createFixture, expectedUpiId) => {
    const { owner, skater, refund } = await createFixture();
    await createClient(owner)
      .put(`/refunds/${refund.id}/upi-id`)
      .send({ upiId: 'lakshmi@okbank' })
      .expect(200);

    await postAsStateAdmin(`/skaters/${skater.id}/move`, { ownerUserId: (await createUser()).id });

    expect((await pool.query('SELECT payer_upi_id FROM refunds')).rows).toEqual([
      { payer_upi_id: expectedUpiId },
    ]);
  });

  it('refuses an account with 10 skaters', async () => {
    const { skater, district } = await createSubmittedEntryFixture();
    const newOwner = await createUser();
    for (let index = 0; index < 10; index += 1) await createSkater(newOwner, { districtId: district.id });

    const response = await postAsStateAdmin(`/skaters/${skater.id}/move`, { ownerUserId: newOwner.id });

    expect(response.body.code).toBe('skater_limit_reached');
  });
});

describe('merge', () => {
  /** The older record has an entry, and is merged into the newer one. */
  async function createDuplicateFixture(options = {}) {
    const fixture = await createSubmittedEntryFixture({ skater: { fullName: 'Ananya Rao' } });
    const newOwner = await createUser();
    const newSkater = await createSkater(newOwner, {
      fullName: 'Rao, Ananya',
      clubId: fixture.club.id,
      ...options,
    });
    const mergeInto = (owner) =>
      postAsStateAdmin(`/skaters/${newSkater.id}/merge`, {
        duplicateId: fixture.skater.id,
        ownerUserId: owner.id,
      });
    return { ...fixture, newOwner, newSkater, mergeInto };
  }

  it('keeps the chosen record and account, the older number and the entries, also when repeated', async () => {
    const { owner, newOwner, newSkater, entry, mergeInto } = await createDuplicateFixture();

    await mergeInto(owner);
    expect((await mergeInto(owner)).status).toBe(204);

    expect((await createClient(owner).get('/skaters')).body.items).toMatchObject([
      { id: newSkater.id, registrationNo: 'RB-000001' },
    ]);
    expect((await createClient(owner).get('/entries')).body.items).toMatchObject([
      { id: entry.id, skaterId: newSkater.id, status: 'pending_club' },
    ]);
    expect(await listNotificationTypes(owner)).toContain('skater_merged');
    expect(await listNotificationTypes(newOwner)).toEqual(['skater_moved_out']);
  });

  it.each([
    ['carries the age verification over to the same identity', {}, true],
    ['drops the age verification of another date of birth', { dob: '2015-06-16' }, false],
  ])('%s', async (_name, options, isVerificationExpected) => {
    const { skater, newOwner, newSkater, mergeInto } = await createDuplicateFixture(options);
    expect((await postAsStateAdmin(`/skaters/${skater.id}/age-verification`, {})).status).toBe(204);

    expect((await mergeInto(newOwner)).status).toBe(204);

    expect((await fetchSkater(newOwner, newSkater)).ageVerifiedAt !== null).toBe(isVerificationExpected);
  });

  it('is refused when another admin has moved the record out of the chosen account', async () => {
    const { owner, skater, mergeInto } = await createDuplicateFixture();
    await postAsStateAdmin(`/skaters/${skater.id}/move`, { ownerUserId: (await createUser()).id });

    expect((await mergeInto(owner)).body.code).toBe('identity_changed');
  });

  it('is refused while both records have an active entry in one event', async () => {
    const { newOwner, newSkater, event, mergeInto } = await createDuplicateFixture();
    await submitEntry(newOwner, event, newSkater);

    expect((await mergeInto(newOwner)).body.code).toBe('merge_entries_overlap');
  });

  it('is refused when an entry does not fit the remaining record', async () => {
    const { newOwner, mergeInto } = await createDuplicateFixture({ dob: '2018-06-15' });

    expect((await mergeInto(newOwner)).body.code).toBe('skater_edit_breaks_entries');
  });

  it('leaves no name of either record after the remaining account is deleted', async () => {
    const { newOwner, mergeInto } = await createDuplicateFixture();
    await mergeInto(newOwner);

    await createClient(newOwner).delete('/me');

    const { rows } = await pool.query(
      'SELECT full_name FROM skaters WHERE dob IS NOT NULL UNION SELECT old_value FROM skater_changes',
    );
    expect(rows).toEqual([]);
  });
});
