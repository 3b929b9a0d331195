import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventSummary } from '@/core/api/types';
import { PagedList } from '@/core/components/PagedList';
import { EventCard } from '@/features/events';
import { ActionBar } from '@/shared/components/ActionBar';
import { Button } from '@/shared/components/Button';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';
import { Screen } from '@/shared/components/Screen';
import { SearchField } from '@/shared/components/SearchField';
import { SegmentedTabs } from '@/shared/components/SegmentedTabs';
import { useSearchText } from '@/shared/hooks/useSearchText';

import { type ManagedEventTab, useManagedEventListQuery } from '../api';

const TABS: ManagedEventTab[] = ['upcoming', 'drafts', 'past'];

export function ManagedEventListScreen(): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<ManagedEventTab>('upcoming');
  const [search, setSearchText] = useSearchText();
  const query = useManagedEventListQuery(tab, search);

  return (
    <Screen title={t('eventEditor.list.title')} updatedAt={query.dataUpdatedAt}>
      <SegmentedTabs
        tabs={TABS.map((value) => ({ value, label: t(`eventEditor.list.${value}.tab`) }))}
        value={tab}
        onChange={setTab}
      />
      <SearchField placeholder={t('events.searchPlaceholder')} onChangeText={setSearchText} />
      <PagedList
        key={tab}
        query={query}
        layout="cards"
        search={search}
        renderItem={renderEvent}
        emptyMessage={
          <EmptyListMessage
            icon={Trophy}
            title={t(`eventEditor.list.${tab}.emptyTitle`)}
            message={t(`eventEditor.list.${tab}.emptyMessage`)}
          />
        }
      />
      <ActionBar>
        <Button
          requiresConnection
          icon={Plus}
          label={t('eventEditor.newEvent')}
          onPress={() => router.push('/manage-events/new')}
        />
      </ActionBar>
    </Screen>
  );
}

function renderEvent(event: EventSummary): ReactElement {
  return <EventCard event={event} onPress={() => router.push(`/manage-events/${event.id}`)} />;
}
