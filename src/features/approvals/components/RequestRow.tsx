import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { SelectableRow } from '@/core/selection/SelectableRow';
import { IdentityChangeLabel } from '@/features/skaters';
import { Avatar } from '@/shared/components/Avatar';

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
  hasIdentityChange?: boolean;
  trailing?: ReactNode;
  onOpenDetails: () => void;
};

export function RequestRow(props: Props): ReactElement {
  const { request, selectionStore, subtitle, thumbnailUrl, hasDuplicate, trailing, onOpenDetails } = props;
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();

  return (
    <SelectableRow
      row={request}
      selectionStore={selectionStore}
      leading={
        width / fontScale >= MIN_AVATAR_WINDOW_WIDTH && (
          <Avatar name={request.skaterName} photoUrl={thumbnailUrl} />
        )
      }
      title={request.skaterName}
      subtitle={subtitle}
      trailing={trailing}
      detailsLabel={t('approvals.details.open', { name: request.skaterName })}
      onOpenDetails={onOpenDetails}
    >
      {hasDuplicate && <DuplicateLabel />}
      {props.hasIdentityChange && <IdentityChangeLabel />}
    </SelectableRow>
  );
}
