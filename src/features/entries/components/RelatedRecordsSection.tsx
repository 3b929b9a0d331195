import { router } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Entry } from '@/core/api/types';
import { StaffActionsRow } from '@/core/components/StaffActionsRow';
import { hasAnyRole } from '@/core/session/sessionStore';
import { useCurrentUser } from '@/core/session/useCurrentUser';
import { AccountRow } from '@/features/people';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { formatRupees } from '@/shared/formatting/numbers';
import { joinDetails } from '@/shared/formatting/text';

/** Leads staff from another family's entry to its skater and history, and a state admin to its payments and owner. */
export function RelatedRecordsSection({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation();
  const isStateAdmin = hasAnyRole(useCurrentUser(), ['state_admin']);
  const { id, skaterId, skaterName, registrationNo, ownerUserId, feePaise, payments } = entry;
  const hasPaymentsRow = isStateAdmin && feePaise > 0;

  return (
    <>
      {(skaterName !== null || hasPaymentsRow) && (
        <ListGroup>
          {skaterName !== null && (
            <ListRow
              icon={UserRound}
              title={t('entries.detail.skater')}
              subtitle={joinDetails([skaterName, registrationNo])}
              onPress={() => router.push(`/skaters/${skaterId}`)}
            />
          )}
          {skaterName !== null && isStateAdmin && ownerUserId && <AccountRow userId={ownerUserId} />}
          {hasPaymentsRow && (
            <ListRow
              icon={Wallet}
              title={t('records.payments.title')}
              subtitle={payments
                .map(({ amountPaise, reference }) => joinDetails([formatRupees(amountPaise), reference]))
                .join('\n')}
              onPress={() => router.push(`/entries/${id}/payment-attempts`)}
            />
          )}
        </ListGroup>
      )}
      <StaffActionsRow recordId={id} />
    </>
  );
}
