import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Entry } from '@/core/api/types';
import { TransferRejectionNotice } from '@/features/entries';
import { InlineAlert } from '@/shared/components/InlineAlert';

type Props = { entry: Entry; isExpired: boolean };

/** Says why a payer who may have paid already is asked for a reference. */
export function TransferNotice({ entry, isExpired }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TransferRejectionNotice entry={entry} />
      {isExpired && <InlineAlert tone="warning" icon={TimerOff} message={t('payments.transfer.expired')} />}
    </>
  );
}
