/** Recognizes a column by its heading, in English or Kannada. */
import type { ImportField } from './schemas.js';

/** The field of each column; `undefined` for one that is ignored. */
export type Layout = (ImportField | undefined)[];

// Each pattern is tested against the result of extractLetters.
const SKATER = '(skater|student|player|athlete|member|child|participant|candidate)s?';
const KANNADA_SKATER = '(ಸ್ಕೇಟರ್ನ?|ವಿದ್ಯಾರ್ಥಿಯ?|ಮಗುವಿನ|ಆಟಗಾರರ?|ಕ್ರೀಡಾಪಟು(ವಿನ)?|ಸದಸ್ಯರ)';
const PARENT =
  '((parent|father|mother|guardian|accountholder|or)s?|ಪೋಷಕರು?|ಪಾಲಕರು?|ತಂದೆಯ?|ತಾಯಿಯ?|ಖಾತೆದಾರರು){1,3}';
const ADMIN =
  '(club|ಕ್ಲಬ್)?((admin|administrator|secretary|coach|contactperson)s?|ನಿರ್ವಾಹಕರು?|ಕಾರ್ಯದರ್ಶಿಯ?|ತರಬೇತುದಾರರು?)';
const CLUB = '((club|academy)s?|ಕ್ಲಬ್ನ?|ಕ್ಲಬ್ಬಿನ|ಸಂಸ್ಥೆಯ?)';
const PUBLIC = `(${CLUB}|public|office|ಸಾರ್ವಜನಿಕ)`;
const NAME = '(name|ಹೆಸರು)';
const NUMBER = '(no|nos|num|number|id|ಸಂಖ್ಯೆ|ನಂಬರ್|ನಂ)?';
const PHONE = `(mobile|mob|phone|ph|cell|tel|telephone|contact|whatsapp|ಮೊಬೈಲ್|ದೂರವಾಣಿ|ಫೋನ್|ಸಂಪರ್ಕ){1,2}${NUMBER}(or)?(email)?`;
const EMAIL = '(contact)?(e?mail|ಇಮೇಲ್|ಈಮೇಲ್)(id|address|ವಿಳಾಸ)?';
const DISTRICT = `(district|dist|ಜಿಲ್ಲೆಯ?)${NAME}?`;

function compilePatterns(sources: Partial<Record<ImportField, string>>): [ImportField, RegExp][] {
  return Object.entries(sources).map(([field, source]) => [
    field as ImportField,
    new RegExp(`^(${source})$`),
  ]);
}

const SKATER_PATTERNS = compilePatterns({
  name: `(${SKATER}|${KANNADA_SKATER})?(full|first|given|ಪೂರ್ಣ)?${NAME}|(nameof(the)?)?${SKATER}|ಸ್ಕೇಟರ್`,
  surname: 'surname|(last|middle|family)name|initials?|ಉಪನಾಮ',
  dob: `(${SKATER})?(dob|dateofbirth|birthdate|birthday|born|(ಹುಟ್ಟಿದ|ಜನ್ಮ|ಜನನ)(ದಿನಾಂಕ|ದಿನ|ತಾರೀಖು))[dmy]*`,
  gender: '(gender|sex)(mf)?|mf|malefemale|boygirl|ಲಿಂಗ',
  club: `(nameof(the)?)?(skating)?${CLUB}{1,2}${NAME}?`,
  phone: `(${PARENT})?${PHONE}`,
  email: `(${PARENT})?${EMAIL}`,
  district: DISTRICT,
  clubDistrict: CLUB + DISTRICT,
  disciplines: 'disciplines?|ಪ್ರಕಾರ(ಗಳು)?',
  parentName: `(nameof(the)?)?${PARENT}${NAME}?`,
  rsfiId: `rsfi(reg|regn|registration)?${NUMBER}`,
  oldRegistrationNo: `(old|previous|state|ಹಳೆಯ)?((reg|regn|regd|registration|membership|ನೋಂದಣಿ|ಸದಸ್ಯತ್ವ)${NUMBER}|rb(no|number|ಸಂಖ್ಯೆ)|memberid)`,
});

