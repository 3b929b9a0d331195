import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QuerySectionContent } from '@/core/components/QueryContent';
import { useOwnSkatersQuery } from '@/features/skaters';
import { ListGroup } from '@/shared/components/ListGroup';
import { TitledSection } from '@/shared/components/SectionHeading';

import { EntryHistoryRow } from './EntryHistoryRow';
import { NextPageButton } from './NextPageButton';
import { NoEntriesRow } from './NoEntriesRow';
import { useSkaterEntriesQuery } from '../api';

/** The skater's entries that the user may read, newest first, under their own heading. */
export function SkaterEntryHistory({ skaterId }: { skaterId: string }): ReactElement {
  const { t } = useTranslation();
  const { data: ownSkaters = [] } = useOwnSkatersQuery();
  const isOwnSkater = ownSkaters.some(({ id }) => id === skaterId);
  const entriesQuery = useSkaterEntriesQuery(skaterId, isOwnSkater);

  return (
    <TitledSection title={t('entries.historyTitle')}>
      <QuerySectionContent query={entriesQuery} placeholder="rows">
        {(entries) =>
          entries.length === 0 ? (
            <NoEntriesRow message={t('entries.noEntries')} hasNextStep={isOwnSkater} />
          ) : (
            <ListGroup>
              {entries.map((entry) => (
                <EntryHistoryRow key={entry.id} entry={entry} detail={entry.event.venue} />
              ))}
            </ListGroup>
          )
        }
      </QuerySectionContent>
      <NextPageButton query={entriesQuery} />
    </TitledSection>
  );
}
