import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { User } from '@/core/api/types';
import { PagedList } from '@/core/components/PagedList';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { SearchField } from '@/shared/components/SearchField';
import { Typography } from '@/shared/components/Typography';
import { convertKannadaDigits } from '@/shared/formatting/numbers';
import { useSearchText } from '@/shared/hooks/useSearchText';

import { PersonRow } from './PersonRow';
import { type Grantee, useUserListQuery } from '../api';

const MOBILE_DIGIT_COUNT = 10;

type Props = { onSelect: (grantee: Grantee) => void; onClose: () => void };

export function GranteeSheet({ onSelect, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [search, setSearchText] = useSearchText();
  const query = useUserListQuery({ search });
  const contact = search && isCompleteContact(search) ? search : undefined;

  const renderPerson = useCallback(
    (person: User) => <PersonRow person={person} onPress={() => onSelect({ userId: person.id })} />,
    [onSelect],
  );

  return (
    <BottomSheet title={t('people.grant.person')} isTall onClose={onClose}>
      <SearchField autoFocus placeholder={t('people.searchPlaceholder')} onChangeText={setSearchText} />
      <PagedList
        query={query}
        layout="rows"
        renderItem={renderPerson}
        footer={
          contact &&
          !query.data?.some((person) => isContactOf(person, contact)) && (
            <ListGroup>
              <ListRow
                icon={UserPlus}
                titleColor="accent"
                title={t('people.grant.useContact', { contact })}
                subtitle={t('people.grant.newContactHint')}
                onPress={() => onSelect({ contact })}
              />
            </ListGroup>
          )
        }
        emptyMessage={
          <Typography color="secondaryText" align="center">
            {t(contact ? 'people.grant.unknownContact' : 'people.grant.unknownName')}
          </Typography>
        }
      />
    </BottomSheet>
  );
}

/** Only decides whether to offer `text`; the server validates and normalizes a contact. */
function isCompleteContact(text: string): boolean {
  const digitCount = convertKannadaDigits(text).replace(/\D/g, '').length;
  return text.includes('@') ? /^\S+@\S+\.\S+$/.test(text) : digitCount >= MOBILE_DIGIT_COUNT;
}

/** A whole phone number finds only its holder, whereas an address can be part of a longer one. */
function isContactOf(person: User, contact: string): boolean {
  return !contact.includes('@') || person.email === contact.toLowerCase();
}
