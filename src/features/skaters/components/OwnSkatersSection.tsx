import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QuerySectionContent } from '@/core/components/QueryContent';
import { Avatar } from '@/shared/components/Avatar';
import { IconTile } from '@/shared/components/IconTile';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { TitledSection } from '@/shared/components/SectionHeading';
import { calculateAge } from '@/shared/formatting/dates';

import { MembershipStatusChip } from './MembershipStatusChip';
import { useOwnSkatersQuery } from '../api';
import { MAX_SKATER_COUNT } from '../skaterLimit';

export function OwnSkatersSection(): ReactElement {
  const { t } = useTranslation();
  const query = useOwnSkatersQuery();

  return (
    <TitledSection title={t('skaters.yourSkaters')}>
      <QuerySectionContent query={query} placeholder="rows">
        {(skaters) => (
          <ListGroup>
            {skaters.map((skater) => (
              <ListRow
                key={skater.id}
                leading={<Avatar name={skater.fullName} photoUrl={skater.thumbnailUrl} />}
                title={skater.fullName}
                subtitle={skater.clubName ?? t('common.age', { age: calculateAge(skater.dob) })}
                trailing={<MembershipStatusChip skater={skater} />}
                onPress={() => router.push(`/skaters/${skater.id}`)}
              />
            ))}
            <AddSkaterRow skaterCount={skaters.length} />
          </ListGroup>
        )}
      </QuerySectionContent>
    </TitledSection>
  );
}

function AddSkaterRow({ skaterCount }: { skaterCount: number }): ReactElement {
  const { t } = useTranslation();
  if (skaterCount >= MAX_SKATER_COUNT) {
    return (
      <ListRow
        icon={Info}
        title={t('skaters.limit', { maxCount: MAX_SKATER_COUNT })}
        titleColor="secondaryText"
      />
    );
  }

  return (
    <ListRow
      requiresConnection
      leading={<IconTile icon={Plus} size={40} isRound />}
      title={t('skaters.add')}
      titleColor="accent"
      subtitle={skaterCount === 0 ? t('skaters.addHint') : null}
      onPress={() => router.push('/skaters/new')}
    />
  );
}
