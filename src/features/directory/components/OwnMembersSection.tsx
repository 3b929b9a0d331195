import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Skater } from '@/core/api/types';
import { EndMembershipButton, hasActiveMembership, MembershipStatusChip } from '@/features/skaters';
import { Avatar } from '@/shared/components/Avatar';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { TitledSection } from '@/shared/components/SectionHeading';
import { ChipRow } from '@/shared/components/StatusChip';
import { spacingScale } from '@/shared/theme';

type Props = { clubId: string; ownSkaters: Skater[] };

/** The user's skaters who belong to the club or have asked to join it. */
export function OwnMembersSection({ clubId, ownSkaters }: Props): ReactElement | null {
  const { t } = useTranslation();
  const members = ownSkaters.filter(hasActiveMembership).filter((skater) => skater.clubId === clubId);
  if (members.length === 0) return null;

  return (
    <TitledSection title={t('directory.club.yourSkaters')}>
      <ListGroup>
        {members.map((skater) => (
          <ListRow
            key={skater.id}
            leading={<Avatar name={skater.fullName} photoUrl={skater.thumbnailUrl} />}
            title={skater.fullName}
            action={
              <View style={styles.endButton}>
                <EndMembershipButton skater={skater} isIconOnly />
              </View>
            }
            onPress={() => router.push(`/skaters/${skater.id}`)}
          >
            <ChipRow>
              <MembershipStatusChip skater={skater} />
            </ChipRow>
          </ListRow>
        ))}
      </ListGroup>
    </TitledSection>
  );
}

const styles = StyleSheet.create({
  endButton: { marginRight: -spacingScale.md },
});
