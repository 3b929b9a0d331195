import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryStatusChip } from '@/core/components/EntryStatusChip';
import { QuerySectionContent } from '@/core/components/QueryContent';
import { useOwnSkatersQuery } from '@/features/skaters';
import { Avatar } from '@/shared/components/Avatar';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { TitledSection } from '@/shared/components/SectionHeading';
import { abbreviateLongWords } from '@/shared/formatting/text';

import { NoEntriesRow } from './NoEntriesRow';
import { useOwnEntriesQuery } from '../api';
import { getSkaterName, sortUpcomingEntries } from '../entryState';

const MAX_ROW_COUNT = 4;

/** Renders nothing for a user without skaters. */
export function HomeEntriesSection(): ReactElement | null {
  const { t } = useTranslation();
  const entriesQuery = useOwnEntriesQuery('upcoming');
  const { data: skaters } = useOwnSkatersQuery();
  if (skaters?.length === 0) return null;

  return (
    <TitledSection
      title={t('entries.homeTitle')}
      action={{ label: t('common.seeAll'), onPress: () => router.navigate('/entries') }}
    >
      <QuerySectionContent query={entriesQuery} placeholder="rows">
        {(entries) =>
          entries.length === 0 ? (
            <NoEntriesRow message={t('entries.noUpcomingEntries')} />
          ) : (
            <ListGroup>
              {sortUpcomingEntries(entries)
                .slice(0, MAX_ROW_COUNT)
                .map((entry) => (
                  <ListRow
                    key={entry.id}
                    leading={
                      <Avatar
                        name={getSkaterName(entry)}
                        photoUrl={skaters?.find(({ id }) => id === entry.skaterId)?.thumbnailUrl}
                      />
                    }
                    title={abbreviateLongWords(getSkaterName(entry))}
                    subtitle={entry.event.title}
                    trailing={<EntryStatusChip {...entry} />}
                    onPress={() => router.push(`/entries/${entry.id}`)}
                  />
                ))}
            </ListGroup>
          )
        }
      </QuerySectionContent>
    </TitledSection>
  );
}
