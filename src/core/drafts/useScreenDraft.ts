import { type AnyFormApi, useStore } from '@tanstack/react-form';
import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { eraseDraft, saveDraft } from './draftStorage';
import { takeRecoveredDraft } from './useDraftRecovery';

/**
 * For a form that sends its user to another app, during which the phone can end this one. Stores the form's values
 * until its screen at `pathname` is closed; `useDraftRecovery` reopens it.
 */
export function useScreenDraft(form: AnyFormApi, pathname: string): void {
  const values = useStore(form.store, (state) => state.values as Record<string, unknown>);

  useEffect(() => {
    const recoveredValues = takeRecoveredDraft(pathname)?.values ?? {};
    for (const [name, value] of Object.entries(recoveredValues)) form.setFieldValue(name, value);
  }, [form, pathname]);

  useEffect(() => void saveDraft({ pathname, href: { pathname, params: {} }, values }), [pathname, values]);
}

/** Erases the draft when the screen is closed. Use it in the screen, which can outlive its form. */
export function useScreenDraftRemoval(): void {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('beforeRemove', () => void eraseDraft()), [navigation]);
}
