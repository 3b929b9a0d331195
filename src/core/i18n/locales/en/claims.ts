export const claims = {
  title: 'Confirm skaters',
  offer_one: 'Is this your child?',
  offer_other: 'Are these your children?',
  offerHint: 'A club has added them. Confirm with the date of birth.',
  introduction:
    'A club gave your number or e-mail for its members. Confirm each one with the date of birth, and there is nothing else to fill in. If you skate yourself, this may be you.',
  listHeading: 'Waiting for you',
  order: 'Oldest first',
  laterHint: 'You can do this later from Home.',
  dobHint: 'It must match the club’s records.',
  confirm: 'Add to my account',
  withdrawn:
    'This skater is no longer waiting for you. If this is your child, ask {{clubName}} to check your contact.',
  empty: { title: 'No one left to confirm', message: 'If a child is missing, you can add them yourself.' },
  decline: {
    action: 'Not my child',
    title: '{{initials}} is not your child?',
    message: 'Your contact is removed from this skater, and {{clubName}} is asked to correct it.',
    done: 'The club has been told',
  },
  unclaimed: {
    label: 'Not claimed yet',
    detachedLabel: 'Needs a parent’s contact',
    message:
      'The parent signs in with this contact and confirms the date of birth. Until then Rollbook sends them nothing.',
    detachedMessage: 'The contact was removed, so nobody can claim this skater. Check it with the family.',
    mergeConsequence:
      '{{name}} keeps the entries of both records and stays unclaimed. The other record is deleted. This cannot be undone.',
    correct: 'Correct the contact',
    filter: 'Only those not claimed yet',
    filterHint: 'Their parents have not confirmed them in the app',
  },
  parent: {
    section: 'Parent',
    name: 'Parent’s name',
    contactHint:
      'Nothing is sent to it. Whoever signs in with it can claim the skater with the date of birth.',
  },
  addMember: {
    title: 'Add a member',
    hint: 'For a family that does not use the app',
    consent: 'We hold the guardian’s consent',
    consentHint:
      'The guardian agreed that the association keeps these details. This is recorded under your name.',
    submit: 'Add member',
  },
} as const;
