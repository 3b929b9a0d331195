import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Skater } from '@/core/api/types';
import { PagedList } from '@/core/components/PagedList';
import { Avatar } from '@/shared/components/Avatar';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';
import { ListRow } from '@/shared/components/ListRow';
import { joinDetails } from '@/shared/formatting/text';

import { useSkaterRecordsQuery } from '../api';

export function SkaterRecordList({ search }: { search: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const query = useSkaterRecordsQuery(search);

  const renderSkater = useCallback(
    (skater: Skater) => (
      <ListRow
        leading={<Avatar name={skater.fullName} photoUrl={skater.thumbnailUrl} />}
        title={skater.fullName}
        subtitle={joinDetails([
          skater.registrationNo,
          skater.membershipStatus === 'approved' ? skater.clubName : t('records.skaters.noClub'),
        ])}
        onPress={() => router.push(`/skaters/${skater.id}`)}
      />
    ),
    [t],
  );

  return (
    <PagedList
      query={query}
      layout="rows"
      search={search}
      renderItem={renderSkater}
      emptyMessage={
        <EmptyListMessage
          icon={Users}
          title={t('records.skaters.emptyTitle')}
          message={t('records.skaters.emptyMessage')}
        />
      }
    />
  );
}
