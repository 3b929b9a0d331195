export const refunds = {
  title: 'Refunds',
  searchPlaceholder: 'Skater, parent or event',
  totalLabel: 'To return',
  count_one: '{{formattedCount}} refund',
  count_other: '{{formattedCount}} refunds, oldest first',
  empty: {
    title: 'No refunds due',
    message: 'A paid entry shows up here when it is rejected, withdrawn or cancelled.',
  },
  reasons: {
    rejected: 'Entry rejected',
    withdrawn: 'Entry withdrawn',
    cancelled: 'Event cancelled',
    late_payment: 'Paid too late',
    duplicate_payment: 'Paid twice',
  },
  processing: {
    title: 'Processing',
    message:
      'The payment service has not confirmed this refund yet. Rollbook keeps asking, so do not return the money another way.',
  },
  refused: {
    title: 'Needs a bank transfer',
    message:
      'The payment service refused this refund. Transfer the money from the bank, then record it here.',
  },
  export: 'Export refunds',
  bulk: {
    all: 'Refund all',
    matches: 'Refund all matches',
    matchesTitle: 'Refund all that match “{{search}}”',
    message:
      'Each goes back to its original payment method, and its payer is notified. This cannot be undone. Closing this stops the ones not sent yet.',
    progress: '{{processedCount}} of {{refundCount}} sent',
    unconfirmed:
      'The payment service has not confirmed the last refund, so sending has stopped. Rollbook keeps asking about that one.',
    refused:
      'The payment service refused the last refund, so sending has stopped. That one needs a bank transfer.',
    done: 'Refunds sent',
  },
  sheetTitle: 'Refund {{amount}}',
  noLongerDue: 'This refund is no longer due. Do not send the money again.',
  accountDeleted: 'Account deleted',
  paymentReference: 'Payment {{reference}}',
  methods: {
    provider: {
      title: 'Original payment method',
      description: 'The payment service returns the money.',
      action: 'Refund {{amount}}',
    },
    bankTransfer: {
      title: 'Bank transfer',
      description: 'Record a transfer that you already made.',
      action: 'Mark as refunded',
    },
  },
  bankReference: 'Bank reference',
  bankReferencePlaceholder: 'UTR or transaction number',
  irreversible: 'The payer is notified. This cannot be undone.',
  refunded: '{{amount}} refunded',
  sent: 'Sent to the payment service. It stays in the list until they confirm.',
} as const;
