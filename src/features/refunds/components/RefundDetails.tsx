import { setStringAsync } from 'expo-clipboard';
import Contact from 'lucide-react-native/icons/contact';
import Copy from 'lucide-react-native/icons/copy';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import Trophy from 'lucide-react-native/icons/trophy';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Refund } from '@/core/api/types';
import { formatRefundMethod } from '@/core/formatting/refunds';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { IconText } from '@/shared/components/IconText';
import { Typography } from '@/shared/components/Typography';
import { formatDateTime } from '@/shared/formatting/dates';
import { formatContact, formatUpiReference, joinDetails, preventLineBreaks } from '@/shared/formatting/text';
import { showToast } from '@/shared/state/toastStore';
import { spacingScale } from '@/shared/theme';

export function RefundDetails({ refund }: { refund: Refund }): ReactElement {
  const { t } = useTranslation();
  const { ownerName, ownerContact, paymentMethod, paymentReference, payerUpiId, method, refundedAt } = refund;
  const reference = refund.bankReference ?? refund.providerRefundId;
  return (
    <Card>
      <Typography weight="semibold">{refund.skaterName ?? t('common.removedSkater')}</Typography>
      <IconText
        icon={Trophy}
        text={joinDetails([refund.eventTitle, t(`refunds.reasons.${refund.reason}`)])}
      />
      {(ownerName !== null || refund.skaterName === null) && (
        <IconText icon={UserRound} text={ownerName ?? t('refunds.accountDeleted')} />
      )}
      {ownerContact && <IconText icon={Contact} text={formatContact(ownerContact)} />}
      <IconText
        icon={ReceiptIndianRupee}
        text={joinDetails([
          t('refunds.paidBy', { method: t(`common.paymentMethods.${paymentMethod}`) }),
          paymentReference && formatUpiReference(paymentReference),
        ])}
      />
      {method && refundedAt && (
        <IconText
          icon={Undo2}
          color="success"
          text={joinDetails([
            formatRefundMethod({ method, reference }),
            preventLineBreaks(formatDateTime(refundedAt)),
            refund.processorName,
          ])}
        />
      )}
      {payerUpiId && <PayerUpiId upiId={payerUpiId} />}
    </Card>
  );
}

function PayerUpiId({ upiId }: { upiId: string }): ReactElement {
  const { t } = useTranslation();
  const copyUpiId = (): void =>
    void setStringAsync(upiId).then(() => showToast(t('payments.transfer.copied')));
  return (
    <View style={styles.upiIdRow}>
      <View style={styles.upiIdText}>
        <Typography variant="caption" color="secondaryText">
          {t('refunds.upiId.label')}
        </Typography>
        <Typography weight="semibold">{upiId}</Typography>
      </View>
      <Button variant="link" isCompact icon={Copy} label={t('payments.transfer.copy')} onPress={copyUpiId} />
    </View>
  );
}

const styles = StyleSheet.create({
  upiIdRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacingScale.sm },
  upiIdText: { flexGrow: 1, flexShrink: 1 },
});
