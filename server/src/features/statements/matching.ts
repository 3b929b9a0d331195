import { RequestError } from '../../http/RequestError.js';
import type { Credit } from './credits.js';
import type { StatementMatch } from './schemas.js';

export type ReportedTransfer = { id: string; reference: string; amountPaise: number };

/**
 * Returns one match per transfer. A credit pays for one transfer only, also when it holds several 12-digit
 * numbers: for none if one of them is in `receivedReferences`, and otherwise for the first that was reported.
 */
export function matchTransfers(
  transfers: ReportedTransfer[],
  credits: Credit[],
  receivedReferences: Set<string>,
): StatementMatch[] {
  const creditsByReference = new Map(
    transfers.map((transfer): [string, Credit[]] => [transfer.reference, []]),
  );
  for (const credit of credits) {
    if (credit.references.some((reference) => receivedReferences.has(reference))) continue;
    const reference = credit.references.find((candidate) => creditsByReference.has(candidate));
    if (reference) creditsByReference.get(reference)?.push(credit);
  }
  return transfers.map((transfer) => ({
    transferId: transfer.id,
    reference: transfer.reference,
    ...matchTransfer(transfer, creditsByReference.get(transfer.reference) ?? []),
  }));
}

function matchTransfer(
  { reference, amountPaise }: ReportedTransfer,
  credits: Credit[],
): Pick<StatementMatch, 'outcome' | 'bankAmountPaise'> {
  if (credits.some((credit) => credit.amountPaise === amountPaise)) {
    return { outcome: 'matched', bankAmountPaise: amountPaise };
  }
  const unreadableCredit = credits.find((credit) => credit.amountPaise === null);
  if (unreadableCredit) {
    throw new RequestError('statement_row_unreadable', {
      parameters: { rowNumber: unreadableCredit.rowNumber, reference },
    });
  }
  const bankAmountPaise = credits[0]?.amountPaise ?? null;
  return { outcome: bankAmountPaise === null ? 'not_found' : 'amount_differs', bankAmountPaise };
}
