import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { INLINE_ERROR } from '@/core/api/queryClient';
import { endSession, signOut } from '@/core/session/signOut';
import { ConfirmationSheet } from '@/shared/components/ConfirmationSheet';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { Typography } from '@/shared/components/Typography';
import { useIsOffline } from '@/shared/state/connectionStore';

import { signOutEverywhere } from '../api';

export function SignOutGroup(): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'signOutEverywhere'>();
  const signOutEverywhereMutation = useMutation({
    mutationFn: signOutEverywhere,
    meta: INLINE_ERROR,
    onSuccess: endSession,
  });
  const isOffline = useIsOffline();
  const isSigningOutEverywhere = openSheet === 'signOutEverywhere';

  return (
    <>
      <ListGroup>
        <ListRow
          icon={LogOut}
          title={t('account.signOut.action')}
          hasChevron={false}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          icon={MonitorSmartphone}
          title={t('account.signOutEverywhere.action')}
          hasChevron={false}
          requiresConnection
          onPress={() => setOpenSheet('signOutEverywhere')}
        />
        <ListRow
          icon={Trash}
          title={t('account.deletion.title')}
          titleColor="danger"
          onPress={() => router.push('/settings/delete-account')}
        />
      </ListGroup>
      {openSheet && (
        <ConfirmationSheet
          title={t(`account.${openSheet}.title`)}
          message={t(`account.${openSheet}.message`)}
          confirmLabel={t('account.signOut.action')}
          isDestructive
          mutation={isSigningOutEverywhere ? signOutEverywhereMutation : undefined}
          onConfirm={() => (isSigningOutEverywhere ? signOutEverywhereMutation.mutate() : signOut())}
          onClose={() => setOpenSheet(undefined)}
        >
          {isOffline && !isSigningOutEverywhere && (
            <Typography color="secondaryText">{t('account.signOut.offlineMessage')}</Typography>
          )}
        </ConfirmationSheet>
      )}
    </>
  );
}
