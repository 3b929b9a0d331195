import sql, { empty, join, type Sql } from 'sql-template-tag';

/** Returns `AND condition`, or nothing when the query parameter `value` is absent. */
export function buildOptionalFilter(value: unknown, condition: Sql): Sql {
  return value === undefined ? empty : sql`AND ${condition}`;
}

/** Returns `AND expression contains search`, ignoring case, or nothing when `search` is empty. */
export function buildSearchFilter(search: string | undefined, expression: Sql): Sql {
  if (!search) return empty;
  // iOS types ’ where other keyboards type ', so an apostrophe becomes the wildcard for one character.
  const pattern = `%${search.replace(/[\\%_]/g, '\\$&').replace(/['‘’]/g, '_')}%`;
  return sql`AND ${expression} ILIKE ${pattern}`;
}

/** For the few IDs of a user's roles. The planner drops the condition, and its subquery, when there are none. */
export function buildInCondition(column: Sql, ids: string[]): Sql {
  return ids.length === 0 ? sql`false` : sql`${column} IN (${join(ids)})`;
}
