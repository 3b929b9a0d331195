import type { ReactElement } from 'react';

import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { SelectionMark } from '@/shared/components/SelectionMark';

type Props<Value> = {
  options: { value: Value; title: string; description: string }[];
  selectedValue: Value;
  onChange: (value: Value) => void;
};

export function OptionRows<Value extends string>({
  options,
  selectedValue,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <ListGroup>
      {options.map(({ value, title, description }) => (
        <ListRow
          key={value}
          role="radio"
          aria-checked={value === selectedValue}
          leading={<SelectionMark shape="radio" isSelected={value === selectedValue} />}
          title={title}
          subtitle={description}
          onPress={() => onChange(value)}
        />
      ))}
    </ListGroup>
  );
}
