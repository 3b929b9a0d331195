import { randomUUID } from 'node:crypto';

import { assertOrganizer, hasDistrictScope } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import { lockName } from '../../database/locks.js';
import type { Queryable } from '../../database/query.js';
import type { Dependencies } from '../../dependencies.js';
import { emailSchema, isEmail, publicPhoneSchema } from '../../http/contactFields.js';
import { RequestError } from '../../http/RequestError.js';
import type { Language } from '../../locales/language.js';
import { formatContact } from '../../spreadsheets/csv.js';
import { readSpreadsheet } from '../../spreadsheets/reader.js';
import { type ApprovedClub, createApprovedClubs } from '../clubRegistration/approvedClubs.js';
import { clubAddressSchema } from '../clubs/schemas.js';
import { canSignIn } from '../roles/service.js';
import { parseContact, parseFirstValue, parseName, parseWithSchema } from './cells.js';
import { Directory } from './Directory.js';
import { recognizeClubColumns } from './headings.js';
import { assertColumnsFound, buildImportResult, FIRST_ROW_COUNT } from './results.js';
import { mapInTasks, RowReader } from './RowReader.js';
import { runImportTransaction } from './runImportTransaction.js';
import type { ClubImportQuery, ImportedRow, ImportResult } from './schemas.js';
import { readTables, type TableFormat, type TableRow } from './tables.js';

type CodeSender = Dependencies['codeSender'];
type ValidRow = { rowNumber: number; club: ApprovedClub; districtName: string; isNew: boolean };
type Plan = { readers: RowReader[]; validRows: ValidRow[]; newClubs: ApprovedClub[] };

const CLUB_FORMAT: TableFormat = {
  recognizeColumns: recognizeClubColumns,
  listMissingFields: (layout) => (['club', 'district'] as const).filter((field) => !layout.includes(field)),
};

export async function importClubs(
  { pool, clock, codeSender }: Dependencies,
  user: SessionUser,
  content: Buffer,
  query: ClubImportQuery,
  language: Language,
): Promise<ImportResult> {
  assertOrganizer(user);
  const tables = readTables(await readSpreadsheet(content), CLUB_FORMAT, query.columns);
  assertColumnsFound(tables, query, language);

  const { readers, validRows, newClubs } = query.dryRun
    ? await planImport(pool, user, tables.rows, codeSender)
    : await runImportTransaction(pool, async (client) => {
        await lockName(client, 'club_import');
        const plan = await planImport(client, user, tables.rows, codeSender);
        await createApprovedClubs(client, plan.newClubs, {
          actorId: user.id,
          createdAt: clock.getCurrentTime(),
        });
        return plan;
      });

  return buildImportResult('clubs', tables, readers, language, {
    importId: null,
    newCount: newClubs.length,
    existingCount: validRows.length - newClubs.length,
    firstRows: validRows.slice(0, FIRST_ROW_COUNT).map(describeRow),
  });
}

async function planImport(
  database: Queryable,
  user: SessionUser,
  rows: TableRow[],
  codeSender: CodeSender,
): Promise<Plan> {
  const readers = rows.map((row) => new RowReader(row));
  const cellTexts = readers.flatMap((reader) => [reader.getText('club'), reader.getText('district')]);
  const directory = await Directory.load(database, user, cellTexts);
  const results = await mapInTasks(readers, (reader) => parseRow(reader, user, directory, codeSender));
  const validRows = results.filter((row) => row !== undefined);
  return { readers, validRows, newClubs: validRows.filter((row) => row.isNew).map((row) => row.club) };
}

/** Adds a new club to `directory`, so that a later row with its name repeats it. */
function parseRow(
  reader: RowReader,
  user: SessionUser,
  directory: Directory,
  codeSender: CodeSender,
): ValidRow | undefined {
  const name = reader.readRequired('club', parseName);
  const district = reader.readRequired('district', (text) => directory.getDistrict(text));
  if (district && !hasDistrictScope(user, district.id)) {
    reader.addError('district', new RequestError('cell_district_out_of_scope'));
  }
  const details = {
    admin: parseAdmin(reader, codeSender),
    address: reader.readOptional('address', (text) =>
      parseWithSchema(clubAddressSchema, text, 'cell_address_invalid'),
    ),
    ...parsePublicContact(reader),
  };
  if (!name || !district || reader.errors.length > 0) return undefined;

  const club = { id: randomUUID(), name, districtId: district.id, ...details };
  const nameText = reader.getText('club');
  const isNew = !directory.listClubs(nameText).some(({ districtId }) => districtId === district.id);
  if (isNew) directory.addClub({ ...club, isActive: true }, nameText);
  return { rowNumber: reader.row.rowNumber, club, districtName: district.name, isNew };
}

/** A column such as "Contact" can hold either type. */
function parsePublicContact(reader: RowReader): Pick<ApprovedClub, 'contactPhone' | 'contactEmail'> {
  const parseEmail = (text: string): string => parseFirstValue(emailSchema, text, 'cell_email_invalid');
  const parsePhone = (text: string): string => parseFirstValue(publicPhoneSchema, text, 'cell_phone_invalid');
  const contactEmail = reader.readOptional('email', parseEmail);
  return isEmail(reader.getText('phone'))
    ? { contactEmail: contactEmail ?? reader.readOptional('phone', parseEmail) }
    : { contactEmail, contactPhone: reader.readOptional('phone', parsePhone) };
}

/** A name without a contact appoints nobody. */
function parseAdmin(reader: RowReader, codeSender: CodeSender): ApprovedClub['admin'] {
  const contact = reader.readOptional('adminContact', (text) => {
    const usableText = reader.listTexts('adminContact').find((candidate) => canSignIn(codeSender, candidate));
    const parsedContact = parseContact(usableText ?? text);
    if (!canSignIn(codeSender, parsedContact)) throw new RequestError('cell_admin_needs_email');
    return parsedContact;
  });
  return contact ? { contact, name: reader.readOptional('adminName', parseName) } : undefined;
}

function describeRow({ rowNumber, club, districtName }: ValidRow): ImportedRow {
  const details = [
    districtName,
    club.admin?.name,
    formatContact(club.admin?.contact ?? null),
    club.address,
    club.contactPhone,
    club.contactEmail,
  ];
  return { rowNumber, name: club.name, dob: null, details: details.flatMap((detail) => detail ?? []) };
}
