import { formatDobRange } from './categories';

it('allows no line break inside a date of the range', () => {
  const range = formatDobRange({ maxAge: 14, earliestDob: '2012-01-02', latestDob: '2015-01-01' });

  expect(range).toBe('Born 2\u00A0Jan\u00A02012 – 1\u00A0Jan\u00A02015');
});
