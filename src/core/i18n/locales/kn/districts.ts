import type { districts as englishDistricts } from '../en/districts';
import type { Translations } from '../translations';

export const districts: Translations<typeof englishDistricts> = {
  title: 'ಜಿಲ್ಲೆಗಳು',
  searchPlaceholder: 'ಜಿಲ್ಲೆಯ ಹೆಸರು',
  add: 'ಜಿಲ್ಲೆ ಸೇರಿಸಿ',
  added: '{{name}} ಸೇರಿಸಲಾಗಿದೆ',
  clubCount_zero: 'ಇನ್ನೂ ಕ್ಲಬ್‌ಗಳಿಲ್ಲ',
  clubCount_one: '{{count}} ಕ್ಲಬ್',
  clubCount_other: '{{count}} ಕ್ಲಬ್‌ಗಳು',
  noOfficial: 'ಅಧಿಕಾರಿ ಇಲ್ಲ',
  officialNotSignedIn: 'ಅಧಿಕಾರಿ ಇನ್ನೂ ಸೈನ್ ಇನ್ ಆಗಿಲ್ಲ',
  inactive: 'ನಿಷ್ಕ್ರಿಯ',
  inactiveMessage: 'ಹೊಸ ಸ್ಕೇಟರ್, ಕ್ಲಬ್ ಅಥವಾ ಸ್ಪರ್ಧೆಗೆ ಈ ಜಿಲ್ಲೆಯನ್ನು ಆರಿಸಲು ಆಗುವುದಿಲ್ಲ.',
  karnataka: { action: 'ಕರ್ನಾಟಕದ 31 ಜಿಲ್ಲೆಗಳನ್ನು ಸೇರಿಸಿ', done: 'ಜಿಲ್ಲೆಗಳನ್ನು ಸೇರಿಸಲಾಗಿದೆ' },
  empty: { title: 'ಇನ್ನೂ ಜಿಲ್ಲೆಗಳಿಲ್ಲ', message: 'ಕುಟುಂಬಗಳು ಮತ್ತು ಕ್ಲಬ್‌ಗಳು ದಾಖಲಾಗಲು ಮೊದಲ ಜಿಲ್ಲೆಯನ್ನು ಸೇರಿಸಿ.' },
  name: 'ಇಂಗ್ಲಿಷ್ ಹೆಸರು',
  kannadaName: 'ಕನ್ನಡ ಹೆಸರು',
  kannadaNameHint: 'Rollbook ಅನ್ನು ಕನ್ನಡದಲ್ಲಿ ಬಳಸುವವರಿಗೆ ಕಾಣಿಸುತ್ತದೆ.',
  deactivate: {
    action: 'ಜಿಲ್ಲೆ ನಿಷ್ಕ್ರಿಯಗೊಳಿಸಿ',
    title: '{{name}} ನಿಷ್ಕ್ರಿಯಗೊಳಿಸಬೇಕೇ?',
    message:
      'ಇದು ಡೈರೆಕ್ಟರಿಯಲ್ಲಿ ಕಾಣಿಸುವುದಿಲ್ಲ. ಹೊಸ ಸ್ಕೇಟರ್, ಕ್ಲಬ್ ಅಥವಾ ಸ್ಪರ್ಧೆಗೆ ಇದನ್ನು ಆರಿಸಲು ಆಗುವುದಿಲ್ಲ. ಈಗಿರುವ ಸ್ಕೇಟರ್, ಕ್ಲಬ್, ಅಧಿಕಾರಿಗಳು ಮತ್ತು ಸ್ಪರ್ಧೆಗಳು ಉಳಿಯುತ್ತವೆ. ನಂತರ ಮತ್ತೆ ಸಕ್ರಿಯಗೊಳಿಸಬಹುದು.',
    confirm: 'ನಿಷ್ಕ್ರಿಯಗೊಳಿಸಿ',
    done: '{{name}} ನಿಷ್ಕ್ರಿಯವಾಗಿದೆ',
  },
  reactivate: {
    action: 'ಜಿಲ್ಲೆ ಸಕ್ರಿಯಗೊಳಿಸಿ',
    title: '{{name}} ಸಕ್ರಿಯಗೊಳಿಸಬೇಕೇ?',
    message: 'ಇದು ಮತ್ತೆ ಡೈರೆಕ್ಟರಿಯಲ್ಲಿ ಕಾಣಿಸುತ್ತದೆ. ಹೊಸ ಸ್ಕೇಟರ್, ಕ್ಲಬ್ ಮತ್ತು ಸ್ಪರ್ಧೆಗಳಿಗೆ ಇದನ್ನು ಆರಿಸಬಹುದು.',
    confirm: 'ಸಕ್ರಿಯಗೊಳಿಸಿ',
    done: '{{name}} ಸಕ್ರಿಯವಾಗಿದೆ',
  },
};
