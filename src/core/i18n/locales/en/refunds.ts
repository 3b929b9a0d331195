export const refunds = {
  title: 'Refunds',
  searchPlaceholder: 'Name, event or reference',
  statuses: { due: 'Due', refunded: 'Refunded' },
  totalLabels: { due: 'To return', refunded: 'Returned' },
  counts: {
    due_one: '{{formattedCount}} refund',
    due_other: '{{formattedCount}} refunds, oldest first',
    refunded_one: '{{formattedCount}} refund',
    refunded_other: '{{formattedCount}} refunds, latest first',
  },
  empty: {
    due: 'No refunds due',
    refunded: 'Nothing refunded yet',
    message: 'A paid entry shows up here when it is rejected, withdrawn or cancelled.',
  },
  reasons: {
    rejected: 'Entry rejected',
    withdrawn: 'Entry withdrawn',
    cancelled: 'Event or entry cancelled',
    expired: 'Entry expired',
    late_payment: 'Paid too late',
    duplicate_payment: 'Paid twice',
  },
  explanations: {
    rejected: 'The entry was rejected.',
    withdrawn: 'The entry was withdrawn.',
    cancelled: 'The event or this entry was cancelled.',
    expired: 'The entry expired before this payment was verified.',
    late_payment: 'This payment arrived after the entry had ended.',
    duplicate_payment: 'The fee was paid twice, and this is the extra payment.',
  },
  processing: {
    title: 'Processing',
    message:
      'The payment service has not confirmed this refund yet. Rollbook keeps asking, so do not return the money another way.',
    lastError: 'Attempt {{attemptNumber}}, {{time}}: error {{httpStatus}}',
    lastTimeout: 'Attempt {{attemptNumber}}, {{time}}: no answer',
  },
  stalled: {
    title: 'Needs a check',
    message:
      'The payment service keeps giving no result. Look up this order in its own dashboard, so that the money is not returned twice: {{orderId}}',
    refunded: {
      title: 'It shows a refund',
      description: 'Record its refund ID.',
      action: 'Mark as refunded',
    },
    notRefunded: {
      title: 'It shows no refund',
      description: 'Rollbook stops asking, and you refund by bank transfer.',
      action: 'Stop asking',
    },
    refundId: 'Refund ID',
  },
  repeatedReference: {
    title: 'Reference used twice',
    message: 'Another refund has this reference. That is right only if one transfer covered both.',
    action: 'Record it anyway',
  },
  stateAdminOnly: 'This was an online payment, so a state admin refunds it.',
  upiId: {
    label: 'UPI ID for the refund',
    prompt: 'Tell the organizer where to send it',
    field: 'UPI ID',
    hint: 'Only the organizers see it. It is deleted once the refund is made.',
  },
  refused: {
    title: 'Needs a bank transfer',
    message:
      'The payment service did not make this refund. Transfer the money from the bank, then record it here.',
  },
  export: 'Export refunds',
  bulk: {
    all: 'Refund all',
    matches: 'Refund all matches',
    matchesTitle: 'Refund all that match “{{search}}”',
    message:
      'Each goes back to its original payment method, and its payer is notified. This cannot be undone. Closing this stops the ones not sent yet.',
    progress: '{{sentCount}} of {{refundCount}} sent',
    refusedCount: '{{formattedCount}} refused',
    unconfirmed:
      'The payment service has not confirmed the last refund, so sending has stopped. Rollbook keeps asking about that one.',
    refused:
      'The payment service refused the last refund, so sending has stopped. That one needs a bank transfer.',
    done: 'Refunds sent',
  },
  sheetTitle: 'Refund {{amount}}',
  alreadyRefunded: '{{name}} has refunded this payment. Do not send the money again.',
  noLongerDue: 'This refund is no longer due. Do not send the money again.',
  accountDeleted: 'Account deleted',
  paidBy: 'Paid: {{method}}',
  methods: {
    provider: {
      title: 'Original payment method',
      description: 'The payment service returns the money.',
      action: 'Refund {{amount}}',
    },
    cash: { title: 'Cash', description: 'Record cash that you handed over.', action: 'Mark as refunded' },
    bank_transfer: {
      title: 'Bank transfer',
      description: 'Record a UPI or bank transfer that you already made.',
      action: 'Mark as refunded',
    },
  },
  bankReference: 'Bank reference',
  bankReferencePlaceholder: 'UTR or transaction number',
  irreversible: 'The payer is notified. This cannot be undone.',
  refunded: '{{amount}} refunded',
  sent: 'Sent to the payment service. It stays in the list until they confirm.',
} as const;
