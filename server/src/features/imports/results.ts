/** What an import tells its importer: the row errors, their export, and the template. */
import { RequestError } from '../../http/RequestError.js';
import type { ExportLabel } from '../../locales/exports.js';
import { CELL_ADDRESS_TEXT } from '../../locales/labels.js';
import { type Language, renderTemplate } from '../../locales/language.js';
import { buildCsv, type CsvColumns, formatIdentifier, getLabel } from '../../spreadsheets/csv.js';
import { CLUB_FIELDS, SKATER_FIELDS } from './headings.js';
import type { CellError, RowReader } from './RowReader.js';
import type { ClubImportQuery, ImportField, ImportResult, ImportType } from './schemas.js';
import { type FileTables, formatColumnLetter, truncateText } from './tables.js';

type Outcome = Pick<ImportResult, 'importId' | 'newCount' | 'existingCount' | 'firstRows'>;
type InvalidRow = { reader: RowReader; message: string };

export const FIRST_ROW_COUNT = 5;

const FIELDS_BY_TYPE: Record<ImportType, ImportField[]> = { skaters: SKATER_FIELDS, clubs: CLUB_FIELDS };
const RARE_FIELDS: ImportField[] = ['surname', 'clubDistrict'];

/** Each heading is one that the import recognizes as the same field. */
function getHeadingLabel(field: ImportField, type: ImportType): ExportLabel {
  if (type === 'clubs' && field === 'phone') return 'publicPhone';
  if (type === 'clubs' && field === 'email') return 'publicEmail';
  if (field === 'name') return 'skater';
  return field === 'disciplines' ? 'discipline' : field;
}

export function assertColumnsFound(
  { missingFields }: FileTables,
  { dryRun, allowMissingColumns }: ClubImportQuery,
  language: Language,
): void {
  if (missingFields.length === 0 || (dryRun && allowMissingColumns)) return;
  const fields = missingFields
    .map((field) => getLabel(getHeadingLabel(field, 'skaters'), language))
    .join(', ');
  throw new RequestError('import_columns_missing', { parameters: { fields } });
}

export function buildImportResult(
  type: ImportType,
  { columns, missingFields, skippedSheetNumbers }: FileTables,
  readers: RowReader[],
  language: Language,
  outcome: Outcome,
): ImportResult {
  const invalidRows = readers
    .filter((reader) => reader.errors.length > 0)
    .map((reader) => ({
      reader,
      message: reader.errors.map((error) => formatCellError(reader, error, language)).join('\n'),
    }));
  return {
    ...outcome,
    errors: invalidRows.map(({ reader, message }) => ({
      rowNumber: reader.row.rowNumber,
      name: truncateText(reader.getText(type === 'skaters' ? 'name' : 'club')),
      message,
    })),
    errorsCsv: invalidRows.length > 0 ? buildErrorsCsv(type, invalidRows, language) : null,
    fields: FIELDS_BY_TYPE[type],
    columns,
    missingFields,
    skippedSheetNumbers,
  };
}

function formatCellError(reader: RowReader, { field, error }: CellError, language: Language): string {
  const { rowNumber, sheetNumber, headings } = reader.row;
  const columnIndex = reader.getColumnIndex(field);
  const letter = formatColumnLetter(columnIndex);
  const cause = error.getLocalizedMessage(language, {
    value: truncateText(reader.getText(field)),
    heading: truncateText(headings[columnIndex] || letter),
  });
  const template = CELL_ADDRESS_TEXT[language][sheetNumber ? 'cellOfSheet' : 'cell'];
  return renderTemplate(template, {
    sheetNumber: sheetNumber ?? '',
    address: `${letter}${rowNumber}`,
    cause,
  });
}

/** Holds only the imported columns, so no ID number. */
function buildErrorsCsv(type: ImportType, rows: InvalidRow[], language: Language): string {
  const columns: CsvColumns<InvalidRow> = { rowNumber: ({ reader }) => reader.row.rowNumber };
  for (const field of FIELDS_BY_TYPE[type]) {
    if (!rows.some(({ reader }) => reader.row.layout.includes(field))) continue;
    columns[getHeadingLabel(field, type)] = ({ reader }) =>
      formatIdentifier(reader.listTexts(field).join(field === 'surname' ? ' ' : ' / '));
  }
  return buildCsv(rows, { ...columns, problem: ({ message }) => message.replaceAll('\n', ' ') }, language);
}

export function buildTemplate(type: ImportType, language: Language): string {
  const fields = FIELDS_BY_TYPE[type].filter((field) => !RARE_FIELDS.includes(field));
  return buildCsv(
    [],
    Object.fromEntries(fields.map((field) => [getHeadingLabel(field, type), () => null])),
    language,
  );
}
