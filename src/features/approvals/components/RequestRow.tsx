import { selectionAsync } from 'expo-haptics';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { Avatar } from '@/shared/components/Avatar';
import { IconButton } from '@/shared/components/IconButton';
import { ListRow } from '@/shared/components/ListRow';
import { SelectionMark } from '@/shared/components/SelectionMark';
import { spacingScale } from '@/shared/theme';

import { DuplicateLabel } from './DuplicateLabel';
import type { QueuedRequest, RequestSelection } from '../queuedRequest';

// Below this window width, at the default text size, the avatar would leave too little room for a name.
const MIN_AVATAR_WINDOW_WIDTH = 360;

type Props = {
  request: QueuedRequest;
  selectionStore: RequestSelection;
  subtitle: string;
  thumbnailUrl: string | null;
  hasDuplicate: boolean;
  trailing?: ReactNode;
  onOpenDetails: () => void;
};

/** A press selects the row; the chevron opens its details. */
export function RequestRow(props: Props): ReactElement {
  const { request, selectionStore, subtitle, thumbnailUrl, hasDuplicate, trailing, onOpenDetails } = props;
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isSelected = useStore(selectionStore, (state) => state.rowsById.has(request.id));

  const toggleSelection = (): void => {
    const { selectRows, deselectRows } = selectionStore.getState();
    if (isSelected) deselectRows(({ id }) => id === request.id);
    else selectRows([request]);
    void selectionAsync();
  };

  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      onPress={toggleSelection}
      leading={
        <>
          <SelectionMark isSelected={isSelected} />
          {width / fontScale >= MIN_AVATAR_WINDOW_WIDTH && (
            <Avatar name={request.skaterName} photoUrl={thumbnailUrl} />
          )}
        </>
      }
      title={request.skaterName}
      subtitle={subtitle}
      trailing={trailing}
      action={
        <View style={styles.detailsButton}>
          <IconButton
            icon={ChevronRight}
            iconSize={18}
            color="secondaryText"
            label={t('approvals.details.open', { name: request.skaterName })}
            onPress={onOpenDetails}
          />
        </View>
      }
    >
      {hasDuplicate && <DuplicateLabel />}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  // The touch area extends over the row's padding, which leaves the width to the text.
  detailsButton: { marginHorizontal: -spacingScale.lg },
});
