import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import QrCode from 'lucide-react-native/icons/qr-code';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Payee } from '@/core/api/types';
import { openExternalUrl } from '@/core/device/openExternalUrl';
import { Button } from '@/shared/components/Button';
import { ButtonRow } from '@/shared/components/ButtonRow';
import { Typography } from '@/shared/components/Typography';
import { showToast } from '@/shared/state/toastStore';
import { borderRadii, colorTokens, spacingScale } from '@/shared/theme';

import { UpiCodeSheet } from './UpiCodeSheet';
import { buildUpiLink } from '../upiLink';

type Props = { payee: Payee; amountPaise: number };

/** Copying comes first, because UPI apps refuse a link or a saved QR code for some accounts and amounts. */
export function PayeeDetails({ payee, amountPaise }: Props): ReactElement {
  const { t } = useTranslation();
  const [isCodeOpen, setIsCodeOpen] = useState(false);

  const copyUpiId = async (): Promise<void> => {
    await setStringAsync(payee.upiId);
    showToast(t('payments.transfer.copied'));
  };

  return (
    <>
      <View style={styles.payee}>
        <View style={styles.names}>
          <Typography selectable weight="semibold">
            {payee.upiId}
          </Typography>
          <Typography variant="small" color="secondaryText">
            {payee.name}
          </Typography>
        </View>
        <Button
          variant="link"
          isCompact
          icon={Copy}
          label={t('payments.transfer.copy')}
          onPress={() => void copyUpiId()}
        />
      </View>
      <ButtonRow>
        <Button
          variant="secondary"
          isCompact
          icon={ExternalLink}
          label={t('payments.transfer.openApp')}
          onPress={() => void openExternalUrl(buildUpiLink(payee, amountPaise))}
        />
        <Button
          variant="secondary"
          isCompact
          icon={QrCode}
          label={t('payments.transfer.showCode')}
          onPress={() => setIsCodeOpen(true)}
        />
      </ButtonRow>
      <Typography variant="small" color="secondaryText">
        {t('payments.transfer.shortcutHint')}
      </Typography>
      {isCodeOpen && (
        <UpiCodeSheet payee={payee} amountPaise={amountPaise} onClose={() => setIsCodeOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  payee: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacingScale.sm,
    paddingHorizontal: spacingScale.md,
    paddingVertical: spacingScale.sm,
    borderRadius: borderRadii.medium,
    backgroundColor: colorTokens.raised,
  },
  names: { flexGrow: 1, flexShrink: 1 },
});
