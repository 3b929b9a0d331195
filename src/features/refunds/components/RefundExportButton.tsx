import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { shareCsv } from '@/core/api/shareCsv';
import { IconButton } from '@/shared/components/IconButton';
import { getAssociationDate } from '@/shared/formatting/dates';

export function RefundExportButton(): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      shareCsv(`${t('refunds.title')} ${getAssociationDate()}`, (apiClient, binaryResponse) =>
        apiClient.GET('/refunds.csv', binaryResponse),
      ),
  });

  return (
    <IconButton
      icon={Share}
      label={t('refunds.export')}
      changesData
      aria-busy={isPending}
      disabled={isPending}
      onPress={() => mutate()}
    />
  );
}
