import { buildStartListHtml } from './startListHtml';

const EVENT = {
  title: 'State Open',
  venue: 'University Rink',
  startDate: '2027-02-12',
  endDate: '2027-02-14',
};
const CATEGORY = { code: 'U14', name: null, discipline: 'speed', minAge: 10, maxAge: 13, gender: 'any' };
const STARTER = {
  chestNumber: 214,
  skaterName: 'Ananya Rao',
  clubName: 'Wheelers',
  registrationNo: null,
  dob: null,
};
const PRINTED_AT = new Date('2027-02-02T04:00:00Z');

it('escapes every text that a user wrote', () => {
  const text = '<img src=x>';
  const section = {
    category: { ...CATEGORY, name: text },
    starters: [{ ...STARTER, skaterName: text, clubName: text }],
  };

  const html = buildStartListHtml(
    { ...EVENT, title: text, venue: text },
    { sections: [section] },
    PRINTED_AT,
  );

  expect(html).not.toContain('<img');
  expect(html.match(/&#60;img/g)).toHaveLength(6);
});

it('divides a long category into tables that each have the header', () => {
  const section = { category: CATEGORY, starters: Array(61).fill(STARTER) };

  const tables = buildStartListHtml(EVENT, { sections: [section] }, PRINTED_AT).match(
    /<table>.*?<\/table>/gs,
  );

  expect(tables.map((table) => table.match(/Ananya Rao/g).length)).toEqual([30, 30, 1]);
  expect(tables[2]).toMatch(/<thead>.*U14.*61 skaters · Part 3 of 3.*Skater.*<\/thead>/s);
});

it('puts fewer rows in a table when their names wrap', () => {
  const starters = Array(30).fill({ ...STARTER, clubName: 'Bengaluru Roller Skating and Sports Academy' });

  const html = buildStartListHtml(EVENT, { sections: [{ category: CATEGORY, starters }] }, PRINTED_AT);

  expect(html.match(/<table>.*?<\/table>/gs).map((table) => table.match(/Ananya Rao/g).length)).toEqual([
    17, 13,
  ]);
});

it('prints an anonymized skater without a chest number', () => {
  const section = { category: CATEGORY, starters: [{ ...STARTER, chestNumber: null, skaterName: null }] };

  expect(buildStartListHtml(EVENT, { sections: [section] }, PRINTED_AT)).toMatch(
    /<td><\/td>\s*<td>Deleted skater<\/td>/,
  );
});
