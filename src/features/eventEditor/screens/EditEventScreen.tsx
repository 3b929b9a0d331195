import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/core/components/QueryContent';
import { Screen } from '@/shared/components/Screen';

import { EditEventForm } from '../components/EditEventForm';
import { useFormEventQuery } from '../hooks/managedEventQueries';

export function EditEventScreen(): ReactElement {
  const { t } = useTranslation();
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const query = useFormEventQuery(eventId);

  return (
    <Screen title={t('eventEditor.manage.edit')}>
      <QueryContent query={query} placeholder="form">
        {(event) => <EditEventForm latestEvent={event} />}
      </QueryContent>
    </Screen>
  );
}
