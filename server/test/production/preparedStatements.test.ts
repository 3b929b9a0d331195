import sql from 'sql-template-tag';
import { expect, it } from 'vitest';

import { prepareStatement, queryRow, queryRows } from '../../src/database/query.js';
import { runInTransaction } from '../../src/database/transaction.js';
import { pool } from '../support/context.js';

it('prepares a statement once per text, whatever its values', async () => {
  await runInTransaction(pool, async (client) => {
    const rows = [
      await queryRow(client, prepareStatement(sql`SELECT ${1}::integer AS value`)),
      await queryRow(client, prepareStatement(sql`SELECT ${2}::integer AS value`)),
      await queryRow(client, prepareStatement(sql`SELECT ${3}::text AS value`)),
    ];

    expect(rows).toEqual([{ value: 1 }, { value: 2 }, { value: '3' }]);
    expect(
      await queryRows(client, sql`SELECT statement FROM pg_prepared_statements ORDER BY statement`),
    ).toEqual([{ statement: 'SELECT $1::integer AS value' }, { statement: 'SELECT $1::text AS value' }]);
  });
});
