import { z } from 'zod';

import { idSchema, instantSchema } from '../../http/fields.js';

const importTypeSchema = z.enum(['skaters', 'clubs']).meta({ id: 'ImportType' });

const importFieldSchema = z
  .enum([
    'name',
    'surname',
    'dob',
    'gender',
    'club',
    'phone',
    'email',
    'district',
    'clubDistrict',
    'disciplines',
    'parentName',
    'rsfiId',
    'oldRegistrationNo',
    'adminName',
    'adminContact',
    'address',
  ])
  .meta({ id: 'ImportField' });

const COLUMN_CHOICE_PATTERN = `\\d{1,4}:(${importFieldSchema.options.join('|')}|ignored)`;

export const clubImportQuerySchema = z.object({
  dryRun: z.stringbool().default(true).describe('Only `false` saves the rows'),
  columns: z
    .string()
    .regex(new RegExp(`^${COLUMN_CHOICE_PATTERN}(,${COLUMN_CHOICE_PATTERN})*$`), 'field_invalid')
    .optional()
    .describe(
      'The fields of columns, by zero-based index, that replace the recognized ones: `0:name,4:ignored`',
    ),
  allowMissingColumns: z
    .stringbool()
    .default(false)
    .describe('A dry run returns `missingFields` instead of refusing the file'),
});

export const skaterImportQuerySchema = clubImportQuerySchema.extend({
  hasGuardianConsent: z.stringbool().default(false),
  clubId: idSchema.optional().describe('The club of every row, when the file has no club column'),
});

const importColumnSchema = z
  .object({
    index: z.int(),
    letter: z.string(),
    heading: z.string(),
    example: z.string().describe('Its first cell that is not empty'),
    field: importFieldSchema.nullable(),
  })
  .meta({ id: 'ImportColumn' });

const importRowErrorSchema = z
  .object({
    rowNumber: z.int().describe('As the spreadsheet shows it'),
    name: z.string(),
    message: z.string(),
  })
  .meta({ id: 'ImportRowError' });

const importedRowSchema = z
  .object({
    rowNumber: z.int(),
    name: z.string(),
    dob: z.string().nullable(),
    details: z.array(z.string()).describe('The other values, as they will be stored'),
  })
  .meta({ id: 'ImportedRow' });

export const importResultSchema = z
  .object({
    importId: idSchema.nullable().describe('Set when skaters were saved'),
    newCount: z.int(),
    existingCount: z.int().describe('Rows that are already stored, or that repeat an earlier row'),
    errors: z.array(importRowErrorSchema),
    errorsCsv: z.string().nullable().describe('The rows of `errors`, to correct and import'),
    fields: z.array(importFieldSchema).describe('The fields that a column can have'),
    columns: z.array(importColumnSchema).describe('Of the first table'),
    missingFields: z.array(importFieldSchema),
    firstRows: z.array(importedRowSchema),
    skippedSheetNumbers: z.array(z.int()).describe('Sheets that lack a required column'),
  })
  .meta({ id: 'ImportResult' });

export const skaterImportSchema = z
  .object({
    id: idSchema,
    importerName: z.string().nullable(),
    skaterCount: z.int().describe('Its skaters that are not deleted'),
    undoableCount: z
      .int()
      .describe('Those of them that are unclaimed, have no entry and are in the user’s scope'),
    createdAt: instantSchema,
  })
  .meta({ id: 'SkaterImport' });

export const undoResultSchema = z.object({ deletedCount: z.int() });

export const importParamsSchema = z.object({ importId: idSchema });
export const templateQuerySchema = z.object({ type: importTypeSchema });

export type ImportType = z.infer<typeof importTypeSchema>;
export type ImportField = z.infer<typeof importFieldSchema>;
export type ImportColumn = z.infer<typeof importColumnSchema>;
export type ImportedRow = z.infer<typeof importedRowSchema>;
export type ImportResult = z.infer<typeof importResultSchema>;
export type ClubImportQuery = z.infer<typeof clubImportQuerySchema>;
export type SkaterImportQuery = z.infer<typeof skaterImportQuerySchema>;
export type SkaterImport = z.infer<typeof skaterImportSchema>;
export type UndoResult = z.infer<typeof undoResultSchema>;
