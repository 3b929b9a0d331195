import { Buffer } from 'node:buffer';

import { CFB, read, SSF } from '@e965/xlsx';
import yauzl from 'yauzl';

import { RefusedFileError } from './sheets.js';

/** @import { CellObject, WorkBook } from '@e965/xlsx' */
/** @import { SheetRow } from '../reader.js' */

// 10,000 rows of 40 columns take about 18 MB.
const MAX_EXPANDED_BYTE_COUNT = 24 * 1024 * 1024;
const MAX_ARCHIVE_ENTRY_COUNT = 500;

/**
 * Returns the zip archive without compression. SheetJS would inflate it without a limit and outside the heap, and
 * the sizes that an archive declares can be false.
 *
 * @param {Buffer} content
 * @returns {Promise<Buffer>}
 */
export async function repackArchive(content) {
  const archive = await yauzl.fromBufferPromise(content, { validateEntrySizes: false });
  if (archive.entryCount > MAX_ARCHIVE_ENTRY_COUNT) throw new RefusedFileError('spreadsheet_too_large');

  const container = CFB.utils.cfb_new();
  let byteCount = 0;
  for await (const entry of archive.eachEntry()) {
    if (entry.isEncrypted()) throw new RefusedFileError('spreadsheet_encrypted');
    /** @type {Buffer[]} */
    const chunks = [];
    for await (const chunk of await archive.openReadStreamPromise(entry)) {
      byteCount += chunk.length;
      if (byteCount > MAX_EXPANDED_BYTE_COUNT) throw new RefusedFileError('spreadsheet_too_large');
      chunks.push(chunk);
    }
    if (chunks.length > 0) CFB.utils.cfb_add(container, entry.fileName, Buffer.concat(chunks));
  }
  return CFB.write(container, { fileType: 'zip', type: 'buffer' });
}

/**
 * @param {Buffer | string} content
 * @returns {Iterable<SheetRow>[]} The visible sheets.
 */
export function parseWorkbook(content) {
  const { SheetNames, Sheets, Workbook } = readWorkbook(content);
  const visibleNames = SheetNames.filter((_name, index) => !Workbook?.Sheets?.[index]?.Hidden);
  return visibleNames.map((name) =>
    convertRows(Sheets[name]?.['!data'] ?? [], Workbook?.WBProps?.date1904 ?? false),
  );
}

/**
 * @param {Buffer | string} content
 * @returns {WorkBook}
 */
function readWorkbook(content) {
  try {
    return read(content, {
      type: typeof content === 'string' ? 'string' : 'buffer',
      dense: true,
      raw: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
      cellFormula: false,
    });
  } catch (error) {
    const isEncrypted = error instanceof Error && /password|encrypt/i.test(error.message);
    throw isEncrypted ? new RefusedFileError('spreadsheet_encrypted') : error;
  }
}

/**
 * @param {(CellObject[] | undefined)[]} rows Sparse, like each row.
 * @param {boolean} date1904 Whether date serials count from 1904.
 * @returns {Iterable<SheetRow>}
 */
function* convertRows(rows, date1904) {
  for (const [rowIndex, row] of rows.entries()) {
    if (row) yield { rowNumber: rowIndex + 1, cells: Array.from(row, (cell) => formatCell(cell, date1904)) };
  }
}

/**
 * @param {CellObject | undefined} cell
 * @param {boolean} date1904
 * @returns {string}
 */
function formatCell(cell, date1904) {
  if (!cell || cell.t === 'e') return '';
  if (typeof cell.v !== 'number') return String(cell.v ?? '');

  const numberFormat = String(cell.z ?? '');
  const date = SSF.is_date(numberFormat) && SSF.parse_date_code(cell.v, { date1904 });
  if (date) return SSF.format('yyyy-mm-dd', cell.v, { date1904 });
  // A spreadsheet shows 15 significant digits, which hides the rounding error of a formula.
  const digits = String(Number.isInteger(cell.v) ? cell.v : Number(cell.v.toPrecision(15)));
  return /^0+$/.test(numberFormat) && /^\d+$/.test(digits)
    ? digits.padStart(numberFormat.length, '0')
    : digits;
}
