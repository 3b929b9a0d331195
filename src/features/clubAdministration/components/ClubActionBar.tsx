import { useMutation } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { type Href, router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClubDetail } from '@/core/api/types';
import { useCurrentUser } from '@/core/session/useCurrentUser';
import { ActionBar } from '@/shared/components/ActionBar';
import { Button } from '@/shared/components/Button';
import { ButtonRow } from '@/shared/components/ButtonRow';
import { formatContact } from '@/shared/formatting/text';
import { showToast } from '@/shared/state/toastStore';

import type { ClubSheetName } from './ClubStatusSheet';
import { decideClub } from '../api';

type Props = { club: ClubDetail; isStateAdmin: boolean; onOpenSheet: (name: ClubSheetName) => void };

/** The next step for a club that is pending, is suspended or has no admin. */
export function ClubActionBar({ club, isStateAdmin, onOpenSheet }: Props): ReactElement | null {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const approval = useMutation({
    mutationFn: () => decideClub(club.id, { decision: 'approve' }),
    onSuccess: () => {
      void notificationAsync(NotificationFeedbackType.Success);
      showToast(t('clubAdministration.approve.done', { clubName: club.name }));
    },
  });

  if (club.status === 'pending') {
    return (
      <ActionBar>
        <ButtonRow>
          <Button
            variant="danger"
            label={t('clubAdministration.reject.action')}
            requiresConnection
            disabled={approval.isPending}
            onPress={() => onOpenSheet('reject')}
          />
          <Button
            icon={Check}
            label={t('clubAdministration.approve.action')}
            requiresConnection
            isLoading={approval.isPending}
            onPress={() => approval.mutate()}
          />
        </ButtonRow>
      </ActionBar>
    );
  }
  if (club.status === 'suspended') {
    return (
      <ActionBar>
        <Button
          label={t('clubAdministration.reinstate.action')}
          requiresConnection
          onPress={() => onOpenSheet('reinstate')}
        />
      </ActionBar>
    );
  }
  if (club.status === 'rejected' || club.adminUserIds.length > 0) return null;

  // Staff who applied for the club did so for someone else.
  const applicant = club.applicant?.id === user.id ? null : club.applicant;
  const appointmentPath: Href = isStateAdmin
    ? {
        pathname: '/people/grant',
        params: { role: 'club_admin', clubId: club.id, ...(applicant && { userId: applicant.id }) },
      }
    : {
        pathname: `/clubs/${club.id}/appoint-admin`,
        params: { adminContact: formatContact(applicant?.contact ?? ''), adminName: applicant?.name ?? '' },
      };
  return (
    <ActionBar
      hint={
        applicant?.name
          ? t('clubAdministration.withoutAdmin.applicantHint', { name: applicant.name })
          : undefined
      }
    >
      <Button
        icon={UserPlus}
        label={t('clubAdministration.withoutAdmin.action')}
        requiresConnection
        onPress={() => router.push(appointmentPath)}
      />
    </ActionBar>
  );
}
