export const onboarding = {
  title: 'Welcome to Rollbook',
  roleQuestion: 'Which are you?',
  roleRequired: 'Choose Parent or Skater',
  roleDescription: { parent: 'I enter my children in events', skater: 'I am 18 or older and skate myself' },
  staffNote: 'Coach or official? Choose either one. The state association gives you your staff role.',
  name: 'Your name',
  nameHint: 'Your own name, not your child’s.',
  signOut: 'Use a different number or e-mail',
  firstSteps: {
    title: 'Before you can enter',
    findClub: 'Find a club for {{name}}',
    findClubHint: 'Entries go through a club',
  },
} as const;
