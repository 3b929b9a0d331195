import { describe, expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import {
  buildCategory,
  createClub,
  createDistrict,
  createEntryListFixture,
  createLargeEventFixture,
  createListedEntry,
  createMember,
  createPendingMember,
  createRefundFixture,
  createStateAdmin,
  setNextRefundResult,
} from '../support/factories/index.js';

const ID_NUMBER = '4321 8765 2109';

/** Splits RFC 4180 text whose cells hold no line break. */
function parseCsv(text) {
  const lines = text
    .replace(/^\uFEFF/, '')
    .split('\r\n')
    .slice(0, -1);
  return lines.map((line) =>
    [...`${line},`.matchAll(/(?:"((?:[^"]|"")*)"|([^,"]*)),/g)].map(
      ([, quotedCell, plainCell]) => plainCell ?? quotedCell.replaceAll('""', '"'),
    ),
  );
}

/** Returns the rows after the header, each keyed by heading. */
async function getRecords(user, path) {
  const [headings, ...rows] = parseCsv((await createClient(user).get(path).expect(200)).text);
  expect(rows.map((row) => row.length)).toEqual(rows.map(() => headings.length));
  return rows.map((row) => Object.fromEntries(headings.map((heading, index) => [heading, row[index]])));
}

describe('entry export', () => {
  it('has one row per skater and category', async () => {
    const categories = [buildCategory({ code: 'S', name: 'Sprint' }), buildCategory({ code: 'R' })];
    const { official, event, club, district } = await createEntryListFixture({ categories });
    await createListedEntry(club, event, { fullName: 'Ananya Rao', categoryCodes: ['R', 'S'] });
    await createClient(official).post(`/events/${event.id}/chest-numbers`).send({ startNumber: 214 });

    const records = await getRecords(official, `/events/${event.id}/entries.csv`);

    const expectedCells = {
      'Chest number': '214',
      Skater: 'Ananya Rao',
      'Registration number': 'RB-000001',
      'Date of birth': '2015-06-15',
      Gender: 'Female',
      Club: 'Mysuru Wheelers',
      District: district.name,
      'Age group': '10–13 years',
      Discipline: 'Speed',
      Status: 'Confirmed',
      'Checked in': 'No',
    };
    expect(records).toEqual([
      { ...expectedCells, 'Category code': 'S', Category: 'Sprint' },
      { ...expectedCells, 'Category code': 'R', Category: 'R' },
    ]);
  });

  it('writes an age group without an upper limit as open-ended', async () => {
    const categories = [buildCategory({ code: 'O', minAge: 10, maxAge: 80 })];
    const { official, event, club } = await createEntryListFixture({ categories });
    await createListedEntry(club, event, { categoryCodes: ['O'] });

    const records = await getRecords(official, `/events/${event.id}/entries.csv`);

    expect(records).toMatchObject([{ 'Age group': '10+ years' }]);
  });

  it('keeps the position of each column', async () => {
    const { official, event } = await createEntryListFixture();

    const { text } = await createClient(official).get(`/events/${event.id}/entries.csv`);

    expect(parseCsv(text)[0].join()).toBe(
      'Chest number,Skater,Registration number,Date of birth,Gender,Club,District,Category code,Category,' +
        'Discipline,Status,Checked in,Age group',
    );
  });

  it('keeps formulas, quotes, commas and Kannada as text', async () => {
    const { official, event } = await createEntryListFixture();
    await createListedEntry(await createClub({ name: '=1+1' }), event, { fullName: '@Test' });
    await createListedEntry(await createClub({ name: 'Wheels, "A"' }), event, { fullName: 'ಪರೀಕ್ಷಾ ಹೆಸರು' });

    expect(await getRecords(official, `/events/${event.id}/entries.csv`)).toMatchObject([
      { Club: "'=1+1", Skater: "'@Test" },
      { Club: 'Wheels, "A"', Skater: 'ಪರೀಕ್ಷಾ ಹೆಸರು' },
    ]);
  });

  it('starts with a byte order mark and headings in the request’s language', async () => {
    const { official, event } = await createEntryListFixture();

    const response = await createClient(official)
      .get(`/events/${event.id}/entries.csv`)
      .set('Accept-Language', 'kn');

    expect(response.headers['content-type']).toBe('text/csv; charset=utf-8');
    expect(response.text).toMatch(/^\uFEFF"?ಚೆಸ್ಟ್ ಸಂಖ್ಯೆ"?,"?ಸ್ಕೇಟರ್/);
  });

  it('names the district in the request’s language', async () => {
    const { official, event } = await createEntryListFixture();
    const district = await createDistrict({ kannadaName: 'ಮೈಸೂರು' });
    await createListedEntry(await createClub({ districtId: district.id }), event);

    const response = await createClient(official)
      .get(`/events/${event.id}/entries.csv`)
      .set('Accept-Language', 'kn');

    expect(parseCsv(response.text)[1]).toContain('ಮೈಸೂರು');
  });

  it('holds only the requested category of an entry', async () => {
    const categories = ['Sprint', 'Relay'].map((code) => buildCategory({ code }));
    const { official, event, club } = await createEntryListFixture({ categories });
    await createListedEntry(club, event, { categoryCodes: ['Sprint', 'Relay'] });

    expect(await getRecords(official, `/events/${event.id}/entries.csv?categoryCode=Relay`)).toMatchObject([
      { Category: 'Relay' },
    ]);
  });

  it('holds a withdrawn entry whose category was removed', async () => {
    const { official, event, club } = await createEntryListFixture();
    const { id, owner } = await createListedEntry(club, event);
    await createClient(owner).post(`/entries/${id}/withdraw`).expect(200);
    await createClient(official)
      .patch(`/events/${event.id}`)
      .send({ categories: [buildCategory({ code: 'Relay' })] })
      .expect(200);

    expect(await getRecords(official, `/events/${event.id}/entries.csv?status=withdrawn`)).toHaveLength(1);
  });

  it('holds an inactive entry only when its status is requested', async () => {
    const { official, event, club } = await createEntryListFixture();
    const { owner } = await createListedEntry(club, event);
    await createClient(owner).delete('/me').expect(204);
    const path = `/events/${event.id}/entries.csv`;

    expect(await getRecords(official, path)).toEqual([]);
    expect(await getRecords(official, `${path}?status=withdrawn`)).toMatchObject([
      { Skater: 'Deleted skater', 'Date of birth': '', Status: 'Withdrawn' },
    ]);
  });

  it('holds the entries of a cancelled event', async () => {
    const { official, event, club } = await createEntryListFixture();
    await createListedEntry(club, event);
    await createClient(official)
      .post(`/events/${event.id}/cancel`)
      .send({ reason: 'Heavy rain' })
      .expect(200);

    expect(await getRecords(official, `/events/${event.id}/entries.csv`)).toMatchObject([
      { Status: 'Cancelled' },
    ]);
  });

  it('omits a former member’s profile fields for the club admin', async () => {
    const { clubAdmin, event, club } = await createEntryListFixture();
    const { owner, skaterId } = await createListedEntry(club, event, { fullName: 'Ananya Rao' });
    await createClient(owner).delete(`/skaters/${skaterId}/membership`);

    expect(await getRecords(clubAdmin, `/events/${event.id}/entries.csv`)).toMatchObject([
      { Skater: 'Ananya Rao', 'Date of birth': '', Gender: '' },
    ]);
  });

  it('has 3,000 rows for 1,500 entries in two categories each', async () => {
    const { official, event } = await createLargeEventFixture(1500);

    expect(await getRecords(official, `/events/${event.id}/entries.csv`)).toHaveLength(3000);
  });
});

it('exports the approved members of a club', async () => {
  const { clubAdmin, club } = await createEntryListFixture();
  const { owner } = await createMember(club, { fullName: 'Ananya Rao', disciplines: ['speed', 'artistic'] });
  await createPendingMember(club);

  expect(await getRecords(clubAdmin, `/clubs/${club.id}/members.csv`)).toMatchObject([
    {
      Skater: 'Ananya Rao',
      Discipline: 'Speed, Artistic',
      'Account holder': owner.name,
      Mobile: `${owner.contact.slice(3, 8)} ${owner.contact.slice(8)}`,
    },
  ]);
});

it('exports the refund queue with amounts in rupees', async () => {
  const { event } = await createRefundFixture({ event: { feeInr: 9950 } });

  expect(await getRecords(await createStateAdmin(), '/refunds.csv')).toMatchObject([
    {
      'Due since': '2027-02-02',
      Event: event.title,
      'Amount (₹)': '99.5',
      Reason: 'Withdrawn',
      Status: 'Refund due',
    },
  ]);
});

it('marks a refund that the provider refused in the refund export', async () => {
  const { refund } = await createRefundFixture();
  const stateAdmin = await createStateAdmin();
  setNextRefundResult('failed');
  await createClient(stateAdmin).post(`/refunds/${refund.id}/process`).expect(409);

  expect(await getRecords(stateAdmin, '/refunds.csv')).toMatchObject([
    { Status: 'Refused by the payment service' },
  ]);
});

it('holds no part of an ID number in any export', async () => {
  const skaterOptions = { fullName: 'Ananya Rao', idNumber: ID_NUMBER };
  const { club } = await createRefundFixture({ skater: skaterOptions });
  const { event } = await createEntryListFixture();
  await createListedEntry(club, event, skaterOptions);
  const client = createClient(await createStateAdmin());
  const paths = [
    `/events/${event.id}/entries.csv`,
    `/events/${event.id}/start-list`,
    `/clubs/${club.id}/members.csv`,
    '/refunds.csv',
  ];

  for (const path of paths) {
    const { text } = await client.get(path);
    expect(text).toContain('Ananya Rao');
    // The fake provider's transaction ID is random, so it could contain any four digits.
    expect(text.replace(/TXN\w+/g, '')).not.toMatch(/4321|8765|2109/);
  }
});
