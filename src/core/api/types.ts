import type { Event, operations } from './generated/schema';

export type * from './generated/schema';

export type Payee = NonNullable<Event['payee']>;

export type Page<Item> = { items: Item[]; nextCursor: string | null };

/** The JSON body of an operation's request. */
export type RequestBody<OperationId extends keyof operations> =
  NonNullable<operations[OperationId]['requestBody']> extends { content: { 'application/json': infer Body } }
    ? Body
    : never;
