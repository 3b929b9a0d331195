import { describe, expect, it } from 'vitest';

import { recognizeClubColumns, recognizeSkaterColumns } from '../../src/features/imports/headings.js';
import { buildTemplate } from '../../src/features/imports/results.js';
import { readTables } from '../../src/features/imports/tables.js';
import { buildRow, buildSheet, FORMAT, HEADER, parseRows, parseSheets } from './parseRows.js';

const SKATER = {
  fullName: 'Ananya Rao',
  dob: '2015-05-02',
  gender: 'female',
  contact: '+919845012345',
  disciplines: ['speed'],
};

describe('headings', () => {
  it.each([
    ['name', ['Skater Name', 'NAME OF THE SKATER', 'Student’s name', 'Name (as in Aadhaar)', 'ಹೆಸರು']],
    ['dob', ['D.O.B', 'date of birth', 'DOB (dd/mm/yyyy)', 'ಹುಟ್ಟಿದ ದಿನಾಂಕ', 'ಜನ್ಮ ದಿನಾಂಕ']],
    ['gender', ['Sex', 'M/F', 'ಲಿಂಗ']],
    ['phone', ['Mobile No.', 'Parent Contact', 'parent_mobile', 'ಮೊಬೈಲ್ ಸಂಖ್ಯೆ']],
    ['club', ['Club Name', 'Club / Academy', 'ಕ್ಲಬ್']],
    ['parentName', ["Father's Name", 'Parent / Guardian', 'Name (Father)', 'ತಂದೆಯ ಹೆಸರು']],
    ['oldRegistrationNo', ['Reg. No', 'Old registration number']],
    [
      undefined,
      [
        'Aadhaar No',
        'ID Number',
        'Sl. No',
        'Coach Mobile',
        'Mobile (Coach)',
        'School Name',
        'Date of joining',
        'Age',
      ],
    ],
  ])('of %s are recognized', (field, headings) => {
    expect(headings.map((heading) => recognizeSkaterColumns([heading])[0])).toEqual(
      headings.map(() => field),
    );
  });

  it.each(['en', 'kn'] as const)('of the templates in %s are all recognized', (language) => {
    const listHeadings = (type) => buildTemplate(type, language).trim().split(',');

    expect(recognizeSkaterColumns(listHeadings('skaters')).join()).toBe(
      'name,dob,gender,club,phone,email,district,disciplines,parentName,rsfiId,oldRegistrationNo',
    );
    expect(recognizeClubColumns(listHeadings('clubs')).join()).toBe(
      'club,district,adminName,adminContact,address,phone,email',
    );
  });

  it('give a plain mobile number to the admin who is named beside it', () => {
    expect(recognizeClubColumns(['Club', 'Secretary', 'Mobile', 'Office phone'])).toEqual([
      'club',
      'adminName',
      'adminContact',
      'phone',
    ]);
  });

  it('give a club no contact from a list of skaters', () => {
    expect(recognizeClubColumns(HEADER).filter(Boolean)).toEqual(['club']);
  });

  it('leave a field missing when two columns have it', () => {
    expect(readTables([buildSheet([[...HEADER, 'Name'], buildRow()])], FORMAT).missingFields).toEqual([
      'name',
    ]);
  });
});

