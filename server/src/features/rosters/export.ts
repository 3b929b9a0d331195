import { assertClubOrDistrictScope, assertDistrictScope } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import type { Dependencies } from '../../dependencies.js';
import type { Language } from '../../locales/language.js';
import {
  buildCsv,
  type CsvColumns,
  formatContact,
  formatIdentifier,
  getLabel,
} from '../../spreadsheets/csv.js';
import { getClub } from '../clubs/queries.js';
import { getDistrict } from '../districts/queries.js';
import { listAllMembers } from './queries.js';
import { type ExportedMember, listRegisterRows, type RegisterRow } from './registerQueries.js';

const ROSTER_COLUMNS: CsvColumns<ExportedMember> = {
  skater: (member) => member.fullName,
  registrationNo: (member) => member.registrationNo,
  dob: (member) => member.dob,
  gender: (member, language) => getLabel(member.gender, language),
  discipline: (member, language) => member.disciplines.map((value) => getLabel(value, language)).join(', '),
  owner: ({ owner }) => owner.name,
  phone: ({ owner }) => formatContact(owner.phone),
  email: ({ owner }) => owner.email,
};

// A club's name is unique only within its district, which can differ from its member's.
const REGISTER_COLUMNS: CsvColumns<RegisterRow> = {
  ...ROSTER_COLUMNS,
  district: (member) => member.districtName,
  club: (member) => member.clubName,
  clubDistrict: (member) => member.clubDistrictName,
  rsfiId: (member) => formatIdentifier(member.rsfiId),
};

export async function exportRoster(
  { pool }: Dependencies,
  user: SessionUser,
  clubId: string,
  language: Language,
): Promise<string> {
  assertClubOrDistrictScope(user, await getClub(pool, clubId));
  return buildCsv(await listAllMembers(pool, clubId), ROSTER_COLUMNS, language);
}

/** Without `districtId`, exports the whole state. */
export async function exportRegister(
  { pool }: Dependencies,
  user: SessionUser,
  districtId: string | undefined,
  language: Language,
): Promise<string> {
  assertDistrictScope(user, districtId ? (await getDistrict(pool, districtId)).id : null);
  return buildCsv(await listRegisterRows(pool, districtId), REGISTER_COLUMNS, language);
}
