import type { ErrorCode } from '../../locales/errors/index.js';
import type { Sheet, SheetRow } from '../reader.js';

export const MAX_ROW_COUNT = 10_000;
// Title, header and footer rows, which only the caller can tell from data rows.
const MAX_EXTRA_ROW_COUNT = 200;
// These bound the copy that the main thread receives. A workbook can repeat one long string in every cell.
const MAX_CELL_COUNT = 1_000_000;
const MAX_CHARACTER_COUNT = 10_000_000;

export class RefusedFileError extends Error {
  constructor(readonly code: ErrorCode) {
    super(`File refused: code=${code}`);
  }
}

/** Trims the cells, drops empty rows and sheets, and enforces the size limits. */
export function collectSheets(rawSheets: Iterable<SheetRow>[]): Sheet[] {
  let rowCount = 0;
  let cellCount = 0;
  let characterCount = 0;

  const sheets = rawSheets.map((rawRows) => {
    const rows: Sheet = [];
    for (const { rowNumber, cells: rawCells } of rawRows) {
      const cells = rawCells.map((cell) => cell.trim());
      if (!cells.some(Boolean)) continue;
      rowCount += 1;
      cellCount += cells.length;
      characterCount += cells.reduce((sum, cell) => sum + cell.length, 0);
      if (rowCount > MAX_ROW_COUNT + MAX_EXTRA_ROW_COUNT) {
        throw new RefusedFileError('spreadsheet_too_many_rows');
      }
      if (cellCount > MAX_CELL_COUNT || characterCount > MAX_CHARACTER_COUNT) {
        throw new RefusedFileError('spreadsheet_too_large');
      }
      rows.push({ rowNumber, cells });
    }
    return rows;
  });
  if (rowCount === 0) throw new RefusedFileError('spreadsheet_empty');
  return sheets.filter((rows) => rows.length > 0);
}
