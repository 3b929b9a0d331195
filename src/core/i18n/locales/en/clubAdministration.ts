export const clubAdministration = {
  title: 'Clubs',
  club: 'Club',
  searchPlaceholder: 'Club or district',
  register: 'Register a club',
  applicant: 'Applicant',
  appliedOn: 'Applied {{date}}',
  memberCount_zero: 'No members yet',
  memberCount_one: '{{count}} member',
  memberCount_other: '{{count}} members',
  filters: {
    pending: 'New',
    approved: 'Approved',
    without_admin: 'No administrator',
    suspended: 'Suspended',
    rejected: 'Rejected',
  },
  empty: {
    pending: {
      title: 'No club is waiting',
      message: 'A coach applies from the directory, and the application shows up here.',
    },
    approved: { title: 'No approved clubs yet', message: 'Approve a new club, or register one yourself.' },
    without_admin: {
      title: 'Every club has an administrator',
      message: 'A newly approved club shows up here until you appoint one.',
    },
    suspended: {
      title: 'No suspended clubs',
      message: 'A club that you suspend shows up here until it is reinstated.',
    },
    rejected: {
      title: 'No rejected applications',
      message: 'Rejected applications are kept here with their reasons.',
    },
  },
  withoutAdmin: {
    stateMessage: 'Its membership and entry requests come to you until you appoint one.',
    districtMessage: 'The state administrator decides the club’s requests until you appoint one.',
    applicantHint: '{{name}} applied for this club.',
    action: 'Appoint administrator',
  },
  appointment: {
    introduction:
      'The administrator approves the club’s members and entries. Check the contact: only a state administrator can take the role back.',
    done: 'Administrator appointed for {{clubName}}',
  },
  rename: {
    action: 'Rename club',
    hint: 'The new name also shows on earlier entries and receipts.',
    done: 'Club renamed',
  },
  inactiveDistrict: {
    title: '{{districtName}} is deactivated',
    message:
      'If you approve this club, nobody can choose its district for a skater or an event until it is reactivated.',
  },
  approve: { action: 'Approve', done: '{{clubName}} is approved' },
  reject: {
    action: 'Reject',
    title: 'Reject this application?',
    message: 'The applicant sees your reason, and can apply again.',
    confirm: 'Reject application',
    done: '{{clubName}} was rejected',
    commonReasons: {
      affiliation: 'Not affiliated yet',
      duplicate: 'Already registered',
      district: 'Wrong district',
    },
  },
  suspend: {
    action: 'Suspend club',
    title: 'Suspend this club?',
    message:
      'The club takes no new members or entries. Its administrators lose access and see your reason. Confirmed entries stay, and waiting requests go to the state administrator.',
    confirm: 'Suspend',
    done: '{{clubName}} is suspended',
    commonReasons: {
      fee: 'Annual fee is unpaid',
      inquiry: 'An inquiry is under way',
      closed: 'The club has closed',
    },
  },
  reinstate: {
    action: 'Reinstate club',
    title: 'Reinstate this club?',
    message: 'The club takes members and entries again, and its administrators get their access back.',
    confirm: 'Reinstate',
    done: '{{clubName}} is reinstated',
  },
} as const;
