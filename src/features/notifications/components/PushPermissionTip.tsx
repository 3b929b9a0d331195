import BellOff from 'lucide-react-native/icons/bell-off';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useConfigQuery } from '@/core/api/referenceQueries';
import { getServices } from '@/core/device/services';
import { Button } from '@/shared/components/Button';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { spacingScale } from '@/shared/theme';

const TIP_SHOWN_KEY = 'hasShownPushTip';

/** Asks for the notification permission, and after a refusal links to the system's settings, once. */
export function PushPermissionTip(): ReactElement | null {
  const { t } = useTranslation();
  const isPushEnabled = useConfigQuery().data?.isPushEnabled;
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    if (!isPushEnabled) return;
    requestPermissionOnce(() => setIsVisible(true)).catch(getServices().crashReporter.recordError);
  }, [isPushEnabled]);

  const openSettings = (): void => {
    const { openSystemSettings, crashReporter } = getServices();
    setIsVisible(false);
    openSystemSettings().catch(crashReporter.recordError);
  };

  if (!isVisible) return null;
  return (
    <InlineAlert
      tone="accent"
      icon={BellOff}
      title={t('notifications.permissionTip.title')}
      message={t('notifications.permissionTip.message')}
    >
      <View style={styles.actions}>
        <Button variant="link" isCompact label={t('common.openSettings')} onPress={openSettings} />
        <Button variant="link" isCompact label={t('common.notNow')} onPress={() => setIsVisible(false)} />
      </View>
    </InlineAlert>
  );
}

/** Once the tip was shown, the user is not prompted again either; Android would otherwise ask a second time. */
async function requestPermissionOnce(onRefusal: () => void): Promise<void> {
  const { pushGateway, cacheStore } = getServices();
  if (await cacheStore.getItem(TIP_SHOWN_KEY)) return;
  if (await pushGateway.requestPermission()) return;
  onRefusal();
  await cacheStore.setItem(TIP_SHOWN_KEY, 'true');
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacingScale.xl,
    marginBottom: -spacingScale.sm,
  },
});
