import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Phone from 'lucide-react-native/icons/phone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClubDetail } from '@/core/api/types';
import { RoleHolderSection } from '@/features/people';
import { Button } from '@/shared/components/Button';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';

type Props = {
  club: ClubDetail;
  isStateAdmin: boolean;
  onSuspend: () => void;
};

/** The console, admins and suspension of a club that is approved or suspended. */
export function ClubManagementSections({ club, isStateAdmin, onSuspend }: Props): ReactElement {
  const { t } = useTranslation();
  const consolePath = `/clubs/${club.id}/console`;
  // The screen's action bar offers the appointment.
  const isAppointmentOffered = club.status === 'approved' && club.adminUserIds.length === 0;

  return (
    <>
      {club.adminUserIds.length === 0 && (
        <InlineAlert
          tone="warning"
          icon={UserRoundX}
          title={t('clubAdministration.filters.without_admin')}
          message={t(
            isStateAdmin
              ? 'clubAdministration.withoutAdmin.stateMessage'
              : 'clubAdministration.withoutAdmin.districtMessage',
          )}
        />
      )}
      <ListGroup>
        {isStateAdmin && (
          <ListRow
            icon={ClipboardCheck}
            title={t('manage.club.approvals')}
            subtitle={t('manage.club.approvalsHint')}
            onPress={() => router.push(`${consolePath}?tab=memberships`)}
          />
        )}
        <ListRow
          icon={Users}
          title={t('manage.club.roster')}
          subtitle={t('clubAdministration.memberCount', { count: club.memberCount })}
          onPress={() => router.push(`${consolePath}?tab=roster`)}
        />
        <ListRow
          icon={Phone}
          title={t('manage.contactDetails')}
          subtitle={
            [club.formattedContactPhone, club.contactEmail].filter(Boolean).join('\n') ||
            t('manage.club.contactHint')
          }
          onPress={() => router.push(`/clubs/${club.id}/contact`)}
        />
        {!isStateAdmin && club.adminNames.length > 0 && (
          <ListRow
            icon={ShieldCheck}
            title={t('people.holders.club_admin.title')}
            subtitle={club.adminNames.join(', ')}
          />
        )}
        {!isStateAdmin && !isAppointmentOffered && (
          <ListRow
            icon={UserPlus}
            titleColor="accent"
            requiresConnection
            title={t('people.holders.club_admin.add')}
            onPress={() => router.push(`/clubs/${club.id}/appoint-admin`)}
          />
        )}
      </ListGroup>
      {isStateAdmin && !isAppointmentOffered && (
        <RoleHolderSection staffRole={{ role: 'club_admin', clubId: club.id }} />
      )}
      {club.status === 'approved' && (
        <Button
          variant="danger"
          icon={Ban}
          label={t('clubAdministration.suspend.action')}
          requiresConnection
          onPress={onSuspend}
        />
      )}
    </>
  );
}
