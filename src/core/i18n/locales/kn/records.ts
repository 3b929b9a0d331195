import type { records as englishRecords } from '../en/records';
import type { Translations } from '../translations';

export const records: Translations<typeof englishRecords> = {
  title: 'ಎಲ್ಲಾ ದಾಖಲೆಗಳು',
  searchPlaceholder: 'ಹೆಸರು, ಫೋನ್, RB, ಉಲ್ಲೇಖ',
  account: 'ಕುಟುಂಬದ ಖಾತೆ',
  export: {
    title: 'ಸದಸ್ಯರ ದಾಖಲೆ ರಫ್ತು ಮಾಡಿ',
    hint: 'ಕ್ಲಬ್ ಸದಸ್ಯರು, ಗುರುತಿನ ಚೀಟಿ ಸಂಖ್ಯೆ ಇಲ್ಲದೆ',
    wholeState: 'ಇಡೀ ರಾಜ್ಯ',
    fileTitle: 'ಸದಸ್ಯರ ದಾಖಲೆ {{scope}}',
  },
  skaters: {
    title: 'ಸ್ಕೇಟರ್',
    noClub: 'ಕ್ಲಬ್‌ನಲ್ಲಿಲ್ಲ',
    emptyTitle: 'ಇನ್ನೂ ಸ್ಕೇಟರ್‌ಗಳಿಲ್ಲ',
    emptyMessage: 'ಕುಟುಂಬಗಳು ಸೇರಿಸಿದಂತೆ ಸ್ಕೇಟರ್‌ಗಳು ಇಲ್ಲಿ ಕಾಣಿಸುತ್ತಾರೆ.',
  },
  entries: {
    title: 'ನೋಂದಣಿ',
    emptyTitle: 'ಇನ್ನೂ ನೋಂದಣಿಗಳಿಲ್ಲ',
    emptyMessage: 'ಸ್ಪರ್ಧೆ ಪ್ರಕಟಿಸಿದ ನಂತರ ಅದರ ನೋಂದಣಿಗಳು ಇಲ್ಲಿ ಕಾಣಿಸುತ್ತವೆ.',
  },
  payments: {
    title: 'ಪಾವತಿ',
    emptyTitle: 'ಇನ್ನೂ ಪಾವತಿಗಳಿಲ್ಲ',
    emptyMessage: 'ಶುಲ್ಕ ಪಾವತಿಯ ಪ್ರತಿ ಪ್ರಯತ್ನವೂ ಇಲ್ಲಿ ಕಾಣಿಸುತ್ತದೆ.',
    status: {
      created: 'ನಡೆಯುತ್ತಿದೆ',
      success: 'ಪಾವತಿಯಾಗಿದೆ',
      failed: 'ವಿಫಲ',
      refund_due: 'ಮರುಪಾವತಿ ಬಾಕಿ',
      refunded: 'ಮರುಪಾವತಿಯಾಗಿದೆ',
    },
  },
};
