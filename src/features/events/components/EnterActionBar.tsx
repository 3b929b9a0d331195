import { type Href, router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Eligibility, EventSummary } from '@/core/api/types';
import { ActionBar } from '@/shared/components/ActionBar';
import { Button } from '@/shared/components/Button';
import { Typography } from '@/shared/components/Typography';
import { useIsOffline } from '@/shared/state/connectionStore';
import { spacingScale } from '@/shared/theme';

import { formatFee } from '../eventAppearance';
import { useEligibilityQuery } from '../hooks/eventQueries';
import { useRegistrationStatus } from '../hooks/useRegistrationStatus';

export function EnterActionBar({ event }: { event: EventSummary }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const registration = useRegistrationStatus(event);
  const { data: skaters } = useEligibilityQuery(event.id);
  const { label, href } = getNextStep(t, event.id, registration.isOpen ? skaters : undefined);
  const offlineHint = isOffline ? t('events.detail.offlineHint') : undefined;

  return (
    <ActionBar hint={registration.isOpen ? offlineHint : registration.label}>
      <View style={styles.row}>
        <View>
          <Typography variant="title">{formatFee(event)}</Typography>
          {event.feeInr > 0 && (
            <Typography variant="caption" color="secondaryText">
              {t('events.detail.perSkater')}
            </Typography>
          )}
        </View>
        <Button
          changesData
          label={label}
          disabled={!registration.isOpen}
          onPress={() => router.push(href)}
          style={styles.button}
        />
      </View>
    </ActionBar>
  );
}

function getNextStep(
  t: TFunction,
  eventId: string,
  skaters: Eligibility[] | undefined,
): { label: string; href: Href } {
  if (skaters?.length === 0) return { label: t('events.detail.addSkater'), href: '/skaters/new' };

  const enterHref = `/events/${eventId}/enter`;
  if (
    !skaters?.every(
      ({ refusal }) => refusal?.code === 'club_required' || refusal?.code === 'membership_pending',
    )
  ) {
    return { label: t('events.detail.enter'), href: enterHref };
  }
  const skaterWithoutClub = skaters.find(({ refusal }) => refusal?.code === 'club_required');
  return {
    label: t('events.detail.joinClub'),
    href: skaterWithoutClub ? `/directory?skaterId=${skaterWithoutClub.skaterId}` : enterHref,
  };
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.lg },
  button: { flex: 1 },
});
