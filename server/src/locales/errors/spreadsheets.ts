import type { ErrorDefinition } from './definition.js';

export const spreadsheetErrors = {
  spreadsheet_empty: { status: 400, en: 'This file is empty', kn: 'ಈ ಫೈಲ್ ಖಾಲಿಯಾಗಿದೆ' },
  spreadsheet_is_pdf: {
    status: 400,
    en: 'This is a PDF. Use an Excel or CSV file.',
    kn: 'ಇದು PDF. Excel ಅಥವಾ CSV ಫೈಲ್ ಬಳಸಿ.',
  },
  spreadsheet_is_image: {
    status: 400,
    en: 'This is a picture. Use an Excel or CSV file.',
    kn: 'ಇದು ಚಿತ್ರ. Excel ಅಥವಾ CSV ಫೈಲ್ ಬಳಸಿ.',
  },
  spreadsheet_encrypted: {
    status: 400,
    en: 'This file is protected by a password. Open it and save a copy without one.',
    kn: 'ಈ ಫೈಲ್‌ಗೆ ಪಾಸ್‌ವರ್ಡ್ ಇದೆ. ಅದನ್ನು ತೆರೆದು, ಪಾಸ್‌ವರ್ಡ್ ಇಲ್ಲದ ಪ್ರತಿಯನ್ನು ಉಳಿಸಿ.',
  },
  spreadsheet_unreadable: {
    status: 400,
    en: 'This file is damaged, or is not an Excel or CSV file',
    kn: 'ಈ ಫೈಲ್ ಹಾಳಾಗಿದೆ, ಅಥವಾ ಇದು Excel ಅಥವಾ CSV ಫೈಲ್ ಅಲ್ಲ',
  },
  spreadsheet_too_many_rows: {
    status: 413,
    en: 'This file has more than 10,000 rows. Split it into smaller files.',
    kn: 'ಈ ಫೈಲ್‌ನಲ್ಲಿ 10,000ಕ್ಕಿಂತ ಹೆಚ್ಚು ಸಾಲುಗಳಿವೆ. ಅದನ್ನು ಚಿಕ್ಕ ಫೈಲ್‌ಗಳಾಗಿ ವಿಭಜಿಸಿ.',
  },
  spreadsheet_too_large: {
    status: 413,
    en: 'This file is too large once it is opened. Copy the rows that you need into a new file.',
    kn: 'ತೆರೆದಾಗ ಈ ಫೈಲ್ ತುಂಬಾ ದೊಡ್ಡದಾಗುತ್ತದೆ. ಬೇಕಾದ ಸಾಲುಗಳನ್ನು ಹೊಸ ಫೈಲ್‌ಗೆ ನಕಲಿಸಿ.',
  },
  statement_columns_missing: {
    status: 400,
    en: 'No column says which amounts are credits. Use the statement as the bank gives it, with its headings.',
    kn: 'ಯಾವ ಮೊತ್ತ ಜಮೆ ಎಂದು ಹೇಳುವ ಕಾಲಮ್ ಇಲ್ಲ. ಬ್ಯಾಂಕ್ ನೀಡಿದ ಸ್ಟೇಟ್‌ಮೆಂಟ್ ಅನ್ನು ಶೀರ್ಷಿಕೆಗಳೊಂದಿಗೆ ಹಾಗೆಯೇ ಬಳಸಿ.',
  },
  statement_references_damaged: {
    status: 400,
    en: 'Excel shortened the reference in row {rowNumber} to {value}. Use the statement as the bank gives it.',
    kn: 'Excel ಸಾಲು {rowNumber}ರ ಉಲ್ಲೇಖ ಸಂಖ್ಯೆಯನ್ನು {value} ಎಂದು ಮೊಟಕುಗೊಳಿಸಿದೆ. ಬ್ಯಾಂಕ್ ನೀಡಿದ ಸ್ಟೇಟ್‌ಮೆಂಟ್ ಅನ್ನು ಹಾಗೆಯೇ ಬಳಸಿ.',
  },
  statement_row_unreadable: {
    status: 400,
    en: 'Row {rowNumber} has the reference {reference}, but its amount cannot be read. Verify that payment by hand, then choose the statement again.',
    kn: 'ಸಾಲು {rowNumber}ರಲ್ಲಿ ಉಲ್ಲೇಖ ಸಂಖ್ಯೆ {reference} ಇದೆ, ಆದರೆ ಅದರ ಮೊತ್ತವನ್ನು ಓದಲಾಗುತ್ತಿಲ್ಲ. ಆ ಪಾವತಿಯನ್ನು ನೀವೇ ಪರಿಶೀಲಿಸಿ, ನಂತರ ಸ್ಟೇಟ್‌ಮೆಂಟ್ ಅನ್ನು ಮತ್ತೆ ಆರಿಸಿ.',
  },
} satisfies Record<string, ErrorDefinition>;
