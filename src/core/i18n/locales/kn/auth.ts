import type { auth as englishAuth } from '../en/auth';
import type { Translations } from '../translations';

export const auth: Translations<typeof englishAuth> = {
  appName: 'Rollbook',
  tagline: 'ನಿಮ್ಮ ಕ್ಲಬ್, ಸ್ಪರ್ಧೆಗಳು ಮತ್ತು ನೋಂದಣಿಗಳು, ಒಂದೇ ಕಡೆ.',
  language: 'ಭಾಷೆ',
  contact: 'ಮೊಬೈಲ್ ಸಂಖ್ಯೆ ಅಥವಾ ಇ-ಮೇಲ್',
  email: 'ಇ-ಮೇಲ್ ವಿಳಾಸ',
  contactRequired: 'ನಿಮ್ಮ ಮೊಬೈಲ್ ಸಂಖ್ಯೆ ಅಥವಾ ಇ-ಮೇಲ್ ವಿಳಾಸ ನಮೂದಿಸಿ',
  emailRequired: 'ನಿಮ್ಮ ಇ-ಮೇಲ್ ವಿಳಾಸ ನಮೂದಿಸಿ',
  sendCode: 'ಕೋಡ್ ಕಳುಹಿಸಿ',
  codeExplanation: 'ನಿಮಗೆ 6 ಅಂಕಿಯ ಕೋಡ್ ಕಳುಹಿಸುತ್ತೇವೆ.',
  haveCode: 'ನನಗೆ ಈಗಾಗಲೇ ಕೋಡ್ ಬಂದಿದೆ',
  sessionExpired: 'ಈ ಫೋನ್‌ನಲ್ಲಿ ಸೈನ್ ಔಟ್ ಆಗಿದೆ. ಮುಂದುವರಿಯಲು ಮತ್ತೆ ಸೈನ್ ಇನ್ ಮಾಡಿ.',
  offlineHint: 'ಇಂಟರ್ನೆಟ್ ಬಂದ ನಂತರ ಸೈನ್ ಇನ್ ಮಾಡಬಹುದು.',
  privacyNotice: 'ಗೌಪ್ಯತಾ ಸೂಚನೆ',
  verify: {
    title: 'ನಿಮ್ಮ ಕೋಡ್ ನಮೂದಿಸಿ',
    sentTo: '{{contact}} ಗೆ 6 ಅಂಕಿಯ ಕೋಡ್ ಕಳುಹಿಸಿದ್ದೇವೆ. ಅದನ್ನು 10 ನಿಮಿಷದೊಳಗೆ ಬಳಸಿ.',
    code: '6 ಅಂಕಿಯ ಕೋಡ್',
    codeIncomplete: 'ಎಲ್ಲಾ 6 ಅಂಕಿಗಳನ್ನು ನಮೂದಿಸಿ',
    submit: 'ಸೈನ್ ಇನ್ ಮಾಡಿ',
    resend: 'ಹೊಸ ಕೋಡ್ ಕಳುಹಿಸಿ',
    resendIn: '{{secondCount}} ಸೆಕೆಂಡ್ ನಂತರ ಹೊಸ ಕೋಡ್ ಕೇಳಬಹುದು',
    resent: 'ಹೊಸ ಕೋಡ್ ಕಳುಹಿಸಲಾಗಿದೆ',
  },
};
