import { router } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Download from 'lucide-react-native/icons/download';
import Flag from 'lucide-react-native/icons/flag';
import QrCode from 'lucide-react-native/icons/qr-code';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Entry } from '@/core/api/types';
import { getCategoryName } from '@/core/formatting/categories';
import { hasReceipt, useReceiptSharing } from '@/features/receipts';
import { Button } from '@/shared/components/Button';
import { ButtonRow } from '@/shared/components/ButtonRow';
import { Card } from '@/shared/components/Card';
import { IconText } from '@/shared/components/IconText';
import { Touchable } from '@/shared/components/Touchable';
import { Typography } from '@/shared/components/Typography';
import { formatDateRange } from '@/shared/formatting/dates';
import { joinDetails } from '@/shared/formatting/text';
import { colorTokens, spacingScale } from '@/shared/theme';

import { EnterAgainButton, PayButton } from './EntryButtons';
import { EntryChips } from './EntryChips';
import { WithdrawalSheet } from './WithdrawalSheet';
import { hasPass } from '../entryState';
import { useEntryActions } from '../hooks/useEntryActions';
import { usePaymentMinutesLeft } from '../hooks/usePaymentMinutesLeft';

export function EntryCard({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation();
  const { canPay, canWithdraw, canEnterAgain } = useEntryActions(entry);
  const minutesLeft = usePaymentMinutesLeft(entry);
  const { shareReceipt, isBusy } = useReceiptSharing(entry);
  const [isWithdrawalOpen, setIsWithdrawalOpen] = useState(false);
  const openEntry = (): void => router.push(`/entries/${entry.id}`);

  return (
    <Card style={styles.card}>
      <Touchable onPress={openEntry} style={styles.summary}>
        <View style={styles.titleRow}>
          <Typography weight="semibold" style={styles.title}>
            {entry.event.title}
          </Typography>
          <ChevronRight size={18} color={colorTokens.secondaryText} />
        </View>
        <IconText icon={Calendar} text={joinDetails([formatDateRange(entry.event), entry.event.venue])} />
        <IconText icon={Flag} text={entry.categories.map(getCategoryName).join('\n')} />
        <EntryChips entry={entry}>
          {entry.status === 'pending_payment' && (
            <Typography variant="small" color="secondaryText">
              {canPay
                ? t('entries.minutesLeft', { count: minutesLeft })
                : t('common.entryStatus.payment_expired')}
            </Typography>
          )}
        </EntryChips>
      </Touchable>
      {(canPay || canWithdraw || canEnterAgain || hasPass(entry) || hasReceipt(entry)) && (
        <ButtonRow>
          {canPay && <PayButton entry={entry} isCompact />}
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
              isLoading={isBusy}
              onPress={shareReceipt}
            />
          )}
          {canEnterAgain && <EnterAgainButton entry={entry} isCompact />}
          {canWithdraw && (
            <Button
              changesData
              variant="secondary"
              isCompact
              label={t('entries.withdrawal.action')}
              onPress={() => setIsWithdrawalOpen(true)}
            />
          )}
        </ButtonRow>
      )}
      {isWithdrawalOpen && <WithdrawalSheet entry={entry} onClose={() => setIsWithdrawalOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacingScale.md },
  summary: { gap: spacingScale.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.sm },
  title: { flex: 1 },
});
