import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { callApi } from '@/core/api/apiClient';
import type { Member } from '@/core/api/types';
import { ReasonSheet } from '@/core/components/ReasonSheet';
import { Button } from '@/shared/components/Button';
import { showToast } from '@/shared/state/toastStore';

import { SkaterDetails } from './SkaterDetails';
import { SkaterSheet } from './SkaterSheet';

type Props = { member: Member; canRemove: boolean; onClose: () => void };

export function MemberSheet({ member, canRemove, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [isRemovalOpen, setIsRemovalOpen] = useState(false);
  const { id: skaterId, fullName: name } = member;

  const removeMember = (reason: string): Promise<unknown> =>
    callApi((apiClient) =>
      apiClient.POST('/skaters/{skaterId}/membership/removal', {
        params: { path: { skaterId } },
        body: { reason },
      }),
    );

  return (
    <SkaterSheet
      name={name}
      skaterId={skaterId}
      hasDuplicate={member.hasDuplicate}
      onClose={onClose}
      action={
        canRemove && (
          <Button
            variant="danger"
            label={t('approvals.removal.open')}
            changesData
            onPress={() => setIsRemovalOpen(true)}
          />
        )
      }
    >
      <SkaterDetails skater={member} />
      {isRemovalOpen && (
        <ReasonSheet
          title={t('approvals.removal.title', { name })}
          message={t('approvals.removal.message')}
          confirmLabel={t('common.remove')}
          commonReasons={Object.values(t('approvals.removal.commonReasons', { returnObjects: true }))}
          mutationFn={removeMember}
          onSuccess={() => {
            onClose();
            showToast(t('approvals.removal.done', { name }));
          }}
          onClose={() => setIsRemovalOpen(false)}
        />
      )}
    </SkaterSheet>
  );
}
