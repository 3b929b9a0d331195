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

export function MembershipDetails({ request }: { request: PendingMembership }): ReactElement {
  const { t } = useTranslation();
  const { icon, label, contact, openContact } = getContactAction(request.owner);

  return (
    <ListGroup>
      <ListRow
        icon={Cake}
        title={formatFullDate(request.dob)}
        subtitle={joinDetails([t('common.age', { age: request.age }), t(`common.gender.${request.gender}`)])}
      />
      <ListRow
        icon={IdCard}
        title={request.registrationNo ?? t('approvals.details.newSkater')}
        subtitle={joinDetails(request.disciplines.map((discipline) => t(`common.discipline.${discipline}`)))}
      />
      <ListRow icon={icon} iconColor="accent" title={label} subtitle={contact} onPress={openContact} />
    </ListGroup>
  );
}
