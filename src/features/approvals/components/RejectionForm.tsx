import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReasonForm } from '@/core/components/ReasonSheet';
import { i18n } from '@/core/i18n/i18n';
import { Typography } from '@/shared/components/Typography';

import type { DecisionQueue } from '../hooks/useDecisionQueue';
import type { QueuedRequest } from '../queuedRequest';

type Props = { queue: DecisionQueue; requests: QueuedRequest[]; onClose: () => void };

export function formatRejectionTitle({ name }: DecisionQueue, requests: QueuedRequest[]): string {
  return i18n.t(`approvals.${name}.rejectTitle`, {
    count: requests.length,
    name: requests[0]?.skaterName ?? '',
  });
}

/** The body of a sheet whose title is `formatRejectionTitle`. */
export function RejectionForm({ queue, requests, onClose }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <ReasonForm
      message={t(`approvals.${queue.name}.rejectMessage`)}
      confirmLabel={t('approvals.reject')}
      commonReasons={Object.values(t(`approvals.${queue.name}.commonReasons`, { returnObjects: true }))}
      mutationFn={(reason) => queue.decideRequests(requests, { decision: 'reject', reason })}
      onClose={onClose}
    >
      {/* A selected row may be scrolled out of view or hidden by a search. */}
      {requests.length > 1 && (
        <Typography variant="small" weight="semibold" numberOfLines={3}>
          {requests.map(({ skaterName }) => skaterName).join(', ')}
        </Typography>
      )}
    </ReasonForm>
  );
}
