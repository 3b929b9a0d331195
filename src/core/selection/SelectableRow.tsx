import { selectionAsync } from 'expo-haptics';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/shared/components/IconButton';
import { ListRow } from '@/shared/components/ListRow';
import { SelectionMark } from '@/shared/components/SelectionMark';
import { spacingScale } from '@/shared/theme';

import type { SelectionStore } from './selectionStore';

type Props<Row> = Pick<
  ComponentProps<typeof ListRow>,
  'title' | 'subtitle' | 'leading' | 'trailing' | 'children'
> & {
  row: Row;
  selectionStore: SelectionStore<Row>;
  detailsLabel: string;
  onOpenDetails: () => void;
};

/** A press selects the row; the chevron opens its details. */
export function SelectableRow<Row extends { id: string }>(props: Props<Row>): ReactElement {
  const { row, selectionStore, leading, detailsLabel, onOpenDetails, ...rowProps } = props;
  const isSelected = useStore(selectionStore, (state) => state.rowsById.has(row.id));

  const toggleSelection = (): void => {
    const { selectRows, deselectRows } = selectionStore.getState();
    if (isSelected) deselectRows(({ id }) => id === row.id);
    else selectRows([row]);
    void selectionAsync();
  };

  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isSelected}
      onPress={toggleSelection}
      leading={
        <>
          <SelectionMark isSelected={isSelected} />
          {leading}
        </>
      }
      action={
        <View style={styles.detailsButton}>
          <IconButton
            icon={ChevronRight}
            iconSize={18}
            color="secondaryText"
            label={detailsLabel}
            onPress={onOpenDetails}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  // The touch area extends over the row's padding, which leaves the width to the text.
  detailsButton: { marginHorizontal: -spacingScale.lg },
});
