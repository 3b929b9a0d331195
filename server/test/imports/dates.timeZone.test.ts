import { expect, it } from 'vitest';

import { readSpreadsheet } from '../../src/spreadsheets/reader.js';
import { buildWorkbook } from '../support/spreadsheets.js';
import { buildRow, HEADER, parseRows, parseSheets } from './parseRows.js';

function parseDates(...dates: string[]) {
  return parseRows([HEADER, ...dates.map((dob) => buildRow({ dob }))]);
}

it.each([
  '02/05/2015',
  '2-5-15',
  '2.5.2015',
  '2 May 2015',
  '02-May-15',
  '2015-05-02',
  '42126',
  '2nd May, 2015',
  'May 2, 2015',
  '2015/05/02',
  '02/05/2015 00:00',
  '2015-05-02T00:00:00Z',
  '೦೨/೦೫/೨೦೧೫',
  '2 ಮೇ 2015',
])('reads %s as 2 May 2015', async (text) => {
  expect(await parseDates(text)).toMatchObject([{ dob: '2015-05-02' }]);
});

it('reads a date cell and a number cell of a workbook', async () => {
  const dateCell = { t: 'n', v: 42_126, z: 'mm/dd/yyyy' };
  const content = buildWorkbook('xlsx', [HEADER, buildRow({ dob: dateCell, phone: 9_845_012_345 })]);

  expect(await parseSheets(await readSpreadsheet(content))).toMatchObject([
    { dob: '2015-05-02', contact: '+919845012345' },
  ]);
});

it('takes the century that gives an age from 3 to 80', async () => {
  expect(await parseDates('1/1/50', '1/1/24', '1/1/26', '1/1/40')).toMatchObject([
    { dob: '1950-01-01' },
    { dob: '2024-01-01' },
    ['age_out_of_range'],
    ['age_out_of_range'],
  ]);
});

it.each(['31/02/2016', '29/02/2015', '2015', 'May 2015', '02052015', '2 Ma 2015', '2015-05-01T18:30:00Z'])(
  'gives a row error for %s',
  async (text) => {
    expect(await parseDates(text)).toEqual([['cell_date_invalid']]);
  },
);

it('refuses a file with a month-first date and no date that can only be day first', async () => {
  await expect(parseDates('02/05/2015', '05/23/2015', '2015-05-23', '31/02/2016')).rejects.toMatchObject({
    code: 'import_month_first',
    options: { parameters: { rowNumber: 3, value: '05/23/2015' } },
  });
});

it('refuses a file whose heading says that its dates are month first', async () => {
  const header = HEADER.with(1, 'DOB (MM/DD/YYYY)');

  await expect(parseRows([header, buildRow()])).rejects.toMatchObject({ code: 'import_month_first' });
});

it('gives a row error for a month-first date in a day-first file', async () => {
  expect(await parseDates('05/23/2015', '23/05/2015')).toMatchObject([
    ['cell_month_first'],
    { dob: '2015-05-23' },
  ]);
});
