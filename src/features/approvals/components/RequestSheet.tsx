import { useMutation } from '@tanstack/react-query';
import { type Href, router } from 'expo-router';
import Merge from 'lucide-react-native/icons/merge';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, INLINE_ERROR } from '@/core/api/queryClient';
import { useCurrentUser } from '@/core/session/useCurrentUser';
import { ActionBar } from '@/shared/components/ActionBar';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { ScrollContent } from '@/shared/components/ScrollContent';

import { DecisionButtons } from './DecisionButtons';
import { formatRejectionTitle, RejectionForm } from './RejectionForm';
import type { DecisionQueue } from '../hooks/useDecisionQueue';
import type { QueuedRequest } from '../queuedRequest';

type Props = {
  queue: DecisionQueue;
  request: QueuedRequest;
  /** `null` when the user may not open the profile. */
  skaterId: string | null;
  hasDuplicate: boolean;
  onClose: () => void;
  children: ReactNode;
};

/** Shows one request and decides it. The rejection form replaces the details within the open sheet. */
export function RequestSheet({
  queue,
  request,
  skaterId,
  hasDuplicate,
  onClose,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [isRejecting, setIsRejecting] = useState(false);
  const approval = useMutation({
    mutationFn: () => queue.decideRequests([request], { decision: 'approve' }),
    meta: INLINE_ERROR,
  });

  const isStateAdmin = useCurrentUser().roles.includes('state_admin');

  const openScreen = (path: Href): void => {
    onClose();
    router.push(path);
  };

  if (isRejecting) {
    return (
      <BottomSheet title={formatRejectionTitle(queue, [request])} onClose={onClose}>
        <RejectionForm queue={queue} requests={[request]} onClose={onClose} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet title={request.skaterName} onClose={onClose}>
      <ScrollContent>
        {hasDuplicate && (
          <InlineAlert
            tone="warning"
            icon={TriangleAlert}
            title={t('approvals.duplicate.title')}
            message={t('approvals.duplicate.message')}
          />
        )}
        {children}
        {skaterId === null ? (
          <InlineAlert tone="warning" message={t('approvals.details.formerMember')} />
        ) : (
          <ListGroup>
            <ListRow
              icon={UserRound}
              title={t('approvals.details.openProfile')}
              onPress={() => openScreen(`/skaters/${skaterId}`)}
            />
            {hasDuplicate && isStateAdmin && (
              <ListRow
                icon={Merge}
                title={t('skaters.merge.title')}
                onPress={() => openScreen(`/skaters/${skaterId}/merge`)}
              />
            )}
          </ListGroup>
        )}
      </ScrollContent>
      <ActionBar>
        {approval.error && <InlineAlert message={getErrorMessage(approval.error)} />}
        <DecisionButtons
          approveLabel={t('approvals.approve')}
          isApproving={approval.isPending}
          onApprove={() => approval.mutate(undefined, { onSuccess: onClose })}
          onReject={() => setIsRejecting(true)}
        />
      </ActionBar>
    </BottomSheet>
  );
}
