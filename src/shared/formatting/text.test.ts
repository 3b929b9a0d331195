import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { sortDistricts } from './text';

const DISTRICTS = [
  { name: 'Udupi', kannadaName: 'ಉಡುಪಿ' },
  { name: 'Ballari', kannadaName: 'ಬಳ್ಳಾರಿ' },
  { name: 'Kodagu', kannadaName: 'ಕೊಡಗು' },
];

it.each([
  ['en', ['Ballari', 'Kodagu', 'Udupi']],
  ['kn', ['Udupi', 'Kodagu', 'Ballari']],
])('sorts districts by their name in %s', async (language, expectedNames) => {
  await createInstance().use(initReactI18next).init({ lng: language });

  expect(sortDistricts(DISTRICTS).map(({ name }) => name)).toEqual(expectedNames);
});
