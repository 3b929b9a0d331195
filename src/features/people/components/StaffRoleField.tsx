import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFieldContext } from '@/core/forms/formContexts';
import { FormField } from '@/core/forms/FormField';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { SelectionMark } from '@/shared/components/SelectionMark';

import { STAFF_ROLES, type StaffRoleName } from '../roleGrants';

/** The field's value is a `StaffRoleName`. Each option states the access that it gives. */
export function StaffRoleField(): ReactElement {
  const { t } = useTranslation();
  const field = useFieldContext<StaffRoleName>();

  return (
    <FormField label={t('people.grant.role')}>
      <ListGroup>
        {STAFF_ROLES.map((role) => (
          <ListRow
            key={role}
            role="radio"
            aria-checked={role === field.state.value}
            leading={<SelectionMark shape="radio" isSelected={role === field.state.value} />}
            title={t(`common.role.${role}`)}
            subtitle={t(`people.access.${role}`)}
            onPress={() => field.handleChange(role)}
          />
        ))}
      </ListGroup>
    </FormField>
  );
}
