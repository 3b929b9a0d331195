/**
 * A saved cache of another format is discarded, with its passes. Raise this only when the app cannot read the data that
 * the last release saved: a cached response has a new or changed field, or a query stores another shape under its key.
 */
export const CACHE_FORMAT = 2;
