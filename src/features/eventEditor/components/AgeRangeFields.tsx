import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AgeGroup } from '@/core/api/types';
import { MAX_SKATER_AGE } from '@/core/formatting/categories';
import { createIntegerValidator, parseInteger } from '@/core/forms/integerFields';
import { withFieldGroup } from '@/core/forms/useAppForm';
import { spacingScale } from '@/shared/theme';

/** A blank `maxAge` means no upper bound. */
type AgeRange = { minAge: string; maxAge: string };

export const EMPTY_AGE_RANGE: AgeRange = { minAge: '', maxAge: '' };

export function parseAgeRange({ minAge, maxAge }: AgeRange): AgeGroup {
  return { minAge: parseInteger(minAge) ?? 0, maxAge: parseInteger(maxAge) ?? MAX_SKATER_AGE };
}

export function buildAgeRange({ minAge, maxAge }: AgeGroup): AgeRange {
  return { minAge: String(minAge), maxAge: maxAge >= MAX_SKATER_AGE ? '' : String(maxAge) };
}

export const AgeRangeFields = withFieldGroup({
  defaultValues: EMPTY_AGE_RANGE,
  render: function AgeRangeFields({ group }) {
    const { t } = useTranslation();
    const validateMaxAge = (field: { value: string }): string | undefined => {
      const minAge = parseInteger(group.getFieldValue('minAge')) ?? 0;
      return createIntegerValidator(minAge, MAX_SKATER_AGE, { isOptional: true })(field);
    };

    return (
      <View style={styles.row}>
        <View style={styles.cell}>
          <group.AppField name="minAge" validators={{ onDynamic: createIntegerValidator(0, MAX_SKATER_AGE) }}>
            {(field) => (
              <field.FormTextInput label={t('eventEditor.categories.minAge')} inputMode="numeric" />
            )}
          </group.AppField>
        </View>
        <View style={styles.cell}>
          <group.AppField name="maxAge" validators={{ onDynamic: validateMaxAge }}>
            {(field) => (
              <field.FormTextInput
                label={t('eventEditor.categories.maxAge')}
                placeholder={t('eventEditor.categories.noMaxAge')}
                inputMode="numeric"
              />
            )}
          </group.AppField>
        </View>
      </View>
    );
  },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacingScale.md },
  cell: { flex: 1 },
});
