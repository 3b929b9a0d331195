import { describe, expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { clock, dependencies, runJobs } from '../support/context.js';
import {
  createMembershipFixture,
  createSkater,
  createStateAdmin,
  createUser,
} from '../support/factories/index.js';

const EMAIL = 'lakshmi@example.org';
const NEW_PHONE = '+919123456789';

async function requestVerification(contact) {
  clock.advanceMinutes(1);
  await createClient().post('/auth/code').send({ contact }).expect(200);
  return { contact, code: dependencies.codeSender.getLastCode() };
}

async function signIn(contact) {
  const verification = await requestVerification(contact);
  return (await createClient().post('/auth/verify').send(verification).expect(200)).body;
}

async function addContact(user, contact) {
  const verification = await requestVerification(contact);
  await createClient(user).post('/me/contacts').send(verification).expect(200);
}

async function recoverAccount(user, contact) {
  return createClient(await createStateAdmin())
    .put(`/users/${user.id}/contact`)
    .send({ contact, reason: 'The phone was lost' });
}

async function listSkaterIds(session) {
  return (await createClient(session).get('/skaters')).body.items.map(({ id }) => id);
}

describe.each([
  ['a change', (owner) => addContact(owner, NEW_PHONE), NEW_PHONE, 200],
  ['a recovery', (owner) => recoverAccount(owner, NEW_PHONE), NEW_PHONE, 401],
  ['a recovery by the other contact type', (owner) => recoverAccount(owner, EMAIL), EMAIL, 401],
  [
    'a removal',
    async (owner) => {
      await addContact(owner, EMAIL);
      await createClient(owner).delete('/me/contacts/phone');
    },
    EMAIL,
    200,
  ],
])('after %s', (_name, replaceContact, newContact, expectedStatus) => {
  it('opens the skaters with the new contact, and an empty account with the old one', async () => {
    const { owner, skater } = await createMembershipFixture();

    await replaceContact(owner);

    expect(await listSkaterIds(await signIn(newContact))).toEqual([skater.id]);
    expect(await listSkaterIds(await signIn(owner.contact))).toEqual([]);
  });

  it(`ends the other sessions, and answers ${expectedStatus} to the first`, async () => {
    const owner = await createUser();
    const otherSession = await signIn(owner.contact);

    await replaceContact(owner);

    expect((await createClient(otherSession).get('/me')).status).toBe(401);
    expect((await createClient(owner).get('/me')).status).toBe(expectedStatus);
  });
});

describe('removal', () => {
  it('refuses the only contact', async () => {
    expect((await createClient(await createUser()).delete('/me/contacts/phone')).body.code).toBe(
      'last_contact',
    );
  });

  it('refuses the e-mail address while SMS is off', async () => {
    const user = await createUser();
    await addContact(user, EMAIL);
    dependencies.codeSender.isSmsEnabled = false;

    expect((await createClient(user).delete('/me/contacts/email')).body.code).toBe('last_contact');
  });
});

describe('recovery', () => {
  it('takes the contact of an empty account, and ends its sessions', async () => {
    const emptyAccount = await createUser({ contact: NEW_PHONE });

    const response = await recoverAccount(await createUser(), NEW_PHONE);

    expect(response.body.phone).toBe(NEW_PHONE);
    expect((await createClient(emptyAccount).get('/me')).status).toBe(401);
  });

  it.each([
    ['a skater', async () => createSkater(await createUser({ contact: NEW_PHONE }))],
    ['a staff role', () => createUser({ contact: NEW_PHONE, roles: [{ role: 'state_admin' }] })],
  ])('refuses the contact of an account with %s', async (_name, createHolder) => {
    await createHolder();

    expect((await recoverAccount(await createUser(), NEW_PHONE)).body.code).toBe('recovery_contact_in_use');
  });

  it('is audited once when repeated', async () => {
    const user = await createUser();
    await recoverAccount(user, NEW_PHONE);
    await recoverAccount(user, NEW_PHONE);

    const response = await createClient(await createStateAdmin()).get('/audit-records');

    expect(response.body.items).toMatchObject([{ action: 'user_recovered', targetName: user.name }]);
  });

  it('tells the remaining e-mail address, whatever the toggles', async () => {
    const user = await createUser();
    await addContact(user, EMAIL);
    await createClient(user)
      .patch('/me')
      .send({ mutedTopics: ['skaters'] });

    await recoverAccount(user, NEW_PHONE);
    await runJobs();

    expect(dependencies.mailSender.sentMessages).toMatchObject([
      { to: EMAIL, subject: 'Your sign-in has changed' },
    ]);
  });
});
