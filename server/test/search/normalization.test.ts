import { randomUUID } from 'node:crypto';

import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';

import { dropDatabase, replaceDatabaseName } from '../../dev/database.js';
import { applyMigrations } from '../../src/database/migrations.js';
import { createClient } from '../support/api.js';
import { databaseUrl, pool } from '../support/context.js';
import {
  createClubFixture,
  createEvent,
  createMember,
  createMemberEntry,
  createPendingMember,
  createStateAdmin,
} from '../support/factories/index.js';
import { NORMALIZATION_CASES, SEARCH_CASES } from './cases.js';

const UNSORTED_NAMES = ['Yamini', 'Émile', 'bharath'];
const SORTED_NAMES = ['bharath', 'Émile', 'Yamini'];

async function normalizeCases(database) {
  const { rows } = await database.query(
    'SELECT text, normalize_text(text) AS result FROM unnest($1::text[]) AS text',
    [NORMALIZATION_CASES.map(([text]) => text)],
  );
  return rows.map(({ text, result }) => [text, result]);
}

async function listItems(user, path, query = {}) {
  return (await createClient(user).get(path).query(query).expect(200)).body.items;
}

/** A member with the number RB-000001 and an entry, and a pending member of the same name. */
async function createListsFixture(fullName) {
  const { club } = await createClubFixture();
  const event = await createEvent({ title: 'State Speed Championship' });
  await createMemberEntry(club, event, { fullName });
  await createPendingMember(club, { fullName });
  const skaterListPaths = [
    '/records/skaters',
    '/records/entries',
    `/clubs/${club.id}/members`,
    `/entry-requests?clubId=${club.id}`,
    `/events/${event.id}/entries`,
  ];
  return { club, skaterListPaths, stateAdmin: await createStateAdmin() };
}

it('normalizes text', async () => {
  expect(await normalizeCases(pool)).toEqual(NORMALIZATION_CASES);
});

it.each([
  ['C', `LOCALE 'C'`],
  ['ICU tr-TR', `LOCALE 'C' LOCALE_PROVIDER icu ICU_LOCALE 'tr-TR'`],
])('normalizes alike in a database with the locale %s', async (_localeName, localeOptions) => {
  const databaseName = `rollbook_test_${randomUUID().slice(0, 8)}`;
  const url = replaceDatabaseName(databaseUrl, databaseName);
  await pool.query(`CREATE DATABASE ${databaseName} TEMPLATE template0 ENCODING 'UTF8' ${localeOptions}`);
  const client = new pg.Client(url);
  onTestFinished(() => client.end().then(() => dropDatabase(url)));
  await applyMigrations(url);
  await client.connect();

  expect(await normalizeCases(client)).toEqual(NORMALIZATION_CASES);
});

it.each(SEARCH_CASES)(
  'searches "%s" in "%s" with the result %s in every list',
  async (search, name, isFound) => {
    const { club, skaterListPaths, stateAdmin } = await createListsFixture(name);

    for (const path of [...skaterListPaths, `/membership-requests?clubId=${club.id}`])
      expect((await listItems(stateAdmin, path, { search })).length > 0, path).toBe(isFound);
  },
);

it.each(['RB000001', 'rb 000001', 'RB-1', 'rb-೦೧'])(
  'finds RB-000001 by "%s" in every list',
  async (search) => {
    const { club, skaterListPaths, stateAdmin } = await createListsFixture('Kavya Gowda');
    await createMember(club);

    for (const path of skaterListPaths)
      expect(await listItems(stateAdmin, path, { search }), path).toHaveLength(1);
  },
);

it('finds an event by the words of its title in any order', async () => {
  const { stateAdmin } = await createListsFixture('Kavya Gowda');
  await createEvent({ title: 'State Artistic Championship' });

  expect(await listItems(stateAdmin, '/events', { search: 'speed state' })).toMatchObject([
    { title: 'State Speed Championship' },
  ]);
});

it.each([
  ['Ananya K', 'K Ananya', true],
  ['José', 'Jose', true],
  ['K.S. Tejas', 'Tejas KS', true],
  ['Sai Kumar', 'Saikumar', true],
  ['Anne-Marie Pinto', 'Pinto Anne Marie', true],
  ['ರಾಜ್\u200cಕುಮಾರ್ ಎಸ್.', 'ಎಸ್ ರಾಜ್ಕುಮಾರ್', true],
  ['ರಮಾ ಗೌಡ', 'ರಾಮ ಗೌಡ', false],
  ['Aryan Rao', 'Rayan Rao', false],
  ['Ananya K', 'Ananya S', false],
])(
  'compares "%s" and "%s" of one date of birth with hasDuplicate %s',
  async (name, otherName, hasDuplicate) => {
    const { club, clubAdmin } = await createClubFixture();
    await createMember(club, { fullName: otherName });
    await createPendingMember(club, { fullName: name });

    expect(await listItems(clubAdmin, '/membership-requests')).toMatchObject([{ hasDuplicate }]);
  },
);

it('pages a roster by name, whatever the case and accents', async () => {
  const { club, clubAdmin } = await createClubFixture();
  for (const fullName of UNSORTED_NAMES) await createMember(club, { fullName });
  const path = `/clubs/${club.id}/members`;

  const { body } = await createClient(clubAdmin).get(path).query({ limit: 2 });
  const members = [...body.items, ...(await listItems(clubAdmin, path, { cursor: body.nextCursor }))];

  expect(members.map(({ fullName }) => fullName)).toEqual(SORTED_NAMES);
});

it('exports a roster and an entry list by name, whatever the case and accents', async () => {
  const { club, clubAdmin } = await createClubFixture();
  const event = await createEvent();
  for (const fullName of UNSORTED_NAMES) await createMemberEntry(club, event, { fullName });

  for (const path of [`/clubs/${club.id}/members.csv`, `/events/${event.id}/entries.csv`]) {
    const { text } = await createClient(clubAdmin).get(path).expect(200);
    expect(text.match(new RegExp(UNSORTED_NAMES.join('|'), 'g')), path).toEqual(SORTED_NAMES);
  }
});
