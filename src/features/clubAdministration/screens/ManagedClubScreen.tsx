import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactGroup } from '@/core/components/ContactGroup';
import { QueryContent } from '@/core/components/QueryContent';
import { RecordSheet } from '@/core/components/RecordSheet';
import { StaffActionsRow } from '@/core/components/StaffActionsRow';
import { hasAnyRole } from '@/core/session/sessionStore';
import { useCurrentUser } from '@/core/session/useCurrentUser';
import { useClubQuery } from '@/features/clubs';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { TitledSection } from '@/shared/components/SectionHeading';

import { ApplicantSection } from '../components/ApplicantSection';
import { ClubActionBar } from '../components/ClubActionBar';
import { ClubManagementSections } from '../components/ClubManagementSections';
import { type ClubSheetName, ClubStatusSheet } from '../components/ClubStatusSheet';
import { ClubSummary } from '../components/ClubSummary';
import { RenameClubButton } from '../components/RenameClubButton';

/** The status of a club that each sheet applies to. */
const REQUIRED_STATUSES = { reject: 'pending', suspend: 'approved', reinstate: 'suspended' } as const;

export function ManagedClubScreen(): ReactElement {
  const { t } = useTranslation();
  const { clubId } = useLocalSearchParams<{ clubId: string }>();
  const isStateAdmin = hasAnyRole(useCurrentUser(), ['state_admin']);
  const query = useClubQuery(clubId);
  const [sheetName, setSheetName] = useState<ClubSheetName>();
  const closeSheet = (): void => setSheetName(undefined);

  return (
    <Screen
      title={t('clubAdministration.club')}
      updatedAt={query.dataUpdatedAt}
      action={query.data && query.data.status !== 'rejected' && <RenameClubButton club={query.data} />}
    >
      <QueryContent query={query} placeholder="profile">
        {(club) => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <ClubSummary club={club} />
              {club.status === 'pending' || club.status === 'rejected' ? (
                <>
                  <ApplicantSection club={club} />
                  <TitledSection title={t('manage.contactDetails')}>
                    <ContactGroup
                      phone={club.contactPhone}
                      formattedPhone={club.formattedContactPhone}
                      email={club.contactEmail}
                    />
                  </TitledSection>
                </>
              ) : (
                <ClubManagementSections
                  club={club}
                  isStateAdmin={isStateAdmin}
                  onSuspend={() => setSheetName('suspend')}
                />
              )}
              <StaffActionsRow recordId={clubId} />
            </ScrollContent>
            <ClubActionBar club={club} isStateAdmin={isStateAdmin} onOpenSheet={setSheetName} />
            {sheetName && (
              <RecordSheet
                record={club.status === REQUIRED_STATUSES[sheetName] ? club : undefined}
                notice={{ title: club.name }}
                onClose={closeSheet}
              >
                {() => <ClubStatusSheet name={sheetName} club={club} onClose={closeSheet} />}
              </RecordSheet>
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
