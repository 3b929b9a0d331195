import { expect, it } from 'vitest';

import { replaceDatabaseName } from '../../dev/database.js';
import { getUser } from '../../src/features/users/queries.js';
import { listRoleHolderIds } from '../../src/features/users/roleQueries.js';
import '../support/api.js';
import { runGrantStateAdmin } from '../support/commands.js';
import { databaseUrl, pool } from '../support/context.js';
import { createUser } from '../support/factories/index.js';

async function listStateAdmins() {
  const userIds = await listRoleHolderIds(pool, { role: 'state_admin' });
  return Promise.all(userIds.map((userId) => getUser(pool, userId)));
}

it('creates the first state admin in an empty database', async () => {
  const result = runGrantStateAdmin(['Secretary@Example.org']);

  expect(result).toMatchObject({ status: 0, stdout: 'secretary@example.org is a state administrator.\n' });
  expect(await listStateAdmins()).toMatchObject([{ email: 'secretary@example.org' }]);
});

it('adds the role to an existing user once, however often it runs', async () => {
  const user = await createUser({ contact: 'secretary@example.org' });
  runGrantStateAdmin([user.contact]);

  const result = runGrantStateAdmin([user.contact]);

  expect(result.status).toBe(0);
  expect(await listStateAdmins()).toMatchObject([{ id: user.id, roles: ['parent', 'state_admin'] }]);
});

it('refuses a phone number while SMS is off', async () => {
  const result = runGrantStateAdmin(['8123456789'], { SMS_GATEWAY_URL: '' });

  expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('SMS_GATEWAY_URL is not set') });
  expect(await listStateAdmins()).toEqual([]);
});

it('accepts an unquoted phone number with spaces while SMS is on', async () => {
  runGrantStateAdmin(['+91', '81234', '56789'], { SMS_GATEWAY_URL: 'https://sms.example.org' });

  expect(await listStateAdmins()).toMatchObject([{ phone: '+918123456789' }]);
});

it('prints the usage without a contact', () => {
  expect(runGrantStateAdmin([])).toMatchObject({ status: 1, stderr: expect.stringContaining('Usage:') });
});

it('names DATABASE_URL when it is not set', () => {
  const result = runGrantStateAdmin(['secretary@example.org'], { DATABASE_URL: '' });

  expect(result).toMatchObject({ status: 1, stderr: 'Invalid configuration: DATABASE_URL: is not set\n' });
});

it('reports a missing database in one line', () => {
  const result = runGrantStateAdmin(['secretary@example.org'], {
    DATABASE_URL: replaceDatabaseName(databaseUrl, 'rollbook_test_missing'),
  });

  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^Cannot write to the database .*\n$/),
  });
});
