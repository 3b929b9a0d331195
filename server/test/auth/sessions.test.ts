import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { clock, pool } from '../support/context.js';
import { createUser } from '../support/factories/index.js';

it('refuses an unknown token', async () => {
  const response = await createClient({ token: 'unknown' }).get('/me').expect(401);

  expect(response.body.code).toBe('invalid_session');
});

it('gives each of several concurrent requests its own user', async () => {
  const [firstUser, secondUser] = [await createUser(), await createUser()];
  const sessions = [firstUser, { token: 'unknown' }, secondUser, firstUser];

  const responses = await Promise.all(sessions.map((session) => createClient(session).get('/me')));

  expect(responses.map(({ body }) => body.id ?? body.code)).toEqual([
    firstUser.id,
    'invalid_session',
    secondUser.id,
    firstUser.id,
  ]);
});

it('stores the token only as a hash', async () => {
  const { token } = await createUser();

  const { rows } = await pool.query('SELECT sessions::text AS text FROM sessions');

  const tokenForms = [
    token,
    Buffer.from(token).toString('hex'),
    Buffer.from(token, 'base64url').toString('hex'),
  ];
  expect(rows).toEqual([{ text: expect.not.stringMatching(tokenForms.join('|')) }]);
});

it('expires a session after 90 idle days', async () => {
  const user = await createUser();
  clock.advanceDays(90);

  const response = await createClient(user).get('/me');

  expect(response.status).toBe(401);
});

it('restarts the idle period when the session is used', async () => {
  const user = await createUser();
  clock.advanceDays(89);
  await createClient(user).get('/me');
  clock.advanceDays(89);

  const response = await createClient(user).get('/me');

  expect(response.status).toBe(200);
});

it('ends only the current session on sign-out', async () => {
  const firstSession = await createUser();
  const secondSession = await createUser({ contact: firstSession.contact });

  await createClient(firstSession).delete('/auth/session');

  expect((await createClient(firstSession).get('/me')).status).toBe(401);
  expect((await createClient(secondSession).get('/me')).status).toBe(200);
});

it('ends the other sessions on sign-out from all devices', async () => {
  const firstSession = await createUser();
  const secondSession = await createUser({ contact: firstSession.contact });

  await createClient(firstSession).delete('/auth/sessions');

  expect((await createClient(secondSession).get('/me')).status).toBe(401);
});
