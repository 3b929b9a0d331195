export const account = {
  details: 'Account',
  preferences: 'Preferences',
  name: { title: 'Change your name', hint: 'Your club and the association see this name.' },
  phone: {
    label: 'Mobile number',
    add: 'Add a mobile number',
    change: 'Change the number',
    newLabel: 'New mobile number',
    remove: 'Remove this number',
    invalid: 'Enter a 10-digit mobile number',
    success: 'Mobile number added',
  },
  email: {
    label: 'E-mail address',
    add: 'Add an e-mail address',
    change: 'Change the address',
    newLabel: 'New e-mail address',
    remove: 'Remove this address',
    invalid: 'Enter a valid e-mail address',
    success: 'E-mail address added',
  },
  contact: {
    benefit: 'A second way to sign in',
    explanation: 'You will be able to sign in with either your mobile number or your e-mail address.',
    replacement:
      'The new one replaces {{contact}}, which will no longer open your account. Your other phones are signed out.',
    removal:
      '{{contact}} will no longer open your account, and your other phones are signed out. You will sign in with {{otherContact}}.',
    removed: 'Removed from your account',
    verify: 'Verify',
  },
  unverifiedPhone: {
    title: 'Number to call',
    benefit: 'So that your club can reach you',
    explanation:
      'Your club and the officials of your events can call this number. You cannot sign in with it.',
  },
  addRole: {
    confirm: 'Add role',
    parent: {
      title: 'Add the Parent role',
      message: 'You will be able to add your children as skaters and enter them in events.',
      success: 'You can now add your children',
    },
    skater: {
      title: 'Add the Skater role',
      message:
        'You will be able to add a skater profile for yourself and enter events. You must be 18 or older.',
      success: 'You can now add yourself as a skater',
    },
  },
  notifications: {
    title: 'Notifications',
    subtitle: 'Choose what alerts you',
    explanation:
      'Choose what alerts you on your phone. If notifications cannot reach it, news of your skaters and entries comes by e-mail. Everything still arrives in your inbox in Rollbook.',
    pushDisabled:
      'The association has not set up phone notifications yet. Until it does, your choices apply to e-mails.',
    topic: {
      skaters: { title: 'Your skaters', subtitle: 'Membership, entries, payments and refunds' },
      events: { title: 'Events', subtitle: 'New events, changes and reminders' },
      circulars: { title: 'Circulars', subtitle: 'Circulars and announcements' },
      approvals: {
        title: 'Club and staff work',
        subtitle: 'Requests to approve, club applications and roles',
      },
    },
    systemSettings: 'Phone settings',
    systemSettingsHint: 'Not getting notifications? Allow them for Rollbook.',
  },
  about: {
    title: 'Help and about',
    support: 'Contact the association',
    version: 'Rollbook {{version}}',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out of this phone?',
    message:
      'The copies saved on this phone are removed. Your records stay in your account, and you can sign in again with a new code.',
    offlineMessage:
      'Your notifications may still reach this phone until Rollbook is next opened with a connection.',
  },
  signOutEverywhere: {
    action: 'Sign out on all devices',
    title: 'Sign out on all devices?',
    message:
      'Every phone, including this one, is signed out and stops getting your notifications. Do this if you have lost a phone.',
  },
  deletion: {
    title: 'Delete account',
    heading: 'Before you delete your account',
    details: {
      title: 'Personal details are erased',
      message:
        'Your name and contact details, and your skaters’ profiles, photos, ID numbers and registration numbers.',
    },
    entries: {
      title: 'Open entries are withdrawn',
      message:
        'If an entry’s deadline has not passed, it is withdrawn and its fee goes back to the way you paid. After the deadline or check-in, deleting gives no refund.',
    },
    access: {
      title: 'Memberships and roles end',
      message: 'Your skaters leave their clubs, you lose any staff role, and every phone is signed out.',
    },
    records: {
      title: 'Records stay without names',
      message: 'The association keeps entries, payments and refunds.',
    },
    copies: {
      title: 'Keep a copy first',
      receipts: 'Download your receipts',
      details: 'Ask for a copy of your details',
    },
    action: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirmMessage: 'You and your skaters will be removed from Rollbook. This cannot be undone.',
    confirm: 'Delete for good',
    keep: 'Keep account',
    success: 'Your account was deleted',
  },
} as const;
