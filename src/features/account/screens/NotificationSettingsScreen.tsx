import { useMutation, useMutationState } from '@tanstack/react-query';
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

import { updateAccount } from '../api';
import { SwitchMark } from '../components/SwitchMark';

const TOPICS: NotificationTopic[] = ['skaters', 'events', 'circulars', 'approvals'];
const MUTATION_KEY = ['topicChange'];

type TopicChange = { topic: NotificationTopic; isMuted: boolean };

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isPushDisabled = useConfigQuery().data?.isPushEnabled === false;
  const { mutate: changeTopic } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (topicChange: TopicChange) => updateAccount({ topicChange }),
    // One scope sends the requests in order, so that the value of the last tap is stored.
    scope: { id: 'topicChange' },
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: ({ state }) => state.variables as TopicChange,
  });

  const isTopicMuted = (topic: NotificationTopic): boolean =>
    pendingChanges.filter((change) => change.topic === topic).at(-1)?.isMuted ??
    user.mutedTopics.includes(topic);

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
              aria-checked={!isTopicMuted(topic)}
              title={t(`account.notifications.topic.${topic}.title`)}
              subtitle={t(`account.notifications.topic.${topic}.subtitle`)}
              accessory={<SwitchMark isOn={!isTopicMuted(topic)} />}
              requiresConnection
              onPress={() => changeTopic({ topic, isMuted: !isTopicMuted(topic) })}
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
