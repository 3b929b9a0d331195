import { useMutation } from '@tanstack/react-query';
import BellOff from 'lucide-react-native/icons/bell-off';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfigQuery } from '@/core/api/referenceQueries';
import type { NotificationTopic } from '@/core/api/types';
import { getServices } from '@/core/device/services';
import { useCurrentUser } from '@/core/session/useCurrentUser';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { Typography } from '@/shared/components/Typography';

import { SwitchMark } from '../components/SwitchMark';
import { updateAccount } from '../updateAccount';

const TOPICS: NotificationTopic[] = ['skaters', 'events', 'circulars', 'approvals'];

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isPushDisabled = useConfigQuery().data?.isPushEnabled === false;
  const mutedTopicsMutation = useMutation({
    mutationFn: (mutedTopics: NotificationTopic[]) => updateAccount({ mutedTopics }),
    // One scope sends the requests in order, so that the last of several quick taps wins.
    scope: { id: 'mutedTopics' },
  });
  // A refetch of the account can lag behind the taps, so the last request decides unless it failed.
  const { variables: requestedTopics, isError } = mutedTopicsMutation;
  const mutedTopics = requestedTopics && !isError ? requestedTopics : user.mutedTopics;

  const toggleTopic = (topic: NotificationTopic): void =>
    mutedTopicsMutation.mutate(
      mutedTopics.includes(topic)
        ? mutedTopics.filter((mutedTopic) => mutedTopic !== topic)
        : [...mutedTopics, topic],
    );

  return (
    <Screen title={t('account.notifications.title')}>
      <ScrollContent>
        {isPushDisabled && (
          <InlineAlert tone="warning" icon={BellOff} message={t('account.notifications.pushDisabled')} />
        )}
        <Typography color="secondaryText">{t('account.notifications.explanation')}</Typography>
        <ListGroup>
          {TOPICS.map((topic) => (
            <ListRow
              key={topic}
              role="switch"
              aria-checked={!mutedTopics.includes(topic)}
              title={t(`account.notifications.topic.${topic}.title`)}
              subtitle={t(`account.notifications.topic.${topic}.subtitle`)}
              accessory={<SwitchMark isOn={!mutedTopics.includes(topic)} />}
              changesData
              onPress={() => toggleTopic(topic)}
            />
          ))}
        </ListGroup>
        <ListGroup>
          <ListRow
            icon={Settings}
            title={t('account.notifications.systemSettings')}
            subtitle={t('account.notifications.systemSettingsHint')}
            onPress={() => void getServices().openSystemSettings()}
          />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
