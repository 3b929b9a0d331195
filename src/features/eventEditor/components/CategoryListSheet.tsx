import { FlashList } from '@shopify/flash-list';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { EntryCategory } from '@/core/api/types';
import { formatAgeGroup, getCategoryName } from '@/core/formatting/categories';
import { ActionBar } from '@/shared/components/ActionBar';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { ButtonRow } from '@/shared/components/ButtonRow';
import { ConfirmationSheet } from '@/shared/components/ConfirmationSheet';
import { IconButton } from '@/shared/components/IconButton';
import { ListGroupCell } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { SearchField } from '@/shared/components/SearchField';
import { Typography } from '@/shared/components/Typography';
import { joinDetails } from '@/shared/formatting/text';
import { useSearchText } from '@/shared/hooks/useSearchText';
import { spacingScale } from '@/shared/theme';

import { CategorySheet } from './CategorySheet';
import { type CategoryFields, searchCategories } from '../categories';

type Props = {
  categories: EntryCategory[];
  onChange: (categories: EntryCategory[]) => void;
  onClose: () => void;
};

export function CategoryListSheet({ categories, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [search, setSearchText] = useSearchText();
  const [editedCategory, setEditedCategory] = useState<EntryCategory>();
  const [isRemovalOpen, setIsRemovalOpen] = useState(false);
  const matches = searchCategories(categories, search);

  const removeCategories = (removedCategories: EntryCategory[]): void =>
    onChange(categories.filter((category) => !removedCategories.includes(category)));
  const updateEditedCategory = (fields: CategoryFields): void =>
    onChange(
      categories.map((category) => (category === editedCategory ? { ...category, ...fields } : category)),
    );

  return (
    <BottomSheet
      isTall
      title={t('eventEditor.categories.count', { count: categories.length })}
      onClose={onClose}
    >
      <SearchField placeholder={t('eventEditor.categories.search')} onChangeText={setSearchText} />
      <FlashList
        data={matches}
        keyExtractor={(category) => category.code}
        renderItem={({ item, index }) => (
          <ListGroupCell isFirst={index === 0} isLast={index === matches.length - 1}>
            <CategoryRow
              category={item}
              onEdit={() => setEditedCategory(item)}
              onRemove={() => removeCategories([item])}
            />
          </ListGroupCell>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <Typography color="secondaryText" align="center">
            {search ? t('common.noMatches.title') : t('eventEditor.categories.hint')}
          </Typography>
        }
      />
      <ActionBar>
        <ButtonRow>
          {matches.length > 1 && (
            <Button
              variant="danger"
              label={t('eventEditor.categories.removeShown', { count: matches.length })}
              onPress={() => setIsRemovalOpen(true)}
            />
          )}
          <Button label={t('common.done')} onPress={onClose} />
        </ButtonRow>
      </ActionBar>
      {editedCategory && (
        <CategorySheet
          category={editedCategory}
          onSave={updateEditedCategory}
          onClose={() => setEditedCategory(undefined)}
        />
      )}
      {isRemovalOpen && (
        <ConfirmationSheet
          title={t('eventEditor.categories.removeTitle', { count: matches.length })}
          message={t('eventEditor.categories.removeMessage')}
          confirmLabel={t('common.remove')}
          isDestructive
          onConfirm={() => {
            setIsRemovalOpen(false);
            removeCategories(matches);
          }}
          onClose={() => setIsRemovalOpen(false)}
        />
      )}
    </BottomSheet>
  );
}

type RowProps = { category: EntryCategory; onEdit: () => void; onRemove: () => void };

function CategoryRow({ category, onEdit, onRemove }: RowProps): ReactElement {
  const { t } = useTranslation();
  const name = getCategoryName(category);

  return (
    <ListRow
      title={name}
      subtitle={joinDetails([
        t(`common.discipline.${category.discipline}`),
        t('events.ages', { range: formatAgeGroup(category) }),
        t(`events.detail.categoryGender.${category.gender}`),
      ])}
      onPress={onEdit}
      action={
        <IconButton
          icon={Trash}
          color="secondaryText"
          label={t('eventEditor.form.removeItem', { name })}
          onPress={onRemove}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacingScale.lg,
    paddingTop: spacingScale.xs,
    paddingBottom: spacingScale.lg,
  },
});
