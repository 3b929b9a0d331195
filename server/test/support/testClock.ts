import { addSeconds } from 'date-fns';

/** 09:30 in the association's time zone. */
export const INITIAL_TIME = '2027-02-02T04:00:00.000Z';

/** A clock that moves only when a test moves it. */
export function createTestClock() {
  let currentTime = new Date(INITIAL_TIME);
  return {
    getCurrentTime: () => currentTime,
    setCurrentTime: (time: string | Date) => {
      currentTime = new Date(time);
    },
    advanceSeconds: (secondCount: number) => {
      currentTime = addSeconds(currentTime, secondCount);
    },
    advanceMinutes: (minuteCount: number) => {
      currentTime = addSeconds(currentTime, minuteCount * 60);
    },
    advanceDays: (dayCount: number) => {
      currentTime = addSeconds(currentTime, dayCount * 24 * 3600);
    },
  };
}
