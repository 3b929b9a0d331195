import type { NotificationDefinition } from './definition.js';

export const paymentNotifications = {
  refund_due: {
    topic: 'skaters',
    targetType: 'entry',
    en: {
      title: 'Refund due',
      body: 'Your payment of {amount} could not be used for {skaterName}’s entry for {eventTitle}. It will be refunded.',
    },
    kn: {
      title: 'ಮರುಪಾವತಿ ಬಾಕಿ',
      body: 'ನಿಮ್ಮ {amount} ಪಾವತಿಯನ್ನು {eventTitle} ಸ್ಪರ್ಧೆಯ {skaterName} ಅವರ ನೋಂದಣಿಗೆ ಬಳಸಲು ಆಗಲಿಲ್ಲ. ಅದನ್ನು ಮರುಪಾವತಿಸಲಾಗುವುದು.',
    },
  },
  refund_completed: {
    topic: 'skaters',
    targetType: 'entry',
    en: { title: 'Refunded', body: '{amount} was refunded for {skaterName}’s entry for {eventTitle}.' },
    kn: {
      title: 'ಮರುಪಾವತಿ ಆಗಿದೆ',
      body: '{eventTitle} ಸ್ಪರ್ಧೆಯ {skaterName} ಅವರ ನೋಂದಣಿಯ {amount} ಮರುಪಾವತಿಸಲಾಗಿದೆ.',
    },
  },
} satisfies Record<string, NotificationDefinition>;
