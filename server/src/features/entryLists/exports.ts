import { assertClubOrDistrictScope, assertStateAdmin } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import type { Dependencies } from '../../dependencies.js';
import { REMOVED_SKATER_LABEL } from '../../locales/labels.js';
import type { Language } from '../../locales/language.js';
import { getAssociationDate } from '../../time/calendar.js';
import { listMembers } from '../approvals/rosterQueries.js';
import type { Member } from '../approvals/schemas.js';
import type { SkaterSummaryRow } from '../approvals/skaterSummaries.js';
import { getClub } from '../clubs/queries.js';
import { listUnfinishedRefunds } from '../refunds/queries.js';
import type { Refund } from '../refunds/schemas.js';
import { buildCsv, type CsvColumns, getLabel } from './csv.js';
import type { CategoryEntry } from './queries.js';
import { readCategoryEntries } from './reads.js';
import type { EntryFilters } from './schemas.js';

/** A page that holds every row of a list. */
const SINGLE_PAGE_QUERY = { limit: 2 ** 31 };

/** `81234 56789` for a mobile number, which Excel keeps as text; with `+91` it would need escaping as a formula. */
function formatContact(contact: string | null): string | null {
  return contact?.replace(/^\+91(\d{5})(\d{5})$/, '$1 $2') ?? null;
}

const ENTRY_COLUMNS: CsvColumns<CategoryEntry> = {
  chestNumber: (entry) => entry.chestNumber,
  skater: (entry, language) => entry.skaterName ?? REMOVED_SKATER_LABEL[language],
  registrationNo: (entry) => entry.registrationNo,
  dob: (entry) => entry.dob,
  gender: (entry, language) => entry.gender && getLabel(entry.gender, language),
  club: (entry) => entry.clubName,
  district: (entry) => entry.districtName,
  categoryCode: ({ category }) => category.code,
  category: ({ category }) => category.name ?? category.code,
  discipline: ({ category }, language) => getLabel(category.discipline, language),
  status: (entry, language) => getLabel(entry.status, language),
  checkedIn: (entry, language) => getLabel(entry.isCheckedIn ? 'yes' : 'no', language),
};

const MEMBER_COLUMNS: CsvColumns<SkaterSummaryRow<Member>> = {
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
  status: (refund, language) => getLabel(refund.status, language),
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
  return buildCsv(await readCategoryEntries(dependencies, user, eventId, filters), ENTRY_COLUMNS, language);
}

export async function exportRoster(
  { pool }: Dependencies,
  user: SessionUser,
  clubId: string,
  language: Language,
): Promise<string> {
  assertClubOrDistrictScope(user, await getClub(pool, clubId));
  const { items } = await listMembers(pool, clubId, SINGLE_PAGE_QUERY);
  return buildCsv(items, MEMBER_COLUMNS, language);
}

export async function exportRefundQueue(
  { pool }: Dependencies,
  user: SessionUser,
  language: Language,
): Promise<string> {
  assertStateAdmin(user);
  const { items } = await listUnfinishedRefunds(pool, SINGLE_PAGE_QUERY);
  return buildCsv(items, REFUND_COLUMNS, language);
}
