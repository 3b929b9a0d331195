import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { Typography } from '@/shared/components/Typography';
import { getServerTime, useServerTime } from '@/shared/state/serverTime';
import { showToast } from '@/shared/state/toastStore';

import { requestCode } from '../api';

type Props = { contact: string; resendAfterSeconds: number; onResent: () => void };

export function ResendControl({ contact, resendAfterSeconds, onResent }: Props): ReactElement {
  const { t } = useTranslation();
  const [sentAt, setSentAt] = useState(getServerTime);
  const secondCount = useServerTime((now) =>
    Math.max(0, resendAfterSeconds - Math.floor((now.getTime() - sentAt.getTime()) / 1000)),
  );
  const resendMutation = useMutation({
    mutationFn: () => requestCode(contact),
    onSuccess: () => {
      setSentAt(getServerTime());
      onResent();
      showToast(t('auth.verify.resent'));
    },
  });

  if (secondCount > 0) {
    return (
      <Typography variant="small" color="secondaryText" align="center">
        {t('auth.verify.resendIn', { secondCount })}
      </Typography>
    );
  }
  return (
    <Button
      variant="link"
      isCompact
      requiresConnection
      label={t('auth.verify.resend')}
      isLoading={resendMutation.isPending}
      onPress={() => resendMutation.mutate()}
    />
  );
}
