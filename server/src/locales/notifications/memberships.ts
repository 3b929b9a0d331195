import type { NotificationDefinition } from './definition.js';

export const membershipNotifications = {
  membership_requested: {
    topic: 'approvals',
    targetType: 'club_memberships',
    en: { title: 'New membership request', body: '{skaterName} wants to join {clubName}.' },
    kn: { title: 'ಹೊಸ ಸದಸ್ಯತ್ವ ವಿನಂತಿ', body: '{skaterName} ಅವರು {clubName} ಸೇರಲು ಬಯಸುತ್ತಾರೆ.' },
  },
  membership_left: {
    topic: 'approvals',
    targetType: 'club_memberships',
    en: { title: 'A member has left', body: '{skaterName} has left {clubName}.' },
    kn: { title: 'ಸದಸ್ಯರು ಕ್ಲಬ್ ತೊರೆದಿದ್ದಾರೆ', body: '{skaterName} ಅವರು {clubName} ತೊರೆದಿದ್ದಾರೆ.' },
  },
  membership_approved: {
    topic: 'skaters',
    targetType: 'skater',
    en: {
      title: 'Membership approved',
      body: '{skaterName} is now a member of {clubName} and can enter events.',
    },
    kn: {
      title: 'ಸದಸ್ಯತ್ವ ಅನುಮೋದಿಸಲಾಗಿದೆ',
      body: '{skaterName} ಅವರು ಈಗ {clubName} ಸದಸ್ಯರು. ಸ್ಪರ್ಧೆಗಳಿಗೆ ನೋಂದಾಯಿಸಬಹುದು.',
    },
  },
  membership_rejected: {
    topic: 'skaters',
    targetType: 'skater',
    en: {
      title: 'Membership request rejected',
      body: '{skaterName}’s request to join {clubName} was rejected: {reason}',
    },
    kn: { title: 'ಸದಸ್ಯತ್ವ ವಿನಂತಿ ತಿರಸ್ಕೃತ', body: '{clubName} ಸೇರಲು {skaterName} ಅವರ ವಿನಂತಿ ತಿರಸ್ಕೃತವಾಗಿದೆ: {reason}' },
  },
  membership_removed: {
    topic: 'skaters',
    targetType: 'skater',
    en: { title: 'Removed from the club', body: '{skaterName} was removed from {clubName}: {reason}' },
    kn: {
      title: 'ಕ್ಲಬ್‌ನಿಂದ ತೆಗೆದುಹಾಕಲಾಗಿದೆ',
      body: '{skaterName} ಅವರನ್ನು {clubName} ಸದಸ್ಯರ ಪಟ್ಟಿಯಿಂದ ತೆಗೆದುಹಾಕಲಾಗಿದೆ: {reason}',
    },
  },
} satisfies Record<string, NotificationDefinition>;
