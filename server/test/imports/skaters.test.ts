import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { pool, resetContext } from '../support/context.js';
import {
  createClub,
  createClubAdmin,
  createDistrict,
  createDistrictOfficial,
  createEvent,
  createSkater,
  createStateAdmin,
  createUser,
  submitEntry,
} from '../support/factories/index.js';
import { buildDelimitedText, buildWorkbook } from '../support/spreadsheets.js';
import { createImportFixture, listStoredSkaters, SAVE_QUERY, sendFile } from './fixtures.js';
import { buildRow, HEADER } from './parseRows.js';

const TWINS = [HEADER, buildRow(), buildRow({ name: 'Anika Rao' })];

it('previews the rows as they were read, and saves nothing', async () => {
  const { admin } = await createImportFixture();
  const rows = [['Members'], [], HEADER, buildRow(), buildRow({ dob: '31/02/2016', club: 'Mysore Wheelrs' })];

  const { body } = await sendFile(admin, 'skaters', rows, { dryRun: true });

  expect(body).toMatchObject({
    newCount: 1,
    existingCount: 0,
    firstRows: [
      { rowNumber: 4, dob: '2015-05-02', details: ['Female', 'Mysuru Wheelers', 'Speed', '98450 12345'] },
    ],
    errors: [
      {
        rowNumber: 5,
        message:
          'Cell B5: “31/02/2016” is not a date.\nCell D5: No club is named “Mysore Wheelrs”. Did you mean Mysuru Wheelers?',
      },
    ],
  });
  expect(await listStoredSkaters()).toEqual([]);
});

it('saves the valid rows as unclaimed members, without an ID number or a notification', async () => {
  const { admin, club, district } = await createImportFixture();
  const header = [...HEADER, 'District', "Father's Name", 'RSFI ID', 'Reg No', 'Aadhaar'];
  const optionalCells = ['Suresh Rao', 'R-77', 'KA/123', '123456789012'];

  const { body } = await sendFile(admin, 'skaters', [
    header,
    [...buildRow({ club: ' mysuru  wheelers ' }), 'Mysore', ...optionalCells],
    [...buildRow({ name: 'Anika Rao' }), 'ಮೈಸೂರು'],
    buildRow({ name: 'Zoya Khan', phone: '9.85E+09' }),
  ]);

  const member = {
    owner_user_id: null,
    membership_status: 'approved',
    club_id: club.id,
    district_id: district.id,
  };
  expect(body.errors[0].message).toMatch(/^Cell E4: Excel damaged the CSV.*Import the Excel file/);
  expect(await listStoredSkaters()).toMatchObject([
    {
      ...member,
      parent_name: 'Suresh Rao',
      rsfi_id: 'R-77',
      old_registration_no: 'KA/123',
      encrypted_id_number: null,
    },
    { ...member, claim_contact: '+919845012345', registration_no: expect.stringMatching(/^RB-\d{6}$/) },
  ]);
  expect((await pool.query('SELECT FROM notifications')).rowCount).toBe(0);
});

describe('the declaration of consent', () => {
  it('is required', async () => {
    const { admin } = await createImportFixture();

    const { body } = await sendFile(admin, 'skaters', TWINS, { dryRun: false });

    expect(body.code).toBe('import_consent_required');
  });

  it('is audited', async () => {
    const { admin, club } = await createImportFixture();

    const { body } = await sendFile(admin, 'skaters', TWINS);

    expect((await pool.query('SELECT * FROM audit_records')).rows).toMatchObject([
      {
        actor_id: admin.id,
        action: 'club_skaters_imported',
        target_id: club.id,
        details: { importId: body.importId },
      },
    ]);
  });
});

