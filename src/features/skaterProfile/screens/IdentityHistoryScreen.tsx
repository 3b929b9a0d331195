import { useLocalSearchParams } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IdentityChange } from '@/core/api/types';
import { PagedList } from '@/core/components/PagedList';
import { formatIdentityValue } from '@/features/skaters';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';
import { ListRow } from '@/shared/components/ListRow';
import { Screen } from '@/shared/components/Screen';
import { Typography } from '@/shared/components/Typography';
import { formatFullDate, formatTime, getAssociationDate } from '@/shared/formatting/dates';

import { useIdentityHistoryQuery } from '../api';

export function IdentityHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const { skaterId } = useLocalSearchParams<{ skaterId: string }>();
  const query = useIdentityHistoryQuery(skaterId);

  return (
    <Screen title={t('skaters.history.title')} updatedAt={query.dataUpdatedAt}>
      <PagedList
        query={query}
        layout="rows"
        getSectionKey={({ createdAt }) => formatFullDate(getAssociationDate(createdAt))}
        renderItem={renderChange}
        emptyMessage={
          <EmptyListMessage
            icon={History}
            title={t('skaters.history.empty.title')}
            message={t('skaters.history.empty.message')}
          />
        }
      />
    </Screen>
  );
}

function renderChange(change: IdentityChange): ReactElement {
  return <ChangeRow change={change} />;
}

function ChangeRow({ change }: { change: IdentityChange }): ReactElement {
  const { t } = useTranslation();
  const { field, oldValue, newValue, actorName, reason, createdAt } = change;
  return (
    <ListRow
      title={`${t(`skaters.form.${field}`)}: ${formatIdentityValue(field, newValue)}`}
      subtitle={t('audit.actorAndTime', {
        actorName: actorName ?? t('audit.removedUser'),
        time: formatTime(createdAt),
      })}
    >
      <Typography variant="small" color="warning">
        {t('skaters.history.oldValue', { value: formatIdentityValue(field, oldValue) })}
      </Typography>
      {reason && <Typography variant="small">{reason}</Typography>}
    </ListRow>
  );
}
