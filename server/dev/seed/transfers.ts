import { randomUUID } from 'node:crypto';

import { recordCashPayment } from '../../src/features/payments/organizerPayments.js';
import { decideTransfer } from '../../src/features/transfers/decisions.js';
import { reportTransfer } from '../../src/features/transfers/reports.js';
import type { SeededAssociation } from './association.js';
import { getRequiredValue, type SeedContext } from './context.js';
import { confirmEntry, seedEntry } from './entries.js';
import type { SeededSkater } from './families.js';

const RECEIVED_REFERENCES = { 'Charvi Naik': '412400715560', 'Tanvi Joshi': '412411802217' };
const REPORTED_REFERENCES = {
  'Kiran Gowda': '412399810042',
  'Nisha Patil': '041922107735',
  'Dhruv Shetty': '412345670918',
  'Ira Menon': '412423094471',
};

/** Leaves the test parent's skaters out, so that the parent can enter both and pay with one transfer. */
export async function seedTransfers(
  context: SeedContext,
  { stateAdmin }: SeededAssociation,
  skatersByName: Map<string, SeededSkater>,
  eventIdsByTitle: Map<string, string>,
): Promise<void> {
  const eventId = getRequiredValue(eventIdsByTitle, 'Mysuru Skating Festival');
  const seedTransfer = async (
    skater: SeededSkater,
    reference: string,
  ): Promise<{ id: string; entryId: string }> => {
    const entryId = await seedEntry(context, skater, eventId);
    const { id } = await reportTransfer(context, skater.owner, {
      id: randomUUID(),
      entryIds: [entryId],
      reference,
    });
    return { id, entryId };
  };

  context.setDaysAgo(5);
  for (const [fullName, reference] of Object.entries(RECEIVED_REFERENCES)) {
    const skater = getRequiredValue(skatersByName, fullName);
    const { id, entryId } = await seedTransfer(skater, reference);
    await decideTransfer(context, stateAdmin, id, { decision: 'approve' });
    await confirmEntry(context, skater, entryId);
  }

  const cashSkater = getRequiredValue(skatersByName, 'Manu Poojary');
  const cashEntryId = await seedEntry(context, cashSkater, eventId);
  await recordCashPayment(context, stateAdmin, cashEntryId, { id: randomUUID() });
  await confirmEntry(context, cashSkater, cashEntryId);

  context.setDaysAgo(1);
  for (const [fullName, reference] of Object.entries(REPORTED_REFERENCES)) {
    await seedTransfer(getRequiredValue(skatersByName, fullName), reference);
  }
}
