import { randomUUID } from 'node:crypto';

import sql from 'sql-template-tag';
import { afterAll, expect, it } from 'vitest';

import { buildArrayParameter, prepareStatement, queryRow, queryRows } from '../../src/database/query.js';
import { runInTransaction } from '../../src/database/transaction.js';
import { listEntries } from '../../src/features/entries/queries.js';
import { listEvents } from '../../src/features/events/queries.js';
import { closeContext, pool } from '../support/context.js';

afterAll(closeContext);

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

it('reuses the plan of a statement with an array parameter', async () => {
  await runInTransaction(pool, async (client) => {
    const statement = prepareStatement(
      sql`SELECT FROM entries WHERE id = ANY(${buildArrayParameter([randomUUID()], 'uuid')})`,
    );

    for (let callIndex = 0; callIndex < 10; callIndex += 1) await queryRows(client, statement);

    const { planCount } = await queryRow<{ planCount: number }>(
      client,
      sql`SELECT generic_plans AS "planCount" FROM pg_prepared_statements WHERE name = ${statement.name}`,
    );
    expect(planCount).toBeGreaterThan(0);
  });
});

it.each([listEntries, listEvents])('leaves a search of $name unprepared', async (listRows) => {
  await runInTransaction(pool, async (client) => {
    await listRows(client, { id: randomUUID() }, { search: 'speed state', limit: 20 }, '2027-02-02');

    expect(
      await queryRows(
        client,
        sql`SELECT FROM pg_prepared_statements WHERE statement LIKE '%normalize_text%'`,
      ),
    ).toEqual([]);
  });
});
