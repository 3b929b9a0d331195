import { AGE_GROUP_PRESET, generateCategories, searchCategories } from './categories';

function buildMatrix(options = {}) {
  return {
    discipline: 'speed',
    ageGroups: [{ minAge: 12, maxAge: 14 }],
    genders: ['female'],
    races: '',
    ...options,
  };
}

function listNames(categories) {
  return categories.map((category) => category.name);
}

it('names the age groups of the preset', () => {
  expect(listNames(generateCategories(buildMatrix({ ageGroups: AGE_GROUP_PRESET }), []))).toEqual([
    '3–5 Girls · Speed',
    '6–7 Girls · Speed',
    '8–9 Girls · Speed',
    '10–11 Girls · Speed',
    '12–14 Girls · Speed',
    '15–17 Girls · Speed',
    '18+ Women · Speed',
  ]);
});

it('gives the categories of two disciplines different names', () => {
  const categories = ['speed', 'artistic'].flatMap((discipline) =>
    generateCategories(buildMatrix({ discipline }), []),
  );

  expect(listNames(categories)).toEqual(['12–14 Girls · Speed', '12–14 Girls · Artistic']);
});

it('generates each gender and race of an age group', () => {
  const matrix = buildMatrix({ genders: ['male', 'female'], races: '500 m\n1,000 m' });

  expect(listNames(generateCategories(matrix, []))).toEqual([
    '12–14 Girls · 500 m',
    '12–14 Girls · 1,000 m',
    '12–14 Boys · 500 m',
    '12–14 Boys · 1,000 m',
  ]);
});

it('ignores blank and repeated lines of races', () => {
  const matrix = buildMatrix({ races: '500 m\n\n 500  m \n' });

  expect(listNames(generateCategories(matrix, []))).toEqual(['12–14 Girls · 500 m']);
});

it('skips the categories that the event already has', () => {
  const existingCategories = generateCategories(buildMatrix({ races: '500 m' }), []);

  const categories = generateCategories(buildMatrix({ races: '500 m\nRelay' }), existingCategories);

  expect(listNames(categories)).toEqual(['12–14 Girls · Relay']);
});

it('finds a category by words in any order, with a hyphen for the en dash', () => {
  const categories = generateCategories(
    buildMatrix({ ageGroups: AGE_GROUP_PRESET, races: '500 m\nRelay' }),
    [],
  );

  expect(listNames(searchCategories(categories, 'relay 12-14'))).toEqual(['12–14 Girls · Relay']);
});
