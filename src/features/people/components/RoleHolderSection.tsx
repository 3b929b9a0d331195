import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_PAGE_SIZE } from '@/core/api/pagedData';
import type { StaffRole } from '@/core/api/types';
import { QuerySectionContent } from '@/core/components/QueryContent';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { TitledSection } from '@/shared/components/SectionHeading';

import { PersonRow } from './PersonRow';
import { useUserListQuery } from '../api';

type Props = {
  staffRole: Exclude<StaffRole, { role: 'state_admin' }>;
};

/** For a state admin: the admins of one club or the officials of one district, and a row that adds another. */
export function RoleHolderSection({ staffRole }: Props): ReactElement {
  const { t } = useTranslation();
  const { role, ...scope } = staffRole;
  const query = useUserListQuery({ ...scope, limit: MAX_PAGE_SIZE });

  return (
    <TitledSection title={t(`people.holders.${role}.title`)}>
      <QuerySectionContent query={query} placeholder="rows">
        {(people) => (
          <ListGroup>
            {people.map((person) => (
              <PersonRow
                key={person.id}
                person={person}
                hasRoles={false}
                onPress={() => router.push(`/people/${person.id}`)}
              />
            ))}
            <ListRow
              icon={UserPlus}
              titleColor="accent"
              requiresConnection
              title={t(`people.holders.${role}.add`)}
              onPress={() => router.push({ pathname: '/people/grant', params: staffRole })}
            />
          </ListGroup>
        )}
      </QuerySectionContent>
    </TitledSection>
  );
}
