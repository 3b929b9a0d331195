import { z } from 'zod';

import { convertKannadaDigits } from './contactFields.js';

const MAX_INPUT_LENGTH = 200;

// A pasted reference can follow a label, such as "UTR:", and end in punctuation.
const REFERENCE_PATTERN = /^\D*(\d{12})\p{P}*$/u;
const UPI_ID_PATTERN = /^[a-z0-9][a-z0-9._-]+@[a-z][a-z0-9]+$/;

/** Returns `text` with ASCII digits, and without the spaces and dashes that group them. */
export function removeDigitGrouping(text: string): string {
  return convertKannadaDigits(text).replace(/[\s\p{Pd}\p{Cf}]/gu, '');
}

/** The reference of a UPI payment, normalized to its 12 digits. It is text, because it can start with 0. */
export const upiReferenceSchema = z
  .string('reference_invalid')
  .max(MAX_INPUT_LENGTH, { error: 'reference_invalid', abort: true })
  .overwrite((text) => REFERENCE_PATTERN.exec(removeDigitGrouping(text))?.[1] ?? '')
  .refine((reference) => reference !== '', 'reference_invalid');

/** A UPI ID, such as `association@examplebank`, in lower case. */
export const upiIdSchema = z
  .string()
  .max(MAX_INPUT_LENGTH, { error: 'upi_id_invalid', abort: true })
  .overwrite((text) =>
    text
      .replace(/\p{Cf}/gu, '')
      .trim()
      .toLowerCase(),
  )
  .refine((upiId) => UPI_ID_PATTERN.test(upiId), 'upi_id_invalid');
