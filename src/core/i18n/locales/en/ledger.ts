export const ledger = {
  title: 'Payments',
  summary: 'Verify, record cash, refund and export',
  export: 'Export payments',
  tabs: { verify: 'To verify', received: 'Received', refunds: 'Refunds' },
  searchPlaceholder: 'Name or reference',
  empty: {
    title: 'Nothing to verify',
    message: 'A UPI payment shows up here when a family reports its reference.',
  },
  statement: {
    introduction:
      'Download the account’s statement from your bank as Excel or CSV. Rollbook does not keep it.',
    choose: 'Match a bank statement',
    title_one: 'Statement, {{formattedCount}} credit',
    title_other: 'Statement, {{formattedCount}} credits',
    change: 'Change',
    tooLarge: 'This file is larger than 5 MB. Download the statement for fewer days.',
  },
  outcomes: {
    matched: 'Matched',
    amount_differs: 'Amount differs',
    not_found: 'Not found',
    unchecked: 'Not checked',
  },
  inBank: 'In bank',
  bankAmount: 'Bank: {{amount}}',
  sections: { reported: 'Oldest first', unmatched: 'Need a look' },
  needsRefund: 'A refund will be due',
  transferTitle: '{{amount}} by UPI',
  reportedAt: 'Reported {{time}}',
  selectionHint: 'Tick the payments that you see in the account.',
  markReceived: 'Mark received',
  markSelected: 'Mark {{formattedCount}} received · {{amount}}',
  unmatchedWarning_one:
    '{{formattedCount}} of these is not matched by a statement. Go on only if you saw it in the account.',
  unmatchedWarning_other:
    '{{formattedCount}} of these are not matched by a statement. Go on only if you saw each in the account.',
  noLongerWaiting: 'Already decided, or the family has just corrected the reference.',
  decided: {
    approve_one: '{{formattedCount}} payment marked received',
    approve_other: '{{formattedCount}} payments marked received',
    reject_one: '{{formattedCount}} payment marked not received',
    reject_other: '{{formattedCount}} payments marked not received',
  },
  skipped: {
    title_one: '{{count}} payment was not changed',
    title_other: '{{count}} payments were not changed',
    message: 'Someone else decided first, or the family corrected the reference.',
  },
  notReceived: {
    action: 'Not received',
    message: 'The family sees your reason, and has 24 hours to report again before the entry expires.',
    confirm_one: 'Mark not received',
    confirm_other: 'Mark {{count}} not received',
    listTitle: 'Not received ({{formattedCount}})',
  },
  commonReasons: { missing: 'Not in the bank statement', amount: 'The amount is different' },
  noPayments: {
    title: 'No payments yet',
    message: 'Verified UPI payments, cash and online payments show up here.',
  },
  receiptTitle: 'Receipt {{receiptNumber}}',
  openEntry: 'Open the entry',
  reversal: {
    action: 'Reverse this payment',
    hint: 'If it was marked received by mistake',
    unavailable: 'Not possible after a refund or a check-in',
    title: 'Reverse {{amount}}',
    message:
      'These entries go back to Payment due, and any refund due for them is removed. The family sees your reason, and has 24 hours to report again.',
    confirm: 'Reverse',
    done: 'Payment reversed',
  },
  entrySearchPlaceholder: 'Name, RB number or club',
  noUnpaidEntries: 'No unpaid entries',
  noLongerUnpaid: 'This entry has been paid, or has ended.',
  cash: {
    title: 'Record cash',
    emptyMessage: 'The family enters the event first. You can then record its cash here.',
    message:
      '{{name}} gets a receipt for {{amount}}, and the entry goes to the club for approval. This cannot be undone.',
    otherPayment:
      'Another payment for this entry is being checked. If it arrives too, it will be due for a refund.',
    confirm: 'Record {{amount}}',
    done: '{{amount}} in cash recorded for {{name}}',
  },
  reinstate: {
    title: 'Reinstate an entry',
    hint: 'Its online payment arrived after it expired',
    emptyMessage: 'No late payment is waiting.',
    message:
      'The late {{amount}} pays for the entry of {{name}} and is not refunded. The entry goes to the club for approval.',
    confirm: 'Reinstate',
    done: 'Entry of {{name}} reinstated',
  },
  totals: {
    title: 'Payment totals',
    hint: 'Totals and export for any dates',
    startDate: 'From',
    endDate: 'To',
    received: 'Received',
    refunded: 'Refunded',
    refundDue: 'Refunds due',
    refundsHint: 'Due and finished, for every event',
    explanation:
      'For all the events that you manage. A UPI payment counts on the day it was marked received, and a refund on the day it was recorded.',
  },
} as const;
