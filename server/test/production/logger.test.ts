import { expect, it } from 'vitest';

import { createLogger } from '../../src/logger.js';
import '../support/api.js';
import { pool } from '../support/context.js';

it('logs a database error without the failing row', async () => {
  const lines = [];
  const error = await pool
    .query(
      `INSERT INTO users (name, phone, language, created_at) VALUES ('Lakshmi Rao', '+918123456789', 'fr', now())`,
    )
    .catch((queryError) => queryError);

  createLogger({ write: (line) => lines.push(line) }).error({ err: error }, 'Unhandled request error');

  expect(lines[0]).toContain('users_language_check');
  expect(lines[0]).not.toMatch(/Lakshmi|8123456789/);
});
