import type { records as englishRecords } from '../en/records';
import type { Translations } from '../translations';

export const records: Translations<typeof englishRecords> = {
  title: 'ಎಲ್ಲಾ ದಾಖಲೆಗಳು',
  searchPlaceholder: 'ಹೆಸರು, RB ಸಂಖ್ಯೆ, ಉಲ್ಲೇಖ',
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
