import { pino } from 'pino';
import sql from 'sql-template-tag';
import { afterAll, expect, it, onTestFinished } from 'vitest';

import { createPool } from '../../src/database/pool.js';
import { queryRow } from '../../src/database/query.js';
import { closeContext, databaseUrl, pool } from '../support/context.js';

afterAll(closeContext);

it.each([
  ['2027-01-31 23:59:00+05:30', '2027-01-31T18:29:00.000Z'],
  ['2027-01-31 18:29:00.5Z', '2027-01-31T18:29:00.500Z'],
  ['2027-01-31 18:29:00.012Z', '2027-01-31T18:29:00.012Z'],
  ['2027-01-31 18:29:00.123456Z', '2027-01-31T18:29:00.123Z'],
])('reads %s as %s', async (input, expected) => {
  expect(await queryRow(pool, sql`SELECT ${input}::timestamptz AS instant`)).toEqual({ instant: expected });
});

it('ignores the time zone and date style in the database URL', async () => {
  const options = encodeURIComponent('-c TimeZone=Asia/Kolkata -c DateStyle=German');
  const configuredPool = createPool(`${databaseUrl}?options=${options}`, pino({ level: 'silent' }));
  onTestFinished(() => configuredPool.end());

  const row = await queryRow(configuredPool, sql`SELECT '2027-01-31 18:29:00Z'::timestamptz AS instant`);

  expect(row).toEqual({ instant: '2027-01-31T18:29:00.000Z' });
});
