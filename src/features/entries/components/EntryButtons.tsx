import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Entry } from '@/core/api/types';
import { Button } from '@/shared/components/Button';
import { formatRupees } from '@/shared/formatting/numbers';

type Props = { entry: Entry; isCompact?: boolean };

export function PayButton({ entry, isCompact }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      changesData
      isCompact={isCompact}
      label={t('entries.pay', { amount: formatRupees(entry.feePaise) })}
      onPress={() => router.push(`/entries/${entry.id}/payment`)}
    />
  );
}

export function EnterAgainButton({ entry, isCompact }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      changesData
      variant={isCompact ? 'secondary' : 'primary'}
      isCompact={isCompact}
      label={t('entries.enterAgain')}
      onPress={() => router.push(`/events/${entry.eventId}/enter?skaterId=${entry.skaterId}`)}
    />
  );
}
