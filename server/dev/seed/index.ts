import sql from 'sql-template-tag';

import { executeStatement, queryExists } from '../../src/database/query.js';
import type { FakeDependencies } from '../fakeDependencies.js';
import { seedAssociation } from './association.js';
import { seedCirculars } from './circulars.js';
import { createSeedContext } from './context.js';
import { seedFreeEntries } from './entries.js';
import { seedEventDay } from './eventDay.js';
import { seedEvents } from './events.js';
import { seedFamilies } from './families.js';
import { seedPaidEntries } from './payments.js';
import { seedTransfers } from './transfers.js';

/** Writes a sample season, with dates relative to today, unless the database already has a user. */
export async function seedEmptyDatabase(dependencies: FakeDependencies): Promise<void> {
  const { pool, clock } = dependencies;
  if (await queryExists(pool, sql`SELECT FROM users`)) return;

  const context = createSeedContext(dependencies);
  const association = await seedAssociation(context);
  const skatersByName = await seedFamilies(context, association);
  const eventIdsByTitle = await seedEvents(context, association);
  await executeStatement(pool, sql`DELETE FROM broadcasts`);
  await seedFreeEntries(context, skatersByName, eventIdsByTitle);
  await seedPaidEntries(context, association, skatersByName, eventIdsByTitle);
  await seedTransfers(context, association, skatersByName, eventIdsByTitle);
  await seedEventDay(context, association, skatersByName, eventIdsByTitle);
  await seedCirculars(context, association, eventIdsByTitle);

  // The season's notifications count as delivered, and all but the recent ones as read.
  await executeStatement(pool, sql`DELETE FROM notification_outbox`);
  await executeStatement(
    pool,
    sql`UPDATE notifications SET read = true WHERE created_at < ${clock.getCurrentTime()}::timestamptz - interval '3 days'`,
  );
}
