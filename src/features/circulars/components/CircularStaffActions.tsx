import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { INLINE_ERROR } from '@/core/api/queryClient';
import { ActionBar } from '@/shared/components/ActionBar';
import { Button } from '@/shared/components/Button';
import { ButtonRow } from '@/shared/components/ButtonRow';
import { ConfirmationSheet } from '@/shared/components/ConfirmationSheet';
import { showToast } from '@/shared/state/toastStore';

import { retractCircular } from '../api';

export function CircularStaffActions({ circularId }: { circularId: string }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const retractMutation = useMutation({
    mutationFn: () => retractCircular(circularId),
    meta: INLINE_ERROR,
    onSuccess: () => {
      setIsSheetOpen(false);
      showToast(t('circulars.retraction.success'));
    },
  });

  return (
    <ActionBar>
      <ButtonRow>
        <Button
          variant="danger"
          requiresConnection
          label={t('circulars.retraction.action')}
          onPress={() => setIsSheetOpen(true)}
        />
        <Button
          variant="secondary"
          requiresConnection
          icon={Pencil}
          label={t('circulars.correction.action')}
          onPress={() => router.push(`/manage-circulars/${circularId}`)}
        />
      </ButtonRow>
      {isSheetOpen && (
        <ConfirmationSheet
          title={t('circulars.retraction.title')}
          message={t('circulars.retraction.message')}
          confirmLabel={t('circulars.retraction.action')}
          isDestructive
          mutation={retractMutation}
          onConfirm={() => retractMutation.mutate()}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </ActionBar>
  );
}