const CLUB_PATTERNS = compilePatterns({
  club: `(nameof(the)?)?(skating)?${CLUB}{1,2}${NAME}?|${NAME}`,
  district: `${CLUB}?${DISTRICT}`,
  adminName: `(nameof(the)?)?${ADMIN}${NAME}?`,
  adminContact: `${ADMIN}(${PHONE}|${EMAIL})`,
  address: `(${CLUB}|postal|rink)?(address|ವಿಳಾಸ)`,
  phone: `${PUBLIC}?${PHONE}|landline${NUMBER}`,
  email: `${PUBLIC}?${EMAIL}`,
});
const OTHER_PERSON_PATTERN = new RegExp(`${ADMIN}|school|emergency`, 'i');
const UNQUALIFIED_CONTACT_PATTERN = new RegExp(`^(${PHONE}|${EMAIL})$`);

// Two columns of any other field contradict each other.
const REPEATABLE_FIELDS: ImportField[] = ['surname', 'phone', 'email', 'parentName', 'adminContact'];
const MAX_HEADING_LENGTH = 80;

export const SKATER_FIELDS = SKATER_PATTERNS.map(([field]) => field);
export const CLUB_FIELDS = CLUB_PATTERNS.map(([field]) => field);

/** In lower case, without spaces, digits, punctuation or joiners. */
export function extractLetters(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{M}]/gu, '');
}

function matchHeading(heading: string, patterns: [ImportField, RegExp][]): ImportField | undefined {
  if (heading.length > MAX_HEADING_LENGTH) return undefined;
  // A remark in parentheses can change the field, as in "Name (Father)", or only explain it.
  const texts = [heading, heading.replace(/^(.*)\((.*)\)$/s, '$2 $1')];
  if (!OTHER_PERSON_PATTERN.test(heading)) texts.push(heading.replace(/\(.*\)/s, ''));
  for (const text of texts) {
    const letters = extractLetters(text);
    const match = patterns.find(([, pattern]) => pattern.test(letters));
    if (match) return match[0];
  }
  return undefined;
}

/** Ignores every column of a field that several columns have, so that the importer chooses one. */
function removeAmbiguousFields(layout: Layout): Layout {
  return layout.map((field) =>
    field && (REPEATABLE_FIELDS.includes(field) || layout.indexOf(field) === layout.lastIndexOf(field))
      ? field
      : undefined,
  );
}

export function recognizeSkaterColumns(headings: string[]): Layout {
  return removeAmbiguousFields(headings.map((heading) => matchHeading(heading, SKATER_PATTERNS)));
}

export function recognizeClubColumns(headings: string[]): Layout {
  const skaterLayout = recognizeSkaterColumns(headings);
  // In a list of skaters, such as the register's export, the contacts and the district are a family's.
  if (skaterLayout.includes('dob')) {
    return skaterLayout.map((field) => {
      if (field === 'clubDistrict') return 'district';
      return field === 'club' ? field : undefined;
    });
  }

  const layout = removeAmbiguousFields(headings.map((heading) => matchHeading(heading, CLUB_PATTERNS)));
  if (!layout.includes('adminName') || layout.includes('adminContact')) return layout;
  // Beside an admin's name, a plain "Mobile" is that person's, and must not be published.
  return layout.map((field, index) =>
    UNQUALIFIED_CONTACT_PATTERN.test(extractLetters(headings[index] ?? '')) ? 'adminContact' : field,
  );
}

/** Applies the `columns` query parameter. A chosen column replaces the recognized ones of its field. */
export function applyColumnChoices(layout: Layout, columns: string | undefined): Layout {
  const choices = new Map(
    columns?.split(',').map((choice) => {
      const [index, field] = choice.split(':');
      return [Number(index), field as ImportField | 'ignored'];
    }),
  );
  const chosenFields = [...choices.values()];
  return removeAmbiguousFields(
    layout.map((field, index) => {
      const choice = choices.get(index);
      if (choice) return choice === 'ignored' ? undefined : choice;
      return field && chosenFields.includes(field) && field !== 'surname' ? undefined : field;
    }),
  );
}
