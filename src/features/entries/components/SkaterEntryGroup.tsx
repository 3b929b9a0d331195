import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Entry, Skater } from '@/core/api/types';
import { Avatar } from '@/shared/components/Avatar';
import { Typography } from '@/shared/components/Typography';
import { spacingScale } from '@/shared/theme';

import { EntryCard } from './EntryCard';
import { NoEntriesRow } from './NoEntriesRow';

type Props = {
  name: string;
  /** Undefined for a deleted skater, whose entries remain. */
  skater: Skater | undefined;
  entries: Entry[];
  hasPastEntries: boolean;
};

export function SkaterEntryGroup({ name, skater, entries, hasPastEntries }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.group}>
      <View style={styles.header}>
        <Avatar name={name} photoUrl={skater?.thumbnailUrl} />
        <View style={styles.text}>
          <Typography role="heading" variant="heading">
            {name}
          </Typography>
          <Typography variant="small" color="secondaryText">
            {describeClub(t, skater)}
          </Typography>
        </View>
      </View>
      {entries.map((entry) => (
        <EntryCard key={entry.id} entry={entry} />
      ))}
      {entries.length === 0 && (
        <NoEntriesRow message={t(hasPastEntries ? 'entries.noUpcomingEntries' : 'entries.noEntries')} />
      )}
    </View>
  );
}

function describeClub(t: TFunction, skater: Skater | undefined): string {
  if (!skater) return t('common.removedSkater');
  const { membershipStatus, clubName } = skater;
  if (!clubName || membershipStatus === 'rejected') return t('entries.noClub');
  return membershipStatus === 'pending' ? t('entries.waitingForClub', { clubName }) : clubName;
}

const styles = StyleSheet.create({
  group: { gap: spacingScale.md, paddingBottom: spacingScale.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    paddingHorizontal: spacingScale.xs,
  },
  text: { flex: 1 },
});
