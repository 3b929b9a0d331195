export const records = {
  title: 'All records',
  searchPlaceholder: 'Name, phone, RB number or reference',
  account: 'Family’s account',
  export: {
    title: 'Export the register',
    hint: 'Club members, without ID numbers',
    wholeState: 'Whole state',
    fileTitle: 'Register {{scope}}',
  },
  skaters: {
    title: 'Skaters',
    noClub: 'Not in a club',
    emptyTitle: 'No skaters yet',
    emptyMessage: 'Skaters show up here as families add them.',
  },
  entries: {
    title: 'Entries',
    emptyTitle: 'No entries yet',
    emptyMessage: 'Publish an event, and its entries show up here.',
  },
  payments: {
    title: 'Payments',
    emptyTitle: 'No payments yet',
    emptyMessage: 'Every attempt to pay an entry fee shows up here.',
    status: {
      created: 'In progress',
      success: 'Paid',
      failed: 'Failed',
      refund_due: 'Refund due',
      refunded: 'Refunded',
    },
  },
} as const;
