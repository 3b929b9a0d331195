import type { SeededAssociation } from './association.js';
import type { SeedContext } from './context.js';
import type { SeededSkater } from './families.js';

export async function seedPaidEntries(
  _context: SeedContext,
  _association: SeededAssociation,
  _skatersByName: Map<string, SeededSkater>,
  _eventIdsByTitle: Map<string, string>,
): Promise<void> {}
