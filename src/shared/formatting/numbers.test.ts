import { formatRupees } from './numbers';

it.each([
  [75_000, '₹750'],
  [9950, '₹99.50'],
  [15_000_000, '₹1,50,000'],
])('formats %i paise as %s', (amountPaise, expectedText) => {
  expect(formatRupees(amountPaise)).toBe(expectedText);
});
