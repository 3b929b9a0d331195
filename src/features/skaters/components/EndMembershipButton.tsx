import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { INLINE_ERROR } from '@/core/api/queryClient';
import { Button } from '@/shared/components/Button';
import { ConfirmationSheet } from '@/shared/components/ConfirmationSheet';
import { IconButton } from '@/shared/components/IconButton';
import { showToast } from '@/shared/state/toastStore';

import { endMembership } from '../api';
import { describeMembershipEnd, type SkaterWithMembership } from '../membership';

const ICONS = { pending: X, approved: LogOut };

type Props = {
  skater: SkaterWithMembership;
  /** For the `action` of a row. */
  isIconOnly?: boolean;
};

/** Cancels a pending request or leaves the club, after a confirmation. */
export function EndMembershipButton({ skater, isIconOnly }: Props): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t(`skaters.membership.end.${skater.membershipStatus}.action`);

  return (
    <>
      {isIconOnly ? (
        <IconButton
          icon={ICONS[skater.membershipStatus]}
          color="secondaryText"
          requiresConnection
          label={`${label}: ${skater.fullName}`}
          onPress={() => setIsSheetOpen(true)}
        />
      ) : (
        <Button
          variant="danger"
          isCompact
          requiresConnection
          label={label}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && <EndMembershipSheet skater={skater} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function EndMembershipSheet({
  skater,
  onClose,
}: {
  skater: SkaterWithMembership;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const textKey = `skaters.membership.end.${skater.membershipStatus}` as const;
  const mutation = useMutation({
    mutationFn: () => endMembership(skater.id),
    onSuccess: () => {
      onClose();
      showToast(t(`${textKey}.done`, { name: skater.fullName, clubName: skater.clubName }));
    },
    meta: INLINE_ERROR,
  });

  return (
    <ConfirmationSheet
      title={t(`${textKey}.title`)}
      message={describeMembershipEnd(skater)}
      confirmLabel={t(`${textKey}.action`)}
      isDestructive
      mutation={mutation}
      onConfirm={() => mutation.mutate()}
      onClose={onClose}
    />
  );
}
