import type { PoolClient } from 'pg';

import { assertAllowed, assertClubOrDistrictScope, isStaff } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import type { Dependencies } from '../../dependencies.js';
import { removeDuplicates } from '../../http/fields.js';
import { RequestError } from '../../http/RequestError.js';
import type { Language } from '../../locales/language.js';
import { formatContact, getLabel } from '../../spreadsheets/csv.js';
import { readSpreadsheet } from '../../spreadsheets/reader.js';
import { insertAuditRecords } from '../audit/queries.js';
import {
  insertUnclaimedMembers,
  listDuplicateStatuses,
  lockMemberCreation,
  type UnclaimedMember,
} from '../claims/memberQueries.js';
import { getClub } from '../clubs/queries.js';
import { Directory } from './Directory.js';
import type { ClubRow, DistrictRow } from './directoryQueries.js';
import { insertSkaterImport } from './queries.js';
import { assertColumnsFound, buildImportResult, FIRST_ROW_COUNT } from './results.js';
import { RowReader } from './RowReader.js';
import { runImportTransaction } from './runImportTransaction.js';
import type { ImportedRow, ImportResult, SkaterImportQuery } from './schemas.js';
import { createSkaterFormat, parseSkaterRows, type SkaterDetails } from './skaterRows.js';
import { readTables } from './tables.js';

type ValidRow = {
  reader: RowReader;
  member: UnclaimedMember;
  club: ClubRow;
  district: DistrictRow | undefined;
};

export async function importSkaters(
  { pool, clock, codeSender }: Dependencies,
  user: SessionUser,
  content: Buffer,
  query: SkaterImportQuery,
  language: Language,
): Promise<ImportResult> {
  assertAllowed(isStaff(user));
  if (query.clubId) assertClubOrDistrictScope(user, await getClub(pool, query.clubId));
  if (!query.dryRun && !query.hasGuardianConsent) {
    throw new RequestError('import_consent_required', { field: 'hasGuardianConsent' });
  }

  const format = createSkaterFormat({ hasDefaultClub: query.clubId !== undefined });
  const tables = readTables(await readSpreadsheet(content), format, query.columns);
  assertColumnsFound(tables, query, language);
  const now = clock.getCurrentTime();
  const readers = tables.rows.map((row) => new RowReader(row));
  const details = await parseSkaterRows(readers, { now, isSmsEnabled: codeSender.isSmsEnabled });

  const clubNames = readers.map((reader) => reader.getText('club'));
  const districtNames = readers.flatMap((reader) => [
    reader.getText('district'),
    reader.getText('clubDistrict'),
  ]);
  const directory = await Directory.load(pool, user, [...clubNames, ...districtNames]);
  await directory.loadSuggestions(pool, clubNames);
  const validRows = readers.flatMap(
    (reader, index) => resolveRow(reader, details[index], directory, query.clubId) ?? [],
  );
  const members = validRows.map((row) => row.member);

  const { statuses, importId } = query.dryRun
    ? { statuses: await listDuplicateStatuses(pool, members), importId: null }
    : await runImportTransaction(pool, async (client) => {
        await lockMemberCreation(client);
        const currentStatuses = await listDuplicateStatuses(client, members);
        const newMembers = members.filter((_member, index) => currentStatuses[index] === 'none');
        return { statuses: currentStatuses, importId: await saveMembers(client, user, newMembers, now) };
      });

  for (const [index, { reader }] of validRows.entries()) {
    if (statuses[index] === 'elsewhere') reader.addError('name', new RequestError('cell_skater_elsewhere'));
  }
  return buildImportResult('skaters', tables, readers, language, {
    importId,
    newCount: statuses.filter((status) => status === 'none').length,
    existingCount: statuses.filter((status) => status === 'same_club').length,
    firstRows: validRows.slice(0, FIRST_ROW_COUNT).map((row) => describeRow(row, language)),
  });
}

function resolveRow(
  reader: RowReader,
  details: SkaterDetails | undefined,
  directory: Directory,
  defaultClubId: string | undefined,
): ValidRow | undefined {
  const district = reader.readOptional('district', (name) => directory.getDistrict(name));
  const clubDistrict = reader.readOptional('clubDistrict', (name) => directory.getDistrict(name));
  const club = reader.row.layout.includes('club')
    ? reader.readRequired('club', (name) => directory.getClub(name, clubDistrict, district))
    : directory.clubs.find(({ id, isActive }) => id === defaultClubId && isActive);
  if (!club && reader.errors.length === 0) reader.addError('name', new RequestError('cell_club_inactive'));
  if (!details || !club || reader.errors.length > 0) return undefined;
  const member = { ...details, clubId: club.id, districtId: district?.id ?? club.districtId };
  return { reader, member, club, district };
}

/** Returns the ID of the import, or `null` when it adds nobody. */
async function saveMembers(
  client: PoolClient,
  user: SessionUser,
  members: UnclaimedMember[],
  createdAt: Date,
): Promise<string | null> {
  if (members.length === 0) return null;
  const importId = await insertSkaterImport(client, user.id, createdAt);
  await insertUnclaimedMembers(client, members, { importId, createdAt });
  // This action is the record of the importer's declaration of consent.
  await insertAuditRecords(client, {
    actorId: user.id,
    action: 'club_skaters_imported',
    targetIds: removeDuplicates(members.map((member) => member.clubId)),
    details: { importId },
    createdAt,
  });
  return importId;
}

function describeRow({ reader, member, club, district }: ValidRow, language: Language): ImportedRow {
  const details = [
    getLabel(member.gender, language),
    club.name,
    district?.name,
    member.disciplines.map((discipline) => getLabel(discipline, language)).join(', '),
    member.parentName,
    formatContact(member.contact),
    member.rsfiId,
    member.oldRegistrationNo,
  ];
  return {
    rowNumber: reader.row.rowNumber,
    name: member.fullName,
    dob: member.dob,
    details: details.flatMap((detail) => detail ?? []),
  };
}
