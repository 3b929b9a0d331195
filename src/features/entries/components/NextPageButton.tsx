import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Entry } from '@/core/api/types';
import type { PagedQuery } from '@/core/api/usePagedQuery';
import { RetryAlert } from '@/core/components/QueryContent';
import { Button } from '@/shared/components/Button';

/** Pages a list that shares its scroll view with other content. */
export function NextPageButton({ query }: { query: PagedQuery<Entry> }): ReactElement | null {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  if (query.isFetchNextPageError) return <RetryAlert error={query.error} onRetry={query.fetchNextPage} />;
  return (
    <Button
      variant="secondary"
      isCompact
      label={t('entries.showMore')}
      isLoading={query.isFetchingNextPage}
      disabled={query.isPaused}
      onPress={() => void query.fetchNextPage()}
    />
  );
}
