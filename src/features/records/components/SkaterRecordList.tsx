import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SkaterRecord } from '@/core/api/types';
import { PagedList } from '@/core/components/PagedList';
import { MatchingPeopleSection } from '@/features/people';
import { SkaterRecordRow, useSkaterRecordsQuery } from '@/features/skaters';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';

export function SkaterRecordList({ search }: { search: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const query = useSkaterRecordsQuery({ search });

  return (
    <PagedList
      query={query}
      layout="rows"
      search={search}
      header={search && <MatchingPeopleSection search={search} />}
      getSectionKey={search ? () => t('records.skaters.title') : undefined}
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

function renderSkater(skater: SkaterRecord): ReactElement {
  return <SkaterRecordRow skater={skater} ownerName={skater.ownerName} />;
}
