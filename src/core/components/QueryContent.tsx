import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { LoadingPlaceholder, type PlaceholderShape } from '@/shared/components/LoadingPlaceholder';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { navigateBack } from '@/shared/navigation';

import { isRecordUnavailable } from '../api/ApiError';
import { getErrorMessage } from '../api/queryClient';

export type QueryState<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused' | 'isFetching'> & {
  refetch: () => Promise<unknown>;
};

type Props<Data> = {
  query: QueryState<Data>;
  placeholder: PlaceholderShape;
  children: (data: Data) => ReactNode;
};

/** The body of a screen: the query's data, or its loading, offline, unavailable or error state. */
export function QueryContent<Data>({ query, placeholder, children }: Props<Data>): ReactNode {
  const isUnavailable = isRecordUnavailable(query.error);
  if (query.data !== undefined && !isUnavailable) return children(query.data);

  return (
    <ScrollContent>
      <QueryStatus query={query} placeholder={placeholder} isUnavailable={isUnavailable} />
    </ScrollContent>
  );
}

/** Like `QueryContent`, for one section of a screen. */
export function QuerySectionContent<Data>({ query, placeholder, children }: Props<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (query.isPaused)
    return <InlineAlert tone="warning" icon={CloudOff} message={t('common.notSaved.message')} />;
  if (!query.error || query.isFetching) return <LoadingPlaceholder shape={placeholder} count={1} />;
  return <RetryAlert error={query.error} onRetry={query.refetch} />;
}

export function RetryAlert({
  error,
  onRetry,
}: {
  error: Error | null;
  onRetry: () => Promise<unknown>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <InlineAlert
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), onPress: () => void onRetry() }}
    />
  );
}

function QueryStatus({
  query,
  placeholder,
  isUnavailable,
}: Omit<Props<unknown>, 'children'> & { isUnavailable: boolean }): ReactElement {
  const { t } = useTranslation();

  if (isUnavailable) {
    return (
      <EmptyListMessage icon={SearchX} title={t('common.unavailable')} message={getErrorMessage(query.error)}>
        <Button variant="secondary" label={t('common.goBack')} onPress={navigateBack} />
      </EmptyListMessage>
    );
  }
  if (query.isPaused) {
    return (
      <EmptyListMessage
        icon={CloudOff}
        color="warning"
        title={t('common.notSaved.title')}
        message={t('common.notSaved.message')}
      />
    );
  }
  if (!query.error || query.isFetching) return <LoadingPlaceholder shape={placeholder} />;
  return (
    <EmptyListMessage
      icon={CircleAlert}
      color="danger"
      title={t('common.loadFailed')}
      message={getErrorMessage(query.error)}
    >
      <Button variant="secondary" label={t('common.retry')} onPress={() => void query.refetch()} />
    </EmptyListMessage>
  );
}
