import { router } from 'expo-router';
import Building2 from 'lucide-react-native/icons/building-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/core/api/queryClient';
import type { Skater } from '@/core/api/types';
import { translateReason } from '@/core/formatting/reasons';
import {
  EndMembershipButton,
  hasActiveMembership,
  MembershipStatusChip,
  useMembershipRequestMutation,
} from '@/features/skaters';
import { Button } from '@/shared/components/Button';
import { ButtonRow } from '@/shared/components/ButtonRow';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { TitledSection } from '@/shared/components/SectionHeading';

export function MembershipSection({ skater, isOwner }: { skater: Skater; isOwner: boolean }): ReactElement {
  const { t } = useTranslation();
  const { clubId, clubName, membershipStatus, membershipReason, isClubSuspended } = skater;

  return (
    <TitledSection title={t('skaters.form.club')}>
      <ListGroup>
        {clubName ? (
          <ListRow
            icon={Building2}
            title={clubName}
            trailing={<MembershipStatusChip skater={skater} />}
            hasChevron
            onPress={() => router.push(`/clubs/${clubId}`)}
          />
        ) : (
          <ListRow
            icon={Building2}
            title={t('skaters.membership.noClub')}
            subtitle={t('skaters.membership.noClubHint')}
          />
        )}
      </ListGroup>
      {isClubSuspended && <InlineAlert tone="warning" message={t('skaters.membership.suspendedMessage')} />}
      {isOwner && membershipReason && (
        <InlineAlert
          title={t(
            membershipStatus === 'rejected'
              ? 'skaters.membership.rejectionTitle'
              : 'skaters.membership.removalTitle',
          )}
          message={translateReason(membershipReason)}
        />
      )}
      {isOwner && hasActiveMembership(skater) && (
        <ButtonRow>
          <Button
            variant="secondary"
            isCompact
            requiresConnection
            label={t('skaters.membership.changeClub')}
            onPress={() => router.push(`/directory?skaterId=${skater.id}`)}
          />
          <EndMembershipButton skater={skater} />
        </ButtonRow>
      )}
      {isOwner && clubId && membershipStatus === 'rejected' && !isClubSuspended && (
        <AskAgainButton skaterId={skater.id} clubId={clubId} />
      )}
    </TitledSection>
  );
}

function AskAgainButton({ skaterId, clubId }: { skaterId: string; clubId: string }): ReactElement {
  const { t } = useTranslation();
  const mutation = useMembershipRequestMutation(clubId);

  return (
    <>
      {mutation.error && <InlineAlert message={getErrorMessage(mutation.error)} />}
      <Button
        variant="secondary"
        isCompact
        requiresConnection
        label={t('skaters.membership.askAgain')}
        isLoading={mutation.isPending}
        onPress={() => mutation.mutate(skaterId)}
      />
    </>
  );
}
