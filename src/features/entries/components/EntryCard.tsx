import { router } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Download from 'lucide-react-native/icons/download';
import Flag from 'lucide-react-native/icons/flag';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Entry } from '@/core/api/types';
import { hasReceipt, type ReceiptSharing } from '@/features/receipts';
import { Button } from '@/shared/components/Button';
import { ButtonRow } from '@/shared/components/ButtonRow';
import { Card } from '@/shared/components/Card';
import { IconText } from '@/shared/components/IconText';
import { Touchable } from '@/shared/components/Touchable';
import { Typography } from '@/shared/components/Typography';
import { formatDateRange } from '@/shared/formatting/dates';
import { joinDetails } from '@/shared/formatting/text';
import { useFontScale } from '@/shared/hooks/useFontScale';
import { colorTokens, MIN_TOUCH_SIZE, spacingScale } from '@/shared/theme';

import { EnterAgainButton, PayButton } from './EntryButtons';
import { EntryChips } from './EntryChips';
import { formatCategoryLines } from '../categoryLines';
import { formatTimeLeft } from '../entryPayments';
import { hasPass, isPaymentDue } from '../entryState';
import { useEntryActions } from '../hooks/useEntryActions';
import { usePaymentMinutesLeft } from '../hooks/usePaymentMinutesLeft';

type Props = { entry: Entry; isReplaceable: boolean; receiptSharing: ReceiptSharing; onWithdraw: () => void };

/** Holds no state and no query, because the list recycles it. */
export function EntryCard({ entry, isReplaceable, receiptSharing, onWithdraw }: Props): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useFontScale();
  const { canPay, canReportLate, canWithdraw, canEnterAgain } = useEntryActions(entry, isReplaceable);
  const minutesLeft = usePaymentMinutesLeft(entry);
  // The pass and the receipt already fill the button row.
  const hasWithdrawalLink = canWithdraw && hasPass(entry) && !isLargeText;
  const openEntry = (): void => router.push(`/entries/${entry.id}`);

  return (
    <Card style={styles.card}>
      <Touchable onPress={openEntry} style={styles.summary}>
        <View style={styles.row}>
          <Typography weight="semibold" style={styles.expanded}>
            {entry.event.title}
          </Typography>
          <ChevronRight size={18} color={colorTokens.secondaryText} />
        </View>
        <IconText icon={Calendar} text={joinDetails([formatDateRange(entry.event), entry.event.venue])} />
        <IconText icon={Flag} text={formatCategoryLines(entry.categories)} />
      </Touchable>
      <View style={styles.row}>
        <View style={styles.expanded}>
          <EntryChips entry={entry}>
            {isPaymentDue(entry) && (
              <Typography variant="small" color="secondaryText">
                {canPay ? formatTimeLeft(minutesLeft) : t('common.entryStatus.payment_expired')}
              </Typography>
            )}
          </EntryChips>
        </View>
        {hasWithdrawalLink && (
          <Touchable requiresConnection onPress={onWithdraw} style={styles.withdrawalLink}>
            <Typography variant="small" weight="semibold" color="secondaryText">
              {t('entries.withdrawal.action')}
            </Typography>
          </Touchable>
        )}
      </View>
      {(canPay || canReportLate || canWithdraw || canEnterAgain || hasPass(entry) || hasReceipt(entry)) && (
        <ButtonRow>
          {(canPay || canReportLate) && <PayButton entry={entry} isCompact />}
          {hasPass(entry) && (
            <Button
              variant="secondary"
              isCompact
              icon={QrCode}
              label={t('entries.pass.action')}
              onPress={openEntry}
            />
          )}
          {hasReceipt(entry) && (
            <Button
              variant="secondary"
              isCompact
              icon={Download}
              label={t('receipts.action')}
              isLoading={receiptSharing.isReceiptBusy(entry)}
              onPress={() => receiptSharing.shareReceipt(entry)}
            />
          )}
          {canEnterAgain && <EnterAgainButton entry={entry} isCompact />}
          {canWithdraw && !hasWithdrawalLink && (
            <Button
              requiresConnection
              variant="secondary"
              isCompact
              label={t('entries.withdrawal.action')}
              onPress={onWithdraw}
            />
          )}
        </ButtonRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacingScale.md },
  summary: { gap: spacingScale.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.sm },
  expanded: { flex: 1 },
  // The touch area extends into the card's gaps, so that the row stays as high as its chip.
  withdrawalLink: { minHeight: MIN_TOUCH_SIZE, marginVertical: -spacingScale.md, justifyContent: 'center' },
});
