import type { GestureResponderEvent } from 'react-native';

import { MIN_TOUCH_SIZE } from './theme';

// Android's double-tap timeout of 300 ms, plus the duration of the second tap: a press fires on release.
const REPEAT_INTERVAL_MS = 400;
// The centers of neighboring controls are at least twice this far apart.
const REPEAT_DISTANCE = MIN_TOUCH_SIZE / 2;

type Tap = { time: number; x: number; y: number; control: unknown };
type PressHandler = (event: GestureResponderEvent) => void;

let previousTap: Tap | undefined;

/**
 * Wraps `onPress` so that it skips the second tap of a double tap. That tap often lands on a control that has just
 * replaced the first, so all controls share `previousTap`.
 */
export function ignoreRepeatedTaps(onPress: PressHandler): PressHandler {
  return (event) => {
    const tap = readTap(event);
    const isRepeated = tap && previousTap && isRepeatedTap(tap, previousTap);
    previousTap = tap;
    if (!isRepeated) onPress(event);
  };
}

/** Returns `undefined` for a press without a position, which comes from a screen reader or a keyboard. */
function readTap(event: GestureResponderEvent | undefined): Tap | undefined {
  if (!event?.nativeEvent.pageX) return undefined;
  const { timestamp, pageX, pageY } = event.nativeEvent;
  // A touch has the system's `timestamp`, which stays exact when a slow render delays its handler. A click has none.
  return { time: timestamp ?? event.timeStamp, x: pageX, y: pageY, control: event.currentTarget };
}

function isRepeatedTap(tap: Tap, earlierTap: Tap): boolean {
  const distance = Math.hypot(tap.x - earlierTap.x, tap.y - earlierTap.y);
  const isSameTarget = tap.control === earlierTap.control || distance < REPEAT_DISTANCE;
  return isSameTarget && Math.abs(tap.time - earlierTap.time) < REPEAT_INTERVAL_MS;
}
