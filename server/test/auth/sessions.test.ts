import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { clock } from '../support/context.js';
import { createUser } from '../support/factories/index.js';

const MINUTES_PER_DAY = 24 * 60;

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

it('expires a session after 90 idle days', async () => {
  const user = await createUser();
  clock.advanceMinutes(90 * MINUTES_PER_DAY);

  const response = await createClient(user).get('/me');

  expect(response.status).toBe(401);
});

it('restarts the idle period when the session is used', async () => {
  const user = await createUser();
  clock.advanceMinutes(89 * MINUTES_PER_DAY);
  await createClient(user).get('/me');
  clock.advanceMinutes(89 * MINUTES_PER_DAY);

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
