import type { ReactElement } from 'react';

import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { SelectionMark } from '@/shared/components/SelectionMark';

import { useFieldContext } from './formContexts';
import { FormField, type FormFieldProps } from './FormField';

export function FormCheckbox({ label, hint }: Pick<FormFieldProps, 'label' | 'hint'>): ReactElement {
  const field = useFieldContext<boolean>();
  const { value: isChecked } = field.state;

  return (
    <FormField>
      <ListGroup>
        <ListRow
          role="checkbox"
          aria-checked={isChecked}
          leading={<SelectionMark isSelected={isChecked} />}
          title={label}
          subtitle={hint}
          onPress={() => field.handleChange(!isChecked)}
        />
      </ListGroup>
    </FormField>
  );
}
