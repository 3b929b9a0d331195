import { getI18n } from 'react-i18next';

import { normalizeText } from './search';

export function containsKannada(text: string): boolean {
  return /[\u0C80-\u0CFF]/.test(text);
}

export function getLongestWordLength(text: string): number {
  return Math.max(...text.split(/[\s-]/).map((word) => word.length));
}

/** Joins the present `parts` with a middle dot. */
export function joinDetails(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

/** `+91 81234 56789` for a mobile number; any other contact is returned unchanged. */
export function formatContact(contact: string): string {
  return contact.replace(/^\+91([6-9]\d{4})(\d{5})$/, '+91 $1 $2');
}

/** `4123 4567 8901` */
export function formatUpiReference(reference: string): string {
  return reference.replace(/^(\d{4})(\d{4})(\d{4})$/, '$1 $2 $3');
}

export function formatDistrictName(name: string, kannadaName: string | null): string {
  return (getI18n().language === 'kn' && kannadaName) || name;
}

/** Sorts by the name that is shown. Code point order is the order of the Kannada alphabet too. */
export function sortDistricts<District extends { name: string; kannadaName: string | null }>(
  districts: District[],
): District[] {
  const getSortKey = ({ name, kannadaName }: District): string =>
    normalizeText(formatDistrictName(name, kannadaName));
  return [...districts].sort((left, right) => (getSortKey(left) < getSortKey(right) ? -1 : 1));
}

/** Ends each Latin word of 20 letters or more in an ellipsis, because a narrow row would break it. */
export function abbreviateLongWords(name: string): string {
  return name.replace(/([A-Za-z]{17})[A-Za-z]{3,}/g, '$1…');
}

/** Returns the first letters of the first and last word. A Kannada name gives one letter. */
export function getInitials(fullName: string): string {
  const letters = fullName.split(' ').map((word) => [...word][0] ?? '');
  const initials =
    letters.length === 1 || containsKannada(fullName) ? [letters[0]] : [letters[0], letters.at(-1)];
  return initials.join('').toUpperCase();
}

// At four bytes a character, the name stays within a file system's 255 bytes.
const MAX_FILE_NAME_LENGTH = 60;

/** `Entries-State-Open-2027.csv`. Only the letters and digits of `title` are kept, in any script. */
export function buildFileName(title: string, extension: string): string {
  const words = title.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `${[...words.join('-')].slice(0, MAX_FILE_NAME_LENGTH).join('')}.${extension}`;
}
