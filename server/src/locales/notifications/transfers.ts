import type { NotificationDefinition } from './definition.js';

const paymentDueAgain = {
  topic: 'skaters',
  targetType: 'entry',
  en: {
    title: 'Payment not received',
    body: 'To keep {skaterName}’s entry for {eventTitle}, report the payment again within 24 hours. Reason: {reason}',
  },
  kn: {
    title: 'ಪಾವತಿ ಬಂದಿಲ್ಲ',
    body: '{eventTitle} ಸ್ಪರ್ಧೆಗೆ {skaterName} ಅವರ ನೋಂದಣಿ ಉಳಿಸಿಕೊಳ್ಳಲು 24 ಗಂಟೆಯೊಳಗೆ ಪಾವತಿಯನ್ನು ಮತ್ತೆ ತಿಳಿಸಿ. ಕಾರಣ: {reason}',
  },
} as const;

export const transferNotifications = {
  entry_payment_reported: {
    topic: 'skaters',
    targetType: 'entry',
    en: {
      title: 'Verifying payment',
      body: '{skaterName}’s entry for {eventTitle} is active again while the organizer checks your payment.',
    },
    kn: {
      title: 'ಪಾವತಿ ಪರಿಶೀಲನೆಯಲ್ಲಿದೆ',
      body: '{eventTitle} ಸ್ಪರ್ಧೆಗೆ {skaterName} ಅವರ ನೋಂದಣಿ ಮತ್ತೆ ಸಕ್ರಿಯವಾಗಿದೆ. ಆಯೋಜಕರು ನಿಮ್ಮ ಪಾವತಿಯನ್ನು ಪರಿಶೀಲಿಸುತ್ತಾರೆ.',
    },
  },
  entry_payment_reversed: paymentDueAgain,
  transfer_due_again: paymentDueAgain,
  transfer_not_received: {
    topic: 'skaters',
    targetType: 'entry',
    en: {
      title: 'Payment not received',
      body: 'The organizer did not receive your UPI payment for {skaterName}’s entry for {eventTitle}. Reason: {reason}',
    },
    kn: {
      title: 'ಪಾವತಿ ಬಂದಿಲ್ಲ',
      body: '{eventTitle} ಸ್ಪರ್ಧೆಗೆ {skaterName} ಅವರ ನೋಂದಣಿಯ UPI ಪಾವತಿ ಆಯೋಜಕರಿಗೆ ಬಂದಿಲ್ಲ. ಕಾರಣ: {reason}',
    },
  },
  transfer_queue_reminder: {
    topic: 'approvals',
    targetType: 'event_payments',
    en: { title: 'Payments to verify', body: 'Payments waiting for {eventTitle}: {transferCount}' },
    kn: { title: 'ಪರಿಶೀಲಿಸಬೇಕಾದ ಪಾವತಿಗಳು', body: '{eventTitle} ಸ್ಪರ್ಧೆಗೆ ಬಾಕಿ ಇರುವ ಪಾವತಿಗಳು: {transferCount}' },
  },
  event_payee_changed: {
    topic: 'approvals',
    targetType: 'event',
    en: { title: 'Payee changed', body: 'Fees for {eventTitle} now go to the UPI ID {upiId}.' },
    kn: { title: 'ಹಣ ಪಡೆಯುವ ಖಾತೆ ಬದಲಾಗಿದೆ', body: '{eventTitle} ಸ್ಪರ್ಧೆಯ ಶುಲ್ಕ ಈಗ {upiId} UPI ID ಗೆ ಹೋಗುತ್ತದೆ.' },
  },
  event_payee_removed: {
    topic: 'approvals',
    targetType: 'event',
    en: { title: 'Payee changed', body: 'Fees for {eventTitle} no longer go to the UPI ID {upiId}.' },
    kn: { title: 'ಹಣ ಪಡೆಯುವ ಖಾತೆ ಬದಲಾಗಿದೆ', body: '{eventTitle} ಸ್ಪರ್ಧೆಯ ಶುಲ್ಕ ಇನ್ನು {upiId} UPI ID ಗೆ ಹೋಗುವುದಿಲ್ಲ.' },
  },
} satisfies Record<string, NotificationDefinition>;
