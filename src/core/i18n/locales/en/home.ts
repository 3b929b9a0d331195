export const home = {
  greeting: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
  waiting_one: '{{count}} item is waiting for you',
  waiting_other: '{{count}} items are waiting for you',
  waitingHint: 'Open Manage to decide',
  association: 'Association',
  circulars: 'Circulars and announcements',
  directory: 'Clubs and districts',
} as const;
