import { checkInEntry } from '../../src/features/checkIns/service.js';
import { withdrawEntry } from '../../src/features/entries/service.js';
import { assignChestNumbers } from '../../src/features/entryLists/chestNumbers.js';
import type { SeededAssociation } from './association.js';
import { getRequiredValue, type SeedContext } from './context.js';
import { confirmEntry, seedEntry } from './entries.js';
import type { SeededSkater } from './families.js';

const CONFIRMED_ENTRY_COUNT = 18;
const CHECKED_IN_ENTRY_COUNT = 7;

/** Fills the event that starts today with numbered entries, some of them checked in, and one withdrawn entry. */
export async function seedEventDay(
  context: SeedContext,
  { stateAdmin }: SeededAssociation,
  skatersByName: Map<string, SeededSkater>,
  eventIdsByTitle: Map<string, string>,
): Promise<void> {
  const eventId = getRequiredValue(eventIdsByTitle, 'Mysuru Rink Meet');
  const members = [...skatersByName.values()].filter((skater) => skater.isMember);

  context.setDaysAgo(9);
  const entryIds: string[] = [];
  for (const skater of members.slice(0, CONFIRMED_ENTRY_COUNT)) {
    const entryId = await seedEntry(context, skater, eventId);
    await confirmEntry(context, skater, entryId);
    entryIds.push(entryId);
  }
  const withdrawnSkater = getRequiredValue(skatersByName, 'Chirag Rai');
  await withdrawEntry(context, withdrawnSkater.owner, await seedEntry(context, withdrawnSkater, eventId));

  context.setDaysAgo(1);
  await assignChestNumbers(context, stateAdmin, eventId, 101);
  await assignChestNumbers(
    context,
    stateAdmin,
    getRequiredValue(eventIdsByTitle, 'State Speed Championship'),
    201,
  );

  context.setDaysAgo(0);
  for (const entryId of entryIds.slice(-CHECKED_IN_ENTRY_COUNT)) {
    await checkInEntry(context, stateAdmin, { eventId, entryId });
  }
}
