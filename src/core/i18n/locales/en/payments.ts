export const payments = {
  title: 'Payment',
  entryFee: 'Entry fee',
  categories_one: '{{count}} category',
  categories_other: '{{count}} categories',
  reference: 'Reference {{reference}}',
  retry: 'Try again',
  openCheckout: 'Open payment page',
  dueMessage:
    'Once you pay, the entry goes to your club for approval. Unpaid, it is withdrawn when the time is up.',
  titles: {
    checkout: 'Finish in your browser',
    checking: 'Checking your payment',
    failed: 'Payment failed',
    unavailable: 'Payments are off',
    paid: 'Payment received',
    expired: 'Payment time ran out',
    inactive: 'Nothing to pay',
  },
  messages: {
    checkout: 'Pay on the payment page, then come back. The result will show here.',
    checking: 'We are waiting to hear from the payment service. Do not pay again; the result will show here.',
    failed: 'The payment did not go through. The entry is kept until the time is up.',
    unavailable: 'Online payment is not available at the moment. For help, contact {{supportContact}}.',
    paid: 'The entry is now with {{clubName}}. We will tell you when they decide.',
    confirmed: '{{clubName}} has confirmed the entry.',
    expired: 'The fee was not paid within 30 minutes, so the entry was withdrawn.',
    inactive: 'This entry is no longer active.',
    unsettled:
      'This entry is no longer active. If your payment still goes through, it will be refunded in full.',
    refundDue: 'This entry is no longer active, so your {{amount}} will be refunded.',
    refunded: 'This entry is no longer active, and your {{amount}} was refunded.',
  },
} as const;