describe('a duplicate', () => {
  it('changes nothing in its club, and is a row error in another', async () => {
    const { admin, club } = await createImportFixture();
    await createClub({ name: 'Udupi Rollers' });
    await createSkater(await createUser(), { fullName: 'José K', dob: '2015-05-02', clubId: club.id });

    const { body } = await sendFile(admin, 'skaters', [
      HEADER,
      buildRow(),
      buildRow({ name: 'RAO ANANYA' }),
      buildRow({ name: 'K. Jose' }),
      buildRow({ name: 'Jose K', club: 'Udupi Rollers' }),
      buildRow({ club: 'Udupi Rollers' }),
    ]);

    expect(body).toMatchObject({
      newCount: 1,
      existingCount: 2,
      errors: [{ rowNumber: 5 }, { rowNumber: 6 }],
    });
    expect(await listStoredSkaters()).toHaveLength(2);
  });

  it('is not created by two concurrent imports of one file', async () => {
    const { admin } = await createImportFixture();

    const responses = await Promise.all([
      sendFile(admin, 'skaters', TWINS),
      sendFile(admin, 'skaters', TWINS),
    ]);

    expect(responses.map(({ body }) => [body.newCount, body.existingCount]).sort()).toEqual([
      [0, 2],
      [2, 0],
    ]);
    expect(await listStoredSkaters()).toHaveLength(2);
  });
});

describe('the club of a row', () => {
  it('must be active and in the importer’s scope', async () => {
    const { district } = await createImportFixture();
    await createClub({ name: 'Udupi Rollers' });
    await createClub({ name: 'Old Blades', districtId: district.id, status: 'suspended' });
    const rows = [HEADER, buildRow({ club: 'Udupi Rollers' }), buildRow({ club: 'Old Blades' }), buildRow()];

    const { body } = await sendFile(await createDistrictOfficial(district), 'skaters', rows);

    expect(body.newCount).toBe(1);
    expect(body.errors.map((error) => error.message)).toEqual([
      'Cell D2: You cannot add skaters to Udupi Rollers.',
      expect.stringContaining('Cell D3: This club is suspended'),
    ]);
  });

  it('needs a district when two clubs have its name', async () => {
    const { admin, club } = await createImportFixture();
    await createClub({ name: club.name });
    const rows = [[...HEADER, 'District'], buildRow({ name: 'Anika Rao' }), [...buildRow(), 'Mysuru']];

    const { body } = await sendFile(admin, 'skaters', rows);

    expect(body.errors).toMatchObject([{ rowNumber: 2, message: expect.stringContaining('Several clubs') }]);
    expect(await listStoredSkaters()).toMatchObject([{ club_id: club.id }]);
  });

  it('is clubId in a file without a club column', async () => {
    const { club } = await createImportFixture();
    const rows = [HEADER, buildRow()].map((row) => row.toSpliced(3, 1));

    await sendFile(await createClubAdmin(club), 'skaters', rows, { ...SAVE_QUERY, clubId: club.id });

    expect(await listStoredSkaters()).toMatchObject([{ club_id: club.id }]);
  });
});

it('refuses a file with an unrecognized required column until it is chosen', async () => {
  const { admin } = await createImportFixture();
  const rows = [HEADER.with(1, 'Janana'), buildRow()];

  const refusal = await sendFile(admin, 'skaters', rows);
  const result = await sendFile(admin, 'skaters', rows, { ...SAVE_QUERY, columns: '1:dob' });

  expect(refusal.body.message).toContain('No column was recognized for: Date of birth.');
  expect(result.body.newCount).toBe(1);
});

it('exports the rows to correct as text, in a file that imports once it is corrected', async () => {
  const { admin } = await createImportFixture();
  const rows = [
    [...HEADER, 'Aadhaar'],
    buildRow({ name: '=Ananya', dob: '31/02/2016', idNumber: '123456789012' }),
  ];

  const { errorsCsv } = (await sendFile(admin, 'skaters', rows)).body;
  await sendFile(admin, 'skaters', Buffer.from(errorsCsv.replace('31/02', '21/02')));

  expect(errorsCsv).toContain("2,'=Ananya,");
  expect(errorsCsv).not.toContain('123456789012');
  expect(await listStoredSkaters()).toMatchObject([{ full_name: '=Ananya', dob: '2016-02-21' }]);
});

describe('a file', () => {
  const rows = [HEADER, buildRow({ name: 'Renée D’Costa' })];

  it.each([
    ['semicolons in Windows-1252', iconv.encode(buildDelimitedText(rows, ';').toString(), 'windows-1252')],
    ['tabs in UTF-16', iconv.encode(buildDelimitedText(rows, '\t').toString(), 'utf-16')],
    ['binary xls', buildWorkbook('biff8', rows)],
  ])('of %s is read', async (_format, content) => {
    const { body } = await sendFile((await createImportFixture()).admin, 'skaters', content, {
      dryRun: true,
    });

    expect(body.firstRows).toMatchObject([{ name: 'Renée D’Costa', dob: '2015-05-02' }]);
  });

  it.each([
    ['a PDF', Buffer.from('%PDF-1.7'), 'spreadsheet_is_pdf'],
    ['more than 5 MB', Buffer.alloc(5 * 1024 * 1024 + 1), 'body_too_large'],
  ])('that is %s is refused', async (_description, content, code) => {
    expect((await sendFile(await createStateAdmin(), 'skaters', content)).body.code).toBe(code);
  });
});

