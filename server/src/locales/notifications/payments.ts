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
      body: 'ನಿಮ್ಮ {amount} ಪಾವತಿಯನ್ನು {skaterName} ಅವರ {eventTitle} ನೋಂದಣಿಗೆ ಬಳಸಲು ಆಗಲಿಲ್ಲ. ಅದನ್ನು ಮರುಪಾವತಿಸಲಾಗುವುದು.',
    },
  },
  refund_completed: {
    topic: 'skaters',
    targetType: 'entry',
    en: { title: 'Refunded', body: '{amount} was refunded for {skaterName}’s entry for {eventTitle}.' },
    kn: {
      title: 'ಮರುಪಾವತಿಯಾಗಿದೆ',
      body: '{eventTitle} ಸ್ಪರ್ಧೆಗೆ {skaterName} ಅವರ ಪರವಾಗಿ ಪಾವತಿಸಿದ {amount} ಮರುಪಾವತಿಯಾಗಿದೆ.',
    },
  },
} satisfies Record<string, NotificationDefinition>;
