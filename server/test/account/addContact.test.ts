import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { clock, dependencies } from '../support/context.js';
import { createUser } from '../support/factories/index.js';

const EMAIL = 'lakshmi@example.org';

async function requestVerification(contact: string) {
  await createClient().post('/auth/code').send({ contact }).expect(200);
  return { contact, code: dependencies.codeSender.getLastCode() };
}

async function addContact(user, contact: string) {
  const verification = await requestVerification(contact);
  return createClient(user).post('/me/contacts').send(verification);
}

it('adds a verified e-mail address beside the phone number', async () => {
  const user = await createUser();

  const response = await addContact(user, 'Lakshmi@Example.org');

  expect(response.body).toMatchObject({ phone: user.contact, email: EMAIL });
});

it('adds a verified phone number beside the e-mail address', async () => {
  const response = await addContact(await createUser({ contact: EMAIL }), '081234 56789');

  expect(response.body).toMatchObject({ phone: '+918123456789', email: EMAIL });
});

it('signs in to the same account with the added contact', async () => {
  const user = await createUser();
  await addContact(user, EMAIL);
  clock.advanceMinutes(1);
  const verification = await requestVerification(EMAIL);

  const response = await createClient().post('/auth/verify').send(verification);

  expect(response.body.user.id).toBe(user.id);
});

it('refuses the code of another contact', async () => {
  const { code } = await requestVerification('other@example.org');

  const response = await createClient(await createUser())
    .post('/me/contacts')
    .send({ contact: EMAIL, code });

  expect(response.body.code).toBe('code_incorrect');
});

it('accepts the repeat of a successful request', async () => {
  const client = createClient(await createUser());
  const verification = await requestVerification(EMAIL);
  await client.post('/me/contacts').send(verification);

  const response = await client.post('/me/contacts').send(verification);

  expect(response.body.email).toBe(EMAIL);
});

it('refuses the contact of another account', async () => {
  await createUser({ contact: EMAIL });

  const response = await addContact(await createUser(), EMAIL);

  expect(response.body).toMatchObject({
    code: 'contact_taken',
    fieldErrors: { contact: expect.any(String) },
  });
});

it('does not disclose another account without the code', async () => {
  await createUser({ contact: EMAIL });

  const response = await createClient(await createUser())
    .post('/me/contacts')
    .send({ contact: EMAIL, code: '000000' });

  expect(response.body.code).toBe('code_incorrect');
});
