import { router } from 'expo-router';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { TitledSection } from '@/shared/components/SectionHeading';

import { useMergeCandidatesQuery } from '../api';

/** A state admin's actions on the record. */
export function RecordSection({ skaterId }: { skaterId: string }): ReactElement {
  const { t } = useTranslation();
  const { data: candidates = [] } = useMergeCandidatesQuery(skaterId);

  return (
    <TitledSection title={t('account.details')}>
      <ListGroup>
        {candidates.length > 1 && (
          <ListRow
            icon={TriangleAlert}
            iconColor="warning"
            title={t('skaters.merge.title')}
            subtitle={t('approvals.duplicate.title')}
            requiresConnection
            onPress={() => router.push(`/skaters/${skaterId}/merge`)}
          />
        )}
        <ListRow
          icon={ArrowRightLeft}
          title={t('skaters.move.title')}
          requiresConnection
          onPress={() => router.push(`/skaters/${skaterId}/move`)}
        />
      </ListGroup>
    </TitledSection>
  );
}
