import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { createStateAdmin, createUser } from '../support/factories/index.js';

it.each(['ಪರೀಕ್ಷಾ ಹೆಸರು', 'A. B. Test', "D'Test"])('stores the name %s intact', async (name) => {
  const client = createClient(await createUser());

  await client.patch('/me').send({ name });

  expect((await client.get('/me')).body.name).toBe(name);
});

it('names the field of a one-character name', async () => {
  const response = await createClient(await createUser())
    .patch('/me')
    .send({ name: 'A' });

  expect(response.body.fieldErrors).toEqual({ name: 'Use 2 to 80 characters' });
});

it('keeps the fields that the request omits', async () => {
  const client = createClient(await createUser({ name: 'Lakshmi Rao' }));
  await client.patch('/me').send({ mutedTopics: ['circulars'] });

  const response = await client.patch('/me').send({ language: 'kn' });

  expect(response.body).toMatchObject({
    name: 'Lakshmi Rao',
    language: 'kn',
    mutedTopics: ['circulars'],
    roles: ['parent'],
  });
});

it('unmutes every topic with an empty mutedTopics', async () => {
  const client = createClient(await createUser());
  await client.patch('/me').send({ mutedTopics: ['circulars', 'events'] });

  const response = await client.patch('/me').send({ mutedTopics: [] });

  expect(response.body.mutedTopics).toEqual([]);
});

it('keeps staff roles when the self-service roles change', async () => {
  const response = await createClient(await createStateAdmin())
    .patch('/me')
    .send({ roles: ['parent', 'skater'] });

  expect(response.body.roles).toEqual(['parent', 'skater', 'state_admin']);
});

it('refuses a staff role', async () => {
  const response = await createClient(await createUser())
    .patch('/me')
    .send({ roles: ['state_admin'] });

  expect(response.status).toBe(400);
});

it('ignores an unverified contact', async () => {
  const response = await createClient(await createUser())
    .patch('/me')
    .send({ email: 'lakshmi@example.org' });

  expect(response.body.email).toBeNull();
});
