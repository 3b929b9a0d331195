import type { Pool } from 'pg';

import { runInTransaction } from '../../database/transaction.js';
import {
  advanceChestNumberSequences,
  advanceRegistrationNumbers,
  raiseChestNumberMinimums,
} from './restoreQueries.js';

// Twice the skaters of a large association, and the result still has six digits.
const REGISTRATION_NUMBER_SKIP_COUNT = 100_000;
// For the entries that one event received after the dump.
const CHEST_NUMBER_SKIP_COUNT = 2000;

export type SkippedNumbers = { nextRegistrationNumber: number; eventCount: number };

/** A restored database has no record of the numbers issued after its dump, so each counter moves past them. */
export function skipIssuedNumbers(pool: Pool): Promise<SkippedNumbers> {
  return runInTransaction(pool, async (client) => {
    const numberedCount = await advanceChestNumberSequences(client, CHEST_NUMBER_SKIP_COUNT);
    const unnumberedCount = await raiseChestNumberMinimums(client, CHEST_NUMBER_SKIP_COUNT);
    // Last, because a rollback does not undo setval.
    const nextRegistrationNumber = await advanceRegistrationNumbers(client, REGISTRATION_NUMBER_SKIP_COUNT);
    return { nextRegistrationNumber, eventCount: numberedCount + unnumberedCount };
  });
}
