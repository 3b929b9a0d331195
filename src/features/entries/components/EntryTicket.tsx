import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import type { Entry } from '@/core/api/types';
import { getEntryStatusAppearance } from '@/core/components/EntryStatusChip';
import { getEntryStatusKey } from '@/core/formatting/entryStatus';
import { encodePass } from '@/features/checkIn';
import { useOwnSkatersQuery } from '@/features/skaters';
import { DashedLine } from '@/shared/components/DashedLine';
import { IconText } from '@/shared/components/IconText';
import { RinkIllustration } from '@/shared/components/RinkIllustration';
import { Typography } from '@/shared/components/Typography';
import { formatDateRange, formatFullDate } from '@/shared/formatting/dates';
import { getLongestWordLength, joinDetails } from '@/shared/formatting/text';
import { useFontScale } from '@/shared/hooks/useFontScale';
import { borderRadii, colorTokens, spacingScale } from '@/shared/theme';

import { formatCategoryColumn, formatCategoryLines } from '../categoryLines';
import { getSkaterName, hasPass, isActiveEntry } from '../entryState';

const QR_CODE_SIZE = 148;
const CATEGORY_COLUMN_WIDTH = 130;
const NAME_CHARACTER_WIDTH = 11;

/** An entry that is no longer active has a gray header, to distinguish it from an active one. */
export function EntryTicket({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation();
  const { fontScale, isLargeText } = useFontScale();
  const skaterName = getSkaterName(entry);
  const dob = useOwnSkatersQuery().data?.find(({ id }) => id === entry.skaterId)?.dob;
  // The chest number moves below a name whose longest word does not fit beside it.
  const nameWidth = getLongestWordLength(skaterName) * NAME_CHARACTER_WIDTH * fontScale;
  return (
    <View style={styles.ticket}>
      <View
        style={[
          styles.header,
          !isLargeText && styles.insetHeader,
          !isActiveEntry(entry) && styles.inactiveHeader,
        ]}
      >
        <RinkIllustration width={260} color="onAccent" style={styles.rink} />
        <Typography variant="caption" color="onAccent" style={styles.overline}>
          {joinDetails([formatDateRange(entry.event), entry.event.venue])}
        </Typography>
        <Typography role="heading" variant="title" color="onAccent">
          {entry.event.title}
        </Typography>
      </View>
      <View style={styles.section}>
        <View style={[styles.details, { flexBasis: nameWidth }]}>
          <Typography variant="heading" color="onAccent">
            {skaterName}
          </Typography>
          <Typography variant="small" color="onAccent">
            {entry.clubName}
          </Typography>
          {entry.registrationNo ? (
            <Typography variant="small" color="onAccent">
              {entry.registrationNo}
            </Typography>
          ) : null}
          {dob && (
            <Typography weight="bold" color="onAccent">
              {t('checkIn.born', { date: formatFullDate(dob) })}
            </Typography>
          )}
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
      <DashedLine />
      <View style={[styles.section, hasPass(entry) && styles.codeSection]}>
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
        <View style={[styles.details, { flexBasis: CATEGORY_COLUMN_WIDTH * fontScale }]}>
          <Typography variant="caption" color="onAccent" style={styles.overline}>
            {t('entries.detail.categories')}
          </Typography>
          <Typography variant="small" color="onAccent">
            {hasPass(entry) ? formatCategoryColumn(entry.categories) : formatCategoryLines(entry.categories)}
          </Typography>
          <View style={styles.status}>
            <IconText
              icon={getEntryStatusAppearance(entry).icon}
              color="onAccent"
              weight="semibold"
              text={t(`common.entryStatus.${getEntryStatusKey(entry)}`)}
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
    backgroundColor: colorTokens.accent,
  },
  insetHeader: { paddingRight: 56 },
  inactiveHeader: { backgroundColor: colorTokens.secondaryText },
  rink: { position: 'absolute', top: -78, right: -130, opacity: 0.55 },
  overline: { textTransform: 'uppercase' },
  section: { flexDirection: 'row', flexWrap: 'wrap', gap: spacingScale.lg, padding: spacingScale.lg },
  // The padding and gap are also the QR code's quiet zone of 4 modules.
  codeSection: { alignItems: 'center', justifyContent: 'center', gap: 18, padding: 18 },
  details: { flexGrow: 1, flexShrink: 1, gap: 2 },
  chestNumber: { marginLeft: 'auto', alignItems: 'flex-end' },
  status: { marginTop: spacingScale.sm },
});
