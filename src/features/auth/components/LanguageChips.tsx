import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getAppLanguage, LANGUAGE_OPTIONS, changeAppLanguage } from '@/core/i18n/language';
import { ChoiceChip } from '@/shared/components/ChoiceChip';
import { spacingScale } from '@/shared/theme';

export function LanguageChips(): ReactElement {
  const { t } = useTranslation();

  return (
    <View role="radiogroup" aria-label={t('auth.language')} style={styles.chips}>
      {LANGUAGE_OPTIONS.map(({ value, label }) => (
        <ChoiceChip
          key={value}
          label={label}
          isSelected={value === getAppLanguage()}
          onPress={() => void changeAppLanguage(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacingScale.sm,
    paddingHorizontal: spacingScale.xl,
    paddingVertical: spacingScale.sm,
  },
});
