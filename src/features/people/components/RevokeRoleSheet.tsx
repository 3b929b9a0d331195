import { useMutation } from '@tanstack/react-query';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { INLINE_ERROR } from '@/core/api/queryClient';
import type { RoleGrant, User } from '@/core/api/types';
import { useCurrentUser } from '@/core/session/useCurrentUser';
import { ConfirmationSheet } from '@/shared/components/ConfirmationSheet';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { showToast } from '@/shared/state/toastStore';

import { revokeRole } from '../api';
import { formatPersonName } from '../personNames';
import { formatGrantScope } from '../roleGrants';

type Props = { person: User; grant: RoleGrant; onClose: () => void };

export function RevokeRoleSheet({ person, grant, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const isOwnRole = useCurrentUser().id === person.id;
  const mutation = useMutation({
    mutationFn: () => revokeRole(person.id, grant.id),
    meta: INLINE_ERROR,
    onSuccess: () => {
      onClose();
      showToast(t('people.revoke.done'));
    },
  });

  return (
    <ConfirmationSheet
      title={t('people.revoke.title')}
      message={
        isOwnRole
          ? t('people.revoke.ownMessage')
          : t('people.revoke.message', { name: formatPersonName(person) })
      }
      confirmLabel={t('people.revoke.confirm')}
      isDestructive
      mutation={mutation}
      onConfirm={() => mutation.mutate()}
      onClose={onClose}
    >
      <ListGroup>
        <ListRow
          icon={ShieldCheck}
          title={t(`common.role.${grant.role}`)}
          subtitle={formatGrantScope(grant)}
        />
      </ListGroup>
    </ConfirmationSheet>
  );
}
