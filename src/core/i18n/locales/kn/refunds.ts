import type { refunds as englishRefunds } from '../en/refunds';
import type { Translations } from '../translations';

export const refunds: Translations<typeof englishRefunds> = {
  title: 'ಮರುಪಾವತಿಗಳು',
  searchPlaceholder: 'ಸ್ಕೇಟರ್, ಪೋಷಕರು, ಸ್ಪರ್ಧೆ',
  totalLabel: 'ಹಿಂತಿರುಗಿಸಬೇಕಾದ ಮೊತ್ತ',
  count_one: '{{formattedCount}} ಮರುಪಾವತಿ',
  count_other: '{{formattedCount}} ಮರುಪಾವತಿಗಳು, ಹಳೆಯದು ಮೊದಲು',
  empty: {
    title: 'ಮರುಪಾವತಿ ಬಾಕಿ ಇಲ್ಲ',
    message: 'ಪಾವತಿಸಿದ ನೋಂದಣಿಯನ್ನು ತಿರಸ್ಕರಿಸಿದರೆ, ಹಿಂಪಡೆದರೆ ಅಥವಾ ರದ್ದುಮಾಡಿದರೆ ಅದು ಇಲ್ಲಿ ಕಾಣಿಸುತ್ತದೆ.',
  },
  reasons: {
    rejected: 'ನೋಂದಣಿ ತಿರಸ್ಕೃತ',
    withdrawn: 'ಹಿಂಪಡೆಯಲಾಗಿದೆ',
    cancelled: 'ಸ್ಪರ್ಧೆ ರದ್ದಾಗಿದೆ',
    late_payment: 'ತಡವಾದ ಪಾವತಿ',
    duplicate_payment: 'ಎರಡು ಬಾರಿ ಪಾವತಿ',
  },
  processing: {
    title: 'ಪ್ರಕ್ರಿಯೆಯಲ್ಲಿದೆ',
    message:
      'ಪಾವತಿ ಸೇವೆ ಈ ಮರುಪಾವತಿಯನ್ನು ಇನ್ನೂ ದೃಢಪಡಿಸಿಲ್ಲ. Rollbook ವಿಚಾರಿಸುತ್ತಲೇ ಇರುತ್ತದೆ, ಆದ್ದರಿಂದ ಬೇರೆ ರೀತಿಯಲ್ಲಿ ಹಣ ಹಿಂತಿರುಗಿಸಬೇಡಿ.',
  },
  refused: {
    title: 'ಬ್ಯಾಂಕ್ ವರ್ಗಾವಣೆ ಬೇಕು',
    message: 'ಪಾವತಿ ಸೇವೆ ಈ ಮರುಪಾವತಿಯನ್ನು ನಿರಾಕರಿಸಿದೆ. ಬ್ಯಾಂಕ್ ಮೂಲಕ ಹಣ ವರ್ಗಾಯಿಸಿ, ನಂತರ ಇಲ್ಲಿ ದಾಖಲಿಸಿ.',
  },
  export: 'ಮರುಪಾವತಿ ಪಟ್ಟಿ ರಫ್ತು ಮಾಡಿ',
  bulk: {
    all: 'ಎಲ್ಲವನ್ನೂ ಮರುಪಾವತಿಸಿ',
    matches: 'ಇವೆಲ್ಲವನ್ನೂ ಮರುಪಾವತಿಸಿ',
    matchesTitle: '“{{search}}” ಗೆ ಹೊಂದುವ ಎಲ್ಲವನ್ನೂ ಮರುಪಾವತಿಸಿ',
    message:
      'ಪ್ರತಿ ಮೊತ್ತವೂ ಮೂಲ ಪಾವತಿ ವಿಧಾನಕ್ಕೆ ಮರಳುತ್ತದೆ ಮತ್ತು ಪಾವತಿಸಿದವರಿಗೆ ಅಧಿಸೂಚನೆ ಹೋಗುತ್ತದೆ. ಈ ನಿರ್ಧಾರವನ್ನು ಬದಲಿಸಲು ಆಗುವುದಿಲ್ಲ. ಇದನ್ನು ಮುಚ್ಚಿದರೆ ಇನ್ನೂ ಕಳುಹಿಸದವು ನಿಲ್ಲುತ್ತವೆ.',
    progress: '{{refundCount}} ರಲ್ಲಿ {{processedCount}} ಕಳುಹಿಸಲಾಗಿದೆ',
    unconfirmed:
      'ಪಾವತಿ ಸೇವೆ ಕೊನೆಯ ಮರುಪಾವತಿಯನ್ನು ದೃಢಪಡಿಸಿಲ್ಲ, ಆದ್ದರಿಂದ ಕಳುಹಿಸುವುದು ನಿಂತಿದೆ. Rollbook ಅದರ ಬಗ್ಗೆ ವಿಚಾರಿಸುತ್ತಲೇ ಇರುತ್ತದೆ.',
    refused: 'ಪಾವತಿ ಸೇವೆ ಕೊನೆಯ ಮರುಪಾವತಿಯನ್ನು ನಿರಾಕರಿಸಿದೆ, ಆದ್ದರಿಂದ ಕಳುಹಿಸುವುದು ನಿಂತಿದೆ. ಅದಕ್ಕೆ ಬ್ಯಾಂಕ್ ವರ್ಗಾವಣೆ ಬೇಕು.',
    done: 'ಮರುಪಾವತಿಗಳನ್ನು ಕಳುಹಿಸಲಾಗಿದೆ',
  },
  sheetTitle: '{{amount}} ಮರುಪಾವತಿ',
  noLongerDue: 'ಈ ಮರುಪಾವತಿ ಈಗ ಬಾಕಿ ಇಲ್ಲ. ಹಣವನ್ನು ಮತ್ತೆ ಕಳುಹಿಸಬೇಡಿ.',
  accountDeleted: 'ಖಾತೆ ಅಳಿಸಲಾಗಿದೆ',
  paymentReference: 'ಪಾವತಿ {{reference}}',
  methods: {
    provider: {
      title: 'ಮೂಲ ಪಾವತಿ ವಿಧಾನ',
      description: 'ಪಾವತಿ ಸೇವೆ ಹಣ ಹಿಂತಿರುಗಿಸುತ್ತದೆ.',
      action: '{{amount}} ಮರುಪಾವತಿಸಿ',
    },
    bankTransfer: {
      title: 'ಬ್ಯಾಂಕ್ ವರ್ಗಾವಣೆ',
      description: 'ಈಗಾಗಲೇ ಮಾಡಿದ ವರ್ಗಾವಣೆಯನ್ನು ದಾಖಲಿಸಿ.',
      action: 'ಮರುಪಾವತಿ ದಾಖಲಿಸಿ',
    },
  },
  bankReference: 'ಬ್ಯಾಂಕ್ ಉಲ್ಲೇಖ ಸಂಖ್ಯೆ',
  bankReferencePlaceholder: 'UTR ಅಥವಾ ವಹಿವಾಟು ಸಂಖ್ಯೆ',
  irreversible: 'ಪಾವತಿಸಿದವರಿಗೆ ಅಧಿಸೂಚನೆ ಹೋಗುತ್ತದೆ. ಈ ನಿರ್ಧಾರವನ್ನು ಬದಲಿಸಲು ಆಗುವುದಿಲ್ಲ.',
  refunded: '{{amount}} ಮರುಪಾವತಿಯಾಗಿದೆ',
  sent: 'ಪಾವತಿ ಸೇವೆಗೆ ಕಳುಹಿಸಲಾಗಿದೆ. ಅವರು ದೃಢಪಡಿಸುವವರೆಗೆ ಪಟ್ಟಿಯಲ್ಲಿರುತ್ತದೆ.',
};
