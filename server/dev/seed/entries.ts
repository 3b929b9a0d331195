import { randomUUID } from 'node:crypto';

import { decideEntry } from '../../src/features/approvals/entryDecisions.js';
import { readEligibility } from '../../src/features/entries/reads.js';
import { createEntry } from '../../src/features/entries/service.js';
import { getRequiredValue, type SeedContext } from './context.js';
import type { SeededSkater } from './families.js';

/** Enters the skater in their first two categories, and returns the entry's ID. */
export async function seedEntry(
  context: SeedContext,
  skater: SeededSkater,
  eventId: string,
): Promise<string> {
  const { items } = await readEligibility(context, skater.owner, eventId, 'en');
  const categories = items.find((item) => item.skaterId === skater.id)?.categories ?? [];
  const categoryCodes = categories.slice(0, 2).map((category) => category.code);
  const { id } = await createEntry(context, skater.owner, {
    id: randomUUID(),
    eventId,
    skaterId: skater.id,
    categoryCodes,
  });
  return id;
}

export async function confirmEntry(
  context: SeedContext,
  skater: SeededSkater,
  entryId: string,
): Promise<void> {
  await decideEntry(context, skater.club.approver, entryId, { decision: 'approve' });
}

export async function seedFreeEntries(
  context: SeedContext,
  skatersByName: Map<string, SeededSkater>,
  eventIdsByTitle: Map<string, string>,
): Promise<void> {
  const members = [...skatersByName.values()].filter((skater) => skater.isMember);

  context.setDaysAgo(60);
  for (const skater of members.slice(0, 8)) {
    await confirmEntry(
      context,
      skater,
      await seedEntry(context, skater, getRequiredValue(eventIdsByTitle, 'Dasara Road Race')),
    );
  }

  context.setDaysAgo(2);
  const trialsId = getRequiredValue(eventIdsByTitle, 'Mysuru District Trials');
  const ananya = getRequiredValue(skatersByName, 'Ananya Rao');
  await confirmEntry(context, ananya, await seedEntry(context, ananya, trialsId));
  for (const skater of members.slice(3, 9)) await seedEntry(context, skater, trialsId);
}
