import { useStore } from '@tanstack/react-form';
import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/shared/components/ConfirmationSheet';

import { useFormContext } from './formContexts';
import { isFormSaved } from './savedForms';

/** Requires a confirmation before Back discards a changed form. Navigation from the submission's `onSuccess` is not blocked. */
export function UnsavedChangesGuard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useFormContext();
  const isChanged = useStore(form.store, (state) => !state.isDefaultValue);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(isChanged, ({ data: { action } }) => {
    if (isFormSaved(form)) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  if (!blockedAction) return null;
  return (
    <ConfirmationSheet
      title={t('common.form.discardTitle')}
      message={t('common.form.discardMessage')}
      confirmLabel={t('common.form.discard')}
      cancelLabel={t('common.form.keepEditing')}
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
