import Cake from 'lucide-react-native/icons/cake';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PendingMembership } from '@/core/api/types';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { formatFullDate } from '@/shared/formatting/dates';
import { joinDetails } from '@/shared/formatting/text';

import { getContactAction } from '../ownerContact';

export function SkaterDetails({ skater }: { skater: PendingMembership }): ReactElement {
  const { t } = useTranslation();
  const { icon, label, contact, openContact } = getContactAction(skater.owner);

  return (
    <ListGroup>
      <ListRow
        icon={Cake}
        title={formatFullDate(skater.dob)}
        subtitle={joinDetails([t('common.age', { age: skater.age }), t(`common.gender.${skater.gender}`)])}
      />
      <ListRow
        icon={IdCard}
        title={skater.registrationNo ?? t('approvals.details.newSkater')}
        subtitle={joinDetails(skater.disciplines.map((discipline) => t(`common.discipline.${discipline}`)))}
      />
      <ListRow icon={icon} iconColor="accent" title={label} subtitle={contact} onPress={openContact} />
    </ListGroup>
  );
}
