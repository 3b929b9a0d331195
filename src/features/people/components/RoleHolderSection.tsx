import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffRole, User } from '@/core/api/types';
import { QuerySectionContent, type QueryState } from '@/core/components/QueryContent';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { TitledSection } from '@/shared/components/SectionHeading';

import { PersonRow } from './PersonRow';

type Props = {
  staffRole: Exclude<StaffRole, { role: 'state_admin' }>;
  /** From `useRoleHoldersQuery`, which the screen calls so that its requests run in parallel. */
  query: QueryState<User[]>;
};

/** For a state admin: the admins of one club or the officials of one district, and a row that adds another. */
export function RoleHolderSection({ staffRole, query }: Props): ReactElement {
  const { t } = useTranslation();
  const { role } = staffRole;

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
              changesData
              title={t(`people.holders.${role}.add`)}
              onPress={() => router.push({ pathname: '/people/grant', params: staffRole })}
            />
          </ListGroup>
        )}
      </QuerySectionContent>
    </TitledSection>
  );
}
