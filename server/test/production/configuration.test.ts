import { expect, it } from 'vitest';

import { serverConfigurationSchema } from '../../src/configuration.js';

it.each([
  ['+918212423800', '0821 242 3800'],
  ['+919845012345', '+91 98450 12345'],
  ['office@example.org', 'office@example.org'],
  ['Call 98450 12345 after 6 pm', 'Call 98450 12345 after 6 pm'],
])('formats SUPPORT_CONTACT=%s as %s', (value, expectedContact) => {
  expect(serverConfigurationSchema.shape.SUPPORT_CONTACT.parse(value)).toBe(expectedContact);
});
