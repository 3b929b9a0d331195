import { decodePass, encodePass } from './passCode';

const PASS = {
  eventId: '0b1c9d52-7a31-4c0e-9f6d-2f8a4e5b6c70',
  entryId: 'f3e2d1c0-1234-4abc-8def-0123456789ab',
};

it('decodes the IDs of an encoded pass', () => {
  expect(decodePass(encodePass(PASS))).toEqual(PASS);
});

it.each([
  '',
  'upi://pay?pa=shop@bank',
  PASS.entryId,
  `ROLLBOOK-PASS/${PASS.eventId}/../me`,
  `${encodePass(PASS)}0`,
])('returns null for "%s"', (code) => {
  expect(decodePass(code)).toBeNull();
});
