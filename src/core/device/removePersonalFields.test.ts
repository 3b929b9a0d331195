import { removePersonalFields } from './removePersonalFields';

it('removes the message, which can quote user input', () => {
  const { message, stack } = removePersonalFields(new TypeError('Invalid name: Ananya Rao\n+918123456789'));

  expect(`${message} ${stack}`).not.toMatch(/Ananya|8123456789/);
});

it('keeps the type and the stack frames', () => {
  const { stack } = removePersonalFields(new TypeError('Invalid name'));

  expect(stack).toMatch(/^TypeError\n\s+at .*removePersonalFields\.test\.ts/);
});
