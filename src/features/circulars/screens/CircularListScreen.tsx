import ScrollText from 'lucide-react-native/icons/scroll-text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getLevelOptions } from '@/core/formatting/options';
import { Button } from '@/shared/components/Button';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';
import { FilterBar, FilterChip } from '@/shared/components/FilterChip';
import { Screen } from '@/shared/components/Screen';
import { SearchField } from '@/shared/components/SearchField';
import { useSearchText } from '@/shared/hooks/useSearchText';

import { type CircularFilters, useCircularListQuery } from '../api';
import { getCircularTypeOptions } from '../circularAppearance';
import { CircularList } from '../components/CircularList';

export function CircularListScreen(): ReactElement {
  const { t } = useTranslation();
  const [filters, setFilters] = useState<CircularFilters>({});
  const [search, setSearchText] = useSearchText();
  const query = useCircularListQuery({ ...filters, search });
  const hasFilters = Object.values(filters).some(Boolean);
  const emptyKey = hasFilters ? 'circulars.emptyFiltered' : 'circulars.empty';

  return (
    <Screen title={t('circulars.title')} updatedAt={query.dataUpdatedAt}>
      <SearchField placeholder={t('circulars.search')} onChangeText={setSearchText} />
      <FilterBar>
        <FilterChip
          label={t('circulars.level')}
          options={getLevelOptions()}
          value={filters.level}
          onChange={(level) => setFilters({ ...filters, level })}
        />
        <FilterChip
          label={t('circulars.typeLabel')}
          options={getCircularTypeOptions()}
          value={filters.circularType}
          onChange={(circularType) => setFilters({ ...filters, circularType })}
        />
      </FilterBar>
      <CircularList
        query={query}
        search={search}
        emptyMessage={
          <EmptyListMessage
            icon={ScrollText}
            title={t(`${emptyKey}.title`)}
            message={t(`${emptyKey}.message`)}
          >
            {hasFilters && (
              <Button
                variant="secondary"
                label={t('circulars.emptyFiltered.action')}
                onPress={() => setFilters({})}
              />
            )}
          </EmptyListMessage>
        }
      />
    </Screen>
  );
}
