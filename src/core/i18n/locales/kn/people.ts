import type { people as englishPeople } from '../en/people';
import type { Translations } from '../translations';

export const people: Translations<typeof englishPeople> = {
  title: 'ಜನರು ಮತ್ತು ಪಾತ್ರಗಳು',
  searchPlaceholder: 'ಹೆಸರು, ಮೊಬೈಲ್, ಇ-ಮೇಲ್',
  staff: 'ಪಾತ್ರ ಹೊಂದಿರುವವರು',
  everyone: 'ಎಲ್ಲರೂ',
  notSignedUp: 'ಇನ್ನೂ ಖಾತೆ ತೆರೆದಿಲ್ಲ',
  joinedOn: '{{date}} ರಿಂದ Rollbook ನಲ್ಲಿ',
  roles: 'ಪಾತ್ರಗಳು',
  noRoles: 'ಸಿಬ್ಬಂದಿ ಪಾತ್ರವಿಲ್ಲ',
  noRolesHint: 'ತಮ್ಮ ಸ್ಕೇಟರ್ ಮತ್ತು ನೋಂದಣಿಗಳನ್ನು ಮಾತ್ರ ನೋಡಬಹುದು',
  access: {
    club_admin: 'ಒಂದು ಕ್ಲಬ್‌ನ ಸದಸ್ಯರನ್ನು ಮತ್ತು ನೋಂದಣಿಗಳನ್ನು ಅನುಮೋದಿಸುತ್ತಾರೆ',
    district_official: 'ಒಂದು ಜಿಲ್ಲೆಯ ಕ್ಲಬ್, ಸ್ಪರ್ಧೆ ಮತ್ತು ಸುತ್ತೋಲೆಗಳನ್ನು ನಿರ್ವಹಿಸುತ್ತಾರೆ',
    state_admin: 'ಎಲ್ಲಾ ದಾಖಲೆ ನೋಡಬಹುದು, ಮರುಪಾವತಿ ಮಾಡಬಹುದು ಮತ್ತು ಯಾರ ಪಾತ್ರವನ್ನಾದರೂ ಬದಲಿಸಬಹುದು',
  },
  holders: {
    club_admin: { title: 'ನಿರ್ವಾಹಕರು', add: 'ನಿರ್ವಾಹಕರನ್ನು ಸೇರಿಸಿ' },
    district_official: { title: 'ಅಧಿಕಾರಿಗಳು', add: 'ಅಧಿಕಾರಿಯನ್ನು ಸೇರಿಸಿ' },
  },
  grant: {
    title: 'ಪಾತ್ರ ನೀಡಿ',
    person: 'ವ್ಯಕ್ತಿ',
    personHint: 'ಇನ್ನೂ ಖಾತೆ ತೆರೆಯದವರನ್ನೂ ಆರಿಸಬಹುದು.',
    newContactHint: 'ಇದರಿಂದ ಸೈನ್ ಇನ್ ಮಾಡುವವರಿಗೆ ಈ ಪಾತ್ರ ಸಿಗುತ್ತದೆ. ಎಚ್ಚರಿಕೆಯಿಂದ ಪರಿಶೀಲಿಸಿ.',
    useContact: '{{contact}} ಬಳಸಿ',
    unknownContact: 'ಇದರಿಂದ ಇನ್ನೂ ಯಾರೂ ಖಾತೆ ತೆರೆದಿಲ್ಲ.',
    unknownName: 'ಯಾರೂ ಸಿಗಲಿಲ್ಲ. ಹೊಸಬರಾದರೆ ಅವರ ಪೂರ್ಣ ಮೊಬೈಲ್ ಸಂಖ್ಯೆ ಅಥವಾ ಇ-ಮೇಲ್ ವಿಳಾಸ ನಮೂದಿಸಿ.',
    role: 'ಪಾತ್ರ',
    submit: 'ಈ ಪಾತ್ರ ನೀಡಿ',
    done: '{{name}} ಅವರಿಗೆ ಪಾತ್ರ ನೀಡಲಾಗಿದೆ',
  },
  revoke: {
    label: 'ಪಾತ್ರ ತೆಗೆದುಹಾಕಿ: {{role}}',
    title: 'ಈ ಪಾತ್ರ ತೆಗೆದುಹಾಕಬೇಕೇ?',
    message: '{{name}} ಅವರ ಈ ಅನುಮತಿ ತಕ್ಷಣ ಕೊನೆಗೊಳ್ಳುತ್ತದೆ. ಅವರ ಖಾತೆ ಮತ್ತು ಹಿಂದಿನ ನಿರ್ಧಾರಗಳು ಉಳಿಯುತ್ತವೆ.',
    ownMessage: 'ಇದು ನಿಮ್ಮದೇ ಪಾತ್ರ. ಈ ಅನುಮತಿ ತಕ್ಷಣ ಕೊನೆಗೊಳ್ಳುತ್ತದೆ. ರಾಜ್ಯ ನಿರ್ವಾಹಕರು ಮಾತ್ರ ಅದನ್ನು ಮತ್ತೆ ನೀಡಬಹುದು.',
    confirm: 'ಪಾತ್ರ ತೆಗೆದುಹಾಕಿ',
    done: 'ಪಾತ್ರ ತೆಗೆದುಹಾಕಲಾಗಿದೆ',
  },
};
