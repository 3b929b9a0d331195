import { useLocalSearchParams } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { OpenEvent } from '@/core/api/types';
import { PagedList } from '@/core/components/PagedList';
import { Button } from '@/shared/components/Button';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';
import { Screen } from '@/shared/components/Screen';
import { navigateBack } from '@/shared/navigation';

import { useOpenEventsQuery } from '../api';
import { ReminderRow } from '../components/ReminderRow';

export function OpenEventListScreen(): ReactElement {
  const { t } = useTranslation();
  const { clubId } = useLocalSearchParams<{ clubId: string }>();
  const query = useOpenEventsQuery(clubId);
  const renderEvent = useCallback(
    // The key keeps a recycled row from showing another event's pending reminder.
    (event: OpenEvent) => <ReminderRow key={event.id} clubId={clubId} event={event} hasEventTitle />,
    [clubId],
  );

  return (
    <Screen title={t('approvals.reminders.heading')} updatedAt={query.dataUpdatedAt}>
      <PagedList
        query={query}
        layout="rows"
        placeholder="textRows"
        renderItem={renderEvent}
        emptyMessage={
          <EmptyListMessage
            icon={CalendarOff}
            title={t('approvals.reminders.noEvents.title')}
            message={t('approvals.reminders.noEvents.message')}
          >
            <Button variant="secondary" label={t('common.goBack')} onPress={navigateBack} />
          </EmptyListMessage>
        }
      />
    </Screen>
  );
}
