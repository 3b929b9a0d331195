import fc from 'fast-check';
import { expect, it } from 'vitest';

import { resetContext } from '../support/context.js';
import {
  commandArbitrary,
  COMMANDS,
  createTargets,
  loadTargetRecords,
  paymentResultArbitrary,
  TARGET_COUNT,
} from './commands.js';
import { listInvariantViolations } from './invariants.js';

/** The commands of a batch act on one target at the same time. */
const batchArbitrary = fc.record({
  targetIndex: fc.nat(TARGET_COUNT - 1),
  // When set, the owner first enters and pays with this result, so that the commands find an active entry.
  paymentResult: fc.option(paymentResultArbitrary),
  commands: fc.array(commandArbitrary, { minLength: 2, maxLength: 5 }),
});
const sequenceArbitrary = fc.array(batchArbitrary, { minLength: 3, maxLength: 8 });

async function runSequence(targets, batches) {
  const responses = [];
  for (const { targetIndex, paymentResult, commands } of batches) {
    const target = targets[targetIndex];
    if (paymentResult) {
      responses.push(
        await COMMANDS.enter({ target }),
        await COMMANDS.pay({ target, variant: paymentResult }),
      );
    }
    const records = await loadTargetRecords(target);
    const results = await Promise.all(
      commands.map(({ name, variant }) => COMMANDS[name]({ target, variant, ...records })),
    );
    responses.push(...results);
  }
  return responses.flat();
}

it(
  'keeps the money and entry invariants under concurrent request sequences',
  { timeout: 300_000 },
  async () => {
    await fc.assert(
      fc
        .asyncProperty(fc.array(sequenceArbitrary, { minLength: 2, maxLength: 3 }), async (sequences) => {
          const targets = await createTargets();

          const responses = await Promise.all(sequences.map((batches) => runSequence(targets, batches)));

          const serverErrors = responses.flat().filter((response) => response.serverError);
          expect(serverErrors.map(({ request }) => `${request.method} ${request.url}`)).toEqual([]);
          expect(await listInvariantViolations()).toEqual([]);
        })
        .beforeEach(resetContext),
      // The seed fixes the commands but not their interleaving, so a failure cannot be shrunk reliably.
      { seed: 1, numRuns: 40, endOnFailure: true },
    );
  },
);
