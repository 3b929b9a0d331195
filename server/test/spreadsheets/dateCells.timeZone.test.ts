import { utils, write } from '@e965/xlsx';
import { expect, it } from 'vitest';

import { readSpreadsheet } from '../../src/spreadsheets/reader.js';

it.each([
  { bookType: 'xlsx', date1904: false, serial: 42126 },
  { bookType: 'biff8', date1904: false, serial: 42126.99 },
  { bookType: 'xlsx', date1904: true, serial: 40664 },
] as const)(
  'reads the date cell $serial of $bookType as its calendar date',
  async ({ bookType, date1904, serial }) => {
    const workbook = utils.book_new(utils.aoa_to_sheet([[{ t: 'n', v: serial, z: 'm/d/yy' }]]));
    workbook.Workbook = { WBProps: { date1904 } };

    const sheets = await readSpreadsheet(write(workbook, { bookType, type: 'buffer' }));

    expect(sheets).toEqual([[{ rowNumber: 1, cells: ['2015-05-02'] }]]);
  },
);
