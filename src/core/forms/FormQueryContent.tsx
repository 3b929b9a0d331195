import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { QueryContent } from '../components/QueryContent';

type Props<Data> = { query: UseQueryResult<Data>; children: (data: Data) => ReactNode };

/** Like `QueryContent`, for a form that copies the data: it opens on a new response, never on a cached one. */
export function FormQueryContent<Data>({ query, children }: Props<Data>): ReactElement {
  const { data, error, isPaused, isFetching, refetch } = query;
  const [hasCurrentData, setHasCurrentData] = useState(false);
  if (!hasCurrentData && query.isFetchedAfterMount && query.isSuccess && !isFetching) setHasCurrentData(true);

  useEffect(() => void refetch(), [refetch]);

  return (
    <QueryContent
      query={{ data: hasCurrentData ? data : undefined, error, isPaused, isFetching, refetch }}
      placeholder="form"
    >
      {children}
    </QueryContent>
  );
}
