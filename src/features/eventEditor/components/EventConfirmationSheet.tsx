import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { INLINE_ERROR, RETRY_UNKNOWN_OUTCOME } from '@/core/api/queryClient';
import type { Event } from '@/core/api/types';
import { ConfirmationSheet } from '@/shared/components/ConfirmationSheet';
import { formatDeadline } from '@/shared/formatting/dates';
import { navigateBack } from '@/shared/navigation';
import { showToast } from '@/shared/state/toastStore';

import { closeEvent, deleteDraftEvent, publishEvent } from '../api';

export type ConfirmedAction = 'publish' | 'close' | 'reopen' | 'delete';

type Props = { event: Event; action: ConfirmedAction; onClose: () => void };

function sendAction(action: ConfirmedAction, eventId: string): Promise<unknown> {
  if (action === 'delete') return deleteDraftEvent(eventId);
  if (action === 'close') return closeEvent(eventId);
  return publishEvent(eventId);
}

export function EventConfirmationSheet({ event, action, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const mutation = useMutation({
    ...(action === 'delete' && RETRY_UNKNOWN_OUTCOME),
    mutationFn: () => sendAction(action, event.id),
    meta: INLINE_ERROR,
    onSuccess: () => {
      onClose();
      showToast(t(`eventEditor.${action}.done`));
      if (action === 'delete') navigateBack();
    },
  });

  return (
    <ConfirmationSheet
      title={t(`eventEditor.${action}.title`)}
      message={t(`eventEditor.${action}.message`, {
        audience: t(`eventEditor.publish.audience.${event.level}`),
        deadline: formatDeadline(event.regDeadline),
      })}
      confirmLabel={t(`eventEditor.${action}.action`)}
      isDestructive={action === 'delete'}
      mutation={mutation}
      onConfirm={() => mutation.mutate()}
      onClose={onClose}
    />
  );
}
