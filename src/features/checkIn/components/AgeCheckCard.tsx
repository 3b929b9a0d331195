import { Image } from 'expo-image';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CheckInEntry, CheckInList, CheckInListRow, IdentityChange } from '@/core/api/types';
import { formatDobRange, getCategoryName } from '@/core/formatting/categories';
import { formatIdentityValue } from '@/features/skaters';
import { DashedLine } from '@/shared/components/DashedLine';
import { IconText } from '@/shared/components/IconText';
import { Typography } from '@/shared/components/Typography';
import { formatFullDate, formatShortDate, getAssociationDate } from '@/shared/formatting/dates';
import { getInitials, joinDetails } from '@/shared/formatting/text';
import { borderRadii, colorTokens, spacingScale } from '@/shared/theme';

const PHOTO_SIZE = 96;

type Props = {
  row: CheckInListRow;
  /** Adds the photo and the dates of birth, which the saved list does not hold. */
  entry: CheckInEntry | undefined;
  list: Pick<CheckInList, 'categories'>;
};

/** Dark, large text on the light surface, because a desk reads it outdoors. */
export function AgeCheckCard({ row, entry, list }: Props): ReactElement {
  const { t } = useTranslation();
  const skaterName = row.skaterName ?? t('common.removedSkater');
  const changes = entry?.identityChanges ?? [];
  const categories = entry
    ? entry.categories.map((category) => ({ ...category, dobRange: formatDobRange(category) }))
    : list.categories
        .filter(({ code }) => row.categoryCodes.includes(code))
        .map((category) => ({ ...category, dobRange: null }));

  return (
    <View style={styles.card}>
      <View style={styles.photoRow}>
        <View aria-hidden style={styles.photo}>
          <Typography variant="title" weight="bold" color="onAccent" allowFontScaling={false}>
            {getInitials(skaterName)}
          </Typography>
          {entry?.thumbnailUrl && (
            <Image
              source={entry.thumbnailUrl}
              cachePolicy="memory"
              accessibilityLabel=""
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
        <View accessible style={styles.chestNumber}>
          <Overline>
            {t(row.chestNumber === null ? 'entryList.noChestNumber' : 'checkIn.chestNumber')}
          </Overline>
          {row.chestNumber !== null && (
            <Typography variant="figure" color="onAccent">
              {row.chestNumber}
            </Typography>
          )}
        </View>
      </View>
      <View>
        <Typography variant="title" color="onAccent">
          {skaterName}
        </Typography>
        <Typography color="onAccent">{joinDetails([row.clubName, entry?.registrationNo])}</Typography>
        <ChangeLines changes={changes.filter(({ field }) => field !== 'dob')} />
      </View>
      <DashedLine />
      {entry?.dob && entry.age !== null && (
        <View>
          <Overline>{t('skaters.form.dob')}</Overline>
          <Typography variant="display" color="onAccent">
            {formatFullDate(entry.dob)}
          </Typography>
          <Typography color="onAccent">{t('checkIn.competitionAge', { age: entry.age })}</Typography>
          <ChangeLines changes={changes.filter(({ field }) => field === 'dob')} />
        </View>
      )}
      {categories.map((category) => (
        <View key={category.code}>
          <Typography weight="semibold" color="onAccent">
            {getCategoryName(category)}
          </Typography>
          {category.dobRange && (
            <Typography variant="small" color="onAccent">
              {category.dobRange}
            </Typography>
          )}
        </View>
      ))}
    </View>
  );
}

function Overline({ children }: { children: string }): ReactElement {
  return (
    <Typography variant="caption" color="onAccent" style={styles.overline}>
      {children}
    </Typography>
  );
}

function ChangeLines({ changes }: { changes: IdentityChange[] }): ReactNode {
  const { t } = useTranslation();
  return changes.map(({ id, field, oldValue, createdAt }) => (
    <IconText
      key={id}
      icon={TriangleAlert}
      color="warningOnLight"
      weight="semibold"
      text={t('checkIn.changed', {
        date: formatShortDate(getAssociationDate(createdAt)),
        value: formatIdentityValue(field, oldValue),
      })}
    />
  ));
}

const styles = StyleSheet.create({
  card: { gap: spacingScale.md, padding: spacingScale.lg, backgroundColor: colorTokens.text },
  photoRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacingScale.sm },
  photo: {
    width: PHOTO_SIZE,
    height: PHOTO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: borderRadii.large,
    backgroundColor: colorTokens.lightRaised,
  },
  chestNumber: { marginLeft: 'auto', alignItems: 'flex-end' },
  overline: { textTransform: 'uppercase' },
});
