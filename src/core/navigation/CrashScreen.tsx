import type { ErrorBoundaryProps } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/shared/components/Button';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { colorTokens } from '@/shared/theme';

import { getServices } from '../device/services';

/** Replaces the whole app after a render error, so it depends on no provider. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();

  useEffect(() => {
    getServices().crashReporter.recordError(error);
    void hideAsync();
  }, [error]);

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollContent>
        <EmptyListMessage
          icon={CircleAlert}
          color="danger"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
        >
          <Button label={t('common.retry')} onPress={() => void retry()} />
        </EmptyListMessage>
      </ScrollContent>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colorTokens.screen },
});
