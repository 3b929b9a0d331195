import { utc } from '@date-fns/utc';
import { addDays } from 'date-fns/addDays';

import { listChangedFields } from '@/core/api/bodyChanges';
import { buildAttachmentInputs } from '@/core/api/buildAttachmentInputs';
import type { Attachment, EntryCategory, Event, Level, NewEvent } from '@/core/api/types';
import { parseInteger } from '@/core/forms/integerFields';
import {
  buildInstant,
  countDaysBetween,
  formatDatePattern,
  getAssociationDate,
  getAssociationTime,
} from '@/shared/formatting/dates';

import { formatFeeInput, parseFee } from './feeField';

/** Relative to the event's first day, so that the schedule follows a postponed or copied event. */
export type ScheduleItem = { dayOffset: number; time: string; title: string };

export type EventFormValues = {
  title: string;
  level: Level;
  districtId: string;
  venue: string;
  description: string;
  startDate: string;
  endDate: string;
  /** The calendar date of the deadline, in the association's time zone. */
  regDeadline: string;
  deadlineTime: string;
  feeRupees: string;
  feeMethod: 'gateway' | 'upi';
  payeeUpiId: string;
  payeeName: string;
  categories: EntryCategory[];
  maxCategoriesPerEntry: string;
  schedule: ScheduleItem[];
  documents: Attachment[];
};

export type EventFieldName = keyof EventFormValues;

export const EMPTY_EVENT_VALUES: EventFormValues = {
  title: '',
  level: 'state',
  districtId: '',
  venue: '',
  description: '',
  startDate: '',
  endDate: '',
  regDeadline: '',
  deadlineTime: '23:59',
  feeRupees: '',
  feeMethod: 'gateway',
  payeeUpiId: '',
  payeeName: '',
  categories: [],
  maxCategoriesPerEntry: '',
  schedule: [],
  documents: [],
};

export function getEventDay(startDate: string, dayOffset: number): string {
  return formatDatePattern(addDays(startDate, dayOffset, { in: utc }), 'yyyy-MM-dd');
}

/** Returns the end date for `newStartDate`: the current one if it is still valid, else one that keeps the duration. */
export function adjustEndDate(
  { startDate, endDate, schedule }: Pick<EventFormValues, 'startDate' | 'endDate' | 'schedule'>,
  newStartDate: string,
): string {
  if (endDate >= newStartDate) return endDate;
  // A copy has no dates yet, so its schedule gives the duration.
  const lastDayOffset =
    startDate && endDate ? countDaysBetween(startDate, endDate) : (schedule.at(-1)?.dayOffset ?? 0);
  return getEventDay(newStartDate, Math.max(lastDayOffset, 0));
}

export function buildFormValues(event: Event): EventFormValues {
  return {
    title: event.title,
    level: event.level,
    districtId: event.districtId ?? '',
    venue: event.venue,
    description: event.description ?? '',
    startDate: event.startDate,
    endDate: event.endDate,
    regDeadline: getAssociationDate(event.regDeadline),
    deadlineTime: getAssociationTime(event.regDeadline),
    feeRupees: formatFeeInput(event.feeInr),
    feeMethod: event.payee ? 'upi' : 'gateway',
    payeeUpiId: event.payee?.upiId ?? '',
    payeeName: event.payee?.name ?? '',
    categories: event.categories.map(({ earliestDob, latestDob, ...category }) => category),
    maxCategoriesPerEntry: event.maxCategoriesPerEntry?.toString() ?? '',
    schedule: event.schedule.map(({ startsAt, title }) => ({
      dayOffset: countDaysBetween(event.startDate, getAssociationDate(startsAt)),
      time: getAssociationTime(startsAt),
      title,
    })),
    documents: event.documents,
  };
}

/** Leaves out the dates, and the documents, which state them. */
export function buildCopyValues(event: Event): EventFormValues {
  return { ...buildFormValues(event), startDate: '', endDate: '', regDeadline: '', documents: [] };
}

/** `values` has passed the form's validators. */
export function buildEventBody({
  deadlineTime,
  feeRupees,
  feeMethod,
  payeeUpiId,
  payeeName,
  ...values
}: EventFormValues): NewEvent {
  return {
    ...values,
    districtId: values.level === 'district' ? values.districtId : null,
    regDeadline: buildInstant(values.regDeadline, deadlineTime),
    feeInr: parseFee(feeRupees),
    payee: feeMethod === 'upi' ? { name: payeeName, upiId: payeeUpiId } : null,
    maxCategoriesPerEntry: parseInteger(values.maxCategoriesPerEntry) ?? null,
    schedule: values.schedule.map((item) => ({
      startsAt: buildInstant(getEventDay(values.startDate, item.dayOffset), item.time),
      title: item.title,
    })),
    documents: buildAttachmentInputs(values.documents),
  };
}

export function listChangedValues(values: EventFormValues, baseValues: EventFormValues): EventFieldName[] {
  // A document's signed URL differs between responses.
  return listChangedFields(
    { ...values, documents: buildAttachmentInputs(values.documents) },
    { ...baseValues, documents: buildAttachmentInputs(baseValues.documents) },
  );
}
