import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isRecordUnavailable } from '@/core/api/ApiError';
import { queryClient } from '@/core/api/queryClient';
import type { Skater, SkaterDetail } from '@/core/api/types';
import { ContactGroup } from '@/core/components/ContactGroup';
import { QueryContent } from '@/core/components/QueryContent';
import { StaffActionsRow } from '@/core/components/StaffActionsRow';
import { hasAnyRole } from '@/core/session/sessionStore';
import { useCurrentUser } from '@/core/session/useCurrentUser';
import { UnclaimedSection } from '@/features/claims';
import { SkaterEntryHistory } from '@/features/entries';
import { AccountRow } from '@/features/people';
import { hasActiveMembership, isMinor, useOwnSkatersQuery, useSkaterQuery } from '@/features/skaters';
import { ActionBar } from '@/shared/components/ActionBar';
import { Avatar } from '@/shared/components/Avatar';
import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { ListGroup } from '@/shared/components/ListGroup';
import { ProfileHeader } from '@/shared/components/ProfileHeader';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { TitledSection } from '@/shared/components/SectionHeading';
import { StatusChip } from '@/shared/components/StatusChip';
import { calculateAge } from '@/shared/formatting/dates';
import { joinDetails } from '@/shared/formatting/text';
import { disciplineColors } from '@/shared/theme';

import { DeleteSkaterButton } from '../components/DeleteSkaterButton';
import { IdentitySection } from '../components/IdentitySection';
import { MembershipSection } from '../components/MembershipSection';
import { RecordSection } from '../components/RecordSection';
import { SkaterDetailsSection } from '../components/SkaterDetailsSection';

/** The owner manages the skater here; staff see the same screen with the owner's contact. */
export function SkaterProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { skaterId } = useLocalSearchParams<{ skaterId: string }>();
  const user = useCurrentUser();
  const detailQuery = useSkaterQuery(skaterId);
  const ownSkatersQuery = useOwnSkatersQuery();
  const ownSkater = ownSkatersQuery.data?.find(({ id }) => id === skaterId);
  // The detail is not kept on the phone, so the row of the cached list replaces it while offline.
  const skater = detailQuery.data ?? ownSkater;
  const isOwner = skater?.ownerUserId === user.id;

  return (
    <Screen
      title={t('skaters.profile.title')}
      updatedAt={detailQuery.dataUpdatedAt || (skater && ownSkatersQuery.dataUpdatedAt)}
      action={
        isOwner &&
        !isRecordUnavailable(detailQuery.error) && (
          <IconButton
            icon={Pencil}
            requiresConnection
            label={t('common.edit')}
            onPress={() => router.push(`/skaters/${skaterId}/edit`)}
          />
        )
      }
    >
      <QueryContent query={{ ...detailQuery, data: skater }} placeholder="profile">
        {(loadedSkater) => <SkaterProfile skater={loadedSkater} isOwner={isOwner} />}
      </QueryContent>
    </Screen>
  );
}

function SkaterProfile({
  skater,
  isOwner,
}: {
  skater: Skater & Partial<SkaterDetail>;
  isOwner: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const isStateAdmin = hasAnyRole(useCurrentUser(), ['state_admin']);
  const { id, fullName, dob, gender, disciplines, owner, canManageClaim = false } = skater;

  return (
    <>
      <ScrollContent onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
        <ProfileHeader
          image={<Avatar name={fullName} photoUrl={skater.photoUrl ?? skater.thumbnailUrl} size={80} />}
          name={fullName}
          subtitle={joinDetails([t('common.age', { age: calculateAge(dob) }), t(`common.gender.${gender}`)])}
          color={disciplineColors[disciplines[0] ?? 'speed']}
        >
          {disciplines.map((discipline) => (
            <StatusChip
              key={discipline}
              label={t(`common.discipline.${discipline}`)}
              color={disciplineColors[discipline]}
            />
          ))}
        </ProfileHeader>
        {!isOwner && owner && (
          <TitledSection title={t('skaters.profile.contact')}>
            <ContactGroup
              names={owner.name ? [owner.name] : []}
              roleLabel={t(isMinor(dob) ? 'common.role.parent' : 'skaters.profile.accountHolder')}
              phone={owner.phone}
              isPhoneUnverified={!owner.isPhoneVerified}
              email={owner.email}
            />
            {!skater.ownerUserId && (
              <UnclaimedSection skaterId={id} parent={owner} canCorrect={canManageClaim} />
            )}
            {isStateAdmin && skater.ownerUserId && (
              <ListGroup>
                <AccountRow userId={skater.ownerUserId} />
              </ListGroup>
            )}
          </TitledSection>
        )}
        <MembershipSection skater={skater} isOwner={isOwner} />
        <SkaterDetailsSection skater={skater} isOwner={isOwner} />
        <IdentitySection skater={skater} />
        {isStateAdmin && !isOwner && <RecordSection skaterId={id} />}
        <SkaterEntryHistory skaterId={id} />
        {!isOwner && <StaffActionsRow recordId={id} />}
        {(isOwner || canManageClaim) && <DeleteSkaterButton skater={skater} />}
      </ScrollContent>
      {isOwner && !hasActiveMembership(skater) && (
        <ActionBar>
          <Button
            requiresConnection
            label={t(skater.clubId ? 'skaters.membership.joinAnother' : 'skaters.membership.join')}
            onPress={() => router.push(`/directory?skaterId=${id}`)}
          />
        </ActionBar>
      )}
    </>
  );
}
