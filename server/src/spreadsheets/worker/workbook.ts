import { Buffer } from 'node:buffer';

import { type CellObject, CFB, read, SSF, type WorkBook } from '@e965/xlsx';
import yauzl from 'yauzl';

import type { SheetRow } from '../reader.js';
import { RefusedFileError } from './sheets.js';

// SheetJS declares these two exports as `any`.
const containerApi = CFB as {
  utils: { cfb_new: () => object; cfb_add: (container: object, name: string, content: Buffer) => void };
  write: (container: object, options: { fileType: 'zip'; type: 'buffer' }) => Buffer;
};
const formatApi = SSF as {
  is_date: (format: string) => boolean;
  parse_date_code: (serial: number, options: { date1904: boolean }) => object | null;
  format: (format: string, serial: number, options: { date1904: boolean }) => string;
};

// 10,000 rows of 40 columns take about 18 MB.
const MAX_EXPANDED_BYTE_COUNT = 24 * 1024 * 1024;
const MAX_ARCHIVE_ENTRY_COUNT = 500;

/**
 * Returns the zip archive without compression. SheetJS would inflate it without a limit and outside the heap, and
 * the sizes that an archive declares can be false.
 */
export async function repackArchive(content: Buffer): Promise<Buffer> {
  const archive = await yauzl.fromBufferPromise(content, { validateEntrySizes: false });
  if (archive.entryCount > MAX_ARCHIVE_ENTRY_COUNT) throw new RefusedFileError('spreadsheet_too_large');

  const container = containerApi.utils.cfb_new();
  let byteCount = 0;
  for await (const entry of archive.eachEntry()) {
    if (entry.isEncrypted()) throw new RefusedFileError('spreadsheet_encrypted');
    const chunks: Buffer[] = [];
    for await (const chunk of (await archive.openReadStreamPromise(entry)) as AsyncIterable<Buffer>) {
      byteCount += chunk.length;
      if (byteCount > MAX_EXPANDED_BYTE_COUNT) throw new RefusedFileError('spreadsheet_too_large');
      chunks.push(chunk);
    }
    if (chunks.length > 0) containerApi.utils.cfb_add(container, entry.fileName, Buffer.concat(chunks));
  }
  return containerApi.write(container, { fileType: 'zip', type: 'buffer' });
}

/** Returns the visible sheets. */
export function parseWorkbook(content: Buffer | string): Iterable<SheetRow>[] {
  const { SheetNames, Sheets, Workbook } = readWorkbook(content);
  const visibleNames = SheetNames.filter((_name, index) => !Workbook?.Sheets?.[index]?.Hidden);
  return visibleNames.map((name) =>
    convertRows(Sheets[name]?.['!data'] ?? [], Workbook?.WBProps?.date1904 ?? false),
  );
}

function readWorkbook(content: Buffer | string): WorkBook {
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

/** `rows` is sparse, like each row. With `date1904`, date serials count from 1904. */
function* convertRows(rows: (CellObject[] | undefined)[], date1904: boolean): Iterable<SheetRow> {
  for (const [rowIndex, row] of rows.entries()) {
    if (row) yield { rowNumber: rowIndex + 1, cells: Array.from(row, (cell) => formatCell(cell, date1904)) };
  }
}

function formatCell(cell: CellObject | undefined, date1904: boolean): string {
  if (!cell || cell.t === 'e') return '';
  if (typeof cell.v !== 'number') return String(cell.v ?? '');

  const numberFormat = String(cell.z ?? '');
  const date = formatApi.is_date(numberFormat) && formatApi.parse_date_code(cell.v, { date1904 });
  if (date) return formatApi.format('yyyy-mm-dd', cell.v, { date1904 });
  // A spreadsheet shows 15 significant digits, which hides the rounding error of a formula.
  const digits = String(Number.isInteger(cell.v) ? cell.v : Number(cell.v.toPrecision(15)));
  return /^0+$/.test(numberFormat) && /^\d+$/.test(digits)
    ? digits.padStart(numberFormat.length, '0')
    : digits;
}
