import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { pool } from '../support/context.js';
import {
  createClaimFixture,
  createClub,
  createStateAdmin,
  createUnclaimedSkater,
  createUser,
} from '../support/factories/index.js';
import { listNotificationTypes } from '../support/storedNotifications.js';

function addMember(user, club, body = {}) {
  return createClient(user)
    .post(`/clubs/${club.id}/members`)
    .send({
      fullName: 'Ananya K',
      dob: '2015-05-02',
      gender: 'female',
      contact: '98450 12345',
      hasGuardianConsent: true,
      ...body,
    });
}

function putContact(user, skater, contact) {
  return createClient(user).put(`/skaters/${skater.id}/claim-contact`).send({ contact });
}

function sendWrongDob(user, skater) {
  return createClient(user)
    .post(`/me/claims/${skater.id}`)
    .send({ dob: '2014-01-01', hasGuardianConsent: true });
}

async function listAuditActions(skater) {
  const { rows } = await pool.query('SELECT action FROM audit_records WHERE target_id = $1', [skater.id]);
  return rows.map((row) => row.action);
}

describe('adding a member', () => {
  it('creates an unclaimed speed skater in the club’s district, and tells the contact nothing', async () => {
    const { club, clubAdmin } = await createClaimFixture();
    const parent = await createUser({ contact: '+919845012345' });

    const { body } = await addMember(clubAdmin, club, { parentName: 'Lakshmi Rao' }).expect(201);

    expect(body).toMatchObject({
      ownerUserId: null,
      membershipStatus: 'approved',
      registrationNo: expect.stringMatching(/^RB-\d{6}$/),
      disciplines: ['speed'],
      districtId: club.districtId,
      owner: { name: 'Lakshmi Rao', phone: '+919845012345', email: null },
    });
    expect(await listAuditActions(body)).toEqual(['membership_added']);
    expect(await listNotificationTypes(parent)).toEqual([]);
  });

  it.each([
    [{ hasGuardianConsent: false }, 'guardian_consent_required'],
    [{ dob: '2026-01-01' }, 'age_out_of_range'],
    [{ fullName: 'Rao, Diya', dob: '2015-06-15' }, 'member_exists'],
  ])('refuses %o as %s', async (fields, code) => {
    const { club, clubAdmin } = await createClaimFixture({ fullName: 'Diya Rao' });

    expect((await addMember(clubAdmin, club, fields)).body.code).toBe(code);
  });

  it('refuses a member of another club without naming that club', async () => {
    const { club, clubAdmin } = await createClaimFixture();
    await createUnclaimedSkater(await createClub({ name: 'Udupi Rollers' }), {
      fullName: 'K. Ananya',
      dob: '2015-05-02',
    });

    const { body, text } = await addMember(clubAdmin, club);

    expect(body.code).toBe('member_exists_elsewhere');
    expect(text).not.toContain('Udupi');
  });

  it('refuses a suspended club', async () => {
    const { body } = await addMember(await createStateAdmin(), await createClub({ status: 'suspended' }));

    expect(body.code).toBe('club_not_approved');
  });

  it('creates one skater from concurrent requests', async () => {
    const { club, clubAdmin } = await createClaimFixture();

    const responses = await Promise.all([addMember(clubAdmin, club), addMember(clubAdmin, club)]);

    expect(responses.map((response) => response.status).sort()).toEqual([201, 409]);
  });

  it('answers a retry with already_created', async () => {
    const { club, clubAdmin } = await createClaimFixture();
    const id = randomUUID();
    await addMember(clubAdmin, club, { id }).expect(201);

    expect((await addMember(clubAdmin, club, { id })).body.code).toBe('already_created');
  });
});

describe('correcting the contact', () => {
  it('moves the offer to the new contact, with five new tries', async () => {
    const { parent, skater, clubAdmin } = await createClaimFixture({ parentName: 'Lakshmi Rao' });
    const otherParent = await createUser();
    await sendWrongDob(parent, skater);

    const { body } = await putContact(clubAdmin, skater, otherParent.contact).expect(200);

    expect(body.owner).toEqual({
      name: 'Lakshmi Rao',
      phone: otherParent.contact,
      isPhoneVerified: false,
      email: null,
    });
    await sendWrongDob(parent, skater).expect(404);
    expect((await sendWrongDob(otherParent, skater)).body.message).toContain('Tries left: 4');
    expect(await listAuditActions(skater)).toEqual(['membership_contact_corrected']);
  });

  it('changes nothing for the stored contact', async () => {
    const { parent, skater, clubAdmin } = await createClaimFixture();
    await sendWrongDob(parent, skater);

    await putContact(clubAdmin, skater, parent.contact).expect(200);

    expect((await sendWrongDob(parent, skater)).body.message).toContain('Tries left: 3');
    expect(await listAuditActions(skater)).toEqual([]);
  });

  it('is refused, like the deletion, once the parent has claimed the skater', async () => {
    const { parent, skater, clubAdmin } = await createClaimFixture();
    await createClient(parent)
      .post(`/me/claims/${skater.id}`)
      .send({ dob: skater.dob, hasGuardianConsent: true });

    expect((await putContact(clubAdmin, skater, clubAdmin.contact)).body.code).toBe('skater_already_claimed');
    await createClient(clubAdmin).delete(`/skaters/${skater.id}`).expect(403);
  });
});

describe('deleting an unclaimed skater', () => {
  it('is audited, and erases the contact and the parent’s name', async () => {
    const { skater, clubAdmin } = await createClaimFixture({ parentName: 'Lakshmi Rao' });

    await createClient(clubAdmin).delete(`/skaters/${skater.id}`).expect(204);

    const { rows } = await pool.query('SELECT claim_contact, parent_name, club_id FROM skaters');
    expect(rows).toEqual([{ claim_contact: null, parent_name: null, club_id: null }]);
    expect(await listAuditActions(skater)).toEqual(['membership_deleted']);
  });

  it('is forbidden to the contact and to another club', async () => {
    const { parent, skater } = await createClaimFixture();
    const { clubAdmin: otherClubAdmin } = await createClaimFixture();

    for (const user of [parent, otherClubAdmin])
      await createClient(user).delete(`/skaters/${skater.id}`).expect(403);
  });
});
