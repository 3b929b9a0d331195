import type { ComponentProps, ReactElement } from 'react';

import type { Circular } from '@/core/api/types';
import { PagedList } from '@/core/components/PagedList';
import { formatDatePattern, getAssociationDate } from '@/shared/formatting/dates';

import { CircularRow } from './CircularRow';

type Props = Pick<ComponentProps<typeof PagedList<Circular>>, 'query' | 'search' | 'emptyMessage'>;

export function CircularList(props: Props): ReactElement {
  return (
    <PagedList
      {...props}
      layout="rows"
      getSectionKey={({ publishedAt }) => formatDatePattern(getAssociationDate(publishedAt), 'MMMM yyyy')}
      renderItem={renderCircular}
    />
  );
}

function renderCircular(circular: Circular): ReactElement {
  return <CircularRow circular={circular} />;
}
