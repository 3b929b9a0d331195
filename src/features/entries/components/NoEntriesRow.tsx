import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Skater } from '@/core/api/types';
import { hasActiveMembership } from '@/features/skaters';
import { Button } from '@/shared/components/Button';
import { Typography } from '@/shared/components/Typography';
import { openTab } from '@/shared/navigation';
import { borderRadii, colorTokens, MIN_TOUCH_SIZE, spacingScale } from '@/shared/theme';

type Props = {
  message: string;
  /** The user's own skater. Without a club, the next step is to find one. */
  skater?: Skater;
  hasNextStep?: boolean;
};

export function NoEntriesRow({ message, skater, hasNextStep = true }: Props): ReactElement {
  const { t } = useTranslation();
  const nextStep =
    skater && !hasActiveMembership(skater)
      ? { label: t('entries.findClub'), onPress: () => router.push(`/directory?skaterId=${skater.id}`) }
      : { label: t('entries.browseEvents'), onPress: () => openTab('/events') };

  return (
    <View style={styles.row}>
      <Typography variant="small" color="secondaryText" style={styles.message}>
        {message}
      </Typography>
      {hasNextStep && <Button variant="link" isCompact style={styles.link} {...nextStep} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacingScale.md,
    rowGap: spacingScale.xs,
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colorTokens.cardBorder,
    borderRadius: borderRadii.large,
  },
  message: { flexShrink: 1 },
  // The link's touch area extends into the row's padding, so that it adds no gap when it wraps.
  link: { marginVertical: -spacingScale.md },
});
