import fc from 'fast-check';
import { expect, it } from 'vitest';

import { pool, resetContext } from '../support/context.js';
import { COMMANDS, createTargets, loadTargetRecords, METHOD_ARBITRARIES, TARGET_COUNT } from './commands.js';
import { listInvariantViolations } from './invariants.js';

/** The commands of a batch act on one target at the same time. */
const batchArbitrary = fc.oneof(
  ...Object.entries(METHOD_ARBITRARIES).map(([method, { preparation, command }]) =>
    fc.record({
      method: fc.constant(method),
      targetIndex: fc.nat(TARGET_COUNT - 1),
      preparation,
      commands: fc.array(command, { minLength: 2, maxLength: 5 }),
    }),
  ),
);
const sequenceArbitrary = fc.array(batchArbitrary, { minLength: 3, maxLength: 8 });

async function runCommands(target, commands) {
  const records = await loadTargetRecords(target);
  return Promise.all(commands.map(({ name, variant }) => COMMANDS[name]({ target, variant, ...records })));
}

async function runSequence(targets, batches) {
  const responses = [];
  for (const { method, targetIndex, preparation, commands } of batches) {
    const target = targets[method][targetIndex];
    for (const command of preparation) responses.push(...(await runCommands(target, [command])));
    responses.push(...(await runCommands(target, commands)));
  }
  return responses.flat();
}

it(
  'keeps the money and entry invariants under concurrent request sequences',
  { timeout: 300_000 },
  async () => {
    const auditedActions = new Set();

    await fc.assert(
      fc
        .asyncProperty(fc.array(sequenceArbitrary, { minLength: 2, maxLength: 3 }), async (sequences) => {
          const targets = await createTargets();

          const responses = await Promise.all(sequences.map((batches) => runSequence(targets, batches)));

          const serverErrors = responses.flat().filter((response) => response.serverError);
          expect(serverErrors.map(({ request }) => `${request.method} ${request.url}`)).toEqual([]);
          expect(await listInvariantViolations()).toEqual([]);
          const { rows } = await pool.query('SELECT DISTINCT action FROM audit_records');
          for (const { action } of rows) auditedActions.add(action);
        })
        .beforeEach(resetContext),
      // The seed fixes the commands but not their interleaving, so a failure cannot be shrunk reliably.
      { seed: 1, numRuns: 50, endOnFailure: true },
    );

    // The invariants also hold when every request is refused.
    expect([...auditedActions]).toEqual(
      expect.arrayContaining([
        'entry_transfer_received',
        'entry_transfer_not_received',
        'entry_transfer_reversed',
        'entry_cash_recorded',
        'entry_reinstated',
      ]),
    );
  },
);
