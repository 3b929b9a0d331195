import { useMutation } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { INLINE_ERROR } from '@/core/api/queryClient';
import type { ClubDetail } from '@/core/api/types';
import { ReasonSheet } from '@/core/components/ReasonSheet';
import { ConfirmationSheet } from '@/shared/components/ConfirmationSheet';
import { showToast } from '@/shared/state/toastStore';

import { decideClub, reinstateClub, suspendClub } from '../api';

export type ClubSheetName = 'reject' | 'suspend' | 'reinstate';

type Props = { name: ClubSheetName; club: ClubDetail; onClose: () => void };

export function ClubStatusSheet({ name, club, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const sheetProps = {
    title: t(`clubAdministration.${name}.title`),
    message: t(`clubAdministration.${name}.message`),
    confirmLabel: t(`clubAdministration.${name}.confirm`),
    onClose,
  };
  const acknowledgeChange = (): void =>
    showToast(t(`clubAdministration.${name}.done`, { clubName: club.name }));
  const reinstatement = useMutation({
    mutationFn: () => reinstateClub(club.id),
    meta: INLINE_ERROR,
    onSuccess: () => {
      onClose();
      acknowledgeChange();
    },
  });

  if (name === 'reinstate')
    return (
      <ConfirmationSheet {...sheetProps} mutation={reinstatement} onConfirm={() => reinstatement.mutate()} />
    );
  return (
    <ReasonSheet
      {...sheetProps}
      commonReasons={Object.values(t(`clubAdministration.${name}.commonReasons`, { returnObjects: true }))}
      mutationFn={(reason) =>
        name === 'reject' ? decideClub(club.id, { decision: 'reject', reason }) : suspendClub(club.id, reason)
      }
      onSuccess={() => {
        void notificationAsync(NotificationFeedbackType.Warning);
        acknowledgeChange();
      }}
    />
  );
}
