import type { LucideIcon } from 'lucide-react-native';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QuerySectionContent } from '@/core/components/QueryContent';
import { useFieldContext } from '@/core/forms/formContexts';
import { FormPickerButton } from '@/core/forms/FormPickerButton';

import { GranteeSheet } from './GranteeSheet';
import { type Grantee, useUserQuery } from '../api';
import { formatPersonName, formatPrimaryContact } from '../personNames';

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
