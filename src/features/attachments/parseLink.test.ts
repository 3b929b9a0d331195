import { parseLink } from './parseLink';

it.each([
  ['https://example.org/Rules.pdf?page=2', 'https://example.org/Rules.pdf?page=2'],
  [' HTTPS://Example.org ', 'https://example.org'],
  ['example.org/rules', 'https://example.org/rules'],
])('parses "%s"', (text, expectedUrl) => {
  expect(parseLink(text)).toMatchObject({ source: expectedUrl, url: expectedUrl, name: 'example.org' });
});

it.each([
  '',
  'rules',
  'https://',
  'http://example.org',
  'see example.org',
  'clerk@example.org',
  'Rules.pdf',
  'https://Rules.PDF',
  'Timings.xlsx',
  '12.30',
])('refuses "%s"', (text) => {
  expect(parseLink(text)).toBeUndefined();
});
