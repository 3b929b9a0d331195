import { stringify } from 'csv-stringify/sync';
import type { Response } from 'express';

import { EXPORT_LABELS, type ExportLabel } from '../locales/exports.js';
import type { Language } from '../locales/language.js';

/** A `formula` is written unescaped, so only this module builds one. */
type Cell = string | number | null | { formula: string };

/** The cell of each column, keyed by the column's heading, in column order. */
export type CsvColumns<Row> = Partial<Record<ExportLabel, (row: Row, language: Language) => Cell>>;

// Starts like a number or a date, and holds no quote, which would end the string of a formula.
const CONVERTIBLE_TEXT_PATTERN =
  /^(\.?\d|(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*[ /-]?\d)[\d.,:/%+e-]*$/i;

export function getLabel(label: ExportLabel, language: Language): string {
  return EXPORT_LABELS[label][language];
}

export function buildCsv<Row>(rows: Row[], columns: CsvColumns<Row>, language: Language): string {
  const headings = (Object.keys(columns) as ExportLabel[]).map((label) => getLabel(label, language));
  const cellGetters = Object.values(columns);
  const records = rows.map((row) => cellGetters.map((getCell) => getCell(row, language)));
  // Excel reads UTF-8 only after a byte order mark, and evaluates a cell that starts with =, +, - or @.
  return stringify([headings, ...records], {
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    cast: { object: ({ formula }) => ({ value: String(formula), escape_formulas: false }) },
  });
}

/** Keeps a reference or code as text. Excel would read `412345678901` and `49018e16` as numbers, and `1-2` as a date. */
export function formatIdentifier(identifier: string | null): Cell {
  return identifier && CONVERTIBLE_TEXT_PATTERN.test(identifier)
    ? { formula: `="${identifier}"` }
    : identifier;
}

/** `81234 56789` for a mobile number, which Excel keeps as text; with `+91` it would need escaping as a formula. */
export function formatContact(contact: string | null): string | null {
  return contact?.replace(/^\+91(\d{5})(\d{5})$/, '$1 $2') ?? null;
}

/** The app detects an interrupted download by `Decoded-Content-Length`: compression removes `Content-Length`. */
export function sendCsv(res: Response, fileName: string, csv: string): void {
  res
    .attachment(fileName)
    .set('Decoded-Content-Length', String(Buffer.byteLength(csv)))
    .send(csv);
}
