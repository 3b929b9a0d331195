import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Skater } from '@/core/api/types';
import { EndMembershipButton, hasActiveMembership, MembershipStatusChip } from '@/features/skaters';
import { Avatar } from '@/shared/components/Avatar';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { Section } from '@/shared/components/SectionHeading';
import { ChipRow } from '@/shared/components/StatusChip';

/** The user's skaters who belong to the club or have asked to join it. */
export function OwnMembersSection({
  clubId,
  ownSkaters,
}: {
  clubId: string;
  ownSkaters: Skater[];
}): ReactElement | null {
  const { t } = useTranslation();
  const members = ownSkaters.filter(hasActiveMembership).filter((skater) => skater.clubId === clubId);
  if (members.length === 0) return null;

  return (
    <Section title={t('directory.club.yourSkaters')}>
      <ListGroup>
        {members.map((skater) => (
          <ListRow
            key={skater.id}
            leading={<Avatar name={skater.fullName} photoUrl={skater.thumbnailUrl} />}
            title={skater.fullName}
            trailing={<EndMembershipButton skater={skater} />}
          >
            <ChipRow>
              <MembershipStatusChip skater={skater} />
            </ChipRow>
          </ListRow>
        ))}
      </ListGroup>
    </Section>
  );
}
