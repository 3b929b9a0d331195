import { router } from 'expo-router';
import Building2 from 'lucide-react-native/icons/building-2';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Club } from '@/core/api/types';
import { PagedList } from '@/core/components/PagedList';
import { ClubStatusChip, useClubListQuery } from '@/features/clubs';
import { useOwnSkatersQuery } from '@/features/skaters';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { TitledSection } from '@/shared/components/SectionHeading';
import { Typography } from '@/shared/components/Typography';
import { formatDistrictName } from '@/shared/formatting/text';

import { ClubRow } from './ClubRow';

type Props = { search: string | undefined; skaterId: string | undefined };

export function ClubList({ search, skaterId }: Props): ReactElement {
  const { t } = useTranslation();
  const applications = useClubListQuery({ scope: 'applied', status: 'any' }).data ?? [];
  const skater = useOwnSkatersQuery().data?.find(({ id }) => id === skaterId);
  // As in the club picker, the list starts with the skater's district and a search covers the whole state.
  const districtId = search ? undefined : skater?.districtId;
  const query = useClubListQuery({ search, districtId });
  const emptyKey = districtId ? 'directory.noDistrictClubs' : 'directory.noClubs';
  const hasApplications = !search && !skater && applications.length > 0;
  const heading = skater
    ? t('directory.chooseClubFor', { name: skater.fullName })
    : t('directory.approvedClubs');

  const renderClub = useCallback((club: Club) => <ClubRow club={club} skaterId={skaterId} />, [skaterId]);

  return (
    <PagedList
      query={query}
      layout="rows"
      search={search}
      header={hasApplications && <ApplicationsSection applications={applications} />}
      getSectionKey={() => heading}
      renderItem={renderClub}
      footer={
        districtId && query.data?.length ? (
          <Typography variant="small" color="secondaryText" align="center">
            {t('directory.noDistrictClubs.message')}
          </Typography>
        ) : null
      }
      emptyMessage={
        <EmptyListMessage
          icon={Building2}
          title={t(`${emptyKey}.title`)}
          message={t(`${emptyKey}.message`)}
        />
      }
    />
  );
}

function ApplicationsSection({ applications }: { applications: Club[] }): ReactElement {
  const { t } = useTranslation();

  return (
    <TitledSection title={t('directory.yourApplications')}>
      <ListGroup>
        {applications.map((club) => (
          <ListRow
            key={club.id}
            title={club.name}
            subtitle={formatDistrictName(club.districtName, club.districtKannadaName)}
            trailing={<ClubStatusChip status={club.status} />}
            onPress={() => router.push(`/clubs/${club.id}`)}
          />
        ))}
      </ListGroup>
    </TitledSection>
  );
}
