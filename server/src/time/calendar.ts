import { utc } from '@date-fns/utc';
import { addMinutes, formatISO } from 'date-fns';

// Asia/Kolkata has had no daylight saving time since 1945, so a fixed offset is exact.
const ASSOCIATION_UTC_OFFSET_MINUTES = 330;

/** Returns the `YYYY-MM-DD` date of `instant` in the association's time zone. */
export function getAssociationDate(instant: Date): string {
  const shiftedInstant = addMinutes(instant, ASSOCIATION_UTC_OFFSET_MINUTES);
  return formatISO(shiftedInstant, { representation: 'date', in: utc });
}

/** Returns the instant at which `date`, in `YYYY-MM-DD`, starts in the association's time zone. */
export function getAssociationMidnight(date: string): Date {
  return addMinutes(new Date(`${date}T00:00:00Z`), -ASSOCIATION_UTC_OFFSET_MINUTES);
}

/** Returns the completed years from `dob` to `date`, both `YYYY-MM-DD`. */
export function calculateAge(dob: string, date: string): number {
  const isBeforeBirthday = date.slice(5) < dob.slice(5);
  return Number(date.slice(0, 4)) - Number(dob.slice(0, 4)) - (isBeforeBirthday ? 1 : 0);
}
