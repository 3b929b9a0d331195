import type { Localized } from './language.js';

const en = {
  otherLanguage: 'ಕನ್ನಡ',
  privacyTitle: 'Privacy notice',
  deletionTitle: 'Delete your Rollbook account',
  deletionConsequences:
    'This removes your name and contact details, and your skaters’ names, dates of birth, photos and ID numbers. Entries whose deadline has not passed are withdrawn, and their fees go back to the payment method you used, unless the skater has checked in. Entries, payments and refunds stay without names. It cannot be undone.',
  deletionAlternatives: 'You can also do this in the app, under Profile. For help, contact {supportContact}.',
  contactLabel: 'The mobile number or e-mail address you sign in with',
  sendCode: 'Send code',
  codeLabel: 'The 6-digit code we sent to {contact}',
  deleteAccount: 'Delete my account',
  requestNewCode: 'Get a new code',
  deleted: 'Your account is deleted.',
  noAccount: 'No Rollbook account uses {contact}, so there was nothing to delete.',
};

export const WEB_PAGE_TEXT: Localized<typeof en> = {
  en,
  kn: {
    otherLanguage: 'English',
    privacyTitle: 'ಗೌಪ್ಯತಾ ಸೂಚನೆ',
    deletionTitle: 'ನಿಮ್ಮ Rollbook ಖಾತೆ ಅಳಿಸಿ',
    deletionConsequences:
      'ಇದು ನಿಮ್ಮ ಹೆಸರು ಮತ್ತು ಸಂಪರ್ಕ ವಿವರಗಳನ್ನು, ನಿಮ್ಮ ಸ್ಕೇಟರ್‌ಗಳ ಹೆಸರು, ಹುಟ್ಟಿದ ದಿನಾಂಕ, ಫೋಟೋ ಮತ್ತು ಗುರುತಿನ ಚೀಟಿ ಸಂಖ್ಯೆಗಳನ್ನು ಅಳಿಸುತ್ತದೆ. ಕೊನೆಯ ದಿನ ಮುಗಿಯದ ಮತ್ತು ಹಾಜರಾತಿ ಆಗದ ನೋಂದಣಿಗಳನ್ನು ಹಿಂಪಡೆದು, ಶುಲ್ಕವನ್ನು ನೀವು ಪಾವತಿಸಿದ ವಿಧಾನಕ್ಕೇ ಮರುಪಾವತಿಸಲಾಗುತ್ತದೆ. ನೋಂದಣಿ, ಪಾವತಿ ಮತ್ತು ಮರುಪಾವತಿಗಳು ಹೆಸರಿಲ್ಲದೆ ಉಳಿಯುತ್ತವೆ. ಅಳಿಸಿದ ಖಾತೆಯನ್ನು ಮರಳಿ ಪಡೆಯಲು ಆಗುವುದಿಲ್ಲ.',
    deletionAlternatives: 'ಇದನ್ನು ಆ್ಯಪ್‌ನ ಪ್ರೊಫೈಲ್‌ನಲ್ಲಿಯೂ ಮಾಡಬಹುದು. ಸಹಾಯಕ್ಕೆ ಸಂಪರ್ಕಿಸಿ: {supportContact}',
    contactLabel: 'ನೀವು ಸೈನ್ ಇನ್ ಮಾಡುವ ಮೊಬೈಲ್ ಸಂಖ್ಯೆ ಅಥವಾ ಇ-ಮೇಲ್ ವಿಳಾಸ',
    sendCode: 'ಕೋಡ್ ಕಳುಹಿಸಿ',
    codeLabel: '{contact} ಗೆ ಕಳುಹಿಸಿದ 6 ಅಂಕಿಯ ಕೋಡ್',
    deleteAccount: 'ನನ್ನ ಖಾತೆ ಅಳಿಸಿ',
    requestNewCode: 'ಹೊಸ ಕೋಡ್ ಪಡೆಯಿರಿ',
    deleted: 'ನಿಮ್ಮ ಖಾತೆಯನ್ನು ಅಳಿಸಲಾಗಿದೆ.',
    noAccount: '{contact} ಬಳಸುವ Rollbook ಖಾತೆ ಇಲ್ಲ, ಆದ್ದರಿಂದ ಅಳಿಸಲು ಏನೂ ಇರಲಿಲ್ಲ.',
  },
};
