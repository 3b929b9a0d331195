import type { home as englishHome } from '../en/home';
import type { Translations } from '../translations';

export const home: Translations<typeof englishHome> = {
  greeting: { morning: 'ಶುಭೋದಯ', afternoon: 'ನಮಸ್ಕಾರ', evening: 'ಶುಭ ಸಂಜೆ' },
  waiting_one: '{{count}} ವಿನಂತಿ ನಿಮಗಾಗಿ ಕಾಯುತ್ತಿದೆ',
  waiting_other: '{{count}} ವಿನಂತಿಗಳು ನಿಮಗಾಗಿ ಕಾಯುತ್ತಿವೆ',
  waitingHint: 'ನಿರ್ಧರಿಸಲು ನಿರ್ವಹಣೆ ತೆರೆಯಿರಿ',
  association: 'ಸಂಸ್ಥೆ',
  circulars: 'ಸುತ್ತೋಲೆಗಳು ಮತ್ತು ಪ್ರಕಟಣೆಗಳು',
  directory: 'ಕ್ಲಬ್ ಮತ್ತು ಜಿಲ್ಲೆಗಳು',
};
