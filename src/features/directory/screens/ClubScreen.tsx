import { router, useLocalSearchParams } from 'expo-router';
import Building2 from 'lucide-react-native/icons/building-2';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClubDetail } from '@/core/api/types';
import { ContactGroup } from '@/core/components/ContactGroup';
import { QueryContent } from '@/core/components/QueryContent';
import { translateReason } from '@/core/formatting/reasons';
import { ClubStatusChip, useClubQuery } from '@/features/clubs';
import { useOwnSkatersQuery } from '@/features/skaters';
import { Avatar } from '@/shared/components/Avatar';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { ProfileHeader } from '@/shared/components/ProfileHeader';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { TitledSection } from '@/shared/components/SectionHeading';
import { Typography } from '@/shared/components/Typography';
import { formatDistrictName, joinDetails } from '@/shared/formatting/text';

import { ClubActionBar } from '../components/ClubActionBar';
import { OwnMembersSection } from '../components/OwnMembersSection';

const NOTICE_TONES = { pending: 'accent', rejected: 'danger', suspended: 'warning' } as const;

export function ClubScreen(): ReactElement {
  const { t } = useTranslation();
  const { clubId, skaterId } = useLocalSearchParams<{ clubId: string; skaterId?: string }>();
  const clubQuery = useClubQuery(clubId);
  const { data: ownSkaters, refetch: refetchOwnSkaters } = useOwnSkatersQuery();

  return (
    <Screen title={t('directory.club.title')} updatedAt={clubQuery.dataUpdatedAt}>
      <QueryContent query={clubQuery} placeholder="profile">
        {(club) => (
          <>
            <ScrollContent onRefresh={() => Promise.all([clubQuery.refetch(), refetchOwnSkaters()])}>
              <ClubSummary club={club} />
              {ownSkaters && <OwnMembersSection clubId={club.id} ownSkaters={ownSkaters} />}
              <ClubContactSection club={club} />
            </ScrollContent>
            {ownSkaters && <ClubActionBar club={club} ownSkaters={ownSkaters} initialSkaterId={skaterId} />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function ClubSummary({ club }: { club: ClubDetail }): ReactElement {
  const { t } = useTranslation();
  const { name, status, statusReason, memberCount } = club;

  return (
    <>
      <ProfileHeader
        image={<Avatar name={name} size={80} />}
        name={name}
        subtitle={joinDetails([
          formatDistrictName(club.districtName, club.districtKannadaName),
          memberCount > 0 && t('directory.memberCount', { count: memberCount }),
        ])}
      >
        <ClubStatusChip status={status} />
      </ProfileHeader>
      {status !== 'approved' && (
        <InlineAlert tone={NOTICE_TONES[status]} message={t(`directory.club.notice.${status}`)}>
          {statusReason ? (
            <Typography variant="small" weight="semibold">
              {t('directory.club.reason', { reason: translateReason(statusReason) })}
            </Typography>
          ) : null}
        </InlineAlert>
      )}
    </>
  );
}

function ClubContactSection({ club }: { club: ClubDetail }): ReactElement {
  const { t } = useTranslation();

  return (
    <TitledSection title={t('directory.contact.title')}>
      <ContactGroup
        names={club.adminNames}
        roleLabel={t('common.role.club_admin')}
        phone={club.contactPhone}
        formattedPhone={club.formattedContactPhone}
        email={club.contactEmail}
      />
      <ListGroup>
        {club.address && (
          <ListRow icon={MapPin} title={club.address} subtitle={t('directory.club.address')} />
        )}
        <ListRow
          icon={Building2}
          title={formatDistrictName(club.districtName, club.districtKannadaName)}
          subtitle={t('directory.club.district')}
          onPress={() => router.push(`/districts/${club.districtId}`)}
        />
      </ListGroup>
    </TitledSection>
  );
}
