import { formatFeeInput, parseFee, validateFee } from './feeField';

it.each([
  ['750', 75_000],
  ['₹1,800', 180_000],
  ['500/-', 50_000],
  ['Rs. 500', 50_000],
  ['rs 1,200 /-', 120_000],
  ['INR 500', 50_000],
  ['ರೂ. ೫೦೦', 50_000],
  ['99.50', 9950],
  ['99.5', 9950],
  ['19.99', 1999],
  ['1,00,000', 10_000_000],
  ['೭೫೦', 75_000],
  [' ', 0],
])('parses the fee "%s" as %i paise', (text, expectedPaise) => {
  expect(parseFee(text)).toBe(expectedPaise);
});

it.each(['99,50', '1.999', '-5', '1e3', '₹', 'Rs.', '500/2', 'free'])('refuses the fee "%s"', (value) => {
  expect(validateFee({ value })).toBe('Enter an amount such as 750 or 99.50');
});

it('refuses a fee above the limit, and names the limit in rupees', () => {
  expect(validateFee({ value: '100000.01' })).toBe('The fee can be at most ₹1,00,000');
});

it.each([0, 5, 9950, 180_000, 10_000_000])(
  'parses the formatted fee of %i paise to the same amount',
  (amountPaise) => {
    expect(parseFee(formatFeeInput(amountPaise))).toBe(amountPaise);
  },
);
