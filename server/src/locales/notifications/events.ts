import type { NotificationDefinition } from './definition.js';

export const eventNotifications = {
  event_published: {
    topic: 'events',
    targetType: 'event',
    en: { title: 'Entries are open', body: '{eventTitle} at {venue} is open for entries.' },
    kn: { title: 'ನೋಂದಣಿ ಆರಂಭವಾಗಿದೆ', body: '{eventTitle} ({venue}) ಸ್ಪರ್ಧೆಗೆ ನೋಂದಣಿ ಆರಂಭವಾಗಿದೆ.' },
  },
  event_changed: {
    topic: 'events',
    targetType: 'event',
    en: {
      title: 'Event details changed',
      body: 'Check the dates, venue, schedule and deadline of {eventTitle}.',
    },
    kn: { title: 'ಸ್ಪರ್ಧೆಯ ವಿವರ ಬದಲಾಗಿದೆ', body: '{eventTitle} ಸ್ಪರ್ಧೆಯ ದಿನಾಂಕ, ಸ್ಥಳ, ವೇಳಾಪಟ್ಟಿ ಮತ್ತು ಕೊನೆಯ ದಿನವನ್ನು ನೋಡಿ.' },
  },
  event_cancelled: {
    topic: 'events',
    targetType: 'event',
    en: {
      title: 'Event cancelled',
      body: '{eventTitle}, which {skaterName} had entered earlier, was cancelled. Reason: {reason}',
    },
    kn: {
      title: 'ಸ್ಪರ್ಧೆ ರದ್ದಾಗಿದೆ',
      body: '{skaterName} ಅವರು ಈ ಹಿಂದೆ ನೋಂದಾಯಿಸಿದ್ದ {eventTitle} ರದ್ದಾಗಿದೆ. ಕಾರಣ: {reason}',
    },
  },
} satisfies Record<string, NotificationDefinition>;
