import type { Entry, EntryPayment, PublicConfig } from '@/core/api/types';
import { getCategoryName } from '@/core/formatting/categories';
import { getEntryStatusKey } from '@/core/formatting/entryStatus';
import { formatRefundMethod } from '@/core/formatting/refunds';
import { i18n } from '@/core/i18n/i18n';
import {
  formatFullDate,
  formatFullDateRange,
  formatTime,
  getAssociationDate,
} from '@/shared/formatting/dates';
import { formatRupees } from '@/shared/formatting/numbers';
import { formatUpiReference, joinDetails } from '@/shared/formatting/text';
import { html, type Markup } from '@/shared/printing/markup';

import { RECEIPT_STYLES } from './receiptStyles';

type Association = Pick<PublicConfig, 'associationName' | 'supportContact'>;

/** `association` is undefined on a phone that went offline before it loaded the configuration. */
export function buildReceiptHtml(entry: Entry, association: Association | undefined): string {
  const supportLine =
    association && i18n.t('receipts.support', { supportContact: association.supportContact });

  return html`<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8" />
        <title>${i18n.t('receipts.title')}</title>
        ${RECEIPT_STYLES}
      </head>
      <body>
        <header>
          <p>${association?.associationName}</p>
          <h1>${i18n.t('receipts.title')}</h1>
        </header>
        ${buildEntrySection(entry)} ${entry.payments.map(buildPaymentSection)}
        <footer>
          <p>${supportLine}</p>
          <p>${i18n.t('receipts.lastChanged', { date: formatFullInstant(entry.updatedAt) })}</p>
        </footer>
      </body>
    </html>`.source;
}

function buildEntrySection(entry: Entry): Markup {
  const { title, venue } = entry.event;
  const categoryLines = entry.categories.map((category) => html`<div>${getCategoryName(category)}</div>`);
  const rows = [
    buildRow(i18n.t('receipts.status'), i18n.t(`common.entryStatus.${getEntryStatusKey(entry)}`)),
    buildRow(i18n.t('receipts.skater'), entry.skaterName ?? i18n.t('common.removedSkater')),
    entry.registrationNo && buildRow(i18n.t('receipts.registrationNo'), entry.registrationNo),
    buildRow(i18n.t('receipts.club'), entry.clubName),
    buildRow(i18n.t('receipts.categories'), categoryLines),
    buildRow(i18n.t('receipts.enteredOn'), formatFullInstant(entry.createdAt)),
    buildRow(
      i18n.t('receipts.fee'),
      entry.feePaise > 0 ? formatRupees(entry.feePaise) : i18n.t('common.free'),
    ),
  ];
  return html`<section>
    <h2>${title}</h2>
    <p>${joinDetails([formatFullDateRange(entry.event), venue])}</p>
    <table>
      ${rows}
    </table>
  </section>`;
}

function buildPaymentSection(payment: EntryPayment): Markup {
  const { receiptNumber, amountPaise, paidAt, method, reference, refund } = payment;
  const amount = formatRupees(amountPaise);
  const refundState = refund?.refundedAt
    ? i18n.t('receipts.refunded', { amount, date: formatFullInstant(refund.refundedAt) })
    : i18n.t('receipts.refundDue', { amount });
  const rows = [
    buildRow(i18n.t('receipts.number'), String(receiptNumber)),
    buildRow(i18n.t('receipts.amountPaid'), amount),
    buildRow(i18n.t('receipts.paidOn'), formatFullInstant(paidAt)),
    buildRow(i18n.t('receipts.method'), i18n.t(`common.paymentMethods.${method}`)),
    reference && buildRow(i18n.t('receipts.reference'), formatUpiReference(reference)),
    refund && buildRow(i18n.t('receipts.refund'), refundState),
    refund && buildRow(i18n.t('receipts.refundReason'), i18n.t(`refunds.explanations.${refund.reason}`)),
    refund?.method &&
      buildRow(
        i18n.t('receipts.refundMethod'),
        formatRefundMethod({ method: refund.method, reference: refund.reference }),
      ),
  ];
  return html`<section>
    <h2>${i18n.t('receipts.payment')}</h2>
    <table>
      ${rows}
    </table>
  </section>`;
}

function buildRow(label: string, value: string | Markup[]): Markup {
  return html`<tr>
    <th scope="row">${label}</th>
    <td>${value}</td>
  </tr>`;
}

/** `2 Feb 2027, 9:12 am IST`. A receipt is kept, so its dates always have the year. */
function formatFullInstant(instant: string): string {
  return `${formatFullDate(getAssociationDate(instant))}, ${formatTime(instant)} IST`;
}
