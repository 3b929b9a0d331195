import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { INLINE_ERROR } from '@/core/api/queryClient';
import type { ContactType } from '@/core/api/types';
import { useCurrentUser } from '@/core/session/useCurrentUser';
import { Button } from '@/shared/components/Button';
import { ConfirmationSheet } from '@/shared/components/ConfirmationSheet';
import { formatContact } from '@/shared/formatting/text';
import { navigateBack } from '@/shared/navigation';
import { showToast } from '@/shared/state/toastStore';

import { removeContact } from '../api';

/** Offered while the user has both contact types. */
export function RemoveContactButton({ contactType }: { contactType: ContactType }): ReactElement | null {
  const { t } = useTranslation();
  const { phone, email } = useCurrentUser();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const mutation = useMutation({
    mutationFn: () => removeContact(contactType),
    onSuccess: () => {
      showToast(t('account.contact.removed'));
      navigateBack();
    },
    meta: INLINE_ERROR,
  });
  if (!phone || !email) return null;

  const contact = formatContact(contactType === 'phone' ? phone : email);
  const otherContact = formatContact(contactType === 'phone' ? email : phone);
  return (
    <>
      <Button
        variant="danger"
        requiresConnection
        label={t(`account.${contactType}.remove`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ConfirmationSheet
          title={t(`account.${contactType}.remove`)}
          message={t('account.contact.removal', { contact, otherContact })}
          confirmLabel={t('common.remove')}
          isDestructive
          mutation={mutation}
          onConfirm={() => mutation.mutate()}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
