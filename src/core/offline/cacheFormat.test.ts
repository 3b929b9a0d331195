import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { CACHE_FORMAT } from './cacheFormat';

/** The path of every query that has `OFFLINE_CACHE`. */
const CACHED_PATHS = [
  '/circulars',
  '/circulars/{circularId}',
  '/config',
  '/districts',
  '/entries',
  '/events',
  '/events/{eventId}',
  '/events/{eventId}/eligibility',
  '/notifications',
  '/privacy-notice',
  '/skaters',
];

const { paths, components } = JSON.parse(readFileSync('server/openapi.json', 'utf8'));

/** Lists each field's path and type. Descriptions, limits and enum values do not affect how saved data is read. */
function listFields(schema, path) {
  if (schema.$ref) return listFields(components.schemas[schema.$ref.split('/').at(-1)], path);
  const variants = schema.allOf ?? schema.anyOf ?? schema.oneOf ?? [];
  return [
    ...(schema.type ? [`${path}: ${schema.type}`] : []),
    ...variants.flatMap((variant) => listFields(variant, path)),
    ...(schema.items ? listFields(schema.items, `${path}[]`) : []),
    ...Object.entries(schema.properties ?? {}).flatMap(([name, field]) =>
      listFields(field, `${path}.${name}`),
    ),
  ];
}

it('has the recorded fields in its cached responses; if not, raise a released CACHE_FORMAT, then record the hash', () => {
  const fields = CACHED_PATHS.flatMap((path) =>
    listFields(paths[path].get.responses[200].content['application/json'].schema, path),
  );

  const fieldHash = createHash('sha256')
    .update([...new Set(fields)].sort().join())
    .digest('hex')
    .slice(0, 12);

  expect({ format: CACHE_FORMAT, fieldHash }).toEqual({ format: 2, fieldHash: '357b437fd79e' });
});
