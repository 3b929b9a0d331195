import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Entry, Skater } from '@/core/api/types';
import { QueryContent, RetryAlert } from '@/core/components/QueryContent';
import { useOwnSkatersQuery } from '@/features/skaters';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { Section } from '@/shared/components/SectionHeading';

import { EntryHistoryList } from '../components/EntryHistoryList';
import { NextPageButton } from '../components/NextPageButton';
import { NoSkatersMessage } from '../components/NoSkatersMessage';
import { SkaterEntryGroup } from '../components/SkaterEntryGroup';
import { getSkaterName, sortUpcomingEntries } from '../entryState';
import { useOwnEntriesQuery } from '../hooks/entryQueries';

export function MyEntriesScreen(): ReactElement {
  const { t } = useTranslation();
  const skatersQuery = useOwnSkatersQuery();
  const upcomingQuery = useOwnEntriesQuery('upcoming');
  const pastQuery = useOwnEntriesQuery('past');
  const refetchAll = (): Promise<unknown> =>
    Promise.all([skatersQuery.refetch(), upcomingQuery.refetch(), pastQuery.refetch()]);

  return (
    <Screen title={t('entries.title')} hasBackButton={false} updatedAt={upcomingQuery.dataUpdatedAt}>
      <QueryContent query={{ ...upcomingQuery, refetch: refetchAll }} placeholder="cards">
        {(entries) => (
          <QueryContent query={skatersQuery} placeholder="cards">
            {(skaters) => (
              <ScrollContent onRefresh={refetchAll}>
                {upcomingQuery.isRefetchError && (
                  <RetryAlert error={upcomingQuery.error} onRetry={refetchAll} />
                )}
                <UpcomingEntries skaters={skaters} entries={entries} pastEntries={pastQuery.data} />
                <NextPageButton query={upcomingQuery} />
                {(pastQuery.isLoadingError || Boolean(pastQuery.data?.length)) && (
                  <Section title={t('entries.pastTitle')}>
                    <EntryHistoryList query={pastQuery} getDetail={getSkaterName} />
                  </Section>
                )}
              </ScrollContent>
            )}
          </QueryContent>
        )}
      </QueryContent>
    </Screen>
  );
}

type UpcomingProps = { skaters: Skater[]; entries: Entry[]; pastEntries: Entry[] | undefined };

/** One group for each of the user's skaters, then one for each deleted skater who still has an entry. */
function UpcomingEntries({
  skaters,
  entries,
  pastEntries = [],
}: UpcomingProps): ReactElement | ReactElement[] {
  const namesBySkaterId = new Map([
    ...skaters.map(({ id, fullName }) => [id, fullName] as const),
    ...entries.map((entry) => [entry.skaterId, getSkaterName(entry)] as const),
  ]);
  if (namesBySkaterId.size === 0) return <NoSkatersMessage />;

  return [...namesBySkaterId].map(([skaterId, name]) => (
    <SkaterEntryGroup
      key={skaterId}
      name={name}
      skater={skaters.find(({ id }) => id === skaterId)}
      entries={sortUpcomingEntries(entries.filter((entry) => entry.skaterId === skaterId))}
      hasPastEntries={pastEntries.some((entry) => entry.skaterId === skaterId)}
    />
  ));
}
