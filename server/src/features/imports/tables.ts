/** Finds the tables of a file: their header rows, and the data rows between titles and totals. */
import { RequestError } from '../../http/RequestError.js';
import { assertDataRowCount, type Sheet, type SheetRow } from '../../spreadsheets/reader.js';
import { applyColumnChoices, type Layout } from './headings.js';
import type { ImportColumn, ImportField } from './schemas.js';

export type TableFormat = {
  recognizeColumns: (headings: string[]) => Layout;
  listMissingFields: (layout: Layout) => ImportField[];
};

export type TableRow = SheetRow & {
  /** Set when the rows come from several sheets. */
  sheetNumber: number | undefined;
  headings: string[];
  layout: Layout;
};

export type FileTables = {
  /** Empty while a field is missing. */
  rows: TableRow[];
  columns: ImportColumn[];
  missingFields: ImportField[];
  skippedSheetNumbers: number[];
};

type Header = { headings: string[]; layout: Layout; firstRowIndex: number };

const MAX_TITLE_ROW_COUNT = 50;
const MAX_COLUMN_COUNT = 200;
const MAX_EXCERPT_LENGTH = 80;
// A date or a phone number.
const DATA_CELL_PATTERN = /^[\d\s+./-]{6,}$/;
const TOTAL_PATTERN =
  /^((grand |sub ?)?totals?|count|ಒಟ್ಟು)( (no\.? of |number of )?(skaters|members|students|clubs|rows|count))?[\s\d:=.,-]*$/i;

export function formatColumnLetter(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : formatColumnLetter(Math.floor(index / 26) - 1) + letter;
}

export function truncateText(text: string): string {
  return text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text;
}

/** Reads every sheet that has the required columns. `columnChoices` applies to the headings of the first one. */
export function readTables(sheets: Sheet[], format: TableFormat, columnChoices?: string): FileTables {
  const tables = sheets.map((sheet, index) => ({
    sheet,
    sheetNumber: index + 1,
    ...findHeader(sheet, format),
  }));
  const isComplete = ({ layout }: Header): boolean => format.listMissingFields(layout).length === 0;
  const firstTable = tables.find(isComplete) ?? findMaximum(tables, ({ layout }) => countValues(layout));
  if (!firstTable) throw new RequestError('spreadsheet_empty');

  const chosenLayout = applyColumnChoices(firstTable.layout, columnChoices);
  for (const table of tables) {
    if (hasSameCells(table.headings, firstTable.headings)) table.layout = chosenLayout;
  }
  const columns = describeColumns(firstTable.sheet, firstTable);
  const missingFields = format.listMissingFields(chosenLayout);
  if (missingFields.length > 0) return { rows: [], columns, missingFields, skippedSheetNumbers: [] };

  const completeTables = tables.filter(isComplete);
  const rows = completeTables.flatMap((table) =>
    listDataRows(table.sheet, table, format, completeTables.length > 1 ? table.sheetNumber : undefined),
  );
  if (rows.length === 0) throw new RequestError('import_rows_missing');
  assertDataRowCount(rows.length);
  const skippedSheetNumbers = tables.filter((table) => !isComplete(table)).map((table) => table.sheetNumber);
  return { rows, columns, missingFields, skippedSheetNumbers };
}

function countValues(values: (string | undefined)[]): number {
  return values.filter(Boolean).length;
}

/** Returns the first of the items with the highest score. */
function findMaximum<Item>(items: Item[], getScore: (item: Item) => number): Item | undefined {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

function hasSameCells(left: string[], right: string[]): boolean {
  return (
    countValues(left) === countValues(right) && left.every((cell, index) => cell === (right[index] ?? ''))
  );
}

function hasDataCell(cells: string[]): boolean {
  return cells.some((cell) => DATA_CELL_PATTERN.test(cell));
}

function findHeader(sheet: Sheet, format: TableFormat): Header {
  const topRows = sheet.slice(0, MAX_TITLE_ROW_COUNT);
  const columnCount = Math.min(Math.max(...topRows.map(({ cells }) => cells.length)), MAX_COLUMN_COUNT);
  const candidates = topRows.map(({ cells }, index) => {
    const headings = Array.from({ length: columnCount }, (_value, columnIndex) => cells[columnIndex] ?? '');
    return { headings, layout: format.recognizeColumns(headings), firstRowIndex: index + 1 };
  });

  const recognizedHeader =
    candidates.find(({ layout }) => format.listMissingFields(layout).length === 0) ??
    findMaximum(
      candidates.filter(({ layout }) => countValues(layout) > 1),
      ({ layout }) => countValues(layout),
    );
  if (recognizedHeader) return recognizedHeader;

  // The table starts at the first row that is about as wide as the widest. A title is narrower.
  const maxWidth = Math.max(...candidates.map(({ headings }) => countValues(headings)));
  const firstRow = candidates.find(({ headings }) => countValues(headings) > maxWidth / 2);
  if (firstRow && !hasDataCell(firstRow.headings)) return firstRow;
  const headings = Array<string>(columnCount).fill('');
  return {
    headings,
    layout: headings.map(() => undefined),
    firstRowIndex: (firstRow?.firstRowIndex ?? 1) - 1,
  };
}

function describeColumns(sheet: Sheet, { headings, layout, firstRowIndex }: Header): ImportColumn[] {
  const rows = sheet.slice(firstRowIndex);
  return headings
    .map((heading, index) => ({
      index,
      letter: formatColumnLetter(index),
      heading: truncateText(heading),
      example: truncateText(rows.find(({ cells }) => cells[index])?.cells[index] ?? ''),
      field: layout[index] ?? null,
    }))
    .filter(({ heading, example }) => heading || example);
}

/** A later header row starts a table with its own layout. */
function listDataRows(
  sheet: Sheet,
  header: Header,
  format: TableFormat,
  sheetNumber: number | undefined,
): TableRow[] {
  const rows: TableRow[] = [];
  let { headings, layout } = header;
  for (const row of sheet.slice(header.firstRowIndex)) {
    if (hasSameCells(row.cells, headings) || isFillerRow(row.cells, layout)) continue;
    const rowLayout = hasDataCell(row.cells)
      ? []
      : format.recognizeColumns(row.cells.slice(0, MAX_COLUMN_COUNT));
    if (format.listMissingFields(rowLayout).length === 0) [headings, layout] = [row.cells, rowLayout];
    else rows.push({ ...row, sheetNumber, headings, layout });
  }
  return rows;
}

/** A total, or a row with only a serial number or a remark outside the imported columns. */
function isFillerRow(cells: string[], layout: Layout): boolean {
  const values = cells.filter(Boolean);
  if (values.length === 1 && !layout[cells.findIndex(Boolean)]) return true;
  const labels = values.filter((value) => /\p{L}/u.test(value));
  return labels.length > 0 && labels.every((label) => TOTAL_PATTERN.test(label));
}
