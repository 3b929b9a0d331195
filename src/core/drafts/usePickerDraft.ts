import { useLocalSearchParams, usePathname, useSegments } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { eraseDraft, saveDraft } from './draftStorage';
import { takeRecoveredDraft } from './useDraftRecovery';
import type { ImageLimits, PickedFile, PickResult } from '../device/services';
import { useFieldContext } from '../forms/formContexts';

type Options = {
  imageLimits: ImageLimits;
  /** Fields that must not be stored on the phone, or that JSON cannot hold. */
  excludedFields?: string[];
  /** Also stores the unchanged fields. A stored record's are left out, because another user can change them. */
  isNewRecord?: boolean;
  /** Called after the form's values are restored, with the picture if Android kept it. */
  onRestore: (image: PickedFile | undefined) => void;
};

export type PickerLauncher = (pickFile: () => Promise<PickResult>) => Promise<PickResult>;

/**
 * Android can end the app while the camera or a picker is open. Returns a function that stores a draft of the form
 * for the duration of `pickFile`; `useDraftRecovery` reopens the form. Use it inside `form.AppField`.
 */
export function usePickerDraft({
  imageLimits,
  excludedFields = [],
  isNewRecord,
  onRestore,
}: Options): PickerLauncher {
  const { form } = useFieldContext<unknown>();
  const pathname = usePathname();
  const href = {
    pathname: `/${useSegments().join('/')}`,
    params: useLocalSearchParams<Record<string, string>>(),
  };

  const isChanged = (name: string, value: unknown): boolean =>
    JSON.stringify(value) !== JSON.stringify(form.options.defaultValues[name]);

  const restoreDraft = useEffectEvent(() => {
    const draft = takeRecoveredDraft(pathname);
    if (!draft) return;
    for (const [name, value] of Object.entries(draft.values)) {
      if (isChanged(name, value)) form.setFieldValue(name, value, { dontRunListeners: true });
    }
    onRestore(draft.image);
  });
  useEffect(() => restoreDraft(), [pathname]);

  return async (pickFile) => {
    const entries = Object.entries(form.state.values).filter(
      ([name, value]) => !excludedFields.includes(name) && (isNewRecord || isChanged(name, value)),
    );
    await saveDraft({ pathname, href, values: Object.fromEntries(entries), imageLimits });
    return pickFile().finally(eraseDraft);
  };
}
