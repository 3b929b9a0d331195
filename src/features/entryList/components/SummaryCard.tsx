import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EntrySummary } from '@/core/api/types';
import { Card } from '@/shared/components/Card';
import { FigureRow } from '@/shared/components/FigureRow';
import { ProportionBar } from '@/shared/components/ProportionBar';
import { Typography } from '@/shared/components/Typography';
import { colorTokens, spacingScale } from '@/shared/theme';

type Props = { summary: EntrySummary; onPress: () => void };

export function SummaryCard({
  summary: { event, isOrganizer, countsByStatus, checkedInCount },
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const {
    confirmed: confirmedCount,
    pending_club: undecidedCount,
    cancelled: cancelledCount,
  } = countsByStatus;
  const figures =
    event.status === 'cancelled'
      ? [{ label: t('common.entryStatus.cancelled'), count: cancelledCount }]
      : [
          { label: t('common.entryStatus.confirmed'), count: confirmedCount },
          { label: t('entryList.checkedIn'), count: checkedInCount },
          { label: t(isOrganizer ? 'entryList.withClubs' : 'entryList.toDecide'), count: undecidedCount },
        ];

  return (
    <Card onPress={onPress}>
      <View style={styles.heading}>
        <Typography weight="semibold" numberOfLines={2} style={styles.title}>
          {event.title}
        </Typography>
        <Typography variant="small" weight="semibold" color="accent">
          {t('entryList.summary.title')}
        </Typography>
        <ChevronRight size={16} color={colorTokens.accent} />
      </View>
      <FigureRow figures={figures} />
      <ProportionBar
        segments={[
          { count: checkedInCount, color: 'success' },
          { count: confirmedCount - checkedInCount },
          { count: undecidedCount, color: 'accent' },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.xs },
  title: { flex: 1 },
});
