import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormQueryContent } from '@/core/forms/FormQueryContent';
import { useEventQuery } from '@/features/events';
import { Screen } from '@/shared/components/Screen';

import { EditEventForm } from '../components/EditEventForm';

export function EditEventScreen(): ReactElement {
  const { t } = useTranslation();
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const query = useEventQuery(eventId);

  return (
    <Screen title={t('eventEditor.manage.edit')}>
      <FormQueryContent query={query}>{(event) => <EditEventForm latestEvent={event} />}</FormQueryContent>
    </Screen>
  );
}
