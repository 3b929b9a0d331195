import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QuerySectionContent } from '@/core/components/QueryContent';
import { SkaterRecordRow, useSkaterRecordsQuery } from '@/features/skaters';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { TitledSection } from '@/shared/components/SectionHeading';

/** One page holds them, because an account has at most 10 skaters. */
export function PersonSkatersSection({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useSkaterRecordsQuery({ ownerUserId: userId });

  return (
    <TitledSection title={t('records.skaters.title')}>
      <QuerySectionContent query={query} placeholder="rows">
        {(skaters) => (
          <ListGroup>
            {skaters.map((skater) => (
              <SkaterRecordRow key={skater.id} skater={skater} />
            ))}
            {skaters.length === 0 && (
              <ListRow icon={Users} title={t('records.skaters.emptyTitle')} titleColor="secondaryText" />
            )}
          </ListGroup>
        )}
      </QuerySectionContent>
    </TitledSection>
  );
}
