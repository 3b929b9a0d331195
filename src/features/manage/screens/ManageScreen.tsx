import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { queryClient } from '@/core/api/queryClient';
import { QuerySectionContent } from '@/core/components/QueryContent';
import { hasAnyRole } from '@/core/session/sessionStore';
import { useCurrentUser } from '@/core/session/useCurrentUser';
import { isStaffGrant } from '@/features/people';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';

import { useOverviewQuery } from '../api';
import { AssociationSection } from '../components/AssociationSection';
import { CheckInSection } from '../components/CheckInSection';
import { ClubSection } from '../components/ClubSection';
import { ScopeSummary } from '../components/ScopeSummary';
import { SetupSection } from '../components/SetupSection';
import { SuspensionNotice } from '../components/SuspensionNotice';
import { WaitingSection } from '../components/WaitingSection';

/** The links need no response, so that they work while the overview is slow, has failed or is not on the phone. */
export function ManageScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const staffGrants = user.roleGrants.filter(isStaffGrant);
  const activeGrants = staffGrants.filter((grant) => !grant.isClubSuspended);
  const isStateAdmin = hasAnyRole(user, ['state_admin']);
  const isOrganizer = hasAnyRole(user, ['district_official', 'state_admin']);
  const hasConsole = activeGrants.length > 0;
  const query = useOverviewQuery({ enabled: hasConsole });

  // Not every change to a queue sends a notification. The rows, the tab's badge and the roles reload together.
  useFocusEffect(useCallback(() => void queryClient.refetchQueries({ type: 'active', stale: true }), []));

  return (
    <Screen title={t('common.tabs.manage')} hasBackButton={false} updatedAt={query.dataUpdatedAt}>
      <ScrollContent onRefresh={refreshQueries}>
        {staffGrants.map(
          ({ clubId, isClubSuspended }) =>
            clubId && isClubSuspended && <SuspensionNotice key={clubId} clubId={clubId} />,
        )}
        {hasConsole && (
          <QuerySectionContent query={query} placeholder="figures">
            {(overview) => (
              <>
                <ScopeSummary grants={activeGrants} overview={overview} isOrganizer={isOrganizer} />
                {isStateAdmin && <SetupSection statistics={overview.statistics} />}
                <WaitingSection queues={overview.queues} />
              </>
            )}
          </QuerySectionContent>
        )}
        <CheckInSection />
        {activeGrants.map(
          ({ clubId, clubName }) =>
            clubId && clubName && <ClubSection key={clubId} clubId={clubId} clubName={clubName} />,
        )}
        {isOrganizer && (
          <AssociationSection
            grants={activeGrants}
            statistics={query.data?.statistics}
            isStateAdmin={isStateAdmin}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

function refreshQueries(): Promise<void> {
  return queryClient.invalidateQueries();
}
