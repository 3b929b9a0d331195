import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { INLINE_ERROR } from '@/core/api/queryClient';
import type { Role } from '@/core/api/types';
import { ConfirmationSheet } from '@/shared/components/ConfirmationSheet';
import { ListRow } from '@/shared/components/ListRow';
import { showToast } from '@/shared/state/toastStore';

import { updateAccount } from '../api';
import { isSelfServiceRole, type SelfServiceRole } from '../selfServiceRoles';

type Props = { role: SelfServiceRole; currentRoles: Role[] };

export function AddRoleRow({ role, currentRoles }: Props): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const addRoleMutation = useMutation({
    mutationFn: () => updateAccount({ roles: [...currentRoles.filter(isSelfServiceRole), role] }),
    meta: INLINE_ERROR,
    onSuccess: () => {
      showToast(t(`account.addRole.${role}.success`));
      router.push('/skaters/new');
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
