import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatShortDate, getAssociationDate, getAssociationTime } from '../formatting/dates';
import { useConnectionStore, useIsOffline } from '../state/connectionStore';
import { spacingScale } from '../theme';
import { FixedRegion } from './FixedRegion';
import { InlineAlert } from './InlineAlert';
import { Typography } from './Typography';

export function OfflineNotice({ updatedAt }: { updatedAt?: number }): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isDeviceConnected = useConnectionStore((state) => state.isDeviceConnected);
  if (!isOffline) return null;

  return (
    <FixedRegion>
      <View style={styles.notice}>
        <InlineAlert
          tone="warning"
          icon={WifiOff}
          title={t(isDeviceConnected ? 'common.offline.serverTitle' : 'common.offline.deviceTitle')}
          message={t('common.offline.message')}
        />
        {updatedAt ? (
          <Typography variant="small" color="secondaryText" align="center">
            {t('common.offline.lastUpdated', { time: formatUpdateTime(updatedAt) })}
          </Typography>
        ) : null}
      </View>
    </FixedRegion>
  );
}

/** `updatedAt` was read from the phone's clock, so it is compared with that clock. */
function formatUpdateTime(updatedAt: number): string {
  const date = getAssociationDate(updatedAt);
  const time = getAssociationTime(updatedAt);
  return date === getAssociationDate(Date.now()) ? time : `${formatShortDate(date)}, ${time}`;
}

const styles = StyleSheet.create({
  notice: { gap: spacingScale.sm, paddingHorizontal: spacingScale.lg, paddingBottom: spacingScale.sm },
});
