import { useMutation } from '@tanstack/react-query';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { INLINE_ERROR } from '@/core/api/queryClient';
import type { Entry } from '@/core/api/types';
import { RecordSheet } from '@/core/components/RecordSheet';
import { ConfirmationSheet } from '@/shared/components/ConfirmationSheet';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { formatRupees } from '@/shared/formatting/numbers';
import { showToast } from '@/shared/state/toastStore';

import { withdrawEntry } from '../api';
import { getSkaterName, isActiveEntry } from '../entryState';
import { useEntryActions } from '../hooks/useEntryActions';

type Props = { entry: Entry; onClose: () => void };

/** `entry` is the query's current copy. */
export function WithdrawalSheet({ entry, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const status = t(`common.entryStatus.${entry.statusCause ?? entry.status}`);
  const { canWithdraw } = useEntryActions(entry, false);
  const message = isActiveEntry(entry)
    ? t(`entries.withdrawal.${entry.checkedInAt ? 'checkedIn' : 'closed'}`)
    : t('entries.withdrawal.notActive', { status });

  return (
    <RecordSheet
      record={canWithdraw ? entry : undefined}
      notice={{ title: getSkaterName(entry), message }}
      onClose={onClose}
    >
      {(activeEntry) => <WithdrawalConfirmation entry={activeEntry} onClose={onClose} />}
    </RecordSheet>
  );
}

function WithdrawalConfirmation({ entry, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const name = getSkaterName(entry);
  const mutation = useMutation({
    mutationFn: () => withdrawEntry(entry.id),
    meta: INLINE_ERROR,
    onSuccess: () => {
      onClose();
      showToast(t('entries.withdrawal.done'));
    },
  });

  return (
    <ConfirmationSheet
      title={t('entries.withdrawal.title', { name })}
      message={t('entries.withdrawal.message', { name, eventTitle: entry.event.title })}
      confirmLabel={t('entries.withdrawal.action')}
      cancelLabel={t('entries.withdrawal.keep')}
      isDestructive
      mutation={mutation}
      onConfirm={() => mutation.mutate()}
      onClose={onClose}
    >
      {entry.paymentId || entry.paymentState === 'verifying' ? (
        <InlineAlert
          tone="success"
          icon={IndianRupee}
          message={t(`entries.withdrawal.${entry.paymentId ? 'refund' : 'refundIfReceived'}`, {
            amount: formatRupees(entry.feePaise),
          })}
        />
      ) : null}
    </ConfirmationSheet>
  );
}
