import { router } from 'expo-router';
import Ticket from 'lucide-react-native/icons/ticket';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { EntryRecord } from '@/core/api/types';
import { EntryStatusChip } from '@/core/components/EntryStatusChip';
import { PagedList } from '@/core/components/PagedList';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';
import { ListRow } from '@/shared/components/ListRow';
import { ChipRow } from '@/shared/components/StatusChip';
import { formatWeekdayDate, getAssociationDate } from '@/shared/formatting/dates';
import { joinDetails } from '@/shared/formatting/text';

import { useEntryRecordsQuery } from '../api';

export function EntryRecordList({ search }: { search: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const query = useEntryRecordsQuery(search);

  const renderEntry = useCallback(
    (entry: EntryRecord) => (
      <ListRow
        title={entry.skaterName ?? t('common.removedSkater')}
        subtitle={`${entry.eventTitle}\n${joinDetails([entry.registrationNo, entry.clubName])}`}
        onPress={() => router.push(`/entries/${entry.id}`)}
      >
        <ChipRow>
          <EntryStatusChip {...entry} />
        </ChipRow>
      </ListRow>
    ),
    [t],
  );

  return (
    <PagedList
      query={query}
      layout="rows"
      placeholder="textRowSection"
      search={search}
      getSectionKey={(entry) => formatWeekdayDate(getAssociationDate(entry.createdAt))}
      renderItem={renderEntry}
      emptyMessage={
        <EmptyListMessage
          icon={Ticket}
          title={t('records.entries.emptyTitle')}
          message={t('records.entries.emptyMessage')}
        />
      }
    />
  );
}
