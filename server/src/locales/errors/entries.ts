import type { ErrorDefinition } from './definition.js';

export const entryErrors = {
  registration_closed: { status: 409, en: 'Registration closed', kn: 'ನೋಂದಣಿ ಅವಧಿ ಮುಗಿದಿದೆ' },
  already_entered: { status: 409, en: 'Already entered', kn: 'ಈಗಾಗಲೇ ನೋಂದಾಯಿಸಲಾಗಿದೆ' },
  club_required: { status: 409, en: 'Join a club first', kn: 'ಮೊದಲು ಕ್ಲಬ್ ಸೇರಿ' },
  membership_pending: {
    status: 409,
    en: 'Waiting for the club to approve membership',
    kn: 'ಸದಸ್ಯತ್ವಕ್ಕೆ ಕ್ಲಬ್‌ನ ಅನುಮೋದನೆ ಬಾಕಿ ಇದೆ',
  },
  club_suspended: {
    status: 409,
    en: 'The club is suspended and cannot take entries',
    kn: 'ಕ್ಲಬ್ ಅಮಾನತಿನಲ್ಲಿದೆ, ನೋಂದಣಿ ಸ್ವೀಕರಿಸುವುದಿಲ್ಲ',
  },
  no_eligible_category: {
    status: 409,
    en: 'No category for this age and gender',
    kn: 'ಈ ವಯಸ್ಸು ಮತ್ತು ಲಿಂಗಕ್ಕೆ ಯಾವುದೇ ವಿಭಾಗ ಇಲ್ಲ',
  },
  category_not_eligible: {
    status: 409,
    en: 'This skater cannot enter one of the chosen categories. Choose again.',
    kn: 'ಆರಿಸಿದ ವಿಭಾಗಗಳಲ್ಲಿ ಒಂದಕ್ಕೆ ಈ ಸ್ಕೇಟರ್ ಅರ್ಹರಲ್ಲ. ಮತ್ತೆ ಆರಿಸಿ.',
  },
  too_many_categories: { status: 409, en: 'Choose no more than {limit}', kn: 'ಗರಿಷ್ಠ {limit} ವಿಭಾಗ ಆರಿಸಿ' },
  fee_changed: {
    status: 409,
    en: 'The fee has changed. Check the new fee and try again.',
    kn: 'ಶುಲ್ಕ ಬದಲಾಗಿದೆ. ಹೊಸ ಶುಲ್ಕ ನೋಡಿ ಮತ್ತೆ ಪ್ರಯತ್ನಿಸಿ.',
  },
  withdrawal_closed: {
    status: 409,
    en: 'The deadline has passed, so this entry cannot be withdrawn',
    kn: 'ಕೊನೆಯ ದಿನ ಮುಗಿದಿರುವುದರಿಂದ ಈ ನೋಂದಣಿಯನ್ನು ಹಿಂಪಡೆಯಲು ಆಗುವುದಿಲ್ಲ',
  },
  entry_checked_in: {
    status: 409,
    en: 'The skater has checked in, so this entry cannot be withdrawn',
    kn: 'ಸ್ಕೇಟರ್ ಹಾಜರಾತಿ ದಾಖಲಾಗಿರುವುದರಿಂದ ಈ ನೋಂದಣಿಯನ್ನು ಹಿಂಪಡೆಯಲು ಆಗುವುದಿಲ್ಲ',
  },
  entry_not_active: { status: 409, en: 'This entry is no longer active', kn: 'ಈ ನೋಂದಣಿ ಈಗ ಸಕ್ರಿಯವಾಗಿಲ್ಲ' },
} satisfies Record<string, ErrorDefinition>;
