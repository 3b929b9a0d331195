import { useMutation } from '@tanstack/react-query';
import IdCard from 'lucide-react-native/icons/id-card';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { INLINE_ERROR } from '@/core/api/queryClient';
import { Button } from '@/shared/components/Button';
import { ConfirmationSheet } from '@/shared/components/ConfirmationSheet';
import { ListRow } from '@/shared/components/ListRow';

import { revealIdNumber } from '../api';

type Props = {
  skaterId: string;
  /** Masked for staff, and absent until the skater's detail has loaded. */
  idNumber: string | null | undefined;
  canReveal: boolean;
};

export function IdNumberRow({ skaterId, idNumber, canReveal }: Props): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // A mutation, not a query: each request writes an audit record, so none may be repeated in the background.
  const revealMutation = useMutation({
    mutationFn: () => revealIdNumber(skaterId),
    onSuccess: () => setIsSheetOpen(false),
    meta: INLINE_ERROR,
  });

  return (
    <>
      <ListRow
        icon={IdCard}
        title={revealMutation.data?.idNumber ?? idNumber ?? t('skaters.profile.idNumberHidden')}
        subtitle={t('skaters.form.idNumber')}
        action={
          canReveal &&
          !revealMutation.data && (
            <Button
              variant="link"
              isCompact
              requiresConnection
              label={t('skaters.reveal.action')}
              onPress={() => setIsSheetOpen(true)}
            />
          )
        }
      />
      {isSheetOpen && (
        <ConfirmationSheet
          title={t('skaters.reveal.title')}
          message={t('skaters.reveal.message')}
          confirmLabel={t('skaters.reveal.confirm')}
          mutation={revealMutation}
          onConfirm={() => revealMutation.mutate()}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
