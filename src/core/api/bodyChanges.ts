/** Returns the names of the fields in which `body` differs from any of `baseBodies`. */
export function listChangedFields<Body extends object>(body: Body, ...baseBodies: Body[]): (keyof Body)[] {
  const fieldNames = Object.keys(Object.assign({}, body, ...baseBodies) as Body) as (keyof Body)[];
  return fieldNames.filter((name) =>
    baseBodies.some((baseBody) => JSON.stringify(baseBody[name]) !== JSON.stringify(body[name])),
  );
}

export function pickFields<Body extends object>(body: Body, fieldNames: (keyof Body)[]): Partial<Body> {
  return Object.fromEntries(fieldNames.map((name) => [name, body[name]])) as Partial<Body>;
}
