import { useFocusEffect } from 'expo-router';
import { type ReactElement, type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { queryClient } from '@/core/api/queryClient';
import type { RoleGrant } from '@/core/api/types';
import { QueryContent } from '@/core/components/QueryContent';
import { useCurrentUser } from '@/core/session/useCurrentUser';
import { isStaffGrant } from '@/features/people';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';

import { AssociationSection } from '../components/AssociationSection';
import { ClubSection } from '../components/ClubSection';
import { ScopeSummary } from '../components/ScopeSummary';
import { SetupSection } from '../components/SetupSection';
import { SuspensionNotice } from '../components/SuspensionNotice';
import { WaitingSection } from '../components/WaitingSection';
import { useOverviewQuery } from '../hooks/useOverviewQuery';

export function ManageScreen(): ReactElement {
  const { t } = useTranslation();
  const staffGrants = useCurrentUser().roleGrants.filter(isStaffGrant);
  const activeGrants = staffGrants.filter((grant) => !grant.isClubSuspended);
  const suspendedClubIds = staffGrants.flatMap((grant) => (grant.isClubSuspended && grant.clubId) || []);
  const suspensionNotices = suspendedClubIds.map((clubId) => (
    <SuspensionNotice key={clubId} clubId={clubId} />
  ));

  // Not every change to a queue sends a notification. The rows, the tab's badge and the roles reload together.
  useFocusEffect(useCallback(() => void queryClient.refetchQueries({ type: 'active', stale: true }), []));

  return (
    <Screen title={t('common.tabs.manage')} hasBackButton={false}>
      {activeGrants.length > 0 ? (
        <Consoles grants={activeGrants}>{suspensionNotices}</Consoles>
      ) : (
        <ScrollContent onRefresh={refreshQueries}>{suspensionNotices}</ScrollContent>
      )}
    </Screen>
  );
}

function Consoles({ grants, children }: { grants: RoleGrant[]; children: ReactNode }): ReactElement {
  const query = useOverviewQuery();
  const isStateAdmin = grants.some((grant) => grant.role === 'state_admin');
  const isOrganizer = isStateAdmin || grants.some((grant) => grant.role === 'district_official');

  return (
    <QueryContent query={query} placeholder="figures">
      {(overview) => (
        <ScrollContent onRefresh={refreshQueries}>
          <ScopeSummary grants={grants} overview={overview} isOrganizer={isOrganizer} />
          {children}
          {isStateAdmin && <SetupSection statistics={overview.statistics} />}
          <WaitingSection queues={overview.queues} />
          {grants.map(
            ({ clubId, clubName }) =>
              clubId && clubName && <ClubSection key={clubId} clubId={clubId} clubName={clubName} />,
          )}
          {isOrganizer && (
            <AssociationSection
              grants={grants}
              statistics={overview.statistics}
              isStateAdmin={isStateAdmin}
            />
          )}
        </ScrollContent>
      )}
    </QueryContent>
  );
}

function refreshQueries(): Promise<void> {
  return queryClient.invalidateQueries();
}
