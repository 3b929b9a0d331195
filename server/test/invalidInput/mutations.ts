import fc from 'fast-check';

const SEED = 20_270_202;

const INVALID_VALUES = [
  null,
  true,
  -1,
  1.5,
  2 ** 31,
  1e308,
  '',
  'a\u0000b',
  'a\ud800b',
  "'; --%\\",
  'a'.repeat(3000),
  '0000-01-01',
  '2027-02-30',
  '9999-12-31T23:59:59-23:59',
  'https://example.org/\u0000',
  '00000000-0000-4000-8000-000000000000',
  Buffer.from('00000000-0000-4000-8000-000000000000|\u0000').toString('base64url'),
  Buffer.from('00000000-0000-4000-8000-000000000000|2027-13-45').toString('base64url'),
  Buffer.from('00000000-0000-4000-8000-000000000000|2027-02-02T04:00:00Z').toString('base64url'),
  [],
  [null],
  ['a\u0000b', 'a\ud800b'],
  {},
  ...fc.sample(fc.oneof(fc.jsonValue({ stringUnit: 'binary' }), fc.string({ unit: 'binary' })), {
    seed: SEED,
    numRuns: 6,
  }),
];

/** Returns copies of `value` in which one member, at any depth, is replaced by an invalid value. */
function mutateMembers(value, memberNames = Object.keys(value)) {
  return memberNames.flatMap((name) => {
    const member = value[name];
    const nestedMutations =
      member && typeof member === 'object'
        ? mutateMembers(member, Array.isArray(member) ? ['0'] : undefined)
        : [];
    return [...INVALID_VALUES, ...nestedMutations].map((mutation) =>
      Array.isArray(value) ? value.toSpliced(0, 1, mutation) : { ...value, [name]: mutation },
    );
  });
}

function formatUrlValues(values) {
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed(),
    ]),
  );
}

/** Returns variants of the valid `request`, each invalid in one parameter or field that `operation` declares. */
export function buildMutations(operation, request) {
  const { params, query = {}, body } = request;
  const mutatedBodies =
    body && !Buffer.isBuffer(body)
      ? [...INVALID_VALUES, ...mutateMembers(body, operation.bodyFieldNames)]
      : [];
  const malformedBodies = body
    ? ['', '{"a":', '\u00ff\u00d8\u00ff'].map((text) => Buffer.from(text, 'latin1'))
    : [];

  return [
    ...mutateMembers(params, operation.pathParameterNames).map((values) => ({
      ...request,
      params: formatUrlValues(values),
    })),
    ...mutateMembers(query, operation.queryParameterNames).map((values) => ({
      ...request,
      query: formatUrlValues(values),
    })),
    ...mutatedBodies.map((mutatedBody) => ({ ...request, body: mutatedBody })),
    ...malformedBodies.map((rawBody) => ({ ...request, body: rawBody })),
  ];
}
