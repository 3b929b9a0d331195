import type { clubAdministration as englishClubAdministration } from '../en/clubAdministration';
import type { Translations } from '../translations';

export const clubAdministration: Translations<typeof englishClubAdministration> = {
  title: 'ಕ್ಲಬ್‌ಗಳು',
  club: 'ಕ್ಲಬ್',
  searchPlaceholder: 'ಕ್ಲಬ್ ಅಥವಾ ಜಿಲ್ಲೆ',
  register: 'ಕ್ಲಬ್ ದಾಖಲಿಸಿ',
  applicant: 'ಅರ್ಜಿದಾರರು',
  appliedOn: 'ಅರ್ಜಿ: {{date}}',
  memberCount_zero: 'ಸದಸ್ಯರಿಲ್ಲ',
  memberCount_one: '{{count}} ಸದಸ್ಯರು',
  memberCount_other: '{{count}} ಸದಸ್ಯರು',
  filters: {
    pending: 'ಹೊಸ',
    approved: 'ಅನುಮೋದಿತ',
    without_admin: 'ನಿರ್ವಾಹಕರಿಲ್ಲ',
    suspended: 'ಅಮಾನತು',
    rejected: 'ತಿರಸ್ಕೃತ',
  },
  empty: {
    pending: { title: 'ಯಾವುದೇ ಕ್ಲಬ್ ಬಾಕಿ ಇಲ್ಲ', message: 'ತರಬೇತುದಾರರು ಡೈರೆಕ್ಟರಿಯಿಂದ ಅರ್ಜಿ ಸಲ್ಲಿಸಿದಾಗ ಅದು ಇಲ್ಲಿ ಕಾಣಿಸುತ್ತದೆ.' },
    approved: { title: 'ಅನುಮೋದಿತ ಕ್ಲಬ್‌ಗಳು ಇನ್ನೂ ಇಲ್ಲ', message: 'ಹೊಸ ಕ್ಲಬ್ ಅನುಮೋದಿಸಿ, ಅಥವಾ ನೀವೇ ದಾಖಲಿಸಿ.' },
    without_admin: {
      title: 'ಪ್ರತಿ ಕ್ಲಬ್‌ಗೂ ನಿರ್ವಾಹಕರಿದ್ದಾರೆ',
      message: 'ಹೊಸದಾಗಿ ಅನುಮೋದಿಸಿದ ಕ್ಲಬ್, ನಿರ್ವಾಹಕರನ್ನು ನೇಮಿಸುವವರೆಗೆ ಇಲ್ಲಿ ಕಾಣಿಸುತ್ತದೆ.',
    },
    suspended: { title: 'ಅಮಾನತಾದ ಕ್ಲಬ್‌ಗಳಿಲ್ಲ', message: 'ಅಮಾನತು ಮಾಡಿದ ಕ್ಲಬ್, ಅಮಾನತು ತೆರವಾಗುವವರೆಗೆ ಇಲ್ಲಿ ಕಾಣಿಸುತ್ತದೆ.' },
    rejected: { title: 'ತಿರಸ್ಕೃತ ಅರ್ಜಿಗಳಿಲ್ಲ', message: 'ತಿರಸ್ಕೃತ ಅರ್ಜಿಗಳು ಕಾರಣ ಸಹಿತ ಇಲ್ಲಿ ಉಳಿಯುತ್ತವೆ.' },
  },
  withoutAdmin: {
    stateMessage: 'ನಿರ್ವಾಹಕರನ್ನು ನೇಮಿಸುವವರೆಗೆ ಇದರ ಸದಸ್ಯತ್ವ ಮತ್ತು ನೋಂದಣಿ ವಿನಂತಿಗಳು ನಿಮಗೆ ಬರುತ್ತವೆ.',
    districtMessage: 'ರಾಜ್ಯ ನಿರ್ವಾಹಕರು ಒಬ್ಬರನ್ನು ನೇಮಿಸುತ್ತಾರೆ. ಅಲ್ಲಿಯವರೆಗೆ ಕ್ಲಬ್‌ನ ವಿನಂತಿಗಳನ್ನು ಅವರೇ ನಿರ್ಧರಿಸುತ್ತಾರೆ.',
    applicantHint: 'ಈ ಕ್ಲಬ್ ಪರವಾಗಿ {{name}} ಅವರು ಅರ್ಜಿ ಸಲ್ಲಿಸಿದ್ದರು.',
    action: 'ನಿರ್ವಾಹಕರನ್ನು ನೇಮಿಸಿ',
  },
  rename: {
    action: 'ಕ್ಲಬ್ ಹೆಸರು ಬದಲಿಸಿ',
    hint: 'ಹಿಂದಿನ ನೋಂದಣಿ ಮತ್ತು ರಸೀದಿಗಳಲ್ಲೂ ಹೊಸ ಹೆಸರು ಕಾಣಿಸುತ್ತದೆ.',
    done: 'ಕ್ಲಬ್ ಹೆಸರು ಬದಲಿಸಲಾಗಿದೆ',
  },
  inactiveDistrict: {
    title: '{{districtName}} ನಿಷ್ಕ್ರಿಯವಾಗಿದೆ',
    message: 'ಈ ಕ್ಲಬ್ ಅನುಮೋದಿಸಿದರೂ, ಜಿಲ್ಲೆ ಮತ್ತೆ ಸಕ್ರಿಯವಾಗುವವರೆಗೆ ಅದನ್ನು ಸ್ಕೇಟರ್ ಅಥವಾ ಸ್ಪರ್ಧೆಗೆ ಆರಿಸಲು ಆಗುವುದಿಲ್ಲ.',
  },
  approve: { action: 'ಅನುಮೋದಿಸಿ', done: '{{clubName}} ಅನುಮೋದಿಸಲಾಗಿದೆ' },
  reject: {
    action: 'ತಿರಸ್ಕರಿಸಿ',
    title: 'ಈ ಅರ್ಜಿ ತಿರಸ್ಕರಿಸಬೇಕೇ?',
    message: 'ಅರ್ಜಿದಾರರಿಗೆ ನಿಮ್ಮ ಕಾರಣ ಕಾಣಿಸುತ್ತದೆ. ಅವರು ಮತ್ತೆ ಅರ್ಜಿ ಸಲ್ಲಿಸಬಹುದು.',
    confirm: 'ಅರ್ಜಿ ತಿರಸ್ಕರಿಸಿ',
    done: '{{clubName}} ತಿರಸ್ಕರಿಸಲಾಗಿದೆ',
    commonReasons: {
      affiliation: 'ಇನ್ನೂ ಮಾನ್ಯತೆ ಪಡೆದಿಲ್ಲ',
      duplicate: 'ಈಗಾಗಲೇ ದಾಖಲಾಗಿದೆ',
      district: 'ಜಿಲ್ಲೆ ತಪ್ಪಾಗಿದೆ',
    },
  },
  suspend: {
    action: 'ಕ್ಲಬ್ ಅಮಾನತು ಮಾಡಿ',
    title: 'ಈ ಕ್ಲಬ್ ಅಮಾನತು ಮಾಡಬೇಕೇ?',
    message:
      'ಕ್ಲಬ್ ಹೊಸ ಸದಸ್ಯರನ್ನು ಅಥವಾ ನೋಂದಣಿಗಳನ್ನು ಸ್ವೀಕರಿಸುವುದಿಲ್ಲ. ಅದರ ನಿರ್ವಾಹಕರ ಅನುಮತಿ ನಿಲ್ಲುತ್ತದೆ ಮತ್ತು ಅವರಿಗೆ ನಿಮ್ಮ ಕಾರಣ ಕಾಣಿಸುತ್ತದೆ. ದೃಢಪಟ್ಟ ನೋಂದಣಿಗಳು ಉಳಿಯುತ್ತವೆ. ಬಾಕಿ ವಿನಂತಿಗಳು ರಾಜ್ಯ ನಿರ್ವಾಹಕರಿಗೆ ಹೋಗುತ್ತವೆ.',
    confirm: 'ಅಮಾನತು ಮಾಡಿ',
    done: '{{clubName}} ಅಮಾನತುಗೊಂಡಿದೆ',
    commonReasons: { fee: 'ವಾರ್ಷಿಕ ಶುಲ್ಕ ಬಾಕಿ ಇದೆ', inquiry: 'ವಿಚಾರಣೆ ನಡೆಯುತ್ತಿದೆ', closed: 'ಕ್ಲಬ್ ಮುಚ್ಚಿದೆ' },
  },
  reinstate: {
    action: 'ಅಮಾನತು ತೆರವುಗೊಳಿಸಿ',
    title: 'ಅಮಾನತು ತೆರವುಗೊಳಿಸಬೇಕೇ?',
    message: 'ಕ್ಲಬ್ ಮತ್ತೆ ಸದಸ್ಯರನ್ನು ಮತ್ತು ನೋಂದಣಿಗಳನ್ನು ಸ್ವೀಕರಿಸುತ್ತದೆ. ಅದರ ನಿರ್ವಾಹಕರಿಗೆ ಅನುಮತಿ ಮರಳುತ್ತದೆ.',
    confirm: 'ತೆರವುಗೊಳಿಸಿ',
    done: '{{clubName}} ಅಮಾನತು ತೆರವಾಗಿದೆ',
  },
};
