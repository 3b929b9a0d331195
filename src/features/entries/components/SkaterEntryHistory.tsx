import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOwnSkatersQuery } from '@/features/skaters';
import { Section } from '@/shared/components/SectionHeading';

import { EntryHistoryList } from './EntryHistoryList';
import { NoEntriesRow } from './NoEntriesRow';
import { useSkaterEntriesQuery } from '../hooks/entryQueries';

/** The skater's entries that the user may read, newest first, under their own heading. */
export function SkaterEntryHistory({ skaterId }: { skaterId: string }): ReactElement {
  const { t } = useTranslation();
  const { data: ownSkaters = [] } = useOwnSkatersQuery();
  const isOwnSkater = ownSkaters.some(({ id }) => id === skaterId);
  const entriesQuery = useSkaterEntriesQuery(skaterId, isOwnSkater);

  return (
    <Section title={t('entries.historyTitle')}>
      {entriesQuery.data?.length === 0 ? (
        <NoEntriesRow message={t('entries.noEntries')} hasEventsLink={isOwnSkater} />
      ) : (
        <EntryHistoryList query={entriesQuery} getDetail={(entry) => entry.event.venue} />
      )}
    </Section>
  );
}
