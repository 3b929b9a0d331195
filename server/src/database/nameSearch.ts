import type { QueryResultRow } from 'pg';
import sql, { join, type Sql } from 'sql-template-tag';

import type { Cursor, PageQuery } from '../http/pagination.js';
import { buildOptionalFilter } from './filters.js';
import { type Queryable, queryRows } from './query.js';

type NameList = {
  /** A SELECT statement that ends in a WHERE clause. */
  selection: Sql;
  /** A `normalized_name` column. */
  sortKey: Sql;
  idColumn: Sql;
  /** Together they select every match of the search. Each gets its own limited subquery, and so its own index. */
  searchFilters: Sql[];
};

/**
 * Two rows hold spellings of one name when either of these keys is equal. `row` has the columns `normalized_name` and
 * `name_key`, the results of normalize_text() and build_name_key().
 */
export function buildNameKeys(row: Sql): { sortedKey: Sql; unspacedKey: Sql } {
  // The first key ignores word order, and the second spaces, as in "Sai Kumar" and "Saikumar".
  return { sortedKey: sql`${row}.name_key`, unspacedKey: sql`replace(${row}.normalized_name, ' ', '')` };
}

export function buildSameNameCondition(left: Sql, right: Sql): Sql {
  const leftKeys = buildNameKeys(left);
  const rightKeys = buildNameKeys(right);
  return sql`(${leftKeys.sortedKey} = ${rightKeys.sortedKey} OR ${leftKeys.unspacedKey} = ${rightKeys.unspacedKey})`;
}

/** The cursor of a list that is ordered by `sortKey, idColumn` holds the last row's name as it is shown. */
export function buildNameCursorFilter(cursor: Cursor | undefined, sortKey: Sql, idColumn: Sql): Sql {
  return buildOptionalFilter(
    cursor,
    sql`(${sortKey}, ${idColumn}) > (normalize_text(${cursor?.sortKey}), ${cursor?.id})`,
  );
}

/**
 * Returns the rows for `buildPage`: the names that start with `search`, then the other matches, each by name.
 * In a single order by name, a search for a common given name would read every row that sorts before it.
 */
export async function queryRowsByName<Row extends QueryResultRow>(
  database: Queryable,
  { selection, sortKey, idColumn, searchFilters }: NameList,
  { search = '', cursor, limit }: PageQuery,
): Promise<Row[]> {
  const cursorKey = sql`normalize_text(${cursor?.sortKey})`;
  // Every name starts with the empty text, to which a search for punctuation is normalized.
  const prefix = search ? sql`coalesce(nullif(normalize_text(${search}), ''), ${search})` : sql`''`;
  const isPrefixMatch = sql`starts_with(${sortKey}, ${prefix})`;
  const isCursorPrefixMatch = sql`starts_with(${cursorKey}, ${prefix})`;
  const isAfterCursor = sql`(${sortKey}, ${idColumn}) > (${cursorKey}, ${cursor?.id})`;
  const ordering = sql`ORDER BY ${sortKey}, ${idColumn} LIMIT ${limit + 1}`;

  const prefixMatches = await queryRows<Row>(
    database,
    sql`
      ${selection} AND ${isPrefixMatch}
      ${buildOptionalFilter(cursor, sql`${isCursorPrefixMatch} AND ${isAfterCursor}`)} ${ordering}`,
  );
  if (!search || prefixMatches.length > limit) return prefixMatches;

  // Several words match few names, which can all sort late. An expression as the key keeps the planner from reading
  // the name index up to them, and so makes it read the trigram index.
  const hasSeveralWords = /\S{3} .*\S{3}/.test(search);
  const matchOrdering = hasSeveralWords
    ? sql`ORDER BY ${sortKey} || '', ${idColumn} LIMIT ${limit + 1}`
    : ordering;
  const idQueries = searchFilters.map(
    (searchFilter) => sql`
      SELECT id FROM (
        ${selection} ${searchFilter} AND NOT ${isPrefixMatch}
        ${buildOptionalFilter(cursor, sql`(${isCursorPrefixMatch} OR ${isAfterCursor})`)} ${matchOrdering}
      ) AS matches`,
  );
  const otherMatches = await queryRows<Row>(
    database,
    sql`${selection} AND ${idColumn} = ANY(ARRAY(${join(idQueries, ' UNION ')})) ${ordering}`,
  );
  return [...prefixMatches, ...otherMatches];
}
