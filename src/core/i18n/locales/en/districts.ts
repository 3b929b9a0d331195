export const districts = {
  title: 'Districts',
  searchPlaceholder: 'Name in English or Kannada',
  add: 'Add district',
  added: '{{name}} was added',
  clubCount_zero: 'No clubs yet',
  clubCount_one: '{{count}} club',
  clubCount_other: '{{count}} clubs',
  noOfficial: 'No official',
  inactive: 'Inactive',
  inactiveMessage: 'Nobody can choose this district for a new skater, club or event.',
  empty: {
    title: 'No districts yet',
    message: 'Add the first one, so that families and clubs can register.',
  },
  name: 'Name in English',
  kannadaName: 'Name in Kannada',
  kannadaNameHint: 'Shown to people who use Rollbook in Kannada.',
  deactivate: {
    action: 'Deactivate district',
    title: 'Deactivate {{name}}?',
    message:
      'It leaves the directory, and nobody can choose it for a new skater, club or event. Its existing skaters, clubs, officials and events stay. You can reactivate it later.',
    confirm: 'Deactivate',
    done: '{{name}} is inactive',
  },
  reactivate: {
    action: 'Reactivate district',
    title: 'Reactivate {{name}}?',
    message: 'It returns to the directory, and can be chosen for new skaters, clubs and events.',
    confirm: 'Reactivate',
    done: '{{name}} is active',
  },
} as const;
