import { getNextStep } from './nextStep';

const ELIGIBLE = { skaterId: 'eligible', refusal: null, activeEntry: null };

function buildRefused(code) {
  return { skaterId: 'refused', refusal: { code }, activeEntry: null };
}

function buildEntered(status, paymentState = 'none') {
  return {
    skaterId: 'entered',
    refusal: { code: 'already_entered' },
    activeEntry: { id: 'entry', status, paymentState },
  };
}

describe('while registration is open', () => {
  it.each([
    [
      'an eligible sibling of an entered skater',
      [buildEntered('confirmed'), ELIGIBLE],
      'enter',
      '/events/event/enter',
    ],
    ['no skater', [], 'addSkater', '/skaters/new'],
    ['a skater without a club', [buildRefused('club_required')], 'joinClub', '/directory?skaterId=refused'],
    ['a pending membership', [buildRefused('membership_pending')], 'joinClub', '/events/event/enter'],
    ['a skater without a category', [buildRefused('no_eligible_category')], 'enter', '/events/event/enter'],
    ['an unpaid entry', [buildEntered('pending_payment', 'due')], 'pay', '/entries/entry/payment'],
    [
      'a payment that is being verified',
      [buildEntered('pending_payment', 'verifying')],
      'viewEntry',
      '/entries/entry',
    ],
    ['one entry', [buildEntered('confirmed')], 'viewEntry', '/entries/entry'],
    ['two entries', [buildEntered('confirmed'), buildEntered('pending_club')], 'viewEntries', '/entries'],
  ])('returns the step for %s', (_description, skaters, type, path) => {
    expect(getNextStep('event', true, skaters)).toEqual({ type, path });
  });
});

describe('after the deadline', () => {
  it('returns viewEntry although a sibling was eligible when the list was loaded', () => {
    expect(getNextStep('event', false, [buildEntered('confirmed'), ELIGIBLE]).type).toBe('viewEntry');
  });

  it('returns enter, not addSkater, for a user without skaters', () => {
    expect(getNextStep('event', false, []).type).toBe('enter');
  });
});
