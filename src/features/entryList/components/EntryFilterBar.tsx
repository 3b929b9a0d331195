import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EntryListStatus, EntrySummary } from '@/core/api/types';
import { getCategoryName } from '@/core/formatting/categories';
import { FilterBar, FilterChip } from '@/shared/components/FilterChip';
import type { Option } from '@/shared/components/OptionSheet';

import { type EntryFilters, listShownStatuses } from '../entryFilters';

type Props = { summary: EntrySummary; filters: EntryFilters; onChange: (filters: EntryFilters) => void };

export function EntryFilterBar({ summary, filters, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const statusOptions: Option<EntryListStatus>[] = [
    ...listShownStatuses(summary).map((value) => ({ value, label: t(`common.entryStatus.${value}`) })),
    { value: 'checked_in', label: t('entryList.checkedIn') },
    { value: 'not_checked_in', label: t('entryList.notCheckedIn') },
  ];

  return (
    <FilterBar>
      <FilterChip
        label={t('entryList.filters.category')}
        options={summary.categories.map((category) => ({
          value: category.code,
          label: getCategoryName(category),
          keywords: category.code,
        }))}
        value={filters.categoryCode}
        onChange={(categoryCode) => onChange({ ...filters, categoryCode })}
      />
      {(summary.clubs.length > 1 || filters.clubId !== undefined) && (
        <FilterChip
          label={t('entryList.filters.club')}
          options={summary.clubs.map((club) => ({ value: club.id, label: club.name }))}
          value={filters.clubId}
          onChange={(clubId) => onChange({ ...filters, clubId })}
        />
      )}
      <FilterChip
        label={t('entryList.filters.status')}
        options={statusOptions}
        value={filters.status}
        onChange={(status) => onChange({ ...filters, status })}
      />
    </FilterBar>
  );
}
