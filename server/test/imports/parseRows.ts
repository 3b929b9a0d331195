import { RowReader } from '../../src/features/imports/RowReader.js';
import { createSkaterFormat, parseSkaterRows } from '../../src/features/imports/skaterRows.js';
import { readTables } from '../../src/features/imports/tables.js';

export const HEADER = ['Name', 'DOB', 'Gender', 'Club', 'Mobile'];
export const FORMAT = createSkaterFormat({ hasDefaultClub: false });

export function buildRow(cells: Record<string, unknown> = {}) {
  const defaults = {
    name: 'Ananya Rao',
    dob: '02/05/2015',
    gender: 'F',
    club: 'Mysuru Wheelers',
    phone: '9845012345',
  };
  return Object.values({ ...defaults, ...cells }) as string[];
}

/** Like the reader, drops the empty rows. */
export function buildSheet(rows: string[][]) {
  return rows
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .filter(({ cells }) => cells.some(Boolean));
}

/** Returns each row's skater, or the codes of its errors. */
export async function parseSheets(sheets, { isSmsEnabled = true, columns = undefined } = {}) {
  const readers = readTables(sheets, FORMAT, columns).rows.map((row) => new RowReader(row));
  const skaters = await parseSkaterRows(readers, { now: new Date('2027-02-02T04:00:00Z'), isSmsEnabled });
  return readers.map((reader, index) => skaters[index] ?? reader.errors.map(({ error }) => error.code));
}

export function parseRows(rows: string[][], options?) {
  return parseSheets([buildSheet(rows)], options);
}
