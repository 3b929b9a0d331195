import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AgeGroup } from '@/core/api/types';
import { formatAgeGroup } from '@/core/formatting/categories';
import { useFieldContext } from '@/core/forms/formContexts';
import { FormField } from '@/core/forms/FormField';
import { FORM_OPTIONS, useAppForm } from '@/core/forms/useAppForm';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { ChoiceChip } from '@/shared/components/ChoiceChip';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { spacingScale } from '@/shared/theme';

import { AgeRangeFields, EMPTY_AGE_RANGE, parseAgeRange } from './AgeRangeFields';
import { AGE_GROUP_PRESET } from '../categories';

function isSameGroup(left: AgeGroup, right: AgeGroup): boolean {
  return left.minAge === right.minAge && left.maxAge === right.maxAge;
}

/** Returns `groups` with `newGroup` in it once, youngest first. */
function insertGroup(groups: AgeGroup[], newGroup: AgeGroup): AgeGroup[] {
  return [...groups.filter((group) => !isSameGroup(group, newGroup)), newGroup].sort(
    (left, right) => left.minAge - right.minAge || left.maxAge - right.maxAge,
  );
}

/** The preset's groups, each of which can be turned off, and any that the organizer adds. */
export function AgeGroupsField(): ReactElement {
  const { t } = useTranslation();
  const field = useFieldContext<AgeGroup[]>();
  const selectedGroups = field.state.value;
  const [offeredGroups, setOfferedGroups] = useState(() =>
    selectedGroups.reduce(insertGroup, AGE_GROUP_PRESET),
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const selectGroup = (group: AgeGroup): void => {
    setOfferedGroups(insertGroup(offeredGroups, group));
    field.handleChange(insertGroup(selectedGroups, group));
  };
  const deselectGroup = (group: AgeGroup): void =>
    field.handleChange(selectedGroups.filter((selectedGroup) => !isSameGroup(selectedGroup, group)));

  return (
    <FormField label={t('eventEditor.generator.ageGroups')} hint={t('eventEditor.generator.ageGroupsHint')}>
      <View role="group" aria-label={t('eventEditor.generator.ageGroups')} style={styles.chips}>
        {offeredGroups.map((group) => {
          const isSelected = selectedGroups.some((selectedGroup) => isSameGroup(selectedGroup, group));
          return (
            <ChoiceChip
              key={formatAgeGroup(group)}
              role="checkbox"
              label={formatAgeGroup(group)}
              isSelected={isSelected}
              onPress={() => (isSelected ? deselectGroup(group) : selectGroup(group))}
            />
          );
        })}
        <ChoiceChip
          role="button"
          label={t('eventEditor.generator.addAgeGroup')}
          trailingIcon={Plus}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      {isSheetOpen && <AgeGroupSheet onAdd={selectGroup} onClose={() => setIsSheetOpen(false)} />}
    </FormField>
  );
}

type SheetProps = { onAdd: (group: AgeGroup) => void; onClose: () => void };

function AgeGroupSheet({ onAdd, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useAppForm({
    ...FORM_OPTIONS,
    defaultValues: { ageRange: EMPTY_AGE_RANGE },
    onSubmit: ({ value }) => {
      onAdd(parseAgeRange(value.ageRange));
      onClose();
    },
  });

  return (
    <BottomSheet title={t('eventEditor.generator.addAgeGroup')} onClose={onClose}>
      <ScrollContent>
        <AgeRangeFields form={form} fields="ageRange" />
      </ScrollContent>
      <form.AppForm>
        <form.SubmitBar label={t('common.done')} requiresConnection={false} hasErrorSummary={false} />
      </form.AppForm>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacingScale.sm },
});
