import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EventSummary } from '@/core/api/types';
import { Card } from '@/shared/components/Card';
import { IconText } from '@/shared/components/IconText';
import { ChipRow, StatusChip } from '@/shared/components/StatusChip';
import { Typography } from '@/shared/components/Typography';
import { formatDatePattern, formatDateRange } from '@/shared/formatting/dates';
import { useFontScale } from '@/shared/hooks/useFontScale';
import { borderRadii, colorTokens, getTint, spacingScale } from '@/shared/theme';

import { formatFee, getEventColor } from '../eventAppearance';
import { AgeGroupChips } from './AgeGroupChips';
import { useRegistrationStatus } from '../hooks/useRegistrationStatus';

type Props = { event: EventSummary; onPress: () => void };

export function EventCard({ event, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useFontScale();
  const registration = useRegistrationStatus(event);
  const color = getEventColor(event);

  return (
    <Card onPress={onPress}>
      <View style={styles.summary}>
        {!isLargeText && (
          <View aria-hidden style={[styles.dateTile, { backgroundColor: getTint(color) }]}>
            <Typography variant="title" color={color}>
              {formatDatePattern(event.startDate, 'd')}
            </Typography>
            <Typography variant="caption" color={color}>
              {formatDatePattern(event.startDate, 'MMM')}
            </Typography>
          </View>
        )}
        <View style={styles.details}>
          <Typography variant="heading">{event.title}</Typography>
          <IconText icon={Calendar} text={formatDateRange(event, { hasWeekdays: true })} />
          <IconText icon={MapPin} text={event.venue} />
        </View>
      </View>
      <ChipRow>
        <StatusChip label={t(`common.level.${event.level}`)} />
        {event.disciplines.map((discipline) => (
          <StatusChip key={discipline} label={t(`common.discipline.${discipline}`)} />
        ))}
        <AgeGroupChips ageGroups={event.ageGroups} />
      </ChipRow>
      <View style={styles.footer}>
        <IconText icon={Clock} weight="semibold" color={registration.color} text={registration.label} />
        <Typography variant="small" weight="semibold">
          {formatFee(event)}
        </Typography>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: spacingScale.md },
  dateTile: { minWidth: 56, alignItems: 'center', padding: 6, borderRadius: borderRadii.medium },
  details: { flex: 1, gap: spacingScale.xs },
  footer: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacingScale.md,
    marginTop: spacingScale.xs,
    paddingTop: spacingScale.md,
    borderTopWidth: 1,
    borderTopColor: colorTokens.cardBorder,
  },
});
