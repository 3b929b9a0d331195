import { afterAll, expect, it } from 'vitest';

import { listPendingMigrations } from '../../src/database/migrations.js';
import { closeContext, pool } from '../support/context.js';

afterAll(closeContext);

it('lists only the migration that the database has not recorded', async () => {
  const { rows } = await pool.query(
    'DELETE FROM migrations WHERE name = (SELECT max(name) FROM migrations) RETURNING name',
  );

  expect(await listPendingMigrations(pool)).toEqual([rows[0].name]);
});
