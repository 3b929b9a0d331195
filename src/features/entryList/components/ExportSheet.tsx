import { useMutation } from '@tanstack/react-query';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, INLINE_ERROR } from '@/core/api/queryClient';
import type { EntrySummary } from '@/core/api/types';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { ListGroup } from '@/shared/components/ListGroup';
import { ScrollContent } from '@/shared/components/ScrollContent';

import { ExportRow } from './ExportRow';
import { shareEntryCsv, shareStartList } from '../api';
import { type EntryFilters, hasFilters } from '../entryFilters';

type Props = { eventId: string; summary: EntrySummary; filters: EntryFilters; onClose: () => void };

/** Stays open until the share sheet returns, because iOS presents nothing while a modal is being dismissed. */
export function ExportSheet({ eventId, summary, filters, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const {
    mutate,
    isPending,
    variables: format,
    error,
  } = useMutation({
    mutationFn: (chosenFormat: 'csv' | 'pdf') =>
      (chosenFormat === 'csv' ? shareEntryCsv : shareStartList)({ eventId, event: summary.event, filters }),
    onSuccess: onClose,
    meta: INLINE_ERROR,
  });
  const hasActiveEntriesOnly = !filters.status && summary.event.status !== 'cancelled';
  const hasStarters = [
    summary.countsByStatus.confirmed,
    summary.categories.find(({ code }) => code === filters.categoryCode)?.confirmedCount,
    summary.clubs.find(({ id }) => id === filters.clubId)?.confirmedCount,
  ].every((confirmedCount) => confirmedCount !== 0);

  return (
    <BottomSheet title={t('entryList.exports.title')} onClose={onClose}>
      <ScrollContent>
        {hasFilters(filters) && (
          <InlineAlert tone="accent" icon={ListFilter} message={t('entryList.exports.filtered')} />
        )}
        <ListGroup>
          <ExportRow
            icon={FileSpreadsheet}
            title={t('entryList.exports.csv')}
            subtitle={t(`entryList.exports.${hasActiveEntriesOnly ? 'activeCsvSummary' : 'csvSummary'}`)}
            disabled={isPending}
            isLoading={isPending && format === 'csv'}
            onPress={() => mutate('csv')}
          />
          <ExportRow
            icon={Printer}
            title={t('entryList.exports.startList')}
            subtitle={t(`entryList.exports.${hasStarters ? 'startListSummary' : 'startListUnavailable'}`)}
            disabled={isPending || !hasStarters}
            isLoading={isPending && format === 'pdf'}
            onPress={() => mutate('pdf')}
          />
        </ListGroup>
        {error && <InlineAlert message={getErrorMessage(error)} />}
      </ScrollContent>
    </BottomSheet>
  );
}
