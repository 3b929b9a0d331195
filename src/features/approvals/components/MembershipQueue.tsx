import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PendingMembership } from '@/core/api/types';
import { PagedList } from '@/core/components/PagedList';
import { findCurrentRow, RecordSheet } from '@/core/components/RecordSheet';
import { SelectionHeading } from '@/core/selection/SelectionHeading';
import { useSelectionPruning } from '@/core/selection/useSelectionPruning';
import { Button } from '@/shared/components/Button';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';
import { formatShortDate, getAssociationDate } from '@/shared/formatting/dates';
import { joinDetails } from '@/shared/formatting/text';

import { DecisionBar } from './DecisionBar';
import { MembershipDetails } from './MembershipDetails';
import { RequestRow } from './RequestRow';
import { RequestSheet } from './RequestSheet';
import { type ClubListFilters, listPendingMemberships, useMembershipQueueQuery } from '../api';
import { useDecisionQueue } from '../hooks/useDecisionQueue';
import type { QueuedRequest, RequestSelection } from '../queuedRequest';

type Props = ClubListFilters & {
  selectionStore: RequestSelection;
  requestCount: number | undefined;
  onOpenRoster: () => void;
};

function convertToRequest({ id, fullName, clubId }: PendingMembership): QueuedRequest {
  return { id, skaterName: fullName, sectionId: clubId };
}

export function MembershipQueue({
  clubId,
  search,
  selectionStore,
  requestCount,
  onOpenRoster,
}: Props): ReactElement {
  const { t } = useTranslation();
  const query = useMembershipQueueQuery({ clubId, search });
  const queue = useDecisionQueue('memberships', selectionStore);
  useSelectionPruning(selectionStore, query, () => listPendingMemberships({ clubId, search: undefined }));
  const [openRequest, setOpenRequest] = useState<PendingMembership>();
  const closeSheet = (): void => setOpenRequest(undefined);

  const listRequests = async (): Promise<QueuedRequest[]> => {
    const requests = await listPendingMemberships({ clubId, search });
    return requests.map(convertToRequest);
  };

  const renderRequest = useCallback(
    (request: PendingMembership) => (
      <RequestRow
        request={convertToRequest(request)}
        selectionStore={selectionStore}
        subtitle={joinDetails([
          t('common.age', { age: request.age }),
          t('approvals.memberships.askedOn', {
            date: formatShortDate(getAssociationDate(request.createdAt)),
          }),
        ])}
        thumbnailUrl={request.thumbnailUrl}
        hasDuplicate={request.hasDuplicate}
        onOpenDetails={() => setOpenRequest(request)}
      />
    ),
    [selectionStore, t],
  );

  return (
    <>
      <PagedList
        query={query}
        layout="rows"
        search={search}
        getSectionKey={(request) => request.clubId}
        renderSectionHeading={() => (
          <SelectionHeading
            title={t('approvals.memberships.heading')}
            isInSection={(request) => request.sectionId === clubId}
            rowCount={search ? undefined : requestCount}
            hasSearch={Boolean(search)}
            selectionStore={selectionStore}
            listRows={listRequests}
          />
        )}
        renderItem={renderRequest}
        emptyMessage={
          <EmptyListMessage
            icon={UserRoundCheck}
            title={t('approvals.memberships.empty.title')}
            message={t('approvals.memberships.empty.message')}
          >
            <Button
              variant="secondary"
              label={t('approvals.memberships.empty.action')}
              onPress={onOpenRoster}
            />
          </EmptyListMessage>
        }
      />
      <DecisionBar queue={queue} hasSearch={Boolean(search)} hasRows={Boolean(query.data?.length)} />
      {openRequest && (
        <RecordSheet
          record={findCurrentRow(query.data, openRequest)}
          notice={{ title: openRequest.fullName, message: t('approvals.noLongerWaiting') }}
          onClose={closeSheet}
        >
          {(request) => (
            <RequestSheet
              queue={queue}
              request={convertToRequest(request)}
              skaterId={request.skaterId}
              hasDuplicate={request.hasDuplicate}
              onClose={closeSheet}
            >
              <MembershipDetails request={request} />
            </RequestSheet>
          )}
        </RecordSheet>
      )}
    </>
  );
}
