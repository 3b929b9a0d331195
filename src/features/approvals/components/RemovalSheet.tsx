import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '@/core/api/types';
import { ReasonSheet } from '@/core/components/ReasonSheet';
import { showToast } from '@/shared/state/toastStore';

import { removeMember } from '../api';

type Props = { member: Member; onClose: () => void };

export function RemovalSheet({ member, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { id: skaterId, fullName: name, registrationNo } = member;

  return (
    <ReasonSheet
      title={t('approvals.removal.title', { name: `${name} (${registrationNo})` })}
      message={t('approvals.removal.message')}
      confirmLabel={t('common.remove')}
      commonReasons={Object.values(t('approvals.removal.commonReasons', { returnObjects: true }))}
      mutationFn={(reason) => removeMember(skaterId, reason)}
      onSuccess={() => showToast(t('approvals.removal.done', { name }))}
      onClose={onClose}
    />
  );
}
