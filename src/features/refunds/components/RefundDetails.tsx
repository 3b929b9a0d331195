import Contact from 'lucide-react-native/icons/contact';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import Trophy from 'lucide-react-native/icons/trophy';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Refund } from '@/core/api/types';
import { Card } from '@/shared/components/Card';
import { IconText } from '@/shared/components/IconText';
import { Typography } from '@/shared/components/Typography';
import { formatContact, joinDetails } from '@/shared/formatting/text';

export function RefundDetails({ refund }: { refund: Refund }): ReactElement {
  const { t } = useTranslation();
  const { ownerName, ownerContact } = refund;
  return (
    <Card>
      <Typography weight="semibold">{refund.skaterName ?? t('common.removedSkater')}</Typography>
      <IconText
        icon={Trophy}
        text={joinDetails([refund.eventTitle, t(`refunds.reasons.${refund.reason}`)])}
      />
      <IconText icon={UserRound} text={ownerName ?? t('refunds.accountDeleted')} />
      {ownerContact && <IconText icon={Contact} text={formatContact(ownerContact)} />}
      <IconText
        icon={ReceiptIndianRupee}
        text={t('refunds.paymentReference', { reference: refund.providerTxnId ?? refund.orderId })}
      />
    </Card>
  );
}
