import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { INLINE_ERROR, RETRY_UNKNOWN_OUTCOME } from '@/core/api/queryClient';
import type { Skater } from '@/core/api/types';
import { ConfirmationSheet } from '@/shared/components/ConfirmationSheet';
import { showToast } from '@/shared/state/toastStore';

import { deleteSkater } from '../api';

type Props = { skater: Pick<Skater, 'id' | 'fullName'>; onClose: () => void; onDeleted?: () => void };

export function DeleteSkaterSheet({ skater, onClose, onDeleted }: Props): ReactElement {
  const { t } = useTranslation();
  const name = skater.fullName;
  const mutation = useMutation({
    ...RETRY_UNKNOWN_OUTCOME,
    mutationFn: () => deleteSkater(skater.id),
    onSuccess: () => {
      onClose();
      showToast(t('skaters.deletion.done', { name }));
      onDeleted?.();
    },
    meta: INLINE_ERROR,
  });

  return (
    <ConfirmationSheet
      title={t('skaters.deletion.title', { name })}
      message={t('skaters.deletion.message')}
      confirmLabel={t('skaters.deletion.action')}
      isDestructive
      mutation={mutation}
      onConfirm={() => mutation.mutate()}
      onClose={onClose}
    />
  );
}
