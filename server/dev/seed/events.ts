import { createEvent } from '../../src/features/eventManagement/service.js';
import { publishEvent } from '../../src/features/eventManagement/statusChanges.js';
import { newEventSchema, type Payee } from '../../src/features/events/schemas.js';
import type { Discipline } from '../../src/features/skaters/schemas.js';
import type { SeededAssociation } from './association.js';
import type { SeedContext } from './context.js';

type EventSample = {
  title: string;
  district?: string;
  venue: string;
  startsInDays: number;
  dayCount: number;
  closesInDays: number;
  feeRupees: number;
  payee?: Payee;
  discipline: Discipline;
  races: string[];
  isDraft?: true;
};

const AGE_GROUPS = [
  [6, 7],
  [8, 9],
  [10, 11],
  [12, 14],
  [15, 17],
  [18, 80],
] as const;

const EVENTS: EventSample[] = [
  {
    title: 'Dasara Road Race',
    district: 'Mysuru',
    venue: 'Palace Circuit, Mysuru',
    startsInDays: -45,
    dayCount: 1,
    closesInDays: -52,
    feeRupees: 0,
    discipline: 'speed',
    races: ['Road 1,000 m'],
  },
  {
    title: 'Mysuru Rink Meet',
    district: 'Mysuru',
    venue: 'University Rink, Mysuru',
    startsInDays: 0,
    dayCount: 2,
    closesInDays: -5,
    feeRupees: 0,
    discipline: 'speed',
    races: ['Rink 200 m', 'Rink 500 m'],
  },
  {
    title: 'Inline Hockey League',
    district: 'Bengaluru Urban',
    venue: 'Rink No. 2, Bengaluru',
    startsInDays: 4,
    dayCount: 1,
    closesInDays: -1,
    feeRupees: 300,
    discipline: 'inline_hockey',
    races: ['League'],
  },
  {
    title: 'State Speed Championship',
    venue: 'University Rink, Mysuru',
    startsInDays: 10,
    dayCount: 3,
    closesInDays: 3,
    feeRupees: 750,
    discipline: 'speed',
    races: ['Rink 500 m', 'Rink 1,000 m', 'Road 3,000 m'],
  },
  {
    title: 'Mysuru District Trials',
    district: 'Mysuru',
    venue: 'JP Nagar Sports Complex, Mysuru',
    startsInDays: 18,
    dayCount: 1,
    closesInDays: 12,
    feeRupees: 0,
    discipline: 'speed',
    races: ['Rink 200 m', 'Rink 500 m'],
  },
  {
    title: 'Udupi Artistic Open',
    district: 'Udupi',
    venue: 'Indoor Stadium, Manipal',
    startsInDays: 26,
    dayCount: 1,
    closesInDays: 18,
    feeRupees: 0,
    discipline: 'artistic',
    races: ['Free skating'],
  },
  {
    title: 'Mysuru Skating Festival',
    district: 'Mysuru',
    venue: 'Kuvempu Nagar Rink, Mysuru',
    startsInDays: 33,
    dayCount: 1,
    closesInDays: 24,
    feeRupees: 400,
    payee: { name: 'Mysuru Skating Association', upiId: 'mysuruskating@examplebank' },
    discipline: 'speed',
    races: ['Rink 200 m', 'Rink 500 m'],
  },
  {
    title: 'State Freestyle Cup',
    venue: 'Goaves Rink, Belagavi',
    startsInDays: 47,
    dayCount: 2,
    closesInDays: 38,
    feeRupees: 500,
    discipline: 'freestyle',
    races: ['Classic slalom', 'Speed slalom'],
  },
  {
    title: 'Summer Sprint Meet',
    district: 'Mysuru',
    venue: 'University Rink, Mysuru',
    startsInDays: 80,
    dayCount: 1,
    closesInDays: 70,
    feeRupees: 200,
    discipline: 'speed',
    races: ['Rink 200 m'],
    isDraft: true,
  },
];

/** Returns the event IDs by title. */
export async function seedEvents(
  context: SeedContext,
  { stateAdmin, districtIdsByName }: SeededAssociation,
): Promise<Map<string, string>> {
  const eventIdsByTitle = new Map<string, string>();
  for (const sample of EVENTS) {
    context.setDaysAgo(Math.max(8, 25 - sample.closesInDays));
    const startDate = context.getDateInDays(sample.startsInDays);
    const endDate = context.getDateInDays(sample.startsInDays + sample.dayCount - 1);
    const newEvent = newEventSchema.parse({
      title: sample.title,
      description: 'Bring a helmet and proof of date of birth. Skaters report with their club.',
      level: sample.district ? 'district' : 'state',
      districtId: sample.district && districtIdsByName.get(sample.district),
      venue: sample.venue,
      startDate,
      endDate,
      regDeadline: `${context.getDateInDays(sample.closesInDays)}T23:59:00+05:30`,
      feeInr: sample.feeRupees * 100,
      payee: sample.payee,
      maxCategoriesPerEntry: sample.races.length > 2 ? 2 : null,
      categories: buildCategories(sample),
      schedule: [
        { startsAt: `${startDate}T06:30:00+05:30`, title: 'Reporting and age check' },
        { startsAt: `${startDate}T08:00:00+05:30`, title: 'First round' },
        { startsAt: `${endDate}T16:00:00+05:30`, title: 'Finals and medals' },
      ],
      documents: [{ source: 'https://example.org/technical-rules.pdf', title: 'Technical rules' }],
    });

    await createEvent(context, stateAdmin, newEvent);
    if (!sample.isDraft) await publishEvent(context, stateAdmin, newEvent.id);
    eventIdsByTitle.set(sample.title, newEvent.id);
  }
  return eventIdsByTitle;
}

function buildCategories({ discipline, races }: EventSample): object[] {
  return AGE_GROUPS.flatMap(([minAge, maxAge]) =>
    (['female', 'male'] as const).flatMap((gender) => {
      const groupName =
        minAge >= 18
          ? { female: 'Women', male: 'Men' }[gender]
          : `${minAge}–${maxAge} ${{ female: 'Girls', male: 'Boys' }[gender]}`;
      return races.map((race, raceIndex) => ({
        code: `${minAge}-${gender}-${raceIndex + 1}`,
        name: `${groupName} · ${race}`,
        discipline,
        minAge,
        maxAge,
        gender,
      }));
    }),
  );
}
