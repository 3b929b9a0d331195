import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import type { Payee } from '@/core/api/types';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { Typography } from '@/shared/components/Typography';
import { formatRupees } from '@/shared/formatting/numbers';
import { borderRadii, colorTokens, spacingScale } from '@/shared/theme';

import { buildUpiLink } from '../upiLink';

const QR_CODE_SIZE = 208;

type Props = { payee: Payee; amountPaise: number; onClose: () => void };

export function UpiCodeSheet({ payee, amountPaise, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('entries.pay', { amount: formatRupees(amountPaise) })} onClose={onClose}>
      <ScrollContent>
        <View accessible role="img" aria-label={t('payments.transfer.codeLabel')} style={styles.code}>
          <QRCode
            value={buildUpiLink(payee, amountPaise)}
            size={QR_CODE_SIZE}
            color={colorTokens.onAccent}
            backgroundColor={colorTokens.text}
          />
        </View>
        <View>
          <Typography weight="semibold" align="center">
            {payee.upiId}
          </Typography>
          <Typography variant="small" color="secondaryText" align="center">
            {payee.name}
          </Typography>
        </View>
        <Typography variant="small" color="secondaryText" align="center">
          {t('payments.transfer.codeHint')}
        </Typography>
      </ScrollContent>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // The padding is also the QR code's quiet zone of 4 modules.
  code: {
    alignSelf: 'center',
    padding: spacingScale.xl,
    borderRadius: borderRadii.large,
    backgroundColor: colorTokens.text,
  },
});
