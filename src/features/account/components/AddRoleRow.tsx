import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { INLINE_ERROR } from '@/core/api/queryClient';
import { ConfirmationSheet } from '@/shared/components/ConfirmationSheet';
import { ListRow } from '@/shared/components/ListRow';
import { showToast } from '@/shared/state/toastStore';

import { updateAccount } from '../api';
import type { SelfServiceRole } from '../selfServiceRoles';

export function AddRoleRow({ role }: { role: SelfServiceRole }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const addRoleMutation = useMutation({
    mutationFn: () => updateAccount({ addedRole: role }),
    meta: INLINE_ERROR,
    onSuccess: () => {
      showToast(t(`account.addRole.${role}.success`));
      router.push(role === 'skater' ? '/skaters/new?source=skaterRole' : '/skaters/new');
    },
  });

  return (
    <>
      <ListRow
        icon={UserRoundPlus}
        title={t(`account.addRole.${role}.title`)}
        subtitle={t(`onboarding.roleDescription.${role}`)}
        requiresConnection
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ConfirmationSheet
          title={t(`account.addRole.${role}.title`)}
          message={t(`account.addRole.${role}.message`)}
          confirmLabel={t('account.addRole.confirm')}
          mutation={addRoleMutation}
          onConfirm={() => addRoleMutation.mutate()}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
