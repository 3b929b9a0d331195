export const onboarding = {
  title: 'Welcome to Rollbook',
  roleQuestion: 'Who is skating?',
  roleRequired: 'Choose Parent or Skater',
  roleDescription: { parent: 'I manage one or more children', skater: 'I am 18 or older and skate myself' },
  staffNote: 'Coach or official? Choose either one. The state association gives you your staff role.',
  name: 'Your name',
  nameHint: 'Your own name, not your child’s.',
  signOut: 'Use a different number or e-mail',
} as const;
