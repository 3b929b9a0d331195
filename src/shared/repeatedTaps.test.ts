import { ignoreRepeatedTaps } from './repeatedTaps';

const CONTROL = {};

function buildTouch(timestamp, pageY = 100, currentTarget = {}) {
  // `timeStamp` is when JavaScript handled the touch, here always a second after the previous one.
  return { nativeEvent: { timestamp, pageX: 100, pageY }, timeStamp: timestamp * 1000, currentTarget };
}

function buildClick(timeStamp) {
  return { nativeEvent: { pageX: 100, pageY: 100 }, timeStamp, currentTarget: {} };
}

const SCREEN_READER_PRESS = { nativeEvent: {}, timeStamp: 0, currentTarget: CONTROL };

beforeEach(() => ignoreRepeatedTaps(jest.fn())(SCREEN_READER_PRESS));

it.each([
  ['a double tap that lands on another control', 1, [buildTouch(0), buildTouch(300, 110)]],
  [
    'a double tap on two ends of one control',
    1,
    [buildTouch(0, 100, CONTROL), buildTouch(120, 160, CONTROL)],
  ],
  ['a triple tap', 1, [buildTouch(0), buildTouch(300), buildTouch(600)]],
  ['a double click', 1, [buildClick(0), buildClick(200)]],
  ['fast taps on neighboring controls', 2, [buildTouch(0), buildTouch(120, 148)]],
  ['taps on one point half a second apart', 2, [buildTouch(0), buildTouch(500)]],
  ['the presses of a screen reader', 2, [SCREEN_READER_PRESS, SCREEN_READER_PRESS]],
])('counts %s as %i', (_description, expectedPressCount, events) => {
  const onPress = jest.fn();

  for (const event of events) ignoreRepeatedTaps(onPress)(event);

  expect(onPress).toHaveBeenCalledTimes(expectedPressCount);
});
