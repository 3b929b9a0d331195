import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ReasonSheet } from '@/core/components/ReasonSheet';
import { ActionBar } from '@/shared/components/ActionBar';
import { Button } from '@/shared/components/Button';
import { spacingScale } from '@/shared/theme';

import { DecisionFailureAlert } from './DecisionFailureAlert';
import { useQueueDecision } from '../hooks/useQueueDecision';
import type { QueueName } from '../queueRequests';
import type { SelectionStore } from '../selectionStore';

type Props = { queueName: QueueName; selectionStore: SelectionStore; hasRows: boolean };

/** Approves or rejects the selected requests of a queue. */
export function DecisionBar({ queueName, selectionStore, hasRows }: Props): ReactElement {
  const { t } = useTranslation();
  const requestsById = useStore(selectionStore, (state) => state.requestsById);
  const { decideSelection, failureReport, clearFailureReport } = useQueueDecision(queueName, selectionStore);
  const approval = useMutation({ mutationFn: () => decideSelection({ decision: 'approve' }) });
  const [rejectionTitle, setRejectionTitle] = useState<string>();
  const count = requestsById.size;

  const openRejectionSheet = (): void => {
    const [firstRequest] = requestsById.values();
    setRejectionTitle(
      t(`approvals.${queueName}.rejectTitle`, { count, name: firstRequest?.skaterName ?? '' }),
    );
  };

  return (
    <>
      {failureReport && <DecisionFailureAlert {...failureReport} onDismiss={clearFailureReport} />}
      {(hasRows || count > 0) && (
        <ActionBar hint={count === 0 ? t('approvals.selectionHint') : undefined}>
          <View style={styles.buttons}>
            <Button
              variant="danger"
              label={t('approvals.reject')}
              changesData
              disabled={count === 0 || approval.isPending}
              onPress={openRejectionSheet}
              style={styles.rejectButton}
            />
            <Button
              icon={Check}
              label={count === 0 ? t('approvals.approve') : t('approvals.approveSelected', { count })}
              changesData
              disabled={count === 0}
              isLoading={approval.isPending}
              onPress={() => approval.mutate()}
              style={styles.approveButton}
            />
          </View>
        </ActionBar>
      )}
      {rejectionTitle !== undefined && (
        <ReasonSheet
          title={rejectionTitle}
          message={t(`approvals.${queueName}.rejectMessage`)}
          confirmLabel={t('approvals.reject')}
          commonReasons={Object.values(t(`approvals.${queueName}.commonReasons`, { returnObjects: true }))}
          mutationFn={(reason) => decideSelection({ decision: 'reject', reason })}
          onClose={() => setRejectionTitle(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacingScale.sm },
  rejectButton: { flexGrow: 1 },
  approveButton: { flexGrow: 2 },
});
