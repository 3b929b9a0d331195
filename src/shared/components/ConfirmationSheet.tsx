import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from './ActionBar';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { InlineAlert } from './InlineAlert';
import { ScrollContent } from './ScrollContent';
import { Typography } from './Typography';

type Props = {
  title: string;
  /** The consequences of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The mutation that `onConfirm` starts; it needs `meta: INLINE_ERROR`. Omit it for a local action. */
  mutation?: { isPending: boolean; error: Error | null; reset: () => void };
  onConfirm: () => void;
  onClose: () => void;
  /** Details below the message. */
  children?: ReactNode;
};

export function ConfirmationSheet(props: Props): ReactElement {
  const { title, message, confirmLabel, cancelLabel, isDestructive, mutation, onConfirm, onClose, children } =
    props;
  const { t } = useTranslation();

  const closeSheet = (): void => {
    // The mutation can outlive the sheet, and its error must not show when the sheet opens again.
    if (mutation?.error) mutation.reset();
    onClose();
  };

  return (
    <BottomSheet title={title} onClose={closeSheet}>
      <ScrollContent>
        <Typography color="secondaryText">{message}</Typography>
        {children}
      </ScrollContent>
      <ActionBar>
        {mutation?.error && <InlineAlert message={mutation.error.message} />}
        <ButtonRow>
          <Button variant="secondary" label={cancelLabel ?? t('common.notNow')} onPress={closeSheet} />
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            requiresConnection={mutation !== undefined}
            isLoading={mutation?.isPending}
            onPress={onConfirm}
          />
        </ButtonRow>
      </ActionBar>
    </BottomSheet>
  );
}
