/** Importing this module starts each test from the first release's data, with every later migration applied. */
import { readFileSync } from 'node:fs';

import { beforeEach } from 'vitest';

import { applyMigrations } from '../../src/database/migrations.js';
import { createClient } from '../support/api.js';
import { clock, databaseUrl, pool } from '../support/context.js';
import { applyFirstMigrations } from '../support/databases.js';

const RELEASED_MIGRATION_COUNT = 12;
const RELEASED_DATA = readFileSync(new URL('firstRelease.sql', import.meta.url), 'utf8');

export const parentClient = createClient({ token: 'parent-token' });
export const clubAdminClient = createClient({ token: 'club-admin-token' });
export const officialClient = createClient({ token: 'official-token' });
export const stateAdminClient = createClient({ token: 'state-admin-token' });

function buildId(rowNumber: number) {
  return `00000000-0000-4000-8000-${String(rowNumber).padStart(12, '0')}`;
}

export const CLUB_ID = buildId(21);
export const CHAMPIONSHIP_ID = buildId(34);
export const RINK_MEET_ID = buildId(55);
export const SKATER_ID = buildId(46);
export const PENDING_REQUEST_ID = buildId(54);
export const CONFIRMED_ENTRY_ID = buildId(57);
export const UNDECIDED_ENTRY_ID = buildId(65);
export const UNPAID_ENTRY_ID = buildId(67);

export async function getBody(client, url: string) {
  return (await client.get(url).expect(200)).body;
}

export async function listItems(client, url: string) {
  return (await getBody(client, url)).items;
}

/** `laterChanges` is SQL that the release could have run on its data before the upgrade. */
export async function upgradeReleasedDatabase(laterChanges = '') {
  await pool.query('DROP SCHEMA public CASCADE; CREATE SCHEMA public');
  await applyFirstMigrations(databaseUrl, RELEASED_MIGRATION_COUNT);
  await pool.query(RELEASED_DATA + laterChanges);
  await applyMigrations(databaseUrl);
  clock.setCurrentTime('2027-02-02T04:02:00Z');
}

beforeEach(() => upgradeReleasedDatabase());
