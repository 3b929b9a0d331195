import type { NotificationDefinition } from './definition.js';

export const membershipNotifications = {
  membership_requested: {
    topic: 'approvals',
    targetType: 'club_memberships',
    en: { title: 'New membership request', body: '{skaterName} wants to join {clubName}.' },
    kn: { title: 'ಹೊಸ ಸದಸ್ಯತ್ವ ವಿನಂತಿ', body: '{skaterName} ಅವರು {clubName} ಸೇರಲು ಬಯಸುತ್ತಾರೆ.' },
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
    en: { title: 'Membership request rejected', body: '{clubName} did not accept {skaterName}: {reason}' },
    kn: { title: 'ಸದಸ್ಯತ್ವ ವಿನಂತಿ ತಿರಸ್ಕೃತ', body: '{skaterName} ಅವರ ವಿನಂತಿಯನ್ನು {clubName} ಒಪ್ಪಲಿಲ್ಲ: {reason}' },
  },
  membership_removed: {
    topic: 'skaters',
    targetType: 'skater',
    en: { title: 'Removed from the club', body: '{clubName} removed {skaterName} from its roster: {reason}' },
    kn: {
      title: 'ಕ್ಲಬ್‌ನಿಂದ ತೆಗೆದುಹಾಕಲಾಗಿದೆ',
      body: '{skaterName} ಅವರನ್ನು {clubName} ಸದಸ್ಯರ ಪಟ್ಟಿಯಿಂದ ತೆಗೆದುಹಾಕಲಾಗಿದೆ: {reason}',
    },
  },
} satisfies Record<string, NotificationDefinition>;
