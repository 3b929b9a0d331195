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
  mutation?: { isPending: boolean; error: Error | null };
  onConfirm: () => void;
  onClose: () => void;
  /** Details below the message. */
  children?: ReactNode;
};

export function ConfirmationSheet(props: Props): ReactElement {
  const { title, message, confirmLabel, cancelLabel, isDestructive, mutation, onConfirm, onClose, children } =
    props;
  const { t } = useTranslation();

  return (
    <BottomSheet title={title} onClose={onClose}>
      <ScrollContent>
        <Typography color="secondaryText">{message}</Typography>
        {children}
      </ScrollContent>
      <ActionBar>
        {mutation?.error && <InlineAlert message={mutation.error.message} />}
        <ButtonRow>
          <Button variant="secondary" label={cancelLabel ?? t('common.notNow')} onPress={onClose} />
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            changesData={mutation !== undefined}
            isLoading={mutation?.isPending}
            onPress={onConfirm}
          />
        </ButtonRow>
      </ActionBar>
    </BottomSheet>
  );
}
