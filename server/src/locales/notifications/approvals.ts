import type { NotificationDefinition } from './definition.js';

const queueReminder = {
  topic: 'approvals',
  en: { title: 'Waiting for your decision', body: 'Requests waiting at {clubName}: {requestCount}' },
  kn: { title: 'ನಿಮ್ಮ ನಿರ್ಧಾರಕ್ಕೆ ಕಾಯುತ್ತಿದೆ', body: '{clubName} ಬಳಿ ಬಾಕಿ ಇರುವ ವಿನಂತಿಗಳು: {requestCount}' },
} as const;

const queueReassignment = {
  topic: 'approvals',
  en: {
    title: 'A club’s requests are now yours',
    body: '{clubName} has nobody who can decide. Requests waiting: {requestCount}',
  },
  kn: {
    title: 'ಕ್ಲಬ್‌ನ ವಿನಂತಿಗಳು ಈಗ ನಿಮ್ಮ ಬಳಿ ಇವೆ',
    body: '{clubName} ಪರವಾಗಿ ನಿರ್ಧರಿಸುವವರು ಯಾರೂ ಇಲ್ಲ. ಬಾಕಿ ಇರುವ ವಿನಂತಿಗಳು: {requestCount}',
  },
} as const;

export const approvalNotifications = {
  entry_queue_reassigned: { ...queueReassignment, targetType: 'club_entries' },
  membership_queue_reassigned: { ...queueReassignment, targetType: 'club_memberships' },
  entry_queue_reminder: { ...queueReminder, targetType: 'club_entries' },
  membership_queue_reminder: { ...queueReminder, targetType: 'club_memberships' },
  member_reminder: {
    topic: 'events',
    targetType: 'event',
    en: { title: 'Reminder from {clubName}', body: '{skaterName} can still enter {eventTitle}.' },
    kn: {
      title: '{clubName} ಕಡೆಯಿಂದ ಜ್ಞಾಪನೆ',
      body: '{eventTitle} ಸ್ಪರ್ಧೆಗೆ {skaterName} ಅವರನ್ನು ಇನ್ನೂ ನೋಂದಾಯಿಸಬಹುದು.',
    },
  },
} satisfies Record<string, NotificationDefinition>;
