import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from './BottomSheet';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { ScrollContent } from './ScrollContent';
import { SearchField } from './SearchField';
import { SelectionMark } from './SelectionMark';
import { Typography } from './Typography';
import { filterBySearch, normalizeText } from '../formatting/search';

const MIN_SEARCHABLE_OPTION_COUNT = 15;

export type Option<Value extends string> = {
  value: Value;
  label: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** Further text that a search matches, such as the name in the other language. */
  keywords?: string;
};

type Props<Value extends string> = {
  title: string;
  options: Option<Value>[];
  /** The loading, offline or error state of options that have not loaded. */
  listStatus?: ReactNode;
  value?: Value | null;
  onSelect: (value: Value) => void;
  onClose: () => void;
};

/** Chooses one of a short list of options, and closes. */
export function OptionSheet<Value extends string>({
  title,
  options,
  listStatus,
  value,
  onSelect,
  onClose,
}: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;
  const matchingOptions = filterBySearch(options, search, ({ label, keywords = '' }) =>
    normalizeText(`${label} ${keywords}`),
  );

  return (
    <BottomSheet title={title} onClose={onClose} isTall={isSearchable}>
      {isSearchable && <SearchField placeholder={t('common.search')} onChangeText={setSearch} />}
      <ScrollContent>
        {matchingOptions.length > 0 && (
          <ListGroup>
            {matchingOptions.map((option) => (
              <ListRow
                key={option.value}
                role="radio"
                aria-checked={option.value === value}
                title={option.label}
                subtitle={option.subtitle}
                icon={option.icon}
                accessory={<SelectionMark shape="radio" isSelected={option.value === value} />}
                onPress={() => {
                  onClose();
                  onSelect(option.value);
                }}
              />
            ))}
          </ListGroup>
        )}
        {listStatus}
        {!listStatus && matchingOptions.length === 0 && (
          <Typography color="secondaryText" align="center">
            {t('common.noMatches.title')}
          </Typography>
        )}
      </ScrollContent>
    </BottomSheet>
  );
}
