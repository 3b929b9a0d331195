import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg, { Line } from 'react-native-svg';

import type { Entry, EntryCategory } from '@/core/api/types';
import { ENTRY_STATUS_APPEARANCES } from '@/core/components/EntryStatusChip';
import { getCategoryName } from '@/core/formatting/categories';
import { encodePass } from '@/features/checkIn';
import { IconText } from '@/shared/components/IconText';
import { RinkIllustration } from '@/shared/components/RinkIllustration';
import { Typography } from '@/shared/components/Typography';
import { formatDateRange } from '@/shared/formatting/dates';
import { joinDetails } from '@/shared/formatting/text';
import { borderRadii, colorTokens, spacingScale } from '@/shared/theme';

import { getSkaterName, hasPass, isActiveEntry } from '../entryState';

const QR_CODE_SIZE = 148;

/** Puts a category's age group and race on separate lines, because the column beside the QR code is narrow. */
function formatCategoryLines(category: EntryCategory): string {
  return getCategoryName(category).replace(' · ', '\n');
}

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
        <View style={styles.details}>
          <Typography variant="heading" color="onAccent">
            {getSkaterName(entry)}
          </Typography>
          <Typography variant="small" color="onAccent">
            {entry.clubName}
          </Typography>
          {entry.registrationNo ? (
            <Typography variant="small" color="onAccent">
              {entry.registrationNo}
            </Typography>
          ) : null}
        </View>
        {entry.status === 'confirmed' && entry.chestNumber !== null && (
          <View accessible style={styles.chestNumber}>
            <Typography variant="caption" color="onAccent" style={styles.overline}>
              {t('entries.pass.chestNumber')}
            </Typography>
            <Typography variant="display" color="onAccent">
              {entry.chestNumber}
            </Typography>
          </View>
        )}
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
      <View style={[styles.section, styles.codeSection]}>
        {hasPass(entry) && (
          <View accessible role="img" aria-label={t('entries.pass.qrCode')}>
            <QRCode
              value={encodePass({ eventId: entry.eventId, entryId: entry.id })}
              size={QR_CODE_SIZE}
              color={colorTokens.onAccent}
              backgroundColor={colorTokens.text}
            />
          </View>
        )}
        <View style={styles.details}>
          <Typography variant="caption" color="onAccent" style={styles.overline}>
            {t('entries.detail.categories')}
          </Typography>
          {entry.categories.map((category) => (
            <Typography key={category.code} variant="small" color="onAccent" style={styles.category}>
              {formatCategoryLines(category)}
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
  section: { flexDirection: 'row', gap: spacingScale.lg, padding: spacingScale.lg },
  // The padding and gap are also the QR code's quiet zone of 4 modules.
  codeSection: { flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', gap: 18, padding: 18 },
  details: { flexGrow: 1, flexShrink: 1, flexBasis: 130, gap: 2 },
  chestNumber: { alignItems: 'flex-end' },
  category: { marginBottom: spacingScale.xs },
  status: { marginTop: spacingScale.xs },
});
