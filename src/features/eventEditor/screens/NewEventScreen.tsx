import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Event } from '@/core/api/types';
import { FormQueryContent } from '@/core/forms/FormQueryContent';
import { hasAnyRole } from '@/core/session/sessionStore';
import { useCurrentUser } from '@/core/session/useCurrentUser';
import { useEventQuery } from '@/features/events';
import { Screen } from '@/shared/components/Screen';

import { NewEventForm } from '../components/NewEventForm';
import { buildCopyValues, EMPTY_EVENT_VALUES } from '../eventFormValues';

export function NewEventScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { sourceEventId } = useLocalSearchParams<{ sourceEventId?: string }>();
  if (sourceEventId) return <CopyEventScreen sourceEventId={sourceEventId} />;

  const level = hasAnyRole(user, ['state_admin']) ? 'state' : 'district';
  return (
    <Screen title={t('eventEditor.newEvent')}>
      <NewEventForm defaultValues={{ ...EMPTY_EVENT_VALUES, level, districtId: user.districtId ?? '' }} />
    </Screen>
  );
}

function CopyEventScreen({ sourceEventId }: { sourceEventId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useEventQuery(sourceEventId);

  return (
    <Screen title={t('eventEditor.manage.copy')}>
      <FormQueryContent query={query}>{(event) => <CopyEventForm sourceEvent={event} />}</FormQueryContent>
    </Screen>
  );
}

function CopyEventForm({ sourceEvent }: { sourceEvent: Event }): ReactElement {
  const { t } = useTranslation();
  const [defaultValues] = useState(() => buildCopyValues(sourceEvent));
  return <NewEventForm defaultValues={defaultValues} notice={t('eventEditor.form.copyNotice')} />;
}
