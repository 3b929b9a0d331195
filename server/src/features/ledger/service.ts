import { assertOrganizer } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import type { Queryable } from '../../database/query.js';
import type { Dependencies } from '../../dependencies.js';
import type { Page, PageQuery } from '../../http/pagination.js';
import { REMOVED_SKATER_LABEL } from '../../locales/labels.js';
import type { Language } from '../../locales/language.js';
import { buildCsv, type CsvColumns, formatIdentifier, getLabel } from '../../spreadsheets/csv.js';
import { getAssociationDate } from '../../time/calendar.js';
import { readManagedEvent } from '../events/managedEvents.js';
import {
  type LedgerLine,
  type LedgerScope,
  listLedgerLines,
  listLedgerTotals,
  listReceivedPayments,
} from './queries.js';
import type { PaymentTotals, ReceivedPayment } from './schemas.js';

function getRupees(line: LedgerLine, type: LedgerLine['type']): number | null {
  return line.type === type ? line.amountPaise / 100 : null;
}

// One amount column per total, so that each total is the sum of a column.
const CSV_COLUMNS: CsvColumns<LedgerLine> = {
  date: (line) => getAssociationDate(new Date(line.occurredAt)),
  type: (line, language) => getLabel(line.type, language),
  receiptNumber: (line) => line.receiptNumber,
  event: (line) => line.eventTitle,
  skater: (line, language) => line.skaterName ?? REMOVED_SKATER_LABEL[language],
  registrationNo: (line) => line.registrationNo,
  club: (line) => line.clubName,
  payer: (line) => line.payerName,
  method: (line, language) => line.method && getLabel(line.method, language),
  reference: (line) => formatIdentifier(line.reference),
  receivedAmount: (line) => getRupees(line, 'payment'),
  refundedAmount: (line) => getRupees(line, 'refund'),
  refundDueAmount: (line) => getRupees(line, 'refund_due'),
  reason: (line, language) => line.reason && getLabel(line.reason, language),
};

async function assertLedgerScope(database: Queryable, user: SessionUser, scope: LedgerScope): Promise<void> {
  if ('eventId' in scope) await readManagedEvent(database, user, scope.eventId);
  else assertOrganizer(user);
}

export async function readPaymentTotals(
  { pool }: Dependencies,
  user: SessionUser,
  scope: LedgerScope,
): Promise<PaymentTotals> {
  await assertLedgerScope(pool, user, scope);
  const totals: PaymentTotals = {
    received: [],
    refunded: [],
    receivedPaise: 0,
    refundedPaise: 0,
    refundDuePaise: 0,
  };
  for (const { type, method, count, amountPaise } of await listLedgerTotals(pool, user, scope)) {
    if (type === 'payment') {
      totals.received.push({ method, count, amountPaise });
      totals.receivedPaise += amountPaise;
    } else if (type === 'refund') {
      totals.refunded.push({ method, count, amountPaise });
      totals.refundedPaise += amountPaise;
    } else if (type === 'refund_due') {
      totals.refundDuePaise += amountPaise;
    }
  }
  return totals;
}

export async function exportPayments(
  { pool }: Dependencies,
  user: SessionUser,
  scope: LedgerScope,
  language: Language,
): Promise<string> {
  await assertLedgerScope(pool, user, scope);
  return buildCsv(await listLedgerLines(pool, user, scope), CSV_COLUMNS, language);
}

export async function readReceivedPayments(
  { pool }: Dependencies,
  user: SessionUser,
  eventId: string,
  query: PageQuery,
): Promise<Page<ReceivedPayment>> {
  await readManagedEvent(pool, user, eventId);
  return listReceivedPayments(pool, eventId, query);
}
