import { filterBySearch, normalizeText } from '@/shared/formatting/search';

import { NORMALIZATION_CASES, SEARCH_CASES } from '../../server/test/search/cases';

it.each(NORMALIZATION_CASES)('normalizes "%s" to "%s", as the server does', (text, expectedText) => {
  expect(normalizeText(text)).toBe(expectedText);
});

it.each(SEARCH_CASES)('searches "%s" in "%s" with the result %s', (search, name, isFound) => {
  expect(filterBySearch([name], search, normalizeText)).toEqual(isFound ? [name] : []);
});
