import { randomUUID } from 'node:crypto';

import { z } from 'zod';

// PostgreSQL refuses NUL and lone surrogates, and no other control character belongs in user text.
const UNSUPPORTED_CHARACTER_PATTERN = /(?![\t\n\r])[\p{Cc}\p{Cs}]/u;

// Pasted text carries these unseen. The zero-width joiner and non-joiner stay, because Kannada spelling uses them.
const INVISIBLE_CHARACTER_PATTERN = /[\p{Bidi_Control}\u200b\u2060\ufeff]/gu;

/** Accepts the vertical tab and the form feed, which are line breaks in text that is pasted from slides or a PDF. */
export const storableTextSchema = z
  .string()
  .overwrite((text) => text.replace(/[\v\f]/g, '\n'))
  .refine((text) => !UNSUPPORTED_CHARACTER_PATTERN.test(text), { error: 'text_unsupported', abort: true });

const normalizedTextSchema = storableTextSchema
  .overwrite((text) => text.replace(INVISIBLE_CHARACTER_PATTERN, ''))
  .trim()
  .normalize('NFC');

function restrictLength(schema: z.ZodString, minLength: number, maxLength: number): z.ZodString {
  const hasValidLength = (text: string): boolean => {
    const characterCount = [...text].length;
    return characterCount >= minLength && characterCount <= maxLength;
  };
  return schema
    .refine(hasValidLength, { error: 'text_length', params: { minLength, maxLength } })
    .meta({ minLength, maxLength });
}

/** Text that keeps its line breaks. */
export function createMultilineTextSchema(minLength: number, maxLength: number): z.ZodString {
  return restrictLength(normalizedTextSchema, minLength, maxLength);
}

/** Text on one line: each run of whitespace becomes one space. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  const singleLineSchema = normalizedTextSchema.overwrite((text) => text.replace(/\s+/g, ' '));
  return restrictLength(singleLineSchema, minLength, maxLength);
}

export const nameSchema = createTextSchema(2, 80).regex(/\p{L}/u, 'name_without_letters');
const reasonSchema = createTextSchema(5, 300);

export const idSchema = z.uuid().toLowerCase();

/** The ID in a create request. A client that sends one can retry without creating a second record. */
export const clientGeneratedIdSchema = idSchema.optional().transform((id) => id ?? randomUUID());

// zod accepts year 0000, which PostgreSQL refuses.
function hasSupportedYear(isoText: string): boolean {
  return isoText >= '1900' && isoText < '2200';
}

export const calendarDateSchema = z.iso.date('date_invalid').refine(hasSupportedYear, 'date_invalid');

/** An instant with any UTC offset, normalized to UTC. */
export const instantSchema = z.iso
  .datetime({ offset: true, error: 'date_invalid', abort: true })
  .refine(hasSupportedYear, { error: 'date_invalid', abort: true })
  .overwrite((text) => new Date(text).toISOString());

export const decisionBodySchema = z
  .discriminatedUnion('decision', [
    z.object({ decision: z.literal('approve') }),
    z.object({ decision: z.literal('reject'), reason: reasonSchema }),
  ])
  .meta({ id: 'Decision' });

export const categoryCodesSchema = z
  .array(createTextSchema(1, 40))
  .min(1, 'field_required')
  .max(300)
  .overwrite(removeDuplicates);

export const reasonBodySchema = z.object({ reason: reasonSchema });

export type Decision = z.infer<typeof decisionBodySchema>;

export function removeDuplicates<Item>(items: Item[]): Item[] {
  return [...new Set(items)];
}
