import { z } from 'zod';

import {
  calendarDateSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  storableTextSchema,
} from './fields.js';

const DEFAULT_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 100;

/** The sort key and ID of the last row of the previous page. */
export type Cursor = { sortKey: string; id: string };
export type Page<Item> = { items: Item[]; nextCursor: string | null };

function createPageQuerySchema(sortKeySchema: z.ZodType<string>): z.ZodObject<{
  cursor: z.ZodOptional<z.ZodType<Cursor, string>>;
  limit: z.ZodDefault<z.ZodCoercedNumber>;
  search: z.ZodOptional<z.ZodString>;
}> {
  const cursorSchema = z.object({ sortKey: sortKeySchema, id: idSchema });
  return z.object({
    cursor: z
      .string()
      .transform((encodedCursor, context) => {
        const [id, ...sortKeyParts] = Buffer.from(encodedCursor, 'base64url').toString().split('|');
        const { data: cursor } = cursorSchema.safeParse({ id, sortKey: sortKeyParts.join('|') });
        if (!cursor) context.addIssue({ code: 'custom', message: 'field_invalid' });
        return cursor ?? z.NEVER;
      })
      .optional(),
    limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
    search: createTextSchema(0, 100).optional(),
  });
}

/** Query parameters of a list, by the type of its sort key. */
export const textPageQuerySchema = createPageQuerySchema(storableTextSchema);
export const datePageQuerySchema = createPageQuerySchema(calendarDateSchema);
export const instantPageQuerySchema = createPageQuerySchema(instantSchema);

export type PageQuery = z.infer<typeof textPageQuerySchema>;

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Builds a page from `rows`, which were selected with `LIMIT limit + 1` to detect a next page. */
export function buildPage<Row extends { id: string }>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => string,
): Page<Row> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  const nextCursor = lastRow
    ? Buffer.from(`${lastRow.id}|${getSortKey(lastRow)}`).toString('base64url')
    : null;
  return { items: rows.slice(0, limit), nextCursor };
}

export function mapPage<Row, Item>(page: Page<Row>, convertRow: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(convertRow), nextCursor: page.nextCursor };
}
