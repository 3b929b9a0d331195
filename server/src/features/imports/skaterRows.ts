/** Reads the rows of a skater file, as far as that needs no stored record. */
import { RequestError } from '../../http/RequestError.js';
import type { UnclaimedMember } from '../claims/memberQueries.js';
import { parseContact, parseDisciplines, parseGender, parseIdentifier, parseName } from './cells.js';
import { detectDateOrder, parseDateOfBirth } from './dates.js';
import { recognizeSkaterColumns } from './headings.js';
import { mapInTasks, type RowReader } from './RowReader.js';
import type { ImportField } from './schemas.js';
import { type TableFormat, truncateText } from './tables.js';

export type SkaterDetails = Omit<UnclaimedMember, 'clubId' | 'districtId'>;

type Options = { now: Date; isSmsEnabled: boolean };

const MONTH_FIRST_HEADING_PATTERN = /\bmm\W?dd\W?yy/i;

export function createSkaterFormat({ hasDefaultClub }: { hasDefaultClub: boolean }): TableFormat {
  const requiredFields: ImportField[] = ['name', 'dob', 'gender', 'club', 'phone'];
  return {
    recognizeColumns: recognizeSkaterColumns,
    listMissingFields: (layout) =>
      requiredFields.filter(
        (field) =>
          !layout.includes(field) &&
          !(field === 'phone' && layout.includes('email')) &&
          !(field === 'club' && hasDefaultClub),
      ),
  };
}

/** Returns `undefined` for a row with an error, which its reader then holds. */
export function parseSkaterRows(
  readers: RowReader[],
  options: Options,
): Promise<(SkaterDetails | undefined)[]> {
  assertDayFirst(readers);
  return mapInTasks(readers, (reader) => parseSkaterRow(reader, options));
}

/** In a file that is month first, every date that fits both orders would be misread. */
function assertDayFirst(readers: RowReader[]): void {
  const orders = readers.map((reader) => detectDateOrder(truncateText(reader.getText('dob'))));
  if (orders.includes('dayFirst')) return;

  const hasMonthFirstHeading = (reader: RowReader): boolean =>
    MONTH_FIRST_HEADING_PATTERN.test(reader.row.headings[reader.getColumnIndex('dob')] ?? '');
  const reader =
    readers[orders.indexOf('monthFirst')] ??
    readers.find((candidate, index) => orders[index] === 'either' && hasMonthFirstHeading(candidate));
  if (reader) {
    throw new RequestError('import_month_first', {
      parameters: { rowNumber: reader.row.rowNumber, value: reader.getText('dob') },
    });
  }
}

function parseSkaterRow(reader: RowReader, { now, isSmsEnabled }: Options): SkaterDetails | undefined {
  const fullName = reader.readRequired('name', (text) =>
    parseName([text, ...reader.listTexts('surname')].join(' ')),
  );
  const dob = reader.readRequired('dob', (text) => parseDateOfBirth(text, now));
  const gender = reader.readRequired('gender', parseGender);
  const contact = reader.readRequired(selectContactField(reader, isSmsEnabled), parseContact);
  const optionalDetails = {
    disciplines: reader.readOptional('disciplines', parseDisciplines) ?? ['speed' as const],
    parentName: reader.readOptional('parentName', parseName),
    rsfiId: reader.readOptional('rsfiId', parseIdentifier),
    oldRegistrationNo: reader.readOptional('oldRegistrationNo', parseIdentifier),
  };
  if (!fullName || !dob || !gender || !contact || reader.errors.length > 0) return undefined;
  return { fullName, dob, gender, contact, ...optionalDetails };
}

/** A skater has one contact. Without SMS, only an e-mail address can sign in and claim it. */
function selectContactField(reader: RowReader, isSmsEnabled: boolean): ImportField {
  const fields: ImportField[] = isSmsEnabled ? ['phone', 'email'] : ['email', 'phone'];
  const fallbackField = reader.row.layout.includes('phone') ? 'phone' : 'email';
  return fields.find((field) => reader.getText(field)) ?? fallbackField;
}
