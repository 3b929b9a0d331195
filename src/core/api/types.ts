export type * from './generated/schema';

export type Page<Item> = { items: Item[]; nextCursor: string | null };
