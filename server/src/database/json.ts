/** Nested values of a row. pg parses one JSON column faster than many plain ones. */
import sql, { type Sql } from 'sql-template-tag';

/** The keys are the names of `columns`. */
export function buildJsonObject(columns: Sql): Sql {
  return sql`(SELECT to_json(fields) FROM (SELECT ${columns}) AS fields)`;
}

/** One object per row of `rowsQuery`, in its order. */
export function buildJsonArray(rowsQuery: Sql): Sql {
  return sql`(SELECT coalesce(json_agg(elements), '[]') FROM (${rowsQuery}) AS elements)`;
}

/** Inside JSON, a timestamp bypasses the pool's type parser, so it needs the API's format here. */
export function buildJsonInstant(column: Sql): Sql {
  return sql`to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
