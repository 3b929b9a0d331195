import { buildSupportUrl } from './buildSupportUrl';

it.each([
  ['office@example.org', 'mailto:office@example.org'],
  ['+91 81234-56789', 'tel:+918123456789'],
  ['https://example.org/help', 'https://example.org/help'],
  ['Ask your club', undefined],
])('converts "%s" to %s', (supportContact, expectedUrl) => {
  expect(buildSupportUrl(supportContact)).toBe(expectedUrl);
});
