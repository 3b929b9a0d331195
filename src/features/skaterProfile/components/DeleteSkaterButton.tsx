import { useMutation } from '@tanstack/react-query';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { INLINE_ERROR } from '@/core/api/queryClient';
import type { Skater } from '@/core/api/types';
import { Button } from '@/shared/components/Button';
import { ConfirmationSheet } from '@/shared/components/ConfirmationSheet';
import { navigateBack } from '@/shared/navigation';
import { showToast } from '@/shared/state/toastStore';

import { deleteSkater } from '../api';

export function DeleteSkaterButton({ skater }: { skater: Skater }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = skater.fullName;
  const mutation = useMutation({
    mutationFn: () => deleteSkater(skater.id),
    onSuccess: () => {
      setIsSheetOpen(false);
      showToast(t('skaters.deletion.done', { name }));
      navigateBack();
    },
    meta: INLINE_ERROR,
  });

  return (
    <>
      <Button
        variant="danger"
        icon={Trash2}
        requiresConnection
        label={t('skaters.deletion.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ConfirmationSheet
          title={t('skaters.deletion.title', { name })}
          message={t('skaters.deletion.message')}
          confirmLabel={t('skaters.deletion.action')}
          isDestructive
          mutation={mutation}
          onConfirm={() => mutation.mutate()}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
