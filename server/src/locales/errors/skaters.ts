import type { ErrorDefinition } from './definition.js';

export const skaterErrors = {
  age_out_of_range: {
    status: 400,
    en: 'A skater must be {minAge} to {maxAge} years old',
    kn: 'ಸ್ಕೇಟರ್ ವಯಸ್ಸು {minAge} ರಿಂದ {maxAge} ವರ್ಷ ಇರಬೇಕು',
  },
  guardian_consent_required: {
    status: 400,
    en: 'A skater under 18 needs a parent’s or guardian’s consent',
    kn: '18 ವರ್ಷದೊಳಗಿನ ಸ್ಕೇಟರ್‌ಗೆ ಪೋಷಕರ ಒಪ್ಪಿಗೆ ಬೇಕು',
  },
  skater_limit_reached: {
    status: 409,
    en: 'An account can have up to {limit} skaters',
    kn: 'ಒಂದು ಖಾತೆಯಲ್ಲಿ ಗರಿಷ್ಠ {limit} ಸ್ಕೇಟರ್‌ಗಳು ಇರಬಹುದು',
  },
  club_unavailable: {
    status: 409,
    en: 'This club is not taking new members. Choose another club.',
    kn: 'ಈ ಕ್ಲಬ್ ಹೊಸ ಸದಸ್ಯರನ್ನು ಸೇರಿಸಿಕೊಳ್ಳುತ್ತಿಲ್ಲ. ಬೇರೆ ಕ್ಲಬ್ ಆರಿಸಿ.',
  },
  membership_exists: {
    status: 409,
    en: 'This skater has already joined or asked to join this club',
    kn: 'ಈ ಸ್ಕೇಟರ್ ಈಗಾಗಲೇ ಈ ಕ್ಲಬ್ ಸೇರಿದ್ದಾರೆ ಅಥವಾ ಸೇರಲು ವಿನಂತಿಸಿದ್ದಾರೆ',
  },
  membership_has_pending_entries: {
    status: 409,
    en: 'The entry for {eventTitles} is still pending with {clubName}. Withdraw it or wait for the decision before leaving that club.',
    kn: '{eventTitles} ಸ್ಪರ್ಧೆಯ ನೋಂದಣಿ {clubName} ಕ್ಲಬ್‌ನಲ್ಲಿ ಇನ್ನೂ ಬಾಕಿ ಇದೆ. ಆ ಕ್ಲಬ್ ಬಿಡುವ ಮೊದಲು ಅದನ್ನು ಹಿಂಪಡೆಯಿರಿ ಅಥವಾ ನಿರ್ಧಾರಕ್ಕಾಗಿ ಕಾಯಿರಿ.',
  },
  skater_edit_breaks_entries: {
    status: 409,
    en: 'With this change the skater would no longer fit their categories in: {eventTitles}',
    kn: 'ಈ ಬದಲಾವಣೆಯಿಂದ ಸ್ಕೇಟರ್ ಈ ಸ್ಪರ್ಧೆಗಳ ವಿಭಾಗಗಳಿಗೆ ಅರ್ಹರಾಗಿರುವುದಿಲ್ಲ: {eventTitles}',
  },
  identity_locked: {
    status: 409,
    en: 'An official has verified this. Ask your district’s official to correct it.',
    kn: 'ಇದನ್ನು ಅಧಿಕಾರಿ ಪರಿಶೀಲಿಸಿದ್ದಾರೆ. ತಿದ್ದಲು ನಿಮ್ಮ ಜಿಲ್ಲೆಯ ಅಧಿಕಾರಿಯನ್ನು ಕೇಳಿ.',
  },
  identity_changed: {
    status: 409,
    en: 'The skater’s details have just changed. Check them again.',
    kn: 'ಸ್ಕೇಟರ್ ವಿವರಗಳು ಈಗಷ್ಟೇ ಬದಲಾಗಿವೆ. ಮತ್ತೆ ಪರಿಶೀಲಿಸಿ.',
  },
  correction_reason_required: { status: 400, en: 'Give a reason for the correction', kn: 'ತಿದ್ದುಪಡಿಗೆ ಕಾರಣ ನೀಡಿ' },
  merge_entries_overlap: {
    status: 409,
    en: 'Both records have an entry in: {eventTitles}. One must be withdrawn or rejected first.',
    kn: 'ಎರಡೂ ದಾಖಲೆಗಳಿಗೆ ಈ ಸ್ಪರ್ಧೆಗಳಲ್ಲಿ ನೋಂದಣಿ ಇದೆ: {eventTitles}. ಮೊದಲು ಒಂದನ್ನು ಹಿಂಪಡೆಯಬೇಕು ಅಥವಾ ತಿರಸ್ಕರಿಸಬೇಕು.',
  },
} satisfies Record<string, ErrorDefinition>;
