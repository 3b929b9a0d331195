import type { payments as englishPayments } from '../en/payments';
import type { Translations } from '../translations';

export const payments: Translations<typeof englishPayments> = {
  title: 'ಪಾವತಿ',
  entryFee: 'ನೋಂದಣಿ ಶುಲ್ಕ',
  categories_one: '{{count}} ವಿಭಾಗ',
  categories_other: '{{count}} ವಿಭಾಗಗಳು',
  reference: 'ಉಲ್ಲೇಖ {{reference}}',
  minutesLeft_one: '{{count}} ನಿಮಿಷ ಬಾಕಿ',
  minutesLeft_other: '{{count}} ನಿಮಿಷ ಬಾಕಿ',
  pay: '{{amount}} ಪಾವತಿಸಿ',
  retry: 'ಮತ್ತೆ ಪಾವತಿಸಿ',
  openCheckout: 'ಪಾವತಿ ಪುಟ ತೆರೆಯಿರಿ',
  enterAgain: 'ಮತ್ತೆ ನೋಂದಾಯಿಸಿ',
  viewEntry: 'ನೋಂದಣಿ ನೋಡಿ',
  browserFailed: 'ಪಾವತಿ ಪುಟ ತೆರೆಯಲು ಆಗಲಿಲ್ಲ. ಈ ಫೋನ್‌ನಲ್ಲಿ ಬ್ರೌಸರ್ ಇದೆಯೇ ನೋಡಿ.',
  due: {
    message: 'ಪಾವತಿಸಿದ ನಂತರ ನೋಂದಣಿ ಅನುಮೋದನೆಗಾಗಿ ನಿಮ್ಮ ಕ್ಲಬ್‌ಗೆ ಹೋಗುತ್ತದೆ. ಸಮಯದೊಳಗೆ ಪಾವತಿಸದಿದ್ದರೆ ಅದನ್ನು ಹಿಂಪಡೆಯಲಾಗುತ್ತದೆ.',
    hint: 'ಕೊನೆಯ ದಿನದೊಳಗೆ ಹಿಂಪಡೆದರೆ ಪೂರ್ಣ ಮರುಪಾವತಿ.',
  },
  titles: {
    checkout: 'ಬ್ರೌಸರ್‌ನಲ್ಲಿ ಪೂರ್ಣಗೊಳಿಸಿ',
    checking: 'ಪಾವತಿ ಪರಿಶೀಲಿಸಲಾಗುತ್ತಿದೆ',
    failed: 'ಪಾವತಿ ವಿಫಲವಾಗಿದೆ',
    unavailable: 'ಪಾವತಿ ಲಭ್ಯವಿಲ್ಲ',
    paid: 'ಪಾವತಿ ತಲುಪಿದೆ',
    expired: 'ಪಾವತಿ ಸಮಯ ಮುಗಿದಿದೆ',
    inactive: 'ಪಾವತಿಸಲು ಏನೂ ಇಲ್ಲ',
  },
  messages: {
    checkout: 'ಪಾವತಿ ಪುಟದಲ್ಲಿ ಪಾವತಿಸಿ, ನಂತರ ಇಲ್ಲಿಗೆ ಹಿಂತಿರುಗಿ. ಫಲಿತಾಂಶ ಇಲ್ಲಿ ಕಾಣಿಸುತ್ತದೆ.',
    checking: 'ಪಾವತಿ ಸೇವೆಯ ಉತ್ತರಕ್ಕೆ ಕಾಯುತ್ತಿದ್ದೇವೆ. ಮತ್ತೆ ಪಾವತಿಸಬೇಡಿ; ಫಲಿತಾಂಶ ಇಲ್ಲಿ ಕಾಣಿಸುತ್ತದೆ.',
    failed: 'ಪಾವತಿ ಆಗಲಿಲ್ಲ. ಸಮಯ ಮುಗಿಯುವವರೆಗೆ ನೋಂದಣಿ ಉಳಿದಿರುತ್ತದೆ.',
    unavailable: 'ಆನ್‌ಲೈನ್ ಪಾವತಿ ಸದ್ಯಕ್ಕೆ ಲಭ್ಯವಿಲ್ಲ. ಸಹಾಯಕ್ಕೆ {{supportContact}} ಸಂಪರ್ಕಿಸಿ.',
    paid: 'ನೋಂದಣಿ ಈಗ {{clubName}} ಬಳಿ ಇದೆ. ಅವರು ನಿರ್ಧರಿಸಿದಾಗ ನಿಮಗೆ ತಿಳಿಸುತ್ತೇವೆ.',
    confirmed: '{{clubName}} ನೋಂದಣಿಯನ್ನು ದೃಢಪಡಿಸಿದೆ.',
    expired: '30 ನಿಮಿಷದೊಳಗೆ ಶುಲ್ಕ ಪಾವತಿಯಾಗದ ಕಾರಣ ನೋಂದಣಿಯನ್ನು ಹಿಂಪಡೆಯಲಾಗಿದೆ.',
    inactive: 'ಈ ನೋಂದಣಿ ಈಗ ಸಕ್ರಿಯವಾಗಿಲ್ಲ.',
    unsettled: 'ಈ ನೋಂದಣಿ ಈಗ ಸಕ್ರಿಯವಾಗಿಲ್ಲ. ನಿಮ್ಮ ಪಾವತಿ ನಂತರ ಯಶಸ್ವಿಯಾದರೆ ಪೂರ್ಣ ಮೊತ್ತ ಮರುಪಾವತಿಸಲಾಗುವುದು.',
    refundDue: 'ಈ ನೋಂದಣಿ ಈಗ ಸಕ್ರಿಯವಾಗಿಲ್ಲ, ಆದ್ದರಿಂದ ನಿಮ್ಮ {{amount}} ಮರುಪಾವತಿಸಲಾಗುವುದು.',
    refunded: 'ಈ ನೋಂದಣಿ ಈಗ ಸಕ್ರಿಯವಾಗಿಲ್ಲ. ನಿಮ್ಮ {{amount}} ಮರುಪಾವತಿಸಲಾಗಿದೆ.',
  },
};
