import { router } from 'expo-router';
import Hash from 'lucide-react-native/icons/hash';
import SearchX from 'lucide-react-native/icons/search-x';
import Ticket from 'lucide-react-native/icons/ticket';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { EntrySummary, ListedEntry } from '@/core/api/types';
import type { PagedQuery } from '@/core/api/usePagedQuery';
import { PagedList } from '@/core/components/PagedList';
import { Button } from '@/shared/components/Button';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { SearchField } from '@/shared/components/SearchField';
import { formatCount } from '@/shared/formatting/numbers';
import { spacingScale } from '@/shared/theme';

import { EntrantRow } from './EntrantRow';
import { EntryFilterBar } from './EntryFilterBar';
import { SummaryCard } from './SummaryCard';
import { formatCategorySummary } from '../categorySummary';
import { type EntryFilters, hasFilters } from '../entryFilters';

// Below this window height, at the default text size, a pinned summary would leave room for fewer than four rows.
const MIN_PINNED_SUMMARY_WINDOW_HEIGHT = 780;

type Props = {
  summary: EntrySummary;
  query: PagedQuery<ListedEntry>;
  search: string | undefined;
  filters: EntryFilters;
  onSearchTextChange: (text: string) => void;
  onFiltersChange: (filters: EntryFilters) => void;
  onOpenSheet: (sheetName: 'summary' | 'numbers') => void;
};

export function EntryListContent(props: Props): ReactElement {
  const { summary, query, search, filters, onSearchTextChange, onFiltersChange, onOpenSheet } = props;
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isSummaryPinned = height / fontScale >= MIN_PINNED_SUMMARY_WINDOW_HEIGHT;
  const confirmedCount = summary.countsByStatus.confirmed;
  const canAssignNumbers = summary.isOrganizer && !summary.hasChestNumbers && confirmedCount > 0;
  const summaryCard = <SummaryCard summary={summary} onPress={() => onOpenSheet('summary')} />;

  const hasNoMatches = hasFilters(filters) && query.data?.length === 0;
  const header = !search && !hasNoMatches && (!isSummaryPinned || canAssignNumbers) && (
    <>
      {!isSummaryPinned && summaryCard}
      {canAssignNumbers && (
        <ListGroup>
          <ListRow
            icon={Hash}
            iconColor="accent"
            title={t('entryList.numbers.title')}
            subtitle={t('entryList.numbers.summary', {
              count: confirmedCount,
              formattedCount: formatCount(confirmedCount),
            })}
            requiresConnection
            onPress={() => onOpenSheet('numbers')}
          />
        </ListGroup>
      )}
    </>
  );

  const emptyMessage = hasFilters(filters) ? (
    <EmptyListMessage
      icon={SearchX}
      title={t('common.noMatches.title')}
      message={t('entryList.empty.filteredMessage')}
    >
      <Button variant="secondary" label={t('entryList.filters.clear')} onPress={() => onFiltersChange({})} />
    </EmptyListMessage>
  ) : (
    <EmptyListMessage
      icon={Ticket}
      title={t('entryList.empty.title')}
      message={t('entryList.empty.message')}
    />
  );

  const renderEntry = useCallback(
    (entry: ListedEntry) => (
      <EntrantRow
        entry={entry}
        subtitle={formatSubtitle(entry, summary)}
        hasChestNumbers={summary.hasChestNumbers}
        hasCheckInStarted={summary.checkedInCount > 0}
        onOpen={openEntry}
      />
    ),
    [summary],
  );

  return (
    <>
      {isSummaryPinned && !isKeyboardVisible && <View style={styles.summary}>{summaryCard}</View>}
      {summary.clubs.length > 0 && (
        <>
          <SearchField
            placeholder={t(
              summary.isOrganizer ? 'entryList.searchPlaceholder' : 'entryList.skaterSearchPlaceholder',
            )}
            onChangeText={onSearchTextChange}
          />
          <EntryFilterBar summary={summary} filters={filters} onChange={onFiltersChange} />
        </>
      )}
      <PagedList
        query={query}
        layout="rows"
        search={search}
        header={header}
        emptyMessage={emptyMessage}
        renderItem={renderEntry}
      />
    </>
  );
}

function formatSubtitle({ clubName, categoryCodes }: ListedEntry, summary: EntrySummary): string {
  if (summary.isOrganizer || summary.clubs.length > 1) return clubName;
  return formatCategorySummary(
    categoryCodes.map(
      (code) => summary.categories.find((category) => category.code === code) ?? { code, name: null },
    ),
  );
}

function openEntry(entryId: string): void {
  router.push(`/entries/${entryId}`);
}

const styles = StyleSheet.create({
  summary: {
    paddingHorizontal: spacingScale.lg,
    paddingTop: spacingScale.xs,
    paddingBottom: spacingScale.md,
  },
});
