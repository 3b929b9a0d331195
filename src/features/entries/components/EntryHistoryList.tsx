import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Entry } from '@/core/api/types';
import type { PagedQuery } from '@/core/api/usePagedQuery';
import { QuerySectionContent } from '@/core/components/QueryContent';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { formatDateRange } from '@/shared/formatting/dates';
import { joinDetails } from '@/shared/formatting/text';
import { spacingScale } from '@/shared/theme';

import { EntryChips } from './EntryChips';
import { NextPageButton } from './NextPageButton';

type Props = {
  query: PagedQuery<Entry>;
  /** The text after the event's dates. */
  getDetail: (entry: Entry) => string;
};

export function EntryHistoryList({ query, getDetail }: Props): ReactElement {
  return (
    <QuerySectionContent query={query} placeholder="rows">
      {(entries) => (
        <>
          <ListGroup>
            {entries.map((entry) => (
              <ListRow
                key={entry.id}
                title={entry.event.title}
                subtitle={joinDetails([formatDateRange(entry.event), getDetail(entry)])}
                onPress={() => router.push(`/entries/${entry.id}`)}
              >
                <View style={styles.chips}>
                  <EntryChips entry={entry} />
                </View>
              </ListRow>
            ))}
          </ListGroup>
          <NextPageButton query={query} />
        </>
      )}
    </QuerySectionContent>
  );
}

const styles = StyleSheet.create({
  chips: { marginTop: spacingScale.sm },
});
