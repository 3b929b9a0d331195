import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import type { Entry } from '@/core/api/types';
import { ENTRY_STATUS_APPEARANCES } from '@/core/components/EntryStatusChip';
import { getCategoryName } from '@/core/formatting/categories';
import { IconText } from '@/shared/components/IconText';
import { RinkIllustration } from '@/shared/components/RinkIllustration';
import { Typography } from '@/shared/components/Typography';
import { formatDateRange } from '@/shared/formatting/dates';
import { joinDetails } from '@/shared/formatting/text';
import { borderRadii, colorTokens, spacingScale } from '@/shared/theme';

import { getSkaterName, isActiveEntry } from '../entryState';

/** An entry that is no longer active has a gray header, so that nobody takes it for a valid one. */
export function EntryTicket({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.ticket}>
      <View style={[styles.header, !isActiveEntry(entry) && styles.inactiveHeader]}>
        <RinkIllustration width={260} color="onAccent" style={styles.rink} />
        <Typography variant="caption" color="onAccent" style={styles.overline}>
          {joinDetails([formatDateRange(entry.event), entry.event.venue])}
        </Typography>
        <Typography role="heading" variant="title" color="onAccent">
          {entry.event.title}
        </Typography>
      </View>
      <View style={styles.section}>
        <Typography variant="heading" color="onAccent">
          {getSkaterName(entry)}
        </Typography>
        <Typography variant="small" color="onAccent">
          {joinDetails([entry.clubName, entry.registrationNo])}
        </Typography>
      </View>
      {/* iOS cannot draw a dashed border on one side of a view. */}
      <Svg aria-hidden width="100%" height={2}>
        <Line
          x2="100%"
          y1={1}
          y2={1}
          stroke={colorTokens.secondaryText}
          strokeWidth={1.5}
          strokeDasharray="6 4"
        />
      </Svg>
      <View style={styles.section}>
        <Typography variant="caption" color="onAccent" style={styles.overline}>
          {t('entries.detail.categories')}
        </Typography>
        {entry.categories.map((category) => (
          <Typography key={category.code} color="onAccent">
            {getCategoryName(category)}
          </Typography>
        ))}
        <View style={styles.status}>
          <IconText
            icon={ENTRY_STATUS_APPEARANCES[entry.status].icon}
            color="onAccent"
            weight="semibold"
            text={t(`common.entryStatus.${entry.statusCause ?? entry.status}`)}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ticket: { overflow: 'hidden', borderRadius: borderRadii.large, backgroundColor: colorTokens.text },
  header: {
    minHeight: 112,
    justifyContent: 'center',
    gap: spacingScale.xs,
    overflow: 'hidden',
    padding: spacingScale.lg,
    paddingRight: 56,
    backgroundColor: colorTokens.accent,
  },
  inactiveHeader: { backgroundColor: colorTokens.secondaryText },
  rink: { position: 'absolute', top: -78, right: -130, opacity: 0.55 },
  overline: { textTransform: 'uppercase' },
  section: { gap: 2, padding: spacingScale.lg },
  status: { marginTop: spacingScale.sm },
});
