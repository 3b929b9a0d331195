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

/** An appointed person may never have heard of Rollbook. */
export const APPOINTMENT_EMAIL_BODY: Localized<string> = {
  en: '{associationName} has given you a staff role in Rollbook, its app for members and events.\n\nTo sign in, install Rollbook on your phone, enter {email}, and type the 6-digit code that is sent to this address. There is no password. {body}\n\n{associationName}\n{supportContact}',
  kn: '{associationName} ತನ್ನ ಸದಸ್ಯರು ಮತ್ತು ಸ್ಪರ್ಧೆಗಳ ಆ್ಯಪ್ Rollbook ನಲ್ಲಿ ನಿಮಗೆ ಸಿಬ್ಬಂದಿ ಪಾತ್ರ ನೀಡಿದೆ.\n\nಸೈನ್ ಇನ್ ಆಗಲು ಫೋನ್‌ನಲ್ಲಿ Rollbook ಇನ್‌ಸ್ಟಾಲ್ ಮಾಡಿ, {email} ನಮೂದಿಸಿ, ಈ ವಿಳಾಸಕ್ಕೆ ಬರುವ 6 ಅಂಕಿಯ ಕೋಡ್ ಟೈಪ್ ಮಾಡಿ. ಪಾಸ್‌ವರ್ಡ್ ಬೇಕಿಲ್ಲ. {body}\n\n{associationName}\n{supportContact}',
};
