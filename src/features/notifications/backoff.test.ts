import { calculateBackoffMs } from './backoff';

afterEach(() => jest.restoreAllMocks());

it.each([
  [0, [500, 1000, 2000, 15_000]],
  [1, [1000, 2000, 4000, 30_000]],
])('doubles the delay up to its maximum when the random value is %d', (randomValue, expectedDelaysMs) => {
  jest.spyOn(Math, 'random').mockReturnValue(randomValue);

  expect([0, 1, 2, 2000].map(calculateBackoffMs)).toEqual(expectedDelaysMs);
});
