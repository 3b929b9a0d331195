import { randomUUID } from 'node:crypto';

import { subMinutes } from 'date-fns';

import { decideEntry } from '../../src/features/approvals/entryDecisions.js';
import { withdrawEntry } from '../../src/features/entries/service.js';
import { createPayment } from '../../src/features/payments/service.js';
import { readRefundQueue } from '../../src/features/refunds/reads.js';
import { processRefund } from '../../src/features/refunds/service.js';
import type { SeededAssociation } from './association.js';
import { getRequiredValue, type SeedContext } from './context.js';
import { confirmEntry, seedEntry } from './entries.js';
import type { SeededSkater } from './families.js';

const CONFIRMED_SKATER_NAMES = [
  'Ananya Rao',
  'Charvi Naik',
  'Diya Kulkarni',
  'Ira Menon',
  'Manu Poojary',
  'Tanvi Joshi',
  'Samarth Desai',
  'Aisha Mulla',
];
const WAITING_SKATER_NAMES = [
  'Fathima Khan',
  'Dhruv Shetty',
  'Nisha Patil',
  'Kiran Gowda',
  'Bhavana Hegde',
  'Rohan D’Souza',
  'Riya Fernandes',
];
const WITHDRAWN_SKATER_NAMES = ['Om Angadi', 'Imran Pasha', 'Tejas Murthy', 'Khushi Jain'];
const UNPAID_ENTRY_AGE_MINUTES = 6;

export async function seedPaidEntries(
  context: SeedContext,
  { stateAdmin }: SeededAssociation,
  skatersByName: Map<string, SeededSkater>,
  eventIdsByTitle: Map<string, string>,
): Promise<void> {
  const eventId = getRequiredValue(eventIdsByTitle, 'State Speed Championship');
  const getSkater = (fullName: string): SeededSkater => getRequiredValue(skatersByName, fullName);

  context.setDaysAgo(6);
  for (const skater of CONFIRMED_SKATER_NAMES.map(getSkater)) {
    await confirmEntry(context, skater, await seedPaidEntry(context, skater, eventId));
  }

  context.setDaysAgo(4);
  for (const skater of WITHDRAWN_SKATER_NAMES.map(getSkater)) {
    await withdrawEntry(context, skater.owner, await seedPaidEntry(context, skater, eventId));
  }
  const { items: oldestRefunds } = await readRefundQueue(context, stateAdmin, { status: 'due', limit: 1 });
  for (const refund of oldestRefunds) await processRefund(context, stateAdmin, refund.id, {});

  context.setDaysAgo(2);
  const rejectedSkater = getSkater('Yusuf Sheikh');
  await decideEntry(
    context,
    rejectedSkater.club.approver,
    await seedPaidEntry(context, rejectedSkater, eventId),
    {
      decision: 'reject',
      reason: 'Has not completed the club trials',
    },
  );

  context.setDaysAgo(1);
  for (const skater of WAITING_SKATER_NAMES.map(getSkater)) await seedPaidEntry(context, skater, eventId);

  context.setDaysAgo(0);
  const enteredAt = subMinutes(context.clock.getCurrentTime(), UNPAID_ENTRY_AGE_MINUTES);
  await seedEntry(
    { ...context, clock: { getCurrentTime: () => enteredAt } },
    getSkater('Arjun Rao'),
    eventId,
  );
}

/** Returns the entry's ID. */
async function seedPaidEntry(context: SeedContext, skater: SeededSkater, eventId: string): Promise<string> {
  const entryId = await seedEntry(context, skater, eventId);
  await createPayment(context, skater.owner, { id: randomUUID(), entryId });
  return entryId;
}
