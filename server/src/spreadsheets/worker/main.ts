/** Entry point of the thread that parses one file. */
import { Buffer } from 'node:buffer';
import { parentPort, workerData } from 'node:worker_threads';

import { fileTypeFromBuffer } from 'file-type';

import type { Sheet, WorkerResult } from '../reader.js';
import { decodeText, parseDelimitedText } from './delimitedText.js';
import { collectSheets, RefusedFileError } from './sheets.js';
import { parseWorkbook, repackArchive } from './workbook.js';

// Every control character except whitespace.
const BINARY_CHARACTER_PATTERN = /(?!\s)[^ -\uffff]/;

async function parseFile(content: Buffer): Promise<Sheet[]> {
  const text = decodeText(content);
  if (text.trimStart().startsWith('%PDF-')) throw new RefusedFileError('spreadsheet_is_pdf');

  // Text is recognized first, because a title such as "BMS College" starts with the signature of a bitmap.
  if (!BINARY_CHARACTER_PATTERN.test(text.slice(0, 4096))) {
    // Some banks name an HTML table or an XML workbook ".xls".
    const isMarkup = /^\s*<[!?a-z]/i.test(text);
    return collectSheets(isMarkup ? parseWorkbook(text) : [parseDelimitedText(text)]);
  }

  if (content.toString('latin1', 0, 2) === 'PK') {
    return collectSheets(parseWorkbook(await repackArchive(content)));
  }
  const fileType = await fileTypeFromBuffer(content);
  if (fileType?.ext === 'cfb') return collectSheets(parseWorkbook(content));
  const isImage = fileType?.mime.startsWith('image/');
  throw new RefusedFileError(isImage ? 'spreadsheet_is_image' : 'spreadsheet_unreadable');
}

const result: WorkerResult = await parseFile(Buffer.from(workerData as Uint8Array)).then(
  (sheets) => ({ sheets }),
  // The parsers throw plain errors for a damaged file.
  (error: unknown) => ({
    errorCode: error instanceof RefusedFileError ? error.code : 'spreadsheet_unreadable',
  }),
);
parentPort?.postMessage(result);
