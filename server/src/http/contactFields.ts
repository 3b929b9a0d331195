import { parseDigits, parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js/max';
import { z } from 'zod';

const MAX_CONTACT_LENGTH = 254;
const KANNADA_ZERO_CODE_POINT = 0x0ce6;

export function convertKannadaDigits(text: string): string {
  return text.replace(/[೦-೯]/g, (digit) => String(digit.charCodeAt(0) - KANNADA_ZERO_CODE_POINT));
}

// A contact copied from an address book or a chat carries invisible direction marks and variation selectors.
function removeFormatCharacters(text: string): string {
  return text.replace(/\p{Cf}|\p{Variation_Selector}/gu, '').trim();
}

function parseIndianPhoneNumber(text: string): PhoneNumber | undefined {
  const phoneNumber = parsePhoneNumberFromString(convertKannadaDigits(text), {
    defaultCountry: 'IN',
    extract: false,
  });
  return phoneNumber?.country === 'IN' && phoneNumber.isValid() ? phoneNumber : undefined;
}

function normalizeMobileNumber(text: string): string | undefined {
  const phoneNumber = parseIndianPhoneNumber(text);
  return phoneNumber?.getType()?.includes('MOBILE') ? phoneNumber.number : undefined;
}

function normalizeEmail(text: string): string | undefined {
  return z.regexes.email.test(text) ? text.toLowerCase() : undefined;
}

function createNormalizingSchema(
  normalizeText: (text: string) => string | undefined,
  errorCode: string,
): z.ZodType<string, string> {
  return z
    .string()
    .max(MAX_CONTACT_LENGTH, errorCode)
    .transform((text, context) => {
      const normalizedText = normalizeText(removeFormatCharacters(text));
      if (normalizedText === undefined) context.addIssue({ code: 'custom', message: errorCode });
      return normalizedText ?? z.NEVER;
    });
}

export function isEmail(contact: string): boolean {
  return contact.includes('@');
}

export const contactTypeSchema = z.enum(['phone', 'email']).meta({ id: 'ContactType' });
export type ContactType = z.infer<typeof contactTypeSchema>;

export function getContactType(contact: string): ContactType {
  return isEmail(contact) ? 'email' : 'phone';
}

/** A sign-in contact: an Indian mobile number, normalized to E.164, or an e-mail address, in lower case. */
export const contactSchema = createNormalizingSchema(
  (text) => (isEmail(text) ? normalizeEmail(text) : normalizeMobileNumber(text)),
  'contact_invalid',
);

/** A published phone number; unlike a sign-in contact, it can be a landline. */
export const publicPhoneSchema = createNormalizingSchema(
  (text) => parseIndianPhoneNumber(text)?.number,
  'phone_invalid',
);

/** `+91 98450 12345` for a mobile number, `0821 242 3800` for a landline. Any other text is returned unchanged. */
export function formatPublicContact(contact: string): string {
  const phoneNumber = parseIndianPhoneNumber(contact);
  const format = phoneNumber?.getType()?.includes('MOBILE') ? 'INTERNATIONAL' : 'NATIONAL';
  return phoneNumber?.format(format) ?? contact;
}

export function addFormattedPhone<Row extends { contactPhone: string | null }>(
  row: Row,
): Row & { formattedContactPhone: string | null } {
  return { ...row, formattedContactPhone: row.contactPhone && formatPublicContact(row.contactPhone) };
}

export const emailSchema = createNormalizingSchema(normalizeEmail, 'email_invalid');

export const verificationCodeSchema = z
  .string()
  .max(20, 'code_incorrect')
  .overwrite((text) => parseDigits(convertKannadaDigits(text)));
