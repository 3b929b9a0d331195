import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EntrySummary } from '@/core/api/types';
import { Card } from '@/shared/components/Card';
import { FigureRow } from '@/shared/components/FigureRow';
import { ProportionBar } from '@/shared/components/ProportionBar';
import { Typography } from '@/shared/components/Typography';
import { useFontScale } from '@/shared/hooks/useFontScale';
import { colorTokens, spacingScale } from '@/shared/theme';

type Props = { summary: EntrySummary; onPress: () => void };

export function SummaryCard({
  summary: { event, isOrganizer, countsByStatus, checkedInCount },
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useFontScale();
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
        <Typography weight="semibold" style={[styles.title, isLargeText && styles.fullWidthTitle]}>
          {event.title}
        </Typography>
        <View style={styles.link}>
          <Typography variant="small" weight="semibold" color="accent">
            {t('entryList.summary.title')}
          </Typography>
          <ChevronRight size={16} color={colorTokens.accent} />
        </View>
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
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacingScale.md },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  fullWidthTitle: { flexBasis: '100%' },
  link: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.xs },
});
