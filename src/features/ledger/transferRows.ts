import type { StatementMatch, Transfer } from '@/core/api/types';
import { i18n } from '@/core/i18n/i18n';
import { formatShortDate, getAssociationDate } from '@/shared/formatting/dates';
import { formatRupees } from '@/shared/formatting/numbers';
import { formatUpiReference, joinDetails, preventLineBreaks } from '@/shared/formatting/text';

/** `id` includes the reference, so a transfer leaves the selection when its payer corrects it. */
export type QueueRow = {
  id: string;
  transfer: Transfer;
  /** Absent without a statement, and for a reference that was reported after the statement was checked. */
  match: StatementMatch | undefined;
};

export type Statement = { matchesByTransferId: Map<string, StatementMatch>; creditCount: number };

export function isMatched({ match }: QueueRow): boolean {
  return match?.outcome === 'matched';
}

/** Keeps the order of `transfers`, except that the matched ones come last. */
export function buildQueueRows(transfers: Transfer[], statement: Statement | undefined): QueueRow[] {
  const rows = transfers.map((transfer) => {
    const match = statement?.matchesByTransferId.get(transfer.id);
    return {
      id: `${transfer.id}:${transfer.reference}`,
      transfer,
      match: match?.reference === transfer.reference ? match : undefined,
    };
  });
  return [...rows.filter((row) => !isMatched(row)), ...rows.filter(isMatched)];
}

export function sumAmounts(rows: QueueRow[]): number {
  return rows.reduce((totalPaise, { transfer }) => totalPaise + transfer.amountPaise, 0);
}

/** `₹1,500 · Ananya Rao +1` */
export function formatTransferTitle({ amountPaise, entries }: Transfer): string {
  const name = entries[0]?.skaterName ?? i18n.t('common.removedSkater');
  return joinDetails([
    formatRupees(amountPaise),
    entries.length > 1 ? `${name}\u00a0+${entries.length - 1}` : name,
  ]);
}

export function formatTransferSubtitle({ reference, createdAt }: Transfer): string {
  return joinDetails([
    formatUpiReference(reference),
    preventLineBreaks(formatShortDate(getAssociationDate(createdAt))),
  ]);
}