it.each(['en', 'kn'])('imports the register’s export in %s into an empty deployment', async (language) => {
  const createDistricts = async () => [
    await createDistrict({ name: 'Mysuru' }),
    await createDistrict({ name: 'Udupi' }),
  ];
  const exportRegister = async (user) =>
    (await createClient(user).get('/register.csv').set('Accept-Language', language)).text;
  const listSkaters = async () =>
    (
      await pool.query(`
        SELECT full_name, dob, gender, disciplines, districts.name AS district, clubs.name AS club,
          (SELECT name FROM districts WHERE id = clubs.district_id) AS club_district,
          coalesce(users.phone, users.email, claim_contact) AS contact, coalesce(users.name, parent_name) AS parent,
          coalesce(old_registration_no, registration_no) AS registration_no
        FROM skaters JOIN districts ON districts.id = district_id JOIN clubs ON clubs.id = club_id
        LEFT JOIN users ON users.id = owner_user_id ORDER BY dob`)
    ).rows;
  const [mysuru, udupi] = await createDistricts();
  const clubs = [
    await createClub({ name: 'Wheelers', districtId: mysuru.id }),
    await createClub({ name: 'Wheelers', districtId: udupi.id }),
  ];
  await createSkater(await createUser(), {
    fullName: 'ಎಸ್. ರಾಧಾ',
    dob: '2014-01-02',
    disciplines: ['inline_hockey', 'artistic', 'freestyle'],
    clubId: clubs[0].id,
    districtId: udupi.id,
  });
  await createSkater(await createUser({ contact: 'rao@example.org' }), {
    gender: 'other',
    clubId: clubs[1].id,
    districtId: udupi.id,
  });
  const expectedSkaters = await listSkaters();
  const content = Buffer.from(await exportRegister(await createStateAdmin()));

  await resetContext();
  await createDistricts();
  const admin = await createStateAdmin();
  await sendFile(admin, 'clubs', content);
  await sendFile(admin, 'skaters', content);

  expect(await listSkaters()).toEqual(expectedSkaters);
});

it('undoes an import once, except for its claimed and entered skaters', async () => {
  const { admin, district } = await createImportFixture();
  const { importId } = (await sendFile(admin, 'skaters', [...TWINS, buildRow({ name: 'Zoya Khan' })])).body;
  const [claimedSkater, enteredSkater] = await listStoredSkaters();
  const parent = await createUser();
  const updateOwner = (skater, ownerId) =>
    pool.query('UPDATE skaters SET owner_user_id = $2, claim_contact = NULL WHERE id = $1', [
      skater.id,
      ownerId,
    ]);
  await updateOwner(claimedSkater, parent.id);
  await updateOwner(enteredSkater, parent.id);
  await submitEntry(parent, await createEvent({ districtId: district.id }), enteredSkater);
  await updateOwner(enteredSkater, null);
  const client = createClient(admin);

  const list = await client.get('/imports');
  const results = [
    await client.post(`/imports/${importId}/undo`),
    await client.post(`/imports/${importId}/undo`),
  ];

  expect(list.body.items).toMatchObject([{ id: importId, skaterCount: 3, undoableCount: 1 }]);
  expect(results.map(({ body }) => body.deletedCount)).toEqual([1, 0]);
  expect((await listStoredSkaters()).map((skater) => skater.id)).toEqual([
    claimedSkater.id,
    enteredSkater.id,
  ]);
});

it('imports a file again after its import was undone', async () => {
  const { admin } = await createImportFixture();
  const { importId } = (await sendFile(admin, 'skaters', TWINS)).body;
  await createClient(admin).post(`/imports/${importId}/undo`);

  expect((await sendFile(admin, 'skaters', TWINS)).body.newCount).toBe(2);
});
