import { type BarcodeScanningResult, CameraView } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Typography } from '@/shared/components/Typography';
import { borderRadii, colorTokens, spacingScale } from '@/shared/theme';

// The camera reports a code for as long as it is in view. It counts as a new scan after this long out of view.
const RESCAN_DELAY_MS = 2000;
const CORNERS_PATH =
  'M2 20V10a8 8 0 0 1 8-8h10M80 2h10a8 8 0 0 1 8 8v10M98 80v10a8 8 0 0 1-8 8H80M20 98H10a8 8 0 0 1-8-8V80';

type Props = { isPaused: boolean; onScan: (code: string) => void; onMountError: () => void };

export function PassScanner({ isPaused, onScan, onMountError }: Props): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const lastScanRef = useRef({ code: '', detectedAt: 0 });

  const handleBarcode = ({ data: code }: BarcodeScanningResult): void => {
    const lastScan = lastScanRef.current;
    const isSameCode = code === lastScan.code;
    if (isPaused && !isSameCode) return;

    const detectedAt = Date.now();
    lastScanRef.current = { code, detectedAt };
    if (!isPaused && (!isSameCode || detectedAt - lastScan.detectedAt >= RESCAN_DELAY_MS)) onScan(code);
  };

  return (
    <View style={styles.scanner}>
      <View style={styles.preview}>
        {/* A screen above this one leaves it mounted, which would keep the camera on. */}
        {isFocused && (
          <CameraView
            barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
            onBarcodeScanned={handleBarcode}
            onMountError={onMountError}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View aria-hidden style={styles.corners}>
          <Svg width="100%" height="100%" viewBox="0 0 100 100">
            <Path
              d={CORNERS_PATH}
              fill="none"
              stroke={colorTokens.accent}
              strokeWidth={2}
              strokeLinecap="round"
            />
          </Svg>
        </View>
      </View>
      <Typography variant="small" color="secondaryText" align="center">
        {t('checkIn.camera.hint')}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  scanner: { flex: 1, gap: spacingScale.md, padding: spacingScale.lg, paddingTop: spacingScale.xs },
  preview: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: borderRadii.large,
    backgroundColor: colorTokens.card,
  },
  corners: { width: '70%', height: '70%' },
});
