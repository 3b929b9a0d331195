import sql, { empty, join, type Sql } from 'sql-template-tag';

import { convertKannadaDigits } from '../http/contactFields.js';

// Marks, joiners and apostrophes continue a word; any other character ends it.
const SEARCH_WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}\p{Cf}'‘’]*/gu;
const REGISTRATION_DIGIT_COUNT = 6;

/** Returns `AND condition`, or nothing when the query parameter `value` is absent. */
export function buildOptionalFilter(value: unknown, condition: Sql): Sql {
  return value === undefined ? empty : sql`AND ${condition}`;
}

/** Returns a normalized text's LIKE patterns for each word of `search`. A word is found when one of them matches. */
function buildWordPatterns(search: string): Sql[][] {
  const text = convertKannadaDigits(search).replace(/\brb[\s\p{P}]*(?=\d)/giu, 'rb');
  return (text.match(SEARCH_WORD_PATTERN) ?? []).map((word) => {
    const digits = /^rb0*(\d+)$/.exec(word)?.[1];
    const spellings = digits ? [word, `rb${digits.padStart(REGISTRATION_DIGIT_COUNT, '0')}`] : [word];
    return spellings.map((spelling) => sql`'%' || normalize_text(${spelling}) || '%'`);
  });
}

/**
 * Returns `AND each word of search is in normalizedText`, or nothing when `search` is empty. `normalizedText`
 * consists of results of normalize_text(), such as the `normalized_name` and `search_text` columns.
 */
export function buildNormalizedSearchFilter(search: string | undefined, normalizedText: Sql): Sql {
  if (!search) return empty;
  const conditions = buildWordPatterns(search).map((patterns) =>
    join(
      patterns.map((pattern) => sql`${normalizedText} LIKE ${pattern}`),
      ' OR ',
      '(',
      ')',
    ),
  );
  return conditions.length === 0 ? sql`AND false` : sql`AND ${join(conditions, ' AND ')}`;
}

/** Normalizes `expression` for every row that it reads, so it suits a list of a few hundred rows. */
export function buildSearchFilter(search: string | undefined, expression: Sql): Sql {
  return buildNormalizedSearchFilter(search, sql`normalize_text(${expression})`);
}

/** For a contact or a provider's ID, whose punctuation and order matter. Ignores case. */
export function buildSubstringCondition(substring: string, expression: Sql): Sql {
  return sql`${expression} ILIKE ${`%${substring.replace(/[\\%_]/g, '\\$&')}%`}`;
}

/** For the few IDs of a user's roles. The planner drops the condition, and its subquery, when there are none. */
export function buildInCondition(column: Sql, ids: string[]): Sql {
  return ids.length === 0 ? sql`false` : sql`${column} IN (${join(ids)})`;
}
