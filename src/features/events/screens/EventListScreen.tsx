import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Search from 'lucide-react-native/icons/search';
import Trophy from 'lucide-react-native/icons/trophy';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventSummary } from '@/core/api/types';
import { PagedList } from '@/core/components/PagedList';
import { Button } from '@/shared/components/Button';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';
import { IconButton } from '@/shared/components/IconButton';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { Screen } from '@/shared/components/Screen';
import { SearchField } from '@/shared/components/SearchField';
import { formatDatePattern } from '@/shared/formatting/dates';
import { useSearchText } from '@/shared/hooks/useSearchText';

import { type EventFilters, useEventListQuery } from '../api';
import { EventCard } from '../components/EventCard';
import { EventFilterBar } from '../components/EventFilterBar';

export function EventListScreen(): ReactElement {
  const { t } = useTranslation();
  const [filters, setFilters] = useState<EventFilters>({});
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [search, setSearchText] = useSearchText();
  const query = useEventListQuery({ ...filters, search });
  const hasFilters = Object.values(filters).some(Boolean);
  const emptyKey = hasFilters ? 'events.emptyFiltered' : 'events.empty';

  const toggleSearch = (): void => {
    setSearchText('');
    setIsSearchOpen(!isSearchOpen);
  };

  return (
    <Screen
      title={t(filters.period === 'past' ? 'events.filters.past' : 'events.title')}
      hasBackButton={false}
      updatedAt={query.dataUpdatedAt}
      action={
        <IconButton
          icon={isSearchOpen ? X : Search}
          label={t(isSearchOpen ? 'events.closeSearch' : 'events.search')}
          onPress={toggleSearch}
        />
      }
    >
      {isSearchOpen && (
        <SearchField autoFocus placeholder={t('events.searchPlaceholder')} onChangeText={setSearchText} />
      )}
      <EventFilterBar filters={filters} onChange={setFilters} />
      <PagedList
        query={query}
        layout="cards"
        search={search}
        header={
          filters.districtId !== undefined &&
          filters.level !== 'district' && (
            <InlineAlert
              tone="accent"
              icon={Info}
              message={t('events.filters.stateEventsHidden')}
              action={{
                label: t('events.filters.showStateEvents'),
                onPress: () => setFilters({ ...filters, districtId: undefined, level: 'state' }),
              }}
            />
          )
        }
        getSectionKey={(event) => formatDatePattern(event.startDate, 'MMMM yyyy')}
        renderItem={renderEvent}
        emptyMessage={
          <EmptyListMessage icon={Trophy} title={t(`${emptyKey}.title`)} message={t(`${emptyKey}.message`)}>
            <Button
              variant="secondary"
              label={t(`${emptyKey}.action`)}
              onPress={() => setFilters(hasFilters ? {} : { period: 'past' })}
            />
          </EmptyListMessage>
        }
      />
    </Screen>
  );
}

function renderEvent(event: EventSummary): ReactElement {
  return <EventCard event={event} onPress={() => router.push(`/events/${event.id}`)} />;
}
