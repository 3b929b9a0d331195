import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { INLINE_ERROR } from '@/core/api/queryClient';
import { ConfirmationSheet } from '@/shared/components/ConfirmationSheet';
import { showToast } from '@/shared/state/toastStore';

import { undoImport } from '../api';
import { buildCountOptions } from '../formatting';

type Props = { importId: string; onUndone: () => void; onClose: () => void };

export function UndoSheet({ importId, onUndone, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const mutation = useMutation({
    mutationFn: () => undoImport(importId),
    onSuccess: ({ deletedCount }) => {
      showToast(
        deletedCount > 0
          ? t('imports.undo.done', buildCountOptions(deletedCount))
          : t('imports.undo.noneLeft'),
      );
      onUndone();
    },
    meta: INLINE_ERROR,
  });

  return (
    <ConfirmationSheet
      title={t('imports.undo.title')}
      message={t('imports.undo.message')}
      confirmLabel={t('imports.undo.confirm')}
      isDestructive
      mutation={mutation}
      onConfirm={() => mutation.mutate()}
      onClose={onClose}
    />
  );
}
