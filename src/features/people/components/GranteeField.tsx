import type { LucideIcon } from 'lucide-react-native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { User } from '@/core/api/types';
import { PagedList } from '@/core/components/PagedList';
import { QuerySectionContent } from '@/core/components/QueryContent';
import { useFieldContext } from '@/core/forms/formContexts';
import { FormPickerButton } from '@/core/forms/FormPickerButton';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { SearchField } from '@/shared/components/SearchField';
import { Typography } from '@/shared/components/Typography';
import { convertKannadaDigits } from '@/shared/formatting/numbers';
import { useSearchText } from '@/shared/hooks/useSearchText';

import { useUserListQuery, useUserQuery } from '../hooks/userQueries';
import { formatPersonName, formatPrimaryContact } from '../personNames';
import { PersonRow } from './PersonRow';

/** A stored user, or a contact that the state admin typed. */
export type Grantee = { userId: string } | { contact: string };

const MOBILE_DIGIT_COUNT = 10;

/** The field's value is a `Grantee`, or `null`. */
export function GranteeField(): ReactElement {
  const { t } = useTranslation();
  const field = useFieldContext<Grantee | null>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const grantee = field.state.value;
  const buttonProps = {
    label: t('people.grant.person'),
    icon: UserRound,
    onPress: () => setIsSheetOpen(true),
  };

  const selectGrantee = (newGrantee: Grantee): void => {
    setIsSheetOpen(false);
    field.handleChange(newGrantee);
  };

  return (
    <>
      {grantee && 'userId' in grantee ? (
        <UserPickerButton {...buttonProps} userId={grantee.userId} />
      ) : (
        <FormPickerButton
          {...buttonProps}
          valueLabel={grantee?.contact}
          hint={t(grantee ? 'people.grant.newContactHint' : 'people.grant.personHint')}
        />
      )}
      {isSheetOpen && <GranteeSheet onSelect={selectGrantee} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

type UserPickerButtonProps = { userId: string; label: string; icon: LucideIcon; onPress: () => void };

function UserPickerButton({ userId, ...buttonProps }: UserPickerButtonProps): ReactElement {
  const query = useUserQuery(userId);

  return (
    <QuerySectionContent query={query} placeholder="rows">
      {(person) => (
        <FormPickerButton
          {...buttonProps}
          valueLabel={formatPersonName(person)}
          hint={person.name ? formatPrimaryContact(person) : undefined}
        />
      )}
    </QuerySectionContent>
  );
}

function GranteeSheet({
  onSelect,
  onClose,
}: {
  onSelect: (grantee: Grantee) => void;
  onClose: () => void;
}): ReactElement {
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
