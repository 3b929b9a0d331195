/** The column indexes of a statement's table. */
export type Layout = {
  columnCount: number;
  /** The columns that can hold a reference: no amount, balance or account number. */
  textIndexes: number[];
} & (
  | { creditIndex: number; debitIndex: number | undefined }
  | { amountIndex: number; directionIndex: number | undefined }
);

type ColumnType = keyof typeof HEADING_PATTERNS;

// Tested against the heading's letters, in lower case and without a currency.
const HEADING_PATTERNS = {
  credit: /^(amount|amt)?(cr|credits?|credited|deposits?)(cr)?(amount|amt)?(cr)?$/,
  debit: /^(amount|amt)?(dr|debits?|debited|withdrawals?)(dr)?(amount|amt)?(dr)?$/,
  amount: /^(transaction|txn|tran)?(amount|amt)$/,
  direction: /^(drcr|crdr|debitcredit|creditdebit|dc|(transaction|txn|tran)?type)$/,
  balance: /^bal$|balance/,
  account: /^(account|acct|ac)(number|no)?$/,
};

function getColumnType(heading: string): ColumnType | undefined {
  const letters = heading
    .toLowerCase()
    .replace(/\b(in|inr|rs|rupees)\b/g, '')
    .replace(/[^a-z]/g, '');
  return (Object.keys(HEADING_PATTERNS) as ColumnType[]).find((type) => HEADING_PATTERNS[type].test(letters));
}

/** Returns `undefined` unless `cells` is a header row. */
export function parseLayout(cells: string[]): Layout | undefined {
  if (cells.some((cell) => /\d\d/.test(cell))) return undefined;
  const types = cells.map(getColumnType);
  const listIndexes = (type: ColumnType | undefined): number[] =>
    types.flatMap((columnType, index) => (columnType === type ? [index] : []));
  const columns = { columnCount: cells.length, textIndexes: listIndexes(undefined) };
  if (!columns.textIndexes.some((index) => cells[index])) return undefined;

  const [creditIndex] = listIndexes('credit');
  if (creditIndex !== undefined) return { ...columns, creditIndex, debitIndex: listIndexes('debit')[0] };

  const [amountIndex] = listIndexes('amount');
  if (amountIndex === undefined) return undefined;
  return { ...columns, amountIndex, directionIndex: findDirectionIndex(types, listIndexes('direction')) };
}

/** A Dr / Cr column that follows the balance describes the balance. Two in any other order are ambiguous. */
function findDirectionIndex(types: (ColumnType | undefined)[], indexes: number[]): number | undefined {
  const [index, ...otherIndexes] = indexes.filter((candidate) => types[candidate - 1] !== 'balance');
  if (index === undefined || otherIndexes.length > 0) return undefined;
  return indexes.length === 1 || types[index - 1] === 'amount' ? index : undefined;
}
