import type { ErrorDefinition } from './definition.js';

export const associationErrors = {
  district_unavailable: { status: 400, en: 'Choose a district from the list', kn: 'ಪಟ್ಟಿಯಿಂದ ಜಿಲ್ಲೆಯನ್ನು ಆರಿಸಿ' },
  district_name_taken: {
    status: 409,
    en: 'A district with this name already exists',
    kn: 'ಈ ಹೆಸರಿನ ಜಿಲ್ಲೆ ಈಗಾಗಲೇ ಇದೆ',
  },
  club_name_taken: {
    status: 409,
    en: 'This district already has a club with this name',
    kn: 'ಈ ಜಿಲ್ಲೆಯಲ್ಲಿ ಈ ಹೆಸರಿನ ಕ್ಲಬ್ ಈಗಾಗಲೇ ಇದೆ',
  },
  club_not_approved: { status: 409, en: 'This club is not approved', kn: 'ಈ ಕ್ಲಬ್‌ಗೆ ಅನುಮೋದನೆ ಸಿಕ್ಕಿಲ್ಲ' },
  club_already_suspended: {
    status: 409,
    en: 'Someone else has already suspended this club',
    kn: 'ಈ ಕ್ಲಬ್ ಅನ್ನು ಬೇರೊಬ್ಬರು ಈಗಾಗಲೇ ಅಮಾನತುಗೊಳಿಸಿದ್ದಾರೆ',
  },
  member_already_removed: {
    status: 409,
    en: 'This skater is no longer in the club',
    kn: 'ಈ ಸ್ಕೇಟರ್ ಈಗ ಕ್ಲಬ್‌ನಲ್ಲಿ ಇಲ್ಲ',
  },
  last_state_admin: {
    status: 409,
    en: 'Make someone else a state administrator first',
    kn: 'ಮೊದಲು ಬೇರೊಬ್ಬರನ್ನು ರಾಜ್ಯ ನಿರ್ವಾಹಕರನ್ನಾಗಿ ಮಾಡಿ',
  },
} satisfies Record<string, ErrorDefinition>;
