import { router } from 'expo-router';
import Building2 from 'lucide-react-native/icons/building-2';
import Hourglass from 'lucide-react-native/icons/hourglass';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Skater } from '@/core/api/types';
import { isStaff, useSessionStore } from '@/core/session/sessionStore';
import { useClaimsQuery } from '@/features/claims';
import { hasActiveMembership, useOwnSkatersQuery } from '@/features/skaters';
import { IconTile } from '@/shared/components/IconTile';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { TitledSection } from '@/shared/components/SectionHeading';
import { abbreviateLongWords } from '@/shared/formatting/text';

/** What remains to do before each skater can enter. Renders nothing once all are members, or for staff without skaters. */
export function FirstStepsSection(): ReactElement | null {
  const { t } = useTranslation();
  const isStaffUser = useSessionStore((state) => isStaff(state.user));
  const { data: skaters } = useOwnSkatersQuery();
  const { data: claims = [] } = useClaimsQuery();

  if (!skaters) return null;
  const nonMembers = skaters.filter(({ membershipStatus }) => membershipStatus !== 'approved');
  // Adding a skater who is offered would create a duplicate.
  const needsSkater = skaters.length === 0 && claims.length === 0 && !isStaffUser;
  if (!needsSkater && nonMembers.length === 0) return null;

  return (
    <TitledSection title={t('onboarding.firstSteps.title')}>
      <ListGroup>
        {needsSkater && (
          <ListRow
            requiresConnection
            leading={<IconTile icon={UserRoundPlus} />}
            title={t('events.nextStep.addSkater')}
            subtitle={t('events.detail.addSkaterHint')}
            onPress={() => router.push('/skaters/new')}
          />
        )}
        {nonMembers.map((skater) => (
          <MembershipStepRow key={skater.id} skater={skater} />
        ))}
      </ListGroup>
    </TitledSection>
  );
}

function MembershipStepRow({ skater }: { skater: Skater }): ReactElement {
  const { t } = useTranslation();
  const name = abbreviateLongWords(skater.fullName);

  if (hasActiveMembership(skater)) {
    return (
      <ListRow
        leading={<IconTile icon={Hourglass} />}
        title={name}
        subtitle={t('entries.waitingForClub', { clubName: skater.clubName })}
        onPress={() => router.push(`/skaters/${skater.id}`)}
      />
    );
  }
  return (
    <ListRow
      leading={<IconTile icon={Building2} />}
      title={t('onboarding.firstSteps.findClub', { name })}
      subtitle={t('onboarding.firstSteps.findClubHint')}
      onPress={() => router.push(`/directory?skaterId=${skater.id}`)}
    />
  );
}
