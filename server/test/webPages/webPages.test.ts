import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { clock, dependencies } from '../support/context.js';
import { createStateAdmin, createUser } from '../support/factories/index.js';

function submitForm(form) {
  return createClient().post('/account-deletion').type('form').send(form);
}

async function deleteThroughPage(contact) {
  await submitForm({ contact }).expect(200);
  return submitForm({ contact, code: dependencies.codeSender.getLastCode() });
}

it('serves the privacy notice in the language of the link', async () => {
  const response = await createClient().get('/privacy?language=kn').expect('Content-Type', /html/);

  expect(response.text).toContain('<h1>ಗೌಪ್ಯತಾ ಸೂಚನೆ</h1>');
});

it('deletes the account whose contact receives the code', async () => {
  const user = await createUser();

  const response = await deleteThroughPage(user.contact);

  expect(response.text).toContain('Your account is deleted.');
  expect((await createClient(user).get('/me')).status).toBe(401);
});

it('keeps the account after a wrong code', async () => {
  const user = await createUser();
  await submitForm({ contact: user.contact });

  const response = await submitForm({ contact: user.contact, code: '1' });

  expect(response.text).toContain('That code is wrong or has expired');
  expect((await createClient(user).get('/me')).status).toBe(200);
});

it('links to a new code after a code has expired', async () => {
  const { contact } = await createUser();
  await submitForm({ contact });
  clock.advanceMinutes(10);

  const response = await submitForm({ contact, code: dependencies.codeSender.getLastCode() });

  expect(response.text).toContain('<a href="?language=en">Get a new code</a>');
});

it('tells the holder of an unknown contact that there is no account', async () => {
  const response = await deleteThroughPage('unknown@example.org');

  expect(response.text).toContain('No Rollbook account uses unknown@example.org');
});

it('refuses to delete the last state admin', async () => {
  const response = await deleteThroughPage((await createStateAdmin()).contact);

  expect(response.text).toContain('Make someone else a state administrator first');
});

it('shows an invalid contact again as text', async () => {
  const response = await submitForm({ contact: '"><b>' }).expect(400);

  expect(response.text).toContain('value="&quot;&gt;&lt;b&gt;"');
});
