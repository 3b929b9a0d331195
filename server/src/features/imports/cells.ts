/** Parsers of one cell's text. Each throws a `RequestError`, which `RowReader` records against the cell. */
import type { z } from 'zod';

import { contactSchema } from '../../http/contactFields.js';
import { createTextSchema, nameSchema, removeDuplicates } from '../../http/fields.js';
import { RequestError } from '../../http/RequestError.js';
import type { ErrorCode } from '../../locales/errors/index.js';
import type { Discipline, Skater } from '../skaters/schemas.js';
import { extractLetters } from './headings.js';

const GENDER_PATTERNS: Record<Skater['gender'], RegExp> = {
  male: /^(m|male|b|boys?|man|men|ಗಂಡು|ಪುರುಷ|ಬಾಲಕ|ಹುಡುಗ)$/,
  female: /^(f|female|g|girls?|woman|women|ಹೆಣ್ಣು|ಮಹಿಳೆ|ಸ್ತ್ರೀ|ಬಾಲಕಿ|ಹುಡುಗಿ)$/,
  other: /^(others?|transgender|ಇತರೆ?)$/,
};

const DISCIPLINE_PATTERNS: Record<Discipline, RegExp> = {
  speed: /^(speed|quads?|inline|ಸ್ಪೀಡ್){1,2}(skating)?$/,
  artistic: /^(artistic|ಆರ್ಟಿಸ್ಟಿಕ್)(skating)?$/,
  inline_hockey: /^(inline|ಇನ್ಲೈನ್)?(hockey|ಹಾಕಿ)$/,
  freestyle: /^(inline)?(freestyle|ಫ್ರೀಸ್ಟೈಲ್)(skating)?$/,
};

const LIST_SEPARATOR_PATTERN = /[,;/|&\n]|\s(?:and|or)\s/i;
const GROUPED_NUMBER_PATTERN = /^\d{1,3}(,\d{2,3}){3,}(\.00?)?$/;
const SCIENTIFIC_NOTATION_PATTERN = /^(\d)[.,](\d+)E\+(\d\d?)$/i;
// Excel saves a letter that its code page lacks as "?", and opens UTF-8 without a byte order mark as "à²…" or "Ã©".
const DAMAGED_TEXT_PATTERN = /\?\?|\ufffd|à[²³]|Ã[\u0080-\u00bf]|â€/;

const identifierSchema = createTextSchema(1, 30);

export function assertUndamagedText(text: string): void {
  if (DAMAGED_TEXT_PATTERN.test(text)) throw new RequestError('cell_text_damaged');
}

export function parseWithSchema<Value>(schema: z.ZodType<Value>, text: string, errorCode: ErrorCode): Value {
  const result = schema.safeParse(text);
  if (!result.success) throw new RequestError(errorCode);
  return result.data;
}

export function parseName(text: string): string {
  if (text.includes('?')) throw new RequestError('cell_text_damaged');
  return parseWithSchema(nameSchema, text, 'cell_name_invalid');
}

function findKeyword<Key extends string>(patterns: Record<Key, RegExp>, text: string): Key | undefined {
  const letters = extractLetters(text);
  return (Object.keys(patterns) as Key[]).find((key) => patterns[key].test(letters));
}

export function parseGender(text: string): Skater['gender'] {
  const gender = findKeyword(GENDER_PATTERNS, text);
  if (!gender) throw new RequestError('cell_gender_invalid');
  return gender;
}

export function parseDisciplines(text: string): Discipline[] {
  const disciplines = text
    .replaceAll('+', ',')
    .split(LIST_SEPARATOR_PATTERN)
    .filter((part) => part.trim())
    .map((part) => findKeyword(DISCIPLINE_PATTERNS, part));
  if (disciplines.length === 0 || !disciplines.every((discipline) => discipline !== undefined)) {
    throw new RequestError('cell_discipline_invalid');
  }
  return removeDuplicates(disciplines);
}

/** Undoes what a spreadsheet does to digits that it takes for a number, unless it has dropped some of them. */
function restoreDigits(text: string): string {
  const [, firstDigit, otherDigits = '', exponent] = SCIENTIFIC_NOTATION_PATTERN.exec(text) ?? [];
  if (!firstDigit) return text.replace(/^(\d{5,})[.,]00?$/, '$1');
  if (otherDigits.length !== Number(exponent)) throw new RequestError('cell_number_damaged');
  return firstDigit + otherDigits;
}

export function parseIdentifier(text: string): string {
  return parseWithSchema(identifierSchema, restoreDigits(text), 'cell_identifier_invalid');
}

/** Returns the first valid value of a cell that can list several. */
export function parseFirstValue(schema: z.ZodType<string>, text: string, errorCode: ErrorCode): string {
  const restoredText = restoreDigits(GROUPED_NUMBER_PATTERN.test(text) ? text.replaceAll(',', '') : text);
  const parts = restoredText.split(LIST_SEPARATOR_PATTERN).flatMap((part) => [part, ...part.split(' ')]);
  for (const part of parts) {
    const { data: value } = schema.safeParse(part);
    if (value) return value;
  }
  throw new RequestError(errorCode);
}

export function parseContact(text: string): string {
  return parseFirstValue(contactSchema, text, 'cell_contact_invalid');
}
