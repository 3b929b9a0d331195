import type { checkIn as englishCheckIn } from '../en/checkIn';
import type { Translations } from '../translations';

export const checkIn: Translations<typeof englishCheckIn> = {
  title: 'ಹಾಜರಾತಿ',
  closed: 'ಹಾಜರಾತಿ ಅವಧಿ ಮುಗಿದಿದೆ',
  progress: '{{total}} ರಲ್ಲಿ {{checkedIn}} ಹಾಜರು',
  tabs: { scan: 'ಸ್ಕ್ಯಾನ್', search: 'ಹುಡುಕಿ' },
  action: 'ಹಾಜರಾತಿ ದಾಖಲಿಸಿ',
  undo: 'ಹಾಜರಿ ರದ್ದು',
  nextSkater: 'ಮುಂದಿನವರು',
  scanAgain: 'ಮತ್ತೆ ಸ್ಕ್ಯಾನ್ ಮಾಡಿ',
  chestNumber: 'ಚೆಸ್ಟ್ ಸಂಖ್ಯೆ',
  born: 'ಜನನ {{date}}',
  changed: '{{date}} ರಂದು ಬದಲಾಗಿದೆ. ಮೊದಲು: {{value}}',
  competitionAge: 'ಜನವರಿ 1 ರಂದು ವಯಸ್ಸು {{age}}',
  formerOfficial: 'ಹಿಂದಿನ ಅಧಿಕಾರಿ',
  camera: {
    hint: 'ಪಾಸ್‌ನಲ್ಲಿರುವ QR ಕೋಡ್ ಕಡೆಗೆ ಕ್ಯಾಮೆರಾ ಹಿಡಿಯಿರಿ.',
    allow: 'ಕ್ಯಾಮೆರಾ ಆನ್ ಮಾಡಿ',
    searchInstead: 'ಪಟ್ಟಿಯಲ್ಲಿ ಹುಡುಕಿ',
    undetermined: {
      title: 'ಪಾಸ್ ಸ್ಕ್ಯಾನ್ ಮಾಡಿ',
      message: 'ಕ್ಯಾಮೆರಾ ಪಾಸ್‌ನ QR ಕೋಡ್ ಓದುತ್ತದೆ. ಫೋಟೋ ತೆಗೆಯುವುದಿಲ್ಲ.',
    },
    denied: {
      title: 'ಕ್ಯಾಮೆರಾ ಆಫ್ ಆಗಿದೆ',
      message: 'ಕ್ಯಾಮೆರಾಗೆ ಅನುಮತಿ ನೀಡಿ, ಅಥವಾ ಹೆಸರು ಇಲ್ಲವೇ ಸಂಖ್ಯೆಯಿಂದ ಹುಡುಕಿ.',
    },
    failed: {
      title: 'ಕ್ಯಾಮೆರಾ ಆರಂಭವಾಗಲಿಲ್ಲ',
      message: 'ಕ್ಯಾಮೆರಾ ಬಳಸುವ ಬೇರೆ ಆ್ಯಪ್‌ಗಳನ್ನು ಮುಚ್ಚಿ, ಅಥವಾ ಹೆಸರು ಇಲ್ಲವೇ ಚೆಸ್ಟ್ ಸಂಖ್ಯೆಯಿಂದ ಹುಡುಕಿ.',
    },
  },
  result: {
    title: 'ನೋಂದಣಿ ಪರಿಶೀಲನೆ',
    checking: 'ಪರಿಶೀಲಿಸಲಾಗುತ್ತಿದೆ…',
    valid: 'ಮಾನ್ಯ ನೋಂದಣಿ',
    checked_in: 'ಹಾಜರಾಗಿದ್ದಾರೆ',
    already_checked_in: 'ಈಗಾಗಲೇ ಹಾಜರಾಗಿದ್ದಾರೆ',
    not_confirmed: 'ದೃಢಪಟ್ಟಿಲ್ಲ',
    not_listed: 'ಪಟ್ಟಿಯಲ್ಲಿ ಇಲ್ಲ',
    other_event: 'ಬೇರೆ ಸ್ಪರ್ಧೆ',
    unreadable: 'ಈ ಕೋಡ್ ಓದಲಾಗಲಿಲ್ಲ',
  },
  message: {
    checking: 'ಇತ್ತೀಚಿನ ಸ್ಥಿತಿ ಪಡೆಯಲಾಗುತ್ತಿದೆ.',
    valid: 'ಫೋಟೋ ಮತ್ತು ಹುಟ್ಟಿದ ದಿನಾಂಕ ಪರಿಶೀಲಿಸಿ.',
    validWithoutPhoto: 'ಫೋಟೋ ಇಲ್ಲ. ಹುಟ್ಟಿದ ದಿನಾಂಕ ಪರಿಶೀಲಿಸಿ.',
    checkedIn: '{{time}}, {{name}} ಅವರಿಂದ',
    notConfirmed: '{{status}}. ಈ ನೋಂದಣಿಗೆ ಹಾಜರಾತಿ ದಾಖಲಿಸಲು ಆಗುವುದಿಲ್ಲ.',
    fromSavedList: 'ಈ ಫೋನ್‌ನಲ್ಲಿ ಉಳಿಸಿದ ಪಟ್ಟಿಯಿಂದ. ಅದರಲ್ಲಿ ಫೋಟೋ ಅಥವಾ ಹುಟ್ಟಿದ ದಿನಾಂಕ ಇಲ್ಲ.',
    notListed: 'ಈ ಸ್ಪರ್ಧೆಯಲ್ಲಿ ಈ ಪಾಸ್‌ನ ನೋಂದಣಿ ಇಲ್ಲ. ಹೆಸರಿನಿಂದ ಹುಡುಕಿ.',
    notSaved: 'ಈ ನೋಂದಣಿ ಫೋನ್‌ನಲ್ಲಿ ಉಳಿಸಿದ ಪಟ್ಟಿಗಿಂತ ಹೊಸದಿರಬಹುದು. ಇಂಟರ್ನೆಟ್ ಬಂದಾಗ ಮತ್ತೆ ಸ್ಕ್ಯಾನ್ ಮಾಡಿ.',
    otherEvent: 'ಈ ಪಾಸ್ ಈ ಸ್ಪರ್ಧೆಯದಲ್ಲ. ಸರಿಯಾದ ಪಾಸ್ ಕೇಳಿ, ಅಥವಾ ಹೆಸರಿನಿಂದ ಹುಡುಕಿ.',
    namedEvent: 'ಈ ಪಾಸ್ {{eventTitle}} ಸ್ಪರ್ಧೆಯದು. ಸರಿಯಾದ ಪಾಸ್ ಕೇಳಿ, ಅಥವಾ ಹೆಸರಿನಿಂದ ಹುಡುಕಿ.',
    unreadable: 'ಇದು Rollbook ಪಾಸ್ ಅಲ್ಲ. ಮತ್ತೆ ಸ್ಕ್ಯಾನ್ ಮಾಡಿ, ಅಥವಾ ಹೆಸರಿನಿಂದ ಹುಡುಕಿ.',
  },
};
