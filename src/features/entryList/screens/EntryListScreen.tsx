import { useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/core/components/QueryContent';
import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { useSearchText } from '@/shared/hooks/useSearchText';

import { useEntrySummaryQuery, useEventEntriesQuery } from '../api';
import { ChestNumberSheet } from '../components/ChestNumberSheet';
import { EntryListActionBar } from '../components/EntryListActionBar';
import { EntryListContent } from '../components/EntryListContent';
import { ExportSheet } from '../components/ExportSheet';
import { SummarySheet } from '../components/SummarySheet';
import type { EntryFilters } from '../entryFilters';

export function EntryListScreen(): ReactElement {
  const { t } = useTranslation();
  const { eventId, clubId } = useLocalSearchParams<{ eventId: string; clubId?: string }>();
  const [search, setSearchText] = useSearchText();
  const [filters, setFilters] = useState<EntryFilters>({ clubId });
  const [sheetName, setSheetName] = useState<'summary' | 'numbers' | 'export'>();
  const summaryQuery = useEntrySummaryQuery(eventId);
  const entriesQuery = useEventEntriesQuery(eventId, { ...filters, search });
  const closeSheet = (): void => setSheetName(undefined);

  // Pull to refresh refetches the totals too.
  const refetchAll: typeof entriesQuery.refetch = () => {
    void summaryQuery.refetch();
    return entriesQuery.refetch();
  };

  return (
    <Screen
      title={t('entryList.title')}
      updatedAt={summaryQuery.dataUpdatedAt}
      action={
        Boolean(summaryQuery.data?.clubs.length) && (
          <IconButton
            icon={Share}
            label={t('entryList.exports.title')}
            onPress={() => setSheetName('export')}
          />
        )
      }
    >
      <QueryContent query={{ ...summaryQuery, refetch: refetchAll }} placeholder="filteredFigures">
        {(summary) => (
          <>
            <EntryListContent
              summary={summary}
              query={{ ...entriesQuery, refetch: refetchAll }}
              search={search}
              filters={filters}
              onSearchTextChange={setSearchText}
              onFiltersChange={setFilters}
              onOpenSheet={setSheetName}
            />
            <EntryListActionBar eventId={eventId} summary={summary} />
            {sheetName === 'summary' && (
              <SummarySheet summary={summary} onFilter={setFilters} onClose={closeSheet} />
            )}
            {sheetName === 'numbers' && (
              <ChestNumberSheet eventId={eventId} summary={summary} onClose={closeSheet} />
            )}
            {sheetName === 'export' && (
              <ExportSheet eventId={eventId} summary={summary} filters={filters} onClose={closeSheet} />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
