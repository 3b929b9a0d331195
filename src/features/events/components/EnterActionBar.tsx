import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Eligibility, EventSummary } from '@/core/api/types';
import { ActionBar } from '@/shared/components/ActionBar';
import { Button } from '@/shared/components/Button';
import { Typography } from '@/shared/components/Typography';
import { useFontScale } from '@/shared/hooks/useFontScale';
import { openTab } from '@/shared/navigation';
import { useIsOffline } from '@/shared/state/connectionStore';
import { spacingScale } from '@/shared/theme';

import { formatFee } from '../eventAppearance';
import { useRegistrationStatus } from '../hooks/useRegistrationStatus';
import { getNextStep } from '../nextStep';

type Props = { event: EventSummary; skaters: Eligibility[] | undefined };

export function EnterActionBar({ event, skaters }: Props): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useFontScale();
  const isOffline = useIsOffline();
  const registration = useRegistrationStatus(event);
  const { type, path } = getNextStep(event.id, registration.isOpen, skaters);
  const isReadOnly = type === 'viewEntry' || type === 'viewEntries';
  const isClosed = type === 'enter' && !registration.isOpen;
  const offlineHint = isOffline && !isReadOnly ? t('events.detail.offlineHint') : undefined;

  return (
    <ActionBar hint={isClosed ? registration.label : offlineHint}>
      <View style={isLargeText ? styles.column : styles.row}>
        <View>
          <Typography variant="title">{formatFee(event)}</Typography>
          {event.feeInr > 0 && (
            <Typography variant="caption" color="secondaryText">
              {t('events.detail.perSkater')}
            </Typography>
          )}
        </View>
        <Button
          requiresConnection={!isReadOnly}
          label={t(`events.nextStep.${type}`)}
          disabled={isClosed}
          onPress={() => (path === '/entries' ? openTab(path) : router.push(path))}
          style={!isLargeText && styles.button}
        />
      </View>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.lg },
  column: { gap: spacingScale.sm },
  button: { flex: 1 },
});
