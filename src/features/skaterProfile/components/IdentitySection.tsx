import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import History from 'lucide-react-native/icons/history';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Skater, SkaterDetail } from '@/core/api/types';
import { AgeVerificationRow } from '@/features/skaters';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { TitledSection } from '@/shared/components/SectionHeading';
import { formatFullDate, getAssociationDate } from '@/shared/formatting/dates';

export function IdentitySection({ skater }: { skater: Skater & Partial<SkaterDetail> }): ReactElement {
  const { t } = useTranslation();
  const { id, fullName, dob, gender, ageVerifiedAt, canVerifyAge } = skater;

  return (
    <TitledSection title={t('skaters.form.identitySection')}>
      {canVerifyAge && (
        <AgeVerificationRow
          skaterId={id}
          identity={{ fullName, dob, gender }}
          isVerified={ageVerifiedAt !== null}
        />
      )}
      <ListGroup>
        {ageVerifiedAt && (
          <ListRow
            icon={BadgeCheck}
            iconColor="success"
            title={t('skaters.verification.done')}
            subtitle={formatFullDate(getAssociationDate(ageVerifiedAt))}
          />
        )}
        {canVerifyAge && (
          <ListRow
            icon={PencilLine}
            title={t('skaters.correction.title')}
            requiresConnection
            onPress={() => router.push(`/skaters/${id}/correct`)}
          />
        )}
        <ListRow
          icon={History}
          title={t('skaters.history.title')}
          subtitle={t('skaters.history.subtitle')}
          onPress={() => router.push(`/skaters/${id}/history`)}
        />
      </ListGroup>
    </TitledSection>
  );
}
