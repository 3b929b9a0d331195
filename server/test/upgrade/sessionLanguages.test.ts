import { expect, it } from 'vitest';

import { pool } from '../support/context.js';
import { upgradeReleasedDatabase } from './releasedDatabase.js';

it('gives each session of the release its user’s language', async () => {
  await upgradeReleasedDatabase(`UPDATE users SET language = 'kn' WHERE name = 'Lakshmi Rao'`);

  const { rows } = await pool.query(
    'SELECT name, sessions.language FROM sessions JOIN users ON users.id = user_id ORDER BY name',
  );

  expect(rows).toEqual([
    { name: 'Joseph Pinto', language: 'en' },
    { name: 'Kavitha Urs', language: 'en' },
    { name: 'Lakshmi Rao', language: 'kn' },
    { name: 'Suresh Hegde', language: 'en' },
  ]);
});
