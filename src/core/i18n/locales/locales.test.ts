import { en } from './en';
import { kn } from './kn';

function listPlaceholders(translations, path = '') {
  return Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [...new Set(value.match(/\{\{\w+/g))].map((placeholder) => `${path}${key} ${placeholder}`)
      : listPlaceholders(value, `${path}${key}.`),
  );
}

it('uses the same placeholders in Kannada as in English', () => {
  expect(listPlaceholders(kn).sort()).toEqual(listPlaceholders(en).sort());
});
