import { useCameraPermissions } from 'expo-camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { getServices } from '@/core/device/services';
import { ActionBar } from '@/shared/components/ActionBar';
import { Button } from '@/shared/components/Button';
import { ButtonRow } from '@/shared/components/ButtonRow';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';
import { ScrollContent } from '@/shared/components/ScrollContent';

import { PassScanner } from './PassScanner';

type Props = { isPaused: boolean; onScan: (code: string) => void; onOpenSearch: () => void };

/** The scanner, or the reason that the camera is unavailable. */
export function ScanTab({ isPaused, onScan, onOpenSearch }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();
  const [hasMountError, setHasMountError] = useState(false);

  // The hook does not observe a change that the user makes in the system settings.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  if (!permission) return null;
  if (permission.granted && !hasMountError) {
    return <PassScanner isPaused={isPaused} onScan={onScan} onMountError={() => setHasMountError(true)} />;
  }

  const status = permission.status === 'granted' ? 'failed' : permission.status;
  const isUndetermined = status === 'undetermined';
  return (
    <>
      <ScrollContent>
        <EmptyListMessage
          icon={isUndetermined ? ScanLine : CameraOff}
          color={isUndetermined ? 'accent' : 'warning'}
          title={t(`checkIn.camera.${status}.title`)}
          message={t(`checkIn.camera.${status}.message`)}
        />
      </ScrollContent>
      <ActionBar>
        <ButtonRow>
          {status === 'failed' && (
            <Button variant="secondary" label={t('common.retry')} onPress={() => setHasMountError(false)} />
          )}
          {status === 'denied' &&
            (permission.canAskAgain ? (
              <Button
                variant="secondary"
                label={t('checkIn.camera.allow')}
                onPress={() => void requestPermission()}
              />
            ) : (
              <Button
                variant="secondary"
                label={t('common.openSettings')}
                onPress={() => void getServices().openSystemSettings()}
              />
            ))}
          {isUndetermined ? (
            <Button label={t('checkIn.camera.allow')} onPress={() => void requestPermission()} />
          ) : (
            <Button label={t('checkIn.camera.searchInstead')} onPress={onOpenSearch} />
          )}
        </ButtonRow>
      </ActionBar>
    </>
  );
}
