import { presentSheet, useSheetStore } from './sheetStore';

jest.mock('react-native/Libraries/Utilities/Platform', () =>
  jest.requireActual('react-native/Libraries/Utilities/Platform.ios'),
);
jest.useFakeTimers();

it('presents a sheet on iOS only after the previous one has finished closing', () => {
  const dismissFirstSheet = presentSheet('first');
  jest.advanceTimersByTime(1000);

  dismissFirstSheet();
  presentSheet('second');

  expect(useSheetStore.getState().sheetIds).toEqual([]);
  jest.runAllTimers();
  expect(useSheetStore.getState().sheetIds).toEqual(['second']);
});
