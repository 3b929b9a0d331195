import { assertClubOrDistrictScope } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import type { Dependencies } from '../../dependencies.js';
import type { Language } from '../../locales/language.js';
import { buildCsv, type CsvColumns, formatContact, getLabel } from '../../spreadsheets/csv.js';
import { getClub } from '../clubs/queries.js';
import { listAllMembers, type MemberRow } from './queries.js';

const CSV_COLUMNS: CsvColumns<MemberRow> = {
  skater: (member) => member.fullName,
  registrationNo: (member) => member.registrationNo,
  dob: (member) => member.dob,
  gender: (member, language) => getLabel(member.gender, language),
  discipline: (member, language) => member.disciplines.map((value) => getLabel(value, language)).join(', '),
  owner: ({ owner }) => owner.name,
  phone: ({ owner }) => formatContact(owner.phone),
  email: ({ owner }) => owner.email,
};

export async function exportRoster(
  { pool }: Dependencies,
  user: SessionUser,
  clubId: string,
  language: Language,
): Promise<string> {
  assertClubOrDistrictScope(user, await getClub(pool, clubId));
  return buildCsv(await listAllMembers(pool, clubId), CSV_COLUMNS, language);
}
