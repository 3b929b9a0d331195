import type { NotificationDefinition } from './definition.js';

export const registerNotifications = {
  member_identity_changed: {
    topic: 'approvals',
    targetType: 'club_memberships',
    en: {
      title: 'A member’s details changed',
      body: '{skaterName}’s name, date of birth or gender was changed. Their profile shows the old details.',
    },
    kn: {
      title: 'ಸದಸ್ಯರ ವಿವರ ಬದಲಾಗಿದೆ',
      body: '{skaterName} ಅವರ ಹೆಸರು, ಹುಟ್ಟಿದ ದಿನಾಂಕ ಅಥವಾ ಲಿಂಗ ಬದಲಾಗಿದೆ. ಹಳೆಯ ವಿವರಗಳು ಅವರ ಪ್ರೊಫೈಲ್‌ನಲ್ಲಿವೆ.',
    },
  },
  skater_corrected: {
    topic: 'skaters',
    targetType: 'skater',
    en: { title: 'Details corrected', body: 'An official corrected {skaterName}’s details: {reason}' },
    kn: { title: 'ವಿವರಗಳನ್ನು ತಿದ್ದಲಾಗಿದೆ', body: 'ಅಧಿಕಾರಿ {skaterName} ಅವರ ವಿವರಗಳನ್ನು ತಿದ್ದಿದ್ದಾರೆ: {reason}' },
  },
  skater_moved_in: {
    topic: 'skaters',
    targetType: 'skater',
    en: {
      title: 'Skater added to your account',
      body: 'The association moved {skaterName} to your account, with their entries.',
    },
    kn: { title: 'ನಿಮ್ಮ ಖಾತೆಗೆ ಸ್ಕೇಟರ್ ಸೇರಿದ್ದಾರೆ', body: 'ಸಂಸ್ಥೆ {skaterName} ಅವರನ್ನು ನೋಂದಣಿಗಳೊಂದಿಗೆ ನಿಮ್ಮ ಖಾತೆಗೆ ವರ್ಗಾಯಿಸಿದೆ.' },
  },
  skater_moved_out: {
    topic: 'skaters',
    targetType: 'account',
    en: {
      title: 'Skater moved to another account',
      body: 'The association moved {skaterName} to another account, with their entries.',
    },
    kn: { title: 'ಸ್ಕೇಟರ್ ಬೇರೆ ಖಾತೆಗೆ ವರ್ಗಾವಣೆ', body: 'ಸಂಸ್ಥೆ {skaterName} ಅವರನ್ನು ನೋಂದಣಿಗಳೊಂದಿಗೆ ಬೇರೆ ಖಾತೆಗೆ ವರ್ಗಾಯಿಸಿದೆ.' },
  },
  skater_merged: {
    topic: 'skaters',
    targetType: 'skater',
    en: {
      title: 'Records merged',
      body: 'The association merged two records of {skaterName}. All their entries are in your account.',
    },
    kn: {
      title: 'ದಾಖಲೆಗಳು ವಿಲೀನವಾಗಿವೆ',
      body: 'ಸಂಸ್ಥೆ {skaterName} ಅವರ ಎರಡು ದಾಖಲೆಗಳನ್ನು ವಿಲೀನಗೊಳಿಸಿದೆ. ಎಲ್ಲಾ ನೋಂದಣಿಗಳು ನಿಮ್ಮ ಖಾತೆಯಲ್ಲಿವೆ.',
    },
  },
  account_recovered: {
    topic: 'skaters',
    targetType: 'account',
    en: {
      title: 'Your sign-in has changed',
      body: 'The association changed how you sign in, and signed out every phone: {reason}. If you did not ask for this, contact the association.',
    },
    kn: {
      title: 'ನಿಮ್ಮ ಸೈನ್ ಇನ್ ಬದಲಾಗಿದೆ',
      body: 'ಸಂಸ್ಥೆ ನಿಮ್ಮ ಸೈನ್ ಇನ್ ಸಂಪರ್ಕವನ್ನು ಬದಲಿಸಿ, ಎಲ್ಲಾ ಫೋನ್‌ಗಳನ್ನು ಸೈನ್ ಔಟ್ ಮಾಡಿದೆ: {reason}. ನೀವು ಇದನ್ನು ಕೇಳಿರದಿದ್ದರೆ ಸಂಸ್ಥೆಯನ್ನು ಸಂಪರ್ಕಿಸಿ.',
    },
  },
} satisfies Record<string, NotificationDefinition>;
