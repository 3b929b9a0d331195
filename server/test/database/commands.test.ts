import { execFileSync } from 'node:child_process';

import { describe, expect, it } from 'vitest';

import { applyMigrations } from '../../src/database/migrations.js';
import { createClient } from '../support/api.js';
import { runCommand } from '../support/commands.js';
import { databaseUrl, pool } from '../support/context.js';
import { applyFirstMigrations, createEmptyDatabase, holdLocks } from '../support/databases.js';
import {
  createEntryListFixture,
  createListedEntry,
  createMember,
  createUnpaidEntryFixture,
  payEntry,
} from '../support/factories/index.js';

describe('migrate', () => {
  it('gives up on a table that pg_dump holds, and succeeds afterwards', async () => {
    const url = await createEmptyDatabase();
    await applyFirstMigrations(url, 13);
    const releaseLocks = await holdLocks('LOCK TABLE files IN ACCESS SHARE MODE', url);

    const result = runCommand('migrate', [], { DATABASE_URL: url });
    await releaseLocks();

    expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('such as pg_dump') });
    expect(await applyMigrations(url)).toContain('0014_live_updates_and_safeguards');
  });
});

describe('finish-restore', () => {
  const dumpDatabase = () => execFileSync('pg_dump', ['--format=custom', databaseUrl]);

  /** Follows docs/deployment.md, with an emptied schema in place of a new database. */
  async function restoreDatabase(dump: Buffer) {
    await pool.query('DROP SCHEMA public CASCADE; CREATE SCHEMA public');
    execFileSync('pg_restore', ['--no-owner', '--single-transaction', `--dbname=${databaseUrl}`], {
      input: dump,
    });
    expect(runCommand('finishRestore')).toMatchObject({ status: 0 });
  }

  async function listValues(tableName, columnName) {
    const { rows } = await pool.query(`SELECT ${columnName} AS value FROM ${tableName} ORDER BY value`);
    return rows.map((row) => row.value);
  }

  function assignNumbers({ official, event }, startNumber) {
    return createClient(official).post(`/events/${event.id}/chest-numbers`).send({ startNumber });
  }

  it('skips the registration numbers issued after the dump', async () => {
    const { club } = await createEntryListFixture();
    await createMember(club);
    const dump = dumpDatabase();
    await createMember(club);

    await restoreDatabase(dump);
    await createMember(club);

    expect(await listValues('skaters', 'registration_no')).toEqual(['RB-000001', 'RB-100002']);
  });

  it('skips the receipt numbers issued after the dump', async () => {
    const payNewEntry = async () => {
      const { owner, entry } = await createUnpaidEntryFixture();
      await payEntry(owner, entry);
    };
    const dump = dumpDatabase();
    await payNewEntry();
    const [lostNumber] = await listValues('payments', 'receipt_number');

    await restoreDatabase(dump);
    await payNewEntry();

    expect(await listValues('payments', 'receipt_number')).toEqual([lostNumber + 100_000]);
  });

  it('skips the chest numbers of the entries confirmed after the dump', async () => {
    const fixture = await createEntryListFixture();
    await createListedEntry(fixture.club, fixture.event);
    await assignNumbers(fixture, 101).expect(200);
    const dump = dumpDatabase();
    await createListedEntry(fixture.club, fixture.event);

    await restoreDatabase(dump);
    await createListedEntry(fixture.club, fixture.event);

    expect(await listValues('entries', 'chest_number')).toEqual([101, 3001]);
  });

  it('refuses the chest numbers of an event that was numbered after the dump', async () => {
    const fixture = await createEntryListFixture();
    await createListedEntry(fixture.club, fixture.event);
    const dump = dumpDatabase();
    await assignNumbers(fixture, 101).expect(200);

    await restoreDatabase(dump);

    expect((await assignNumbers(fixture, 101)).body.fieldErrors.startNumber).toContain('Start at 3001');
    expect((await assignNumbers(fixture, 3001)).body).toEqual({ firstNumber: 3001, lastNumber: 3001 });
  });
});
