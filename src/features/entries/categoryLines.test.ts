import { formatCategoryColumn, formatCategoryLines } from './categoryLines';

function buildCategories(...names) {
  return names.map((name, index) => ({ code: `C${index}`, name }));
}

it('names an age group once for all its races', () => {
  const categories = buildCategories('12–14 Girls · 200 m', 'Open · Relay', '12–14 Girls · 500 m');

  expect(formatCategoryLines(categories)).toBe('12–14 Girls · 200\u00A0m, 500\u00A0m\nOpen · Relay');
});

it('keeps a name without a race, and the code of a category without a name', () => {
  expect(formatCategoryLines(buildCategories('Free skating', null))).toBe('Free skating\nC1');
});

it('puts each race on its own line in a column', () => {
  const categories = buildCategories('12–14 Girls · 200 m', '12–14 Girls · Road · 3 km');

  expect(formatCategoryColumn(categories)).toBe('12–14 Girls\n200 m\nRoad · 3 km');
});
