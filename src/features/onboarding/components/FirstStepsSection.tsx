import { router } from 'expo-router';
import Building2 from 'lucide-react-native/icons/building-2';
import Hourglass from 'lucide-react-native/icons/hourglass';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Skater } from '@/core/api/types';
import { isStaff, useSessionStore } from '@/core/session/sessionStore';
import { hasActiveMembership, useOwnSkatersQuery } from '@/features/skaters';
import { IconTile } from '@/shared/components/IconTile';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { TitledSection } from '@/shared/components/SectionHeading';
import { getShortName } from '@/shared/formatting/text';

/** What remains to do before the first entry. Renders nothing once a skater is a member, or for staff without skaters. */
export function FirstStepsSection(): ReactElement | null {
  const { t } = useTranslation();
  const isStaffUser = useSessionStore((state) => isStaff(state.user));
  const { data: skaters } = useOwnSkatersQuery();

  if (!skaters || skaters.some(({ membershipStatus }) => membershipStatus === 'approved')) return null;
  if (isStaffUser && skaters.length === 0) return null;

  return (
    <TitledSection title={t('onboarding.firstSteps.title')}>
      <ListGroup>
        {skaters.length === 0 && (
          <ListRow
            requiresConnection
            leading={<IconTile icon={UserRoundPlus} />}
            title={t('events.nextStep.addSkater')}
            subtitle={t('events.detail.addSkaterHint')}
            onPress={() => router.push('/skaters/new')}
          />
        )}
        {skaters.map((skater) => (
          <MembershipStepRow key={skater.id} skater={skater} />
        ))}
      </ListGroup>
    </TitledSection>
  );
}

function MembershipStepRow({ skater }: { skater: Skater }): ReactElement {
  const { t } = useTranslation();
  const name = getShortName(skater.fullName);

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
