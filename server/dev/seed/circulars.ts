import type { SeededAssociation } from './association.js';
import type { SeedContext } from './context.js';

export async function seedCirculars(
  _context: SeedContext,
  _association: SeededAssociation,
  _eventIdsByTitle: Map<string, string>,
): Promise<void> {}
