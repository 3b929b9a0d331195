import { assertStateAdmin } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import type { Dependencies } from '../../dependencies.js';
import { REMOVED_SKATER_LABEL } from '../../locales/labels.js';
import type { Language } from '../../locales/language.js';
import {
  buildCsv,
  type CsvColumns,
  formatContact,
  formatIdentifier,
  getLabel,
} from '../../spreadsheets/csv.js';
import { getAssociationDate } from '../../time/calendar.js';
import { listAllUnfinishedRefunds, type RefundRow } from './queries.js';

const CSV_COLUMNS: CsvColumns<RefundRow> = {
  dueSince: (refund) => getAssociationDate(new Date(refund.createdAt)),
  skater: (refund, language) => refund.skaterName ?? REMOVED_SKATER_LABEL[language],
  event: (refund) => refund.eventTitle,
  amount: (refund) => refund.amountPaise / 100,
  reason: (refund, language) => getLabel(refund.reason, language),
  status: (refund, language) => getLabel(refund.isRefusedByProvider ? 'refused' : refund.status, language),
  owner: (refund) => refund.ownerName,
  contact: (refund) => formatContact(refund.ownerContact),
  paymentReference: (refund) => formatIdentifier(refund.paymentReference),
  method: (refund, language) => getLabel(refund.paymentMethod, language),
  payerUpiId: (refund) => refund.payerUpiId,
};

export async function exportRefundQueue(
  { pool }: Dependencies,
  user: SessionUser,
  language: Language,
): Promise<string> {
  assertStateAdmin(user);
  return buildCsv(await listAllUnfinishedRefunds(pool), CSV_COLUMNS, language);
}
