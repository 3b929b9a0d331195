import { searchEntries } from './searchEntries';

const ENTRIES = [
  { skaterName: 'Ananya Rao', clubName: 'Mysuru Wheelers', chestNumber: 214 },
  { skaterName: 'Rohan D’Souza', clubName: 'Udupi Rollers', chestNumber: 21 },
  { skaterName: 'ಮೀರಾ ರಾವ್', clubName: 'Udupi Rollers', chestNumber: 121 },
  { skaterName: null, clubName: 'Mysuru Wheelers', chestNumber: null },
];

it.each([
  ['21', [21, 214]],
  ['021', [21, 214]],
  ['೨೧೪', [214]],
  [' rao  ANA ', [214]],
  ["d'souza", [21]],
  ['Dsouza Rohan', [21]],
  ['ಮೀರಾ', [121]],
  ['udupi', [21, 121]],
  ['null', []],
  ['', [214, 21, 121, null]],
])('matches "%s" to the chest numbers %j', (search, expectedNumbers) => {
  expect(searchEntries(ENTRIES, search).map(({ chestNumber }) => chestNumber)).toEqual(expectedNumbers);
});
