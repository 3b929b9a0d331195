import { router } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Skater } from '@/core/api/types';
import { Avatar } from '@/shared/components/Avatar';
import { IconText } from '@/shared/components/IconText';
import { ListRow } from '@/shared/components/ListRow';
import { ChipRow } from '@/shared/components/StatusChip';
import { joinDetails } from '@/shared/formatting/text';

import { hasActiveMembership } from '../membership';
import { MembershipStatusChip } from './MembershipStatusChip';
import { UnclaimedLabel } from './UnclaimedLabel';

type Props = { skater: Skater; ownerName?: string | null };

/** A skater in a state admin's list. */
export function SkaterRecordRow({ skater, ownerName = null }: Props): ReactElement {
  const { t } = useTranslation();
  const hasOwnerName = ownerName !== null && ownerName !== skater.fullName;
  const isPending = skater.membershipStatus === 'pending';

  return (
    <ListRow
      leading={<Avatar name={skater.fullName} photoUrl={skater.thumbnailUrl} />}
      title={skater.fullName}
      subtitle={joinDetails([
        skater.registrationNo,
        hasActiveMembership(skater) ? skater.clubName : t('records.skaters.noClub'),
      ])}
      onPress={() => router.push(`/skaters/${skater.id}`)}
    >
      {(hasOwnerName || isPending || !skater.ownerUserId) && (
        <ChipRow>
          {hasOwnerName && <IconText icon={UserRound} text={ownerName} />}
          {!skater.ownerUserId && <UnclaimedLabel />}
          {isPending && <MembershipStatusChip skater={skater} />}
        </ChipRow>
      )}
    </ListRow>
  );
}
