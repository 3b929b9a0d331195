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
} satisfies Record<string, NotificationDefinition>;
