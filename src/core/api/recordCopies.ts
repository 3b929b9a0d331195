/**
 * A list, a detail screen and an entry each hold their own copy of a record. A covered screen is not refetched, and
 * offline it cannot be, so every response is written to the other copies.
 */
import { type Query, type QueryCache, replaceEqualDeep } from '@tanstack/react-query';

import type { Entry } from './types';

type Fields = Record<string, unknown>;
type RecordsById = Map<unknown, Fields>;

/** Copies the records of `source`'s data into the other queries with `sharesRecords`. Their staleness is unchanged. */
export function updateRecordCopies(queryCache: QueryCache, source: Query<unknown, unknown>): void {
  if (!source.meta?.sharesRecords) return;
  const records: RecordsById = new Map();
  collectRecords(source.state.data, records);

  for (const query of queryCache.getAll()) {
    if (!query.meta?.sharesRecords || query.queryHash === source.queryHash) continue;
    const data = replaceEqualDeep(query.state.data, replaceRecords(query.state.data, records));
    if (data !== query.state.data) query.setState({ data });
  }
}

function isObject(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null;
}

/** An entry embeds its event without an `id`. */
function isEntry(record: Fields): record is Entry {
  return 'eventId' in record && 'event' in record;
}

function collectRecords(value: unknown, records: RecordsById): void {
  if (!isObject(value)) return;
  if (value.id) records.set(value.id, value);
  if (isEntry(value)) records.set(value.eventId, value.event);
  for (const child of Object.values(value)) collectRecords(child, records);
}

function replaceRecords(value: unknown, records: RecordsById): unknown {
  if (Array.isArray(value)) return value.map((item) => replaceRecords(item, records));
  if (!isObject(value)) return value;

  const record = records.get(value.id);
  if (record) return copyFields(value, record);
  if (isEntry(value)) return replaceEvent(value, records.get(value.eventId));
  return Object.fromEntries(
    Object.entries(value).map(([name, child]) => [name, replaceRecords(child, records)]),
  );
}

/** Adds no field, so that a detail's ID number cannot reach a list that is saved on the phone. */
function copyFields<Copy extends Fields>(copy: Copy, record: Fields): Copy {
  const sharedFields = Object.entries(record).filter(([name]) => name in copy);
  return { ...copy, ...Object.fromEntries(sharedFields) };
}

function replaceEvent(entry: Entry, event: Fields | undefined): Entry {
  if (!event) return entry;
  const eventCategories = (event.categories ?? []) as Entry['categories'];
  return {
    ...entry,
    event: copyFields(entry.event, event),
    categories: entry.categories.map((category) =>
      copyFields(category, eventCategories.find(({ code }) => code === category.code) ?? {}),
    ),
    // The connection can end between the event's response and the entry's.
    status: event.status === 'cancelled' ? 'cancelled' : entry.status,
  };
}
