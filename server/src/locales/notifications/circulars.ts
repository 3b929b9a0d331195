import type { NotificationDefinition } from './definition.js';

export const circularNotifications = {
  circular_published: {
    topic: 'circulars',
    targetType: 'circular',
    en: { title: 'New circular', body: '{circularTitle}' },
    kn: { title: 'ಹೊಸ ಸುತ್ತೋಲೆ', body: '{circularTitle}' },
  },
  announcement_published: {
    topic: 'circulars',
    targetType: 'circular',
    en: { title: 'New announcement', body: '{circularTitle}' },
    kn: { title: 'ಹೊಸ ಪ್ರಕಟಣೆ', body: '{circularTitle}' },
  },
} satisfies Record<string, NotificationDefinition>;
