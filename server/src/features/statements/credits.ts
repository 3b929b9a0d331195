import { setImmediate } from 'node:timers/promises';

import { RequestError } from '../../http/RequestError.js';
import { assertDataRowCount, type Sheet, type SheetRow } from '../../spreadsheets/reader.js';
import { type Amount, parseAmount, parseDirection } from './amounts.js';
import { type Layout, parseLayout } from './layout.js';

export type Credit = {
  rowNumber: number;
  /** Every run of digits that could be the row's UPI reference, the likeliest first. */
  references: string[];
  /** `null` when the amount or its direction is unreadable, so the row can also be a debit. */
  amountPaise: number | null;
};

type TableRow = SheetRow & { layout: Layout };

// A whole run of 12 digits after any padding zeros. Before an @ it is a UPI ID.
const REFERENCE_PATTERN = /(?<!\d)0{0,20}(\d{12})(?![\d@])/g;
const SCIENTIFIC_NOTATION_PATTERN = /^\d[.,]\d+E\+1[01]$/i;
const ROWS_PER_EVENT_LOOP_TURN = 500;

/** Returns the rows of a bank statement that are, or could be, credits. */
export async function parseCredits(sheets: Sheet[]): Promise<Credit[]> {
  const tables = sheets.map(listTableRows).filter((rows) => rows !== undefined);
  const credits: Credit[] = [];
  let transactionCount = 0;
  let hasUndirectedAmount = false;

  for (const [index, row] of tables.flat().entries()) {
    if (index % ROWS_PER_EVENT_LOOP_TURN === 0) await setImmediate();
    const amount = readAmount(row);
    if (amount?.paise === 0) continue;
    if (amount?.direction) transactionCount += 1;
    else if (amount) hasUndirectedAmount = true;
    if (amount?.direction === 'debit') continue;
    credits.push({
      rowNumber: row.rowNumber,
      references: listReferences(amount ? listTextCells(row) : row.cells),
      amountPaise: amount?.direction ? amount.paise : null,
    });
  }

  if (tables.length === 0 || (transactionCount === 0 && hasUndirectedAmount)) {
    throw new RequestError('statement_columns_missing');
  }
  assertDataRowCount(transactionCount);
  if (credits.every((credit) => credit.references.length === 0))
    tables.flat().forEach(assertNoScientificNotation);
  return credits;
}

/** Returns the rows below a header row, or `undefined` when the sheet has none. A later header starts a new table. */
function listTableRows(sheet: Sheet): TableRow[] | undefined {
  const rows: TableRow[] = [];
  let layout: Layout | undefined;
  for (const row of sheet) {
    const headerLayout = parseLayout(row.cells);
    if (headerLayout) layout = headerLayout;
    else if (layout) appendRow(rows, { rowNumber: row.rowNumber, cells: row.cells, layout });
  }
  return layout && rows;
}

/** Rejoins a row of delimited text that an unquoted line break in its description has split in two. */
function appendRow(rows: TableRow[], row: TableRow): void {
  const previousRow = rows.at(-1);
  const isContinuation =
    previousRow?.layout === row.layout &&
    previousRow.cells.length > 1 &&
    previousRow.cells.length <= getAmountIndex(row.layout) &&
    row.layout.textIndexes.includes(previousRow.cells.length - 1) &&
    previousRow.cells.length + row.cells.length - 1 === row.layout.columnCount;
  if (!isContinuation) {
    rows.push(row);
    return;
  }
  const [firstCell, ...otherCells] = row.cells;
  previousRow.cells = [
    ...previousRow.cells.slice(0, -1),
    `${previousRow.cells.at(-1)}\n${firstCell}`,
    ...otherCells,
  ];
}

function getAmountIndex(layout: Layout): number {
  return 'creditIndex' in layout ? layout.creditIndex : layout.amountIndex;
}

function readAmount({ cells, layout }: TableRow): Amount | undefined {
  // An unquoted delimiter in a description shifts the amounts, which would turn a debit into a credit.
  if (cells.slice(layout.columnCount).some(Boolean)) return undefined;
  const amount = parseAmountCells(cells, layout);
  // A row that has a reference and no amount is damaged, unlike a footer.
  return amount?.paise === 0 && listReferences(cells).length > 0 ? undefined : amount;
}

function parseAmountCells(cells: string[], layout: Layout): Amount | undefined {
  const getCell = (index: number | undefined): string => cells[index ?? -1] ?? '';

  if ('amountIndex' in layout) {
    const amount = parseAmount(getCell(layout.amountIndex));
    if (!amount || amount.direction === 'debit') return amount;
    return { ...amount, direction: parseDirection(getCell(layout.directionIndex)) ?? amount.direction };
  }

  const credit = parseAmount(getCell(layout.creditIndex));
  const debit = parseAmount(getCell(layout.debitIndex));
  if (!credit || !debit || (credit.paise > 0 && debit.paise > 0)) return undefined;
  return credit.paise > 0
    ? { paise: credit.paise, direction: credit.direction ?? 'credit' }
    : { paise: debit.paise, direction: 'debit' };
}

function listTextCells({ cells, layout }: TableRow): string[] {
  return layout.textIndexes.map((index) => cells[index] ?? '');
}

/** The description comes first, because a reference column can hold the bank's own 12-digit number. */
function listReferences(cells: string[]): string[] {
  const descriptions = cells.filter((cell) => /upi.*[a-z]/is.test(cell.slice(0, 200)));
  const text = [...descriptions, ...cells].join('|');
  // A bank can wrap a description inside the reference or directly beside it.
  const searchedText = text.includes('\n') ? `${text.replace(/\r?\n/g, '')}|${text}` : text;
  return [...new Set(Array.from(searchedText.matchAll(REFERENCE_PATTERN), ([, digits = '']) => digits))];
}

function assertNoScientificNotation(row: TableRow): void {
  const value = listTextCells(row).find((cell) => SCIENTIFIC_NOTATION_PATTERN.test(cell));
  if (value) {
    throw new RequestError('statement_references_damaged', {
      parameters: { rowNumber: row.rowNumber, value },
    });
  }
}
