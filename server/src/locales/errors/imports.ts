import type { ErrorDefinition } from './definition.js';

/** A `cell_*` message is part of a row error, where it follows the cell's address. */
export const importErrors = {
  import_columns_missing: {
    status: 400,
    en: 'No column was recognized for: {fields}. Each needs exactly one column with that heading.',
    kn: 'ಇವುಗಳ ಕಾಲಮ್ ಗುರುತಿಸಲಾಗಲಿಲ್ಲ: {fields}. ಪ್ರತಿಯೊಂದಕ್ಕೂ ಆ ಶೀರ್ಷಿಕೆಯ ಒಂದೇ ಕಾಲಮ್ ಬೇಕು.',
  },
  import_rows_missing: {
    status: 400,
    en: 'This file has headings, but no rows below them',
    kn: 'ಈ ಫೈಲ್‌ನಲ್ಲಿ ಶೀರ್ಷಿಕೆಗಳಿವೆ, ಆದರೆ ಅವುಗಳ ಕೆಳಗೆ ಸಾಲುಗಳಿಲ್ಲ',
  },
  import_month_first: {
    status: 400,
    en: 'The dates in this file are month first, such as {value} in row {rowNumber}. Write them day first, or import the Excel file with real date cells.',
    kn: 'ಈ ಫೈಲ್‌ನ ದಿನಾಂಕಗಳಲ್ಲಿ ತಿಂಗಳು ಮೊದಲಿದೆ, ಉದಾಹರಣೆಗೆ ಸಾಲು {rowNumber}ರಲ್ಲಿ {value}. ದಿನವನ್ನು ಮೊದಲು ಬರೆಯಿರಿ, ಅಥವಾ ದಿನಾಂಕದ ಸೆಲ್‌ಗಳಿರುವ Excel ಫೈಲ್ ಆಮದು ಮಾಡಿ.',
  },
  import_consent_required: {
    status: 400,
    en: 'Confirm that the association holds each guardian’s consent',
    kn: 'ಪ್ರತಿ ಪೋಷಕರ ಒಪ್ಪಿಗೆ ಸಂಸ್ಥೆಯ ಬಳಿ ಇದೆ ಎಂದು ದೃಢೀಕರಿಸಿ',
  },
  cell_empty: { status: 400, en: '“{heading}” is empty.', kn: '“{heading}” ಖಾಲಿಯಾಗಿದೆ.' },
  cell_too_long: { status: 400, en: 'The text is too long.', kn: 'ಪಠ್ಯ ತುಂಬಾ ಉದ್ದವಾಗಿದೆ.' },
  cell_text_damaged: {
    status: 400,
    en: 'Excel damaged the letters of “{value}” in the CSV. Import the Excel file, not a CSV.',
    kn: 'CSVಯಲ್ಲಿ “{value}” ಅಕ್ಷರಗಳನ್ನು Excel ಹಾಳುಮಾಡಿದೆ. CSV ಬದಲು Excel ಫೈಲ್ ಆಮದು ಮಾಡಿ.',
  },
  cell_number_damaged: {
    status: 400,
    en: 'Excel damaged the CSV and shortened the number to {value}. Import the Excel file, not a CSV.',
    kn: 'CSVಯಲ್ಲಿ Excel ಸಂಖ್ಯೆಯನ್ನು {value} ಎಂದು ಮೊಟಕುಗೊಳಿಸಿದೆ. CSV ಬದಲು Excel ಫೈಲ್ ಆಮದು ಮಾಡಿ.',
  },
  cell_name_invalid: {
    status: 400,
    en: '“{value}” is not a name of 2 to 80 characters.',
    kn: '“{value}” 2 ರಿಂದ 80 ಅಕ್ಷರಗಳ ಹೆಸರಲ್ಲ.',
  },
  cell_date_invalid: { status: 400, en: '“{value}” is not a date.', kn: '“{value}” ಸರಿಯಾದ ದಿನಾಂಕವಲ್ಲ.' },
  cell_month_first: {
    status: 400,
    en: '{value} has the month first. Write the day first.',
    kn: '{value}ರಲ್ಲಿ ತಿಂಗಳು ಮೊದಲಿದೆ. ದಿನವನ್ನು ಮೊದಲು ಬರೆಯಿರಿ.',
  },
  cell_gender_invalid: {
    status: 400,
    en: '“{value}” is not a gender. Write Male, Female or Other.',
    kn: '“{value}” ಲಿಂಗವಲ್ಲ. ಗಂಡು, ಹೆಣ್ಣು ಅಥವಾ ಇತರೆ ಎಂದು ಬರೆಯಿರಿ.',
  },
  cell_discipline_invalid: {
    status: 400,
    en: '“{value}” is not Speed, Artistic, Inline hockey or Freestyle.',
    kn: '“{value}” ಸ್ಪೀಡ್, ಆರ್ಟಿಸ್ಟಿಕ್, ಇನ್‌ಲೈನ್ ಹಾಕಿ ಅಥವಾ ಫ್ರೀಸ್ಟೈಲ್ ಅಲ್ಲ.',
  },
  cell_contact_invalid: {
    status: 400,
    en: '“{value}” is not a 10-digit mobile number or an e-mail address.',
    kn: '“{value}” 10 ಅಂಕಿಯ ಮೊಬೈಲ್ ಸಂಖ್ಯೆ ಅಥವಾ ಇ-ಮೇಲ್ ವಿಳಾಸವಲ್ಲ.',
  },
  cell_phone_invalid: {
    status: 400,
    en: '“{value}” is not a mobile number, or a landline with its STD code.',
    kn: '“{value}” ಮೊಬೈಲ್ ಸಂಖ್ಯೆ ಅಥವಾ STD ಕೋಡ್ ಸಹಿತ ದೂರವಾಣಿ ಸಂಖ್ಯೆಯಲ್ಲ.',
  },
  cell_email_invalid: {
    status: 400,
    en: '“{value}” is not an e-mail address.',
    kn: '“{value}” ಇ-ಮೇಲ್ ವಿಳಾಸವಲ್ಲ.',
  },
  cell_address_invalid: {
    status: 400,
    en: 'An address has 2 to 200 characters.',
    kn: 'ವಿಳಾಸದಲ್ಲಿ 2 ರಿಂದ 200 ಅಕ್ಷರಗಳಿರಬೇಕು.',
  },
  cell_identifier_invalid: {
    status: 400,
    en: '“{value}” is not a number of up to 30 characters.',
    kn: '“{value}” ಗರಿಷ್ಠ 30 ಅಕ್ಷರಗಳ ಸಂಖ್ಯೆಯಲ್ಲ.',
  },
  cell_district_unknown: {
    status: 400,
    en: 'No active district is named “{value}”.',
    kn: '“{value}” ಹೆಸರಿನ ಸಕ್ರಿಯ ಜಿಲ್ಲೆ ಇಲ್ಲ.',
  },
  cell_district_out_of_scope: {
    status: 400,
    en: '{value} is not your district.',
    kn: '{value} ನಿಮ್ಮ ಜಿಲ್ಲೆಯಲ್ಲ.',
  },
  cell_club_unknown: { status: 400, en: 'No club is named “{value}”.', kn: '“{value}” ಹೆಸರಿನ ಕ್ಲಬ್ ಇಲ್ಲ.' },
  cell_club_misspelled: {
    status: 400,
    en: 'No club is named “{value}”. Did you mean {suggestion}?',
    kn: '“{value}” ಹೆಸರಿನ ಕ್ಲಬ್ ಇಲ್ಲ. ಅದು {suggestion} ಇರಬಹುದೇ?',
  },
  cell_club_not_in_district: {
    status: 400,
    en: 'The club’s district has no club named “{value}”.',
    kn: 'ಕ್ಲಬ್‌ನ ಜಿಲ್ಲೆಯಲ್ಲಿ “{value}” ಹೆಸರಿನ ಕ್ಲಬ್ ಇಲ್ಲ.',
  },
  cell_club_ambiguous: {
    status: 400,
    en: 'Several clubs are named “{value}”. Add a column “Club’s district”.',
    kn: '“{value}” ಹೆಸರಿನ ಹಲವು ಕ್ಲಬ್‌ಗಳಿವೆ. “ಕ್ಲಬ್‌ನ ಜಿಲ್ಲೆ” ಕಾಲಮ್ ಸೇರಿಸಿ.',
  },
  cell_club_out_of_scope: {
    status: 400,
    en: 'You cannot add skaters to {value}.',
    kn: '{value} ಕ್ಲಬ್‌ಗೆ ನೀವು ಸ್ಕೇಟರ್‌ಗಳನ್ನು ಸೇರಿಸಲಾಗದು.',
  },
  cell_club_inactive: {
    status: 400,
    en: 'This club is suspended, waits for approval, or is in an inactive district.',
    kn: 'ಈ ಕ್ಲಬ್ ಅಮಾನತಾಗಿದೆ, ಅನುಮೋದನೆಗೆ ಕಾಯುತ್ತಿದೆ, ಅಥವಾ ನಿಷ್ಕ್ರಿಯ ಜಿಲ್ಲೆಯಲ್ಲಿದೆ.',
  },
  cell_admin_needs_email: {
    status: 400,
    en: 'Sign-in by SMS is off, so the admin needs an e-mail address.',
    kn: 'SMS ಮೂಲಕ ಸೈನ್ ಇನ್ ಲಭ್ಯವಿಲ್ಲ, ಆದ್ದರಿಂದ ನಿರ್ವಾಹಕರಿಗೆ ಇ-ಮೇಲ್ ವಿಳಾಸ ಬೇಕು.',
  },
  cell_skater_elsewhere: {
    status: 400,
    en: 'A skater with this name and date of birth is already in another club or in none, in Rollbook or on an earlier row.',
    kn: 'ಇದೇ ಹೆಸರು ಮತ್ತು ಹುಟ್ಟಿದ ದಿನಾಂಕದ ಸ್ಕೇಟರ್ Rollbookನಲ್ಲಿ ಅಥವಾ ಹಿಂದಿನ ಸಾಲಿನಲ್ಲಿ ಬೇರೆ ಕ್ಲಬ್‌ನಲ್ಲಿ ಅಥವಾ ಕ್ಲಬ್ ಇಲ್ಲದೆ ಇದ್ದಾರೆ.',
  },
} satisfies Record<string, ErrorDefinition>;
