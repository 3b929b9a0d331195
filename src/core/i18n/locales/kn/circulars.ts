import type { circulars as englishCirculars } from '../en/circulars';
import type { Translations } from '../translations';

export const circulars: Translations<typeof englishCirculars> = {
  title: 'ಸುತ್ತೋಲೆಗಳು',
  latest: 'ಇತ್ತೀಚಿನ ಸುತ್ತೋಲೆ',
  search: 'ಸುತ್ತೋಲೆ ಹುಡುಕಿ',
  level: 'ಮಟ್ಟ',
  typeLabel: 'ಬಗೆ',
  type: { circular: 'ಸುತ್ತೋಲೆ', announcement: 'ಪ್ರಕಟಣೆ' },
  districtAudience: '{{districtName}} ಜಿಲ್ಲೆ',
  eventAudience: '{{eventTitle}} ಸ್ಪರ್ಧಿಗಳು',
  attachments: 'ಲಗತ್ತುಗಳು',
  attachmentCount_one: '{{count}} ಲಗತ್ತು',
  attachmentCount_other: '{{count}} ಲಗತ್ತುಗಳು',
  correctedAt: 'ತಿದ್ದುಪಡಿ {{time}}',
  retracted: 'ಹಿಂಪಡೆಯಲಾಗಿದೆ',
  empty: { title: 'ಇನ್ನೂ ಸುತ್ತೋಲೆಗಳಿಲ್ಲ', message: 'ರಾಜ್ಯ ಮತ್ತು ನಿಮ್ಮ ಜಿಲ್ಲೆಯ ಸುತ್ತೋಲೆಗಳು ಇಲ್ಲಿ ಕಾಣಿಸುತ್ತವೆ.' },
  emptyFiltered: { title: 'ಯಾವ ಸುತ್ತೋಲೆಯೂ ಸಿಗಲಿಲ್ಲ', message: 'ಬೇರೆ ಮಟ್ಟ ಅಥವಾ ಬಗೆ ಆರಿಸಿ.', action: 'ಫಿಲ್ಟರ್ ತೆಗೆಯಿರಿ' },
  managed: {
    title: 'ಪ್ರಕಟಿತ ಸುತ್ತೋಲೆಗಳು',
    emptyTitle: 'ಇನ್ನೂ ಏನನ್ನೂ ಪ್ರಕಟಿಸಿಲ್ಲ',
    emptyMessage: 'ಒಮ್ಮೆ ಬರೆದರೆ ಸಾಕು, ಸಂಬಂಧಿಸಿದ ಎಲ್ಲಾ ಕುಟುಂಬ ಮತ್ತು ಕ್ಲಬ್‌ಗಳಿಗೆ ತಲುಪುತ್ತದೆ.',
  },
  form: {
    audience: 'ಯಾರಿಗೆ',
    audienceType: { state: 'ಇಡೀ ರಾಜ್ಯ', district: 'ಒಂದು ಜಿಲ್ಲೆ', ownDistrict: 'ನಿಮ್ಮ ಜಿಲ್ಲೆ', event: 'ಸ್ಪರ್ಧಿಗಳು' },
    audienceHint: {
      state: 'Rollbook ಬಳಸುವ ಎಲ್ಲರಿಗೂ.',
      district: 'ಜಿಲ್ಲೆಯ ಕುಟುಂಬಗಳು, ಕ್ಲಬ್ ನಿರ್ವಾಹಕರು ಮತ್ತು ಅಧಿಕಾರಿಗಳಿಗೆ.',
      event: 'ದೃಢಪಟ್ಟ ಅಥವಾ ಬಾಕಿ ನೋಂದಣಿ ಇರುವ ಕುಟುಂಬಗಳಿಗೆ.',
    },
    event: 'ಸ್ಪರ್ಧೆ',
    title: 'ಶೀರ್ಷಿಕೆ',
    body: 'ಸಂದೇಶ',
    bodyHint: 'ಕನ್ನಡ, ಇಂಗ್ಲಿಷ್ ಅಥವಾ ಎರಡರಲ್ಲೂ ಬರೆಯಬಹುದು. ಪ್ಯಾರಾಗಳ ನಡುವೆ ಒಂದು ಖಾಲಿ ಸಾಲು ಬಿಡಿ.',
  },
  composer: {
    title: 'ಹೊಸ ಸುತ್ತೋಲೆ',
    preview: 'ಮುನ್ನೋಟ',
    publish_one: '{{formattedCount}} ವ್ಯಕ್ತಿಗೆ ಪ್ರಕಟಿಸಿ',
    publish_other: '{{formattedCount}} ಜನರಿಗೆ ಪ್ರಕಟಿಸಿ',
    publishHint: 'ನಂತರ ತಿದ್ದಬಹುದು ಅಥವಾ ಹಿಂಪಡೆಯಬಹುದು.',
    noRecipients: 'ಯಾರಿಗೂ ಅಧಿಸೂಚನೆ ಹೋಗುವುದಿಲ್ಲ. ನಂತರ ಸೇರುವವರು ಇದನ್ನು ಓದಬಹುದು.',
    success: 'ಪ್ರಕಟಿಸಲಾಗಿದೆ',
  },
  correction: {
    action: 'ತಿದ್ದಿ',
    title: 'ಸುತ್ತೋಲೆ ತಿದ್ದಿ',
    submit: 'ತಿದ್ದುಪಡಿ ಉಳಿಸಿ',
    hint: 'ತಿದ್ದಿರುವುದು ಓದುಗರಿಗೆ ಕಾಣುತ್ತದೆ. ಮತ್ತೆ ಅಧಿಸೂಚನೆ ಹೋಗುವುದಿಲ್ಲ.',
    success: 'ತಿದ್ದುಪಡಿ ಉಳಿಸಲಾಗಿದೆ',
    conflictTitle: 'ಈ ಸುತ್ತೋಲೆ ಬದಲಾಗಿದೆ',
  },
  retraction: {
    action: 'ಹಿಂಪಡೆಯಿರಿ',
    title: 'ಈ ಸುತ್ತೋಲೆಯನ್ನು ಹಿಂಪಡೆಯಬೇಕೇ?',
    message:
      'ಓದುಗರು ಇನ್ನು ಇದನ್ನು ತೆರೆಯಲು ಆಗುವುದಿಲ್ಲ; ಇದು ಅವರ ಅಧಿಸೂಚನೆಗಳ ಪಟ್ಟಿಯಲ್ಲೂ ಕಾಣುವುದಿಲ್ಲ. ಮತ್ತೆ ಅಧಿಸೂಚನೆ ಹೋಗುವುದಿಲ್ಲ. ಈ ನಿರ್ಧಾರವನ್ನು ಬದಲಿಸಲು ಆಗುವುದಿಲ್ಲ.',
    success: 'ಸುತ್ತೋಲೆಯನ್ನು ಹಿಂಪಡೆಯಲಾಗಿದೆ',
    notice: 'ಇದು ಓದುಗರಿಗೆ ಕಾಣುವುದಿಲ್ಲ. ಹಿಂಪಡೆದ ಸಮಯ: {{time}}',
  },
};
