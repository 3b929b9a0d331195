import { router, useLocalSearchParams } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RoleGrant, User } from '@/core/api/types';
import { ContactGroup } from '@/core/components/ContactGroup';
import { QueryContent } from '@/core/components/QueryContent';
import { findCurrentRow, RecordSheet } from '@/core/components/RecordSheet';
import { StaffActionsRow } from '@/core/components/StaffActionsRow';
import { ActionBar } from '@/shared/components/ActionBar';
import { Button } from '@/shared/components/Button';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { ProfileHeader } from '@/shared/components/ProfileHeader';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { TitledSection } from '@/shared/components/SectionHeading';
import { StatusChip } from '@/shared/components/StatusChip';
import { formatFullDate, getAssociationDate } from '@/shared/formatting/dates';
import { joinDetails } from '@/shared/formatting/text';

import { useUserQuery } from '../api';
import { PersonAvatar } from '../components/PersonAvatar';
import { PersonSkatersSection } from '../components/PersonSkatersSection';
import { RevokeRoleSheet } from '../components/RevokeRoleSheet';
import { formatPersonName } from '../personNames';
import { formatGrantScope, isStaffGrant, isStaffRoleName } from '../roleGrants';

export function PersonScreen(): ReactElement {
  const { t } = useTranslation();
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const query = useUserQuery(userId);

  return (
    <Screen title={t('people.grant.person')} updatedAt={query.dataUpdatedAt}>
      <QueryContent query={query} placeholder="profile">
        {(person) => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <PersonSummary person={person} />
              <PersonSkatersSection userId={userId} />
              <RolesSection person={person} />
              <StaffActionsRow recordId={userId} />
            </ScrollContent>
            <ActionBar>
              <Button
                icon={UserPlus}
                label={t('people.grant.title')}
                requiresConnection
                onPress={() => router.push(`/people/grant?userId=${userId}`)}
              />
            </ActionBar>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function PersonSummary({ person }: { person: User }): ReactElement {
  const { t } = useTranslation();
  const { name, phone, email, roles, createdAt } = person;
  const selfServiceRoles = roles.filter((role) => !isStaffRoleName(role));

  return (
    <>
      <ProfileHeader
        image={<PersonAvatar name={name} size={80} />}
        name={formatPersonName(person)}
        subtitle={
          name
            ? t('people.joinedOn', { date: formatFullDate(getAssociationDate(createdAt)) })
            : t('people.notSignedUp')
        }
      >
        {selfServiceRoles.length > 0 &&
          selfServiceRoles.map((role) => <StatusChip key={role} label={t(`common.role.${role}`)} />)}
      </ProfileHeader>
      <ContactGroup phone={phone ?? person.unverifiedPhone} isPhoneUnverified={!phone} email={email} />
      <ListGroup>
        <ListRow
          icon={KeyRound}
          title={t('people.recovery.title')}
          subtitle={t('people.recovery.hint')}
          requiresConnection
          onPress={() => router.push(`/people/recover?userId=${person.id}`)}
        />
      </ListGroup>
    </>
  );
}

function RolesSection({ person }: { person: User }): ReactElement {
  const { t } = useTranslation();
  const [grantToRevoke, setGrantToRevoke] = useState<RoleGrant>();
  const grants = person.roleGrants.filter(isStaffGrant);
  const closeSheet = (): void => setGrantToRevoke(undefined);

  return (
    <TitledSection title={t('people.roles')}>
      <ListGroup>
        {grants.map((grant) => {
          const title = t(`common.role.${grant.role}`);
          const scope = formatGrantScope(grant);
          return (
            <ListRow
              key={grant.id}
              icon={ShieldCheck}
              iconColor="accent"
              title={title}
              subtitle={joinDetails([
                scope,
                grant.isClubSuspended && t('clubAdministration.filters.suspended'),
              ])}
              trailing={
                <Button
                  variant="danger"
                  isCompact
                  label={t('common.remove')}
                  aria-label={t('people.revoke.label', { role: joinDetails([title, scope]) })}
                  requiresConnection
                  onPress={() => setGrantToRevoke(grant)}
                />
              }
            />
          );
        })}
        {grants.length === 0 && (
          <ListRow icon={ShieldCheck} title={t('people.noRoles')} subtitle={t('people.noRolesHint')} />
        )}
      </ListGroup>
      {grantToRevoke && (
        <RecordSheet
          record={findCurrentRow<RoleGrant>(grants, grantToRevoke)}
          notice={{ title: t(`common.role.${grantToRevoke.role}`), message: t('people.revoke.done') }}
          onClose={closeSheet}
        >
          {(grant) => <RevokeRoleSheet person={person} grant={grant} onClose={closeSheet} />}
        </RecordSheet>
      )}
    </TitledSection>
  );
}
