import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/shared/components/IconButton';

import { shareRefundCsv } from '../api';

export function RefundExportButton(): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({
    mutationFn: shareRefundCsv,
  });

  return (
    <IconButton
      icon={Share}
      label={t('refunds.export')}
      requiresConnection
      aria-busy={isPending}
      disabled={isPending}
      onPress={() => mutate()}
    />
  );
}
