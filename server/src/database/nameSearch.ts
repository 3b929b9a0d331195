import type { QueryResultRow } from 'pg';
import sql, { type Sql } from 'sql-template-tag';

import type { PageQuery } from '../http/pagination.js';
import { buildOptionalFilter } from './filters.js';
import { type Queryable, queryRows } from './query.js';

type NameList = {
  /** A SELECT statement that ends in a WHERE clause. */
  selection: Sql;
  nameColumn: Sql;
  idColumn: Sql;
  /** Selects every match of the search, at any position and in any column. */
  searchFilter: Sql;
};

/** Repeats the expression of the `*_name_order` indexes. Only the C collation makes a prefix an index range. */
function buildSortKey(name: Sql): Sql {
  return sql`lower(coalesce(${name}, '')) COLLATE "C"`;
}

/**
 * Returns the rows for `buildPage`: the names that start with `search`, then the other matches, each by name.
 * In a single order by name, a search for a common given name would read every row that sorts before it.
 */
export async function queryRowsByName<Row extends QueryResultRow>(
  database: Queryable,
  { selection, nameColumn, idColumn, searchFilter }: NameList,
  { search = '', cursor, limit }: PageQuery,
): Promise<Row[]> {
  const sortKey = buildSortKey(nameColumn);
  const cursorKey = buildSortKey(sql`${cursor?.sortKey}`);
  const isPrefixMatch = sql`starts_with(${sortKey}, lower(${search}))`;
  const isCursorPrefixMatch = sql`starts_with(${cursorKey}, lower(${search}))`;
  const isAfterCursor = sql`(${sortKey}, ${idColumn}) > (${cursorKey}, ${cursor?.id})`;
  const ordering = sql`ORDER BY ${sortKey}, ${idColumn} LIMIT ${limit + 1}`;

  const prefixMatches = await queryRows<Row>(
    database,
    sql`
      ${selection} AND ${isPrefixMatch}
      ${buildOptionalFilter(cursor, sql`${isCursorPrefixMatch} AND ${isAfterCursor}`)} ${ordering}`,
  );
  if (!search || prefixMatches.length > limit) return prefixMatches;

  const otherMatches = await queryRows<Row>(
    database,
    sql`
      ${selection} ${searchFilter} AND NOT ${isPrefixMatch}
      ${buildOptionalFilter(cursor, sql`(${isCursorPrefixMatch} OR ${isAfterCursor})`)} ${ordering}`,
  );
  return [...prefixMatches, ...otherMatches];
}
