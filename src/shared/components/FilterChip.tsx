import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { spacingScale } from '../theme';
import { ChoiceChip } from './ChoiceChip';
import { FixedRegion } from './FixedRegion';
import { type Option, OptionSheet } from './OptionSheet';

type Props<Value extends string> = {
  label: string;
  options: Option<Value>[];
  /** See `OptionSheet`. */
  listStatus?: ReactNode;
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
};

/** Opens its options while unset; once set, it shows the choice and a tap clears it. */
export function FilterChip<Value extends string>({
  label,
  options,
  listStatus,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (value !== undefined) {
    const valueLabel = options.find((option) => option.value === value)?.label ?? label;
    return (
      <ChoiceChip
        role="button"
        isSelected
        label={valueLabel}
        aria-label={t('common.clearFilter', { filter: valueLabel })}
        trailingIcon={X}
        onPress={() => onChange(undefined)}
      />
    );
  }
  return (
    <>
      <ChoiceChip
        role="button"
        label={label}
        aria-label={t('common.filterBy', { filter: label })}
        trailingIcon={ChevronDown}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={label}
          options={options}
          listStatus={listStatus}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

/** One horizontally scrolling line of chips, between a screen's title bar and its list. */
export function FilterBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <FixedRegion>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.bar}
        contentContainerStyle={styles.barContent}
      >
        {children}
      </ScrollView>
    </FixedRegion>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  barContent: { gap: spacingScale.sm, paddingBottom: spacingScale.xs, paddingHorizontal: spacingScale.lg },
});
