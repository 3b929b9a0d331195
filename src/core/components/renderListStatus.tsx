import type { ReactElement } from 'react';

import { QuerySectionContent, type QueryState } from './QueryContent';

/** Returns the `listStatus` of an `OptionSheet` whose options come from `query`. */
export function renderListStatus(query: QueryState<unknown>): ReactElement | undefined {
  if (query.data !== undefined) return undefined;
  return (
    <QuerySectionContent query={query} placeholder="rows">
      {() => null}
    </QuerySectionContent>
  );
}
