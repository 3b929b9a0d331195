import { assertClubOrDistrictScope, assertStateAdmin } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import type { Dependencies } from '../../dependencies.js';
import { REMOVED_SKATER_LABEL } from '../../locales/labels.js';
import type { Language } from '../../locales/language.js';
import { getAssociationDate } from '../../time/calendar.js';
import { listAllMembers, type MemberRow } from '../approvals/rosterQueries.js';
import { getClub } from '../clubs/queries.js';
import type { EntryCategory } from '../events/schemas.js';
import { listAllUnfinishedRefunds } from '../refunds/queries.js';
import type { Refund } from '../refunds/schemas.js';
import { MAX_SKATER_AGE } from '../skaters/service.js';
import { buildCsv, type CsvColumns, getLabel } from './csv.js';
import type { ExportedEntry } from './queries.js';
import { readCategorySections } from './reads.js';
import type { EntryFilters } from './schemas.js';

/** `81234 56789` for a mobile number, which Excel keeps as text; with `+91` it would need escaping as a formula. */
function formatContact(contact: string | null): string | null {
  return contact?.replace(/^\+91(\d{5})(\d{5})$/, '$1 $2') ?? null;
}

function formatAgeRange({ minAge, maxAge }: EntryCategory): string {
  return maxAge >= MAX_SKATER_AGE ? `${minAge}+` : `${minAge}–${maxAge}`;
}

// Organizers' spreadsheets refer to these columns by position, so a new one goes last.
const ENTRY_COLUMNS: CsvColumns<{ entry: ExportedEntry; category: EntryCategory }> = {
  chestNumber: ({ entry }) => entry.chestNumber,
  skater: ({ entry }, language) => entry.skaterName ?? REMOVED_SKATER_LABEL[language],
  registrationNo: ({ entry }) => entry.registrationNo,
  dob: ({ entry }) => entry.dob,
  gender: ({ entry }, language) => entry.gender && getLabel(entry.gender, language),
  club: ({ entry }) => entry.clubName,
  district: ({ entry }, language) => (language === 'kn' && entry.districtKannadaName) || entry.districtName,
  // Tells equally named categories apart, and stays the same when a category is renamed.
  categoryCode: ({ category }) => category.code,
  category: ({ category }) => category.name ?? category.code,
  discipline: ({ category }, language) => getLabel(category.discipline, language),
  status: ({ entry }, language) => getLabel(entry.status, language),
  checkedIn: ({ entry }, language) => getLabel(entry.isCheckedIn ? 'yes' : 'no', language),
  // Without the unit, Excel would read a range such as 10–12 as a date.
  ageGroup: ({ category }, language) => `${formatAgeRange(category)} ${getLabel('years', language)}`,
};

const MEMBER_COLUMNS: CsvColumns<MemberRow> = {
  skater: (member) => member.fullName,
  registrationNo: (member) => member.registrationNo,
  dob: (member) => member.dob,
  gender: (member, language) => getLabel(member.gender, language),
  discipline: (member, language) => member.disciplines.map((value) => getLabel(value, language)).join(', '),
  owner: ({ owner }) => owner.name,
  phone: ({ owner }) => formatContact(owner.phone),
  email: ({ owner }) => owner.email,
};

const REFUND_COLUMNS: CsvColumns<Refund> = {
  dueSince: (refund) => getAssociationDate(new Date(refund.createdAt)),
  skater: (refund, language) => refund.skaterName ?? REMOVED_SKATER_LABEL[language],
  event: (refund) => refund.eventTitle,
  amount: (refund) => refund.amountPaise / 100,
  reason: (refund, language) => getLabel(refund.reason, language),
  status: (refund, language) => getLabel(refund.isRefusedByProvider ? 'refused' : refund.status, language),
  owner: (refund) => refund.ownerName,
  contact: (refund) => formatContact(refund.ownerContact),
  paymentReference: (refund) => refund.providerTxnId ?? refund.orderId,
};

export async function exportEntries(
  dependencies: Dependencies,
  user: SessionUser,
  { eventId, ...filters }: EntryFilters & { eventId: string },
  language: Language,
): Promise<string> {
  const sections = await readCategorySections(dependencies, user, eventId, filters);
  const rows = sections.flatMap(({ category, entries }) => entries.map((entry) => ({ entry, category })));
  return buildCsv(rows, ENTRY_COLUMNS, language);
}

export async function exportRoster(
  { pool }: Dependencies,
  user: SessionUser,
  clubId: string,
  language: Language,
): Promise<string> {
  assertClubOrDistrictScope(user, await getClub(pool, clubId));
  return buildCsv(await listAllMembers(pool, clubId), MEMBER_COLUMNS, language);
}

export async function exportRefundQueue(
  { pool }: Dependencies,
  user: SessionUser,
  language: Language,
): Promise<string> {
  assertStateAdmin(user);
  return buildCsv(await listAllUnfinishedRefunds(pool), REFUND_COLUMNS, language);
}
