import { isUtf8 } from 'node:buffer';

import { CsvError, parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';

import type { SheetRow } from '../reader.js';
import { MAX_ROW_COUNT, RefusedFileError } from './sheets.js';

const DELIMITERS = [',', '\t', ';', '|'];
const SAMPLE_LENGTH = 32_768;
// Counts empty rows too, so that a file of line breaks is refused without being parsed to its end.
const MAX_ROW_NUMBER = 5 * MAX_ROW_COUNT;

const ENCODINGS_BY_BYTE_ORDER_MARK: Record<string, string> = { fffe: 'utf-16le', feff: 'utf-16be' };

export function decodeText(content: Buffer): string {
  const markedEncoding = ENCODINGS_BY_BYTE_ORDER_MARK[content.toString('hex', 0, 2)];
  return iconv.decode(content, markedEncoding ?? (isUtf8(content) ? 'utf-8' : 'windows-1252'));
}

export function parseDelimitedText(fileText: string): SheetRow[] {
  const text = removeTrailingEmptyRows(fileText).replace(/^sep=.\r?\n/i, '');
  const delimiter = detectDelimiter(text.slice(0, SAMPLE_LENGTH));
  // The parser takes a quote as one only at the very start of a cell, so not in ="1,200.00" or after padding.
  const quotePrefixPattern = new RegExp(`(?<=^|[${delimiter}])(?: *=| +)(?=")`, 'gm');
  return parseRecords(text.replace(quotePrefixPattern, ''), delimiter);
}

/** Excel saves a formatted but empty row as a line of delimiters, and a sheet can end in a million of them. */
function removeTrailingEmptyRows(text: string): string {
  const endIndex = text.indexOf('\n', text.search(/(?<![\s,;|])[\s,;|]*$/));
  return endIndex === -1 ? text : text.slice(0, endIndex + 1);
}

/**
 * Chooses the delimiter that gives the most rows of one width, favoring wide rows: title rows and amounts hold
 * commas too.
 */
function detectDelimiter(sample: string): string {
  const lines = sample.replace(/"[^"\r\n]*"/g, '').split(/[\r\n]+/);
  const scores = DELIMITERS.map((delimiter) => {
    const counts = lines.map((line) => line.split(delimiter).length - 1);
    const widthScores = [...new Set(counts)].map((count) => {
      const repeatCount = counts.filter((otherCount) => otherCount === count).length - 1;
      return repeatCount * count ** 2 + count;
    });
    return Math.max(...widthScores);
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

function parseRecords(text: string, delimiter: string): SheetRow[] {
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  try {
    parse(text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      on_record: (record: string[]) => {
        rowNumber += 1;
        if (rowNumber > MAX_ROW_NUMBER) throw new RefusedFileError('spreadsheet_too_many_rows');
        if (record.some(Boolean)) {
          rows.push({ rowNumber, cells: record.map((cell) => cell.replace(/^="(.*)"$/, '$1')) });
        }
        return null;
      },
    });
    return rows;
  } catch (error) {
    if (!(error instanceof CsvError) || error.code !== 'CSV_QUOTE_NOT_CLOSED') throw error;
    // A bank's footer can open a quote that nothing closes.
    const quoteIndex = text.lastIndexOf('"');
    return parseRecords(text.slice(0, quoteIndex) + text.slice(quoteIndex + 1), delimiter);
  }
}
