import type { Localized } from './language.js';

/** Stands for the name of a skater whose owner deleted their account. */
export const REMOVED_SKATER_LABEL: Localized<string> = { en: 'Deleted skater', kn: 'ಅಳಿಸಿದ ಪ್ರೊಫೈಲ್' };

/** Replaces a push's text that would name a person, a reason or an amount. */
export const NEUTRAL_PUSH_TEXT: Localized<{ title: string; body: string; eventBody: string }> = {
  en: {
    title: 'New notification',
    body: 'Open Rollbook for the details.',
    eventBody: '{eventTitle}. Open Rollbook for the details.',
  },
  kn: {
    title: 'ಹೊಸ ಅಧಿಸೂಚನೆ',
    body: 'ವಿವರಗಳಿಗೆ Rollbook ತೆರೆಯಿರಿ.',
    eventBody: '{eventTitle}. ವಿವರಗಳಿಗೆ Rollbook ತೆರೆಯಿರಿ.',
  },
};

export const CODE_EMAIL: Localized<{ subject: string; body: string }> = {
  en: {
    subject: '{code} is your Rollbook code',
    body: 'Your Rollbook code is {code}. It works for 10 minutes.\n\nIf you did not ask for it, ignore this e-mail.',
  },
  kn: {
    subject: '{code} ನಿಮ್ಮ Rollbook ಕೋಡ್',
    body: 'ನಿಮ್ಮ Rollbook ಕೋಡ್ {code}. ಇದನ್ನು 10 ನಿಮಿಷದೊಳಗೆ ಬಳಸಿ.\n\nನೀವು ಕೋಡ್ ಕೇಳಿರದಿದ್ದರೆ ಈ ಇ-ಮೇಲ್ ಅನ್ನು ನಿರ್ಲಕ್ಷಿಸಿ.',
  },
};

export const NOTIFICATION_EMAIL_BODY: Localized<string> = {
  en: '{body}\n\nOpen Rollbook for the details. You can choose these e-mails under Profile, Notifications.\n\n{associationName}\n{supportContact}',
  kn: '{body}\n\nವಿವರಗಳಿಗೆ Rollbook ತೆರೆಯಿರಿ. ಯಾವ ಇ-ಮೇಲ್ ಬೇಕೆಂದು ಪ್ರೊಫೈಲ್‌ನ ಅಧಿಸೂಚನೆಗಳಲ್ಲಿ ಆರಿಸಬಹುದು.\n\n{associationName}\n{supportContact}',
};

/** Puts the address of a spreadsheet's cell before the cause of its error. */
export const CELL_ADDRESS_TEXT: Localized<{ cell: string; cellOfSheet: string }> = {
  en: { cell: 'Cell {address}: {cause}', cellOfSheet: 'Sheet {sheetNumber}, cell {address}: {cause}' },
  kn: { cell: 'ಸೆಲ್ {address}: {cause}', cellOfSheet: 'ಶೀಟ್ {sheetNumber}, ಸೆಲ್ {address}: {cause}' },
};
