import type { Pool } from 'pg';

import { runInTransaction } from '../../database/transaction.js';
import { advanceChestNumberSequences, advanceSequences, raiseChestNumberMinimums } from './restoreQueries.js';

// Twice the skaters of a large association, and a registration number still has six digits.
const SEQUENCE_SKIP_COUNT = 100_000;
// For the entries that one event received after the dump.
const CHEST_NUMBER_SKIP_COUNT = 2000;

/** A restored database has no record of the numbers issued after its dump, so each counter moves past them. */
export function skipIssuedNumbers(pool: Pool): Promise<void> {
  return runInTransaction(pool, async (client) => {
    await advanceChestNumberSequences(client, CHEST_NUMBER_SKIP_COUNT);
    await raiseChestNumberMinimums(client, CHEST_NUMBER_SKIP_COUNT);
    // Last, because a rollback does not undo setval.
    await advanceSequences(client, SEQUENCE_SKIP_COUNT);
  });
}
