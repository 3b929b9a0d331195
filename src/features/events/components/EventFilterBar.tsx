import { utc } from '@date-fns/utc';
import { addMonths } from 'date-fns/addMonths';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDistrictOptions } from '@/core/api/referenceQueries';
import { renderListStatus } from '@/core/components/renderListStatus';
import { getDisciplineOptions, getLevelOptions } from '@/core/formatting/options';
import { ChoiceChip } from '@/shared/components/ChoiceChip';
import { FilterBar, FilterChip } from '@/shared/components/FilterChip';
import type { Option } from '@/shared/components/OptionSheet';
import { formatDatePattern, getAssociationDate } from '@/shared/formatting/dates';

import type { EventFilters } from '../api';

const MONTH_OPTION_COUNT = 12;

type Props = { filters: EventFilters; onChange: (filters: EventFilters) => void };

export function EventFilterBar({ filters, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const districtOptions = useDistrictOptions();
  const isPast = filters.period === 'past';

  return (
    <FilterBar>
      <FilterChip
        label={t('events.filters.month')}
        options={buildMonthOptions(isPast)}
        value={filters.month}
        onChange={(month) => onChange({ ...filters, month })}
      />
      <FilterChip
        label={t('events.filters.level')}
        options={getLevelOptions()}
        value={filters.level}
        onChange={(level) => onChange({ ...filters, level })}
      />
      <FilterChip
        label={t('events.filters.district')}
        options={districtOptions.options}
        listStatus={renderListStatus(districtOptions.optionsQuery)}
        value={filters.districtId}
        onChange={(districtId) => onChange({ ...filters, districtId })}
      />
      <FilterChip
        label={t('events.filters.discipline')}
        options={getDisciplineOptions()}
        value={filters.discipline}
        onChange={(discipline) => onChange({ ...filters, discipline })}
      />
      <ChoiceChip
        role="checkbox"
        label={t('events.filters.past')}
        isSelected={isPast}
        onPress={() => onChange({ ...filters, month: undefined, period: isPast ? undefined : 'past' })}
      />
    </FilterBar>
  );
}

function buildMonthOptions(isPast: boolean): Option<string>[] {
  return Array.from({ length: MONTH_OPTION_COUNT }, (_, index) => {
    const date = addMonths(getAssociationDate(), isPast ? -index : index, { in: utc });
    return { value: formatDatePattern(date, 'yyyy-MM'), label: formatDatePattern(date, 'MMMM yyyy') };
  });
}
