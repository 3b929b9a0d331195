import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/shared/components/ListGroup';
import { TitledSection } from '@/shared/components/SectionHeading';

import { useUserListQuery } from '../api';
import { PersonRow } from './PersonRow';

const MAX_PERSON_COUNT = 3;

/** The few people whom `search` matches. A search that matches more identifies nobody, and shows nothing. */
export function MatchingPeopleSection({ search }: { search: string }): ReactElement | null {
  const { t } = useTranslation();
  const { data: people = [] } = useUserListQuery({ search });
  if (people.length === 0 || people.length > MAX_PERSON_COUNT) return null;

  return (
    <TitledSection title={t('people.title')}>
      <ListGroup>
        {people.map((person) => (
          <PersonRow key={person.id} person={person} onPress={() => router.push(`/people/${person.id}`)} />
        ))}
      </ListGroup>
    </TitledSection>
  );
}
