import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Skater } from '@/core/api/types';
import { hasActiveMembership } from '@/features/skaters';
import { Avatar } from '@/shared/components/Avatar';
import { Typography } from '@/shared/components/Typography';
import { abbreviateLongWords } from '@/shared/formatting/text';
import { spacingScale } from '@/shared/theme';

type Props = {
  name: string;
  /** Undefined for a deleted skater, whose entries remain. */
  skater: Skater | undefined;
};

export function SkaterHeading({ name, skater }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.heading}>
      <Avatar name={name} photoUrl={skater?.thumbnailUrl} />
      <View style={styles.text}>
        <Typography role="heading" variant="heading">
          {abbreviateLongWords(name)}
        </Typography>
        <Typography variant="small" color="secondaryText">
          {describeClub(t, skater)}
        </Typography>
      </View>
    </View>
  );
}

function describeClub(t: TFunction, skater: Skater | undefined): string {
  if (!skater) return t('common.removedSkater');
  if (!hasActiveMembership(skater)) return t('entries.noClub');
  const { membershipStatus, clubName } = skater;
  return membershipStatus === 'pending' ? t('entries.waitingForClub', { clubName }) : clubName;
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    paddingHorizontal: spacingScale.xs,
    paddingVertical: spacingScale.md,
  },
  text: { flex: 1 },
});
