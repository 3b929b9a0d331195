import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { User } from '@/core/api/types';
import { IconText } from '@/shared/components/IconText';
import { ListRow } from '@/shared/components/ListRow';
import { joinDetails } from '@/shared/formatting/text';

import { formatPrimaryContact } from '../personNames';
import { formatGrantScope, isStaffGrant } from '../roleGrants';
import { PersonAvatar } from './PersonAvatar';

type Props = { person: User; hasRoles?: boolean; note?: string; onPress?: () => void };

export function PersonRow({ person, hasRoles = true, note, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const grants = hasRoles ? person.roleGrants.filter(isStaffGrant) : [];

  return (
    <ListRow
      leading={<PersonAvatar name={person.name} />}
      title={person.name ?? t('people.notSignedUp')}
      subtitle={joinDetails([formatPrimaryContact(person), note])}
      onPress={onPress}
    >
      {grants.map((grant) => (
        <IconText
          key={grant.id}
          icon={ShieldCheck}
          color="text"
          text={[t(`common.role.${grant.role}`), formatGrantScope(grant)].filter(Boolean).join('\n')}
        />
      ))}
    </ListRow>
  );
}
