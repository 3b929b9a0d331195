import { setImmediate } from 'node:timers/promises';

import { RequestError } from '../../http/RequestError.js';
import { assertUndamagedText } from './cells.js';
import type { ImportField } from './schemas.js';
import type { TableRow } from './tables.js';

/** The message of `error` can use the placeholders `{value}` and `{heading}`, which describe the cell. */
export type CellError = { field: ImportField; error: RequestError };

const PLACEHOLDER_PATTERN = /^([-–—.]*|n\.?\/?a\.?|nil|null|none|#n\/a)$/i;
// The joiners stay, because Kannada spelling uses them.
const INVISIBLE_CHARACTER_PATTERN = /[\p{Bidi_Control}\u200b\u2060\ufeff]/gu;
// Excel's prefix of a text cell, which the exports also write before a formula character.
const TEXT_PREFIX_PATTERN = /^'(?=[=+\-@\d])/;
export const MAX_CELL_LENGTH = 300;
const ROWS_PER_TASK = 200;

/** Reads the cells of one row by field, and collects the errors of all of them. */
export class RowReader {
  readonly errors: CellError[] = [];
  private readonly cells: string[];

  constructor(readonly row: TableRow) {
    this.cells = row.layout.map((field, index) => {
      const cell = field ? (row.cells[index] ?? '') : '';
      const text = cell.replace(INVISIBLE_CHARACTER_PATTERN, '').replace(TEXT_PREFIX_PATTERN, '').trim();
      return PLACEHOLDER_PATTERN.test(text) ? '' : text;
    });
  }

  /** Of several columns with one field, returns the first that has a value in this row. It is -1 without a column. */
  getColumnIndex(field: ImportField): number {
    const index = this.cells.findIndex((cell, cellIndex) => cell && this.row.layout[cellIndex] === field);
    return index === -1 ? this.row.layout.indexOf(field) : index;
  }

  getText(field: ImportField): string {
    return this.cells[this.getColumnIndex(field)] ?? '';
  }

  listTexts(field: ImportField): string[] {
    return this.cells.filter((cell, index) => cell && this.row.layout[index] === field);
  }

  addError(field: ImportField, error: RequestError): void {
    this.errors.push({ field, error });
  }

  /** Returns `undefined` for an empty cell, and after an error. */
  readOptional<Value>(field: ImportField, parseText: (text: string) => Value): Value | undefined {
    const text = this.getText(field);
    if (!text) return undefined;
    try {
      if (text.length > MAX_CELL_LENGTH) throw new RequestError('cell_too_long');
      assertUndamagedText(text);
      return parseText(text);
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      this.addError(field, error);
      return undefined;
    }
  }

  readRequired<Value>(field: ImportField, parseText: (text: string) => Value): Value | undefined {
    if (!this.getText(field)) this.addError(field, new RequestError('cell_empty'));
    return this.readOptional(field, parseText);
  }
}

/** Like `map`, but lets the server answer other requests meanwhile. */
export async function mapInTasks<Item, Result>(
  items: Item[],
  convertItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    if (results.push(convertItem(item)) % ROWS_PER_TASK === 0) await setImmediate();
  }
  return results;
}