describe('a table', () => {
  it('is found between titles, empty rows and columns, and a total', async () => {
    const rows = [
      ['Members 2026-27'],
      ['Club:', 'Mysuru Wheelers', 'District:', 'Mysuru'],
      [],
      ['Sl. No', '', ...HEADER.toReversed()],
      [],
      ['1', '', ...buildRow().toReversed()],
      ['2'],
      ['', '', 'Total', '1'],
    ];

    expect(await parseRows(rows)).toEqual([SKATER]);
  });

  it('takes the layout of a later header row', async () => {
    const rows = [HEADER, buildRow(), HEADER, HEADER.toReversed(), buildRow().toReversed()];

    expect(await parseRows(rows)).toEqual([SKATER, SKATER]);
  });

  it('is read from each sheet that has the columns, and the others are named', async () => {
    const sheets = [[['Notes']], [HEADER, buildRow()], [HEADER, buildRow()]].map(buildSheet);

    expect(await parseSheets(sheets)).toEqual([SKATER, SKATER]);
    expect(readTables(sheets, FORMAT).skippedSheetNumbers).toEqual([1]);
  });

  it('without headings keeps its first row once the columns are chosen', async () => {
    const columns = '0:name,1:dob,2:gender,3:club,4:phone';

    expect(await parseRows([['Members'], buildRow(), buildRow()], { columns })).toEqual([SKATER, SKATER]);
  });

  it('is refused without rows', () => {
    expect(() => readTables([buildSheet([HEADER])], FORMAT)).toThrow('import_rows_missing');
  });

  it('can have 10,000 rows and no more', () => {
    const buildSheets = (rowCount) => [buildSheet([HEADER, ...Array(rowCount).fill(buildRow())])];

    expect(readTables(buildSheets(10_000), FORMAT).rows).toHaveLength(10_000);
    expect(() => readTables(buildSheets(10_001), FORMAT)).toThrow('spreadsheet_too_many_rows');
  });
});

describe('a cell', () => {
  it.each([
    ...['M', 'male', 'Boy', 'ಗಂಡು'].map((gender) => [{ gender }, { gender: 'male' }]),
    ...['F', 'Girl', 'ಹೆಣ್ಣು'].map((gender) => [{ gender }, { gender: 'female' }]),
    ...['98450 12345', '9845012345.0', '9845012345 / 9900011111', "'+91 98450 12345", '9.845012345E+09'].map(
      (phone) => [{ phone }, { contact: '+919845012345' }],
    ),
    [{ phone: 'Rao@Example.org' }, { contact: 'rao@example.org' }],
    [{ name: 'Ananya \n Rao' }, { fullName: 'Ananya Rao' }],
  ])('%j gives %j', async (cells, expectedFields) => {
    expect(await parseRows([HEADER, buildRow(cells)])).toMatchObject([expectedFields]);
  });

  it.each([
    [{ phone: '9.85E+09' }, 'cell_number_damaged'],
    [{ name: '???? ???' }, 'cell_text_damaged'],
    [{ name: 'RenÃ©e' }, 'cell_text_damaged'],
    [{ name: 'A' }, 'cell_name_invalid'],
    [{ phone: '984501234' }, 'cell_contact_invalid'],
    [{ phone: 'N/A' }, 'cell_empty'],
    [{ gender: 'M/F' }, 'cell_gender_invalid'],
  ])('%j gives %s, and spares the next row', async (cells, errorCode) => {
    expect(await parseRows([HEADER, buildRow(cells), buildRow()])).toEqual([[errorCode], SKATER]);
  });

  it.each([
    ['Quad, Inline', { disciplines: ['speed'] }],
    ['Artistic & Inline Hockey', { disciplines: ['artistic', 'inline_hockey'] }],
    ['Roller hockey', ['cell_discipline_invalid']],
  ])('with the disciplines %s gives %j', async (text, expectedResult) => {
    expect(await parseRows([[...HEADER, 'Discipline'], buildRow({ text })])).toMatchObject([expectedResult]);
  });

  it('with a surname completes the name', async () => {
    expect(await parseRows([[...HEADER, 'Last name'], buildRow({ name: 'Ananya', surname: 'Rao' })])).toEqual(
      [SKATER],
    );
  });

  it('with an e-mail address is the contact while SMS is off', async () => {
    const rows = [[...HEADER, 'E-mail'], buildRow({ email: 'rao@example.org' })];

    expect(await parseRows(rows)).toEqual([SKATER]);
    expect(await parseRows(rows, { isSmsEnabled: false })).toMatchObject([{ contact: 'rao@example.org' }]);
  });
});
