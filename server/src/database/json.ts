import sql, { type Sql } from 'sql-template-tag';

/** A column that holds one object per row of `rowsQuery`, in its order. */
export function buildJsonArray(rowsQuery: Sql): Sql {
  return sql`(SELECT coalesce(json_agg(elements), '[]') FROM (${rowsQuery}) AS elements)`;
}

/** Converts a timestamp inside JSON, which bypasses the pool's type parser, to the API's format. */
export function convertJsonInstant(text: string): string {
  return new Date(text).toISOString();
}
