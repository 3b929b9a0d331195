import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Entry } from '@/core/api/types';
import { ListRow } from '@/shared/components/ListRow';
import { formatDateRange } from '@/shared/formatting/dates';
import { joinDetails } from '@/shared/formatting/text';
import { spacingScale } from '@/shared/theme';

import { EntryChips } from './EntryChips';

type Props = {
  entry: Entry;
  /** The text after the event's dates. */
  detail: string;
};

export function EntryHistoryRow({ entry, detail }: Props): ReactElement {
  return (
    <ListRow
      title={entry.event.title}
      subtitle={joinDetails([formatDateRange(entry.event), detail])}
      onPress={() => router.push(`/entries/${entry.id}`)}
    >
      <View style={styles.chips}>
        <EntryChips entry={entry} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  chips: { marginTop: spacingScale.xs },
});
