import type { NotificationDefinition } from './definition.js';

export const entryNotifications = {
  entry_pending_payment: {
    topic: 'skaters',
    targetType: 'entry',
    en: { title: 'Payment due', body: 'Pay within 30 minutes to enter {skaterName} in {eventTitle}.' },
    kn: { title: 'ಪಾವತಿ ಬಾಕಿ', body: '{eventTitle} ಸ್ಪರ್ಧೆಗೆ {skaterName} ಅವರನ್ನು ನೋಂದಾಯಿಸಲು 30 ನಿಮಿಷದೊಳಗೆ ಪಾವತಿಸಿ.' },
  },
  entry_pending_club: {
    topic: 'skaters',
    targetType: 'entry',
    en: {
      title: 'Entry sent to the club',
      body: '{skaterName}’s entry for {eventTitle} is waiting for approval.',
    },
    kn: {
      title: 'ನೋಂದಣಿಯನ್ನು ಕ್ಲಬ್‌ಗೆ ಕಳುಹಿಸಲಾಗಿದೆ',
      body: '{eventTitle} ಸ್ಪರ್ಧೆಗೆ {skaterName} ಅವರ ನೋಂದಣಿ ಅನುಮೋದನೆಗೆ ಕಾಯುತ್ತಿದೆ.',
    },
  },
  entry_confirmed: {
    topic: 'skaters',
    targetType: 'entry',
    en: { title: 'Entry confirmed', body: '{skaterName} is confirmed for {eventTitle}.' },
    kn: { title: 'ನೋಂದಣಿ ದೃಢಪಟ್ಟಿದೆ', body: '{eventTitle} ಸ್ಪರ್ಧೆಗೆ {skaterName} ಅವರ ನೋಂದಣಿ ದೃಢಪಟ್ಟಿದೆ.' },
  },
  entry_rejected: {
    topic: 'skaters',
    targetType: 'entry',
    en: { title: 'Entry rejected', body: '{skaterName}’s entry for {eventTitle} was rejected: {reason}' },
    kn: { title: 'ನೋಂದಣಿ ತಿರಸ್ಕೃತ', body: '{eventTitle} ಸ್ಪರ್ಧೆಗೆ {skaterName} ಅವರ ನೋಂದಣಿ ತಿರಸ್ಕೃತವಾಗಿದೆ: {reason}' },
  },
  entry_withdrawn: {
    topic: 'skaters',
    targetType: 'entry',
    en: { title: 'Entry withdrawn', body: '{skaterName}’s entry for {eventTitle} was withdrawn.' },
    kn: { title: 'ನೋಂದಣಿ ಹಿಂಪಡೆಯಲಾಗಿದೆ', body: '{eventTitle} ಸ್ಪರ್ಧೆಯಿಂದ {skaterName} ಅವರ ನೋಂದಣಿಯನ್ನು ಹಿಂಪಡೆಯಲಾಗಿದೆ.' },
  },
  entry_cancelled: {
    topic: 'skaters',
    targetType: 'entry',
    en: {
      title: 'Event cancelled',
      body: '{eventTitle} was cancelled, so {skaterName}’s entry is cancelled too. Reason: {reason}',
    },
    kn: {
      title: 'ಸ್ಪರ್ಧೆ ರದ್ದಾಗಿದೆ',
      body: '{eventTitle} ರದ್ದಾಗಿರುವುದರಿಂದ {skaterName} ಅವರ ನೋಂದಣಿಯೂ ರದ್ದಾಗಿದೆ. ಕಾರಣ: {reason}',
    },
  },
  entry_cancelled_by_staff: {
    topic: 'skaters',
    targetType: 'entry',
    en: { title: 'Entry cancelled', body: '{skaterName}’s entry for {eventTitle} was cancelled: {reason}' },
    kn: { title: 'ನೋಂದಣಿ ರದ್ದಾಗಿದೆ', body: '{eventTitle} ಸ್ಪರ್ಧೆಗೆ {skaterName} ಅವರ ನೋಂದಣಿ ರದ್ದಾಗಿದೆ: {reason}' },
  },
  entry_categories_changed: {
    topic: 'skaters',
    targetType: 'entry',
    en: { title: 'Categories changed', body: '{skaterName}’s categories in {eventTitle} were changed.' },
    kn: { title: 'ವಿಭಾಗಗಳು ಬದಲಾಗಿವೆ', body: '{eventTitle} ಸ್ಪರ್ಧೆಯಲ್ಲಿ {skaterName} ಅವರ ವಿಭಾಗಗಳು ಬದಲಾಗಿವೆ.' },
  },
  entry_payment_expired: {
    topic: 'skaters',
    targetType: 'entry',
    en: {
      title: 'Payment time ran out',
      body: '{skaterName}’s entry for {eventTitle} has expired, because no payment was confirmed in time.',
    },
    kn: { title: 'ಪಾವತಿ ಸಮಯ ಮುಗಿದಿದೆ', body: '{eventTitle} ಸ್ಪರ್ಧೆಗೆ {skaterName} ಅವರ ಪಾವತಿ ಸಕಾಲದಲ್ಲಿ ದೃಢಪಡಲಿಲ್ಲ.' },
  },
  entry_approval_expired: {
    topic: 'skaters',
    targetType: 'entry',
    en: {
      title: 'Not approved before the event',
      body: 'The club did not approve {skaterName}’s entry for {eventTitle} in time.',
    },
    kn: {
      title: 'ಸ್ಪರ್ಧೆಗೆ ಮುನ್ನ ಅನುಮೋದನೆ ಆಗಲಿಲ್ಲ',
      body: '{eventTitle} ಸ್ಪರ್ಧೆಗೆ {skaterName} ಅವರ ನೋಂದಣಿಯನ್ನು ಕ್ಲಬ್ ಸಕಾಲದಲ್ಲಿ ಅನುಮೋದಿಸಲಿಲ್ಲ.',
    },
  },
  confirmed_entry_withdrawn: {
    topic: 'approvals',
    targetType: 'club_entries',
    en: { title: 'Confirmed entry withdrawn', body: '{skaterName} has withdrawn from {eventTitle}.' },
    kn: {
      title: 'ದೃಢಪಟ್ಟ ನೋಂದಣಿ ಹಿಂಪಡೆಯಲಾಗಿದೆ',
      body: '{skaterName} ಅವರು {eventTitle} ಸ್ಪರ್ಧೆಯ ನೋಂದಣಿಯನ್ನು ಹಿಂಪಡೆದಿದ್ದಾರೆ.',
    },
  },
  entry_requested: {
    topic: 'approvals',
    targetType: 'club_entries',
    en: { title: 'New entry to approve', body: '{skaterName} wants to enter {eventTitle}.' },
    kn: { title: 'ಅನುಮೋದನೆಗೆ ಹೊಸ ನೋಂದಣಿ', body: '{skaterName} ಅವರು {eventTitle} ಸ್ಪರ್ಧೆಯಲ್ಲಿ ಭಾಗವಹಿಸಲು ಬಯಸುತ್ತಾರೆ.' },
  },
} satisfies Record<string, NotificationDefinition>;
