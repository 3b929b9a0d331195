import { router } from 'expo-router';
import { useEffect } from 'react';

import { type FormDraft, takeDraft } from './draftStorage';
import { getServices, type PickedFile } from '../device/services';

type RecoveredDraft = FormDraft & { image: PickedFile | undefined };

let recoveredDraft: RecoveredDraft | undefined;

/** Reopens the form that was open when the phone ended the app. Use it where only a session is rendered. */
export function useDraftRecovery(): void {
  useEffect(() => {
    recoverDraft().catch(getServices().crashReporter.recordError);
    return () => (recoveredDraft = undefined);
  }, []);
}

/** Returns the recovered draft of the form at `pathname`, once. */
export function takeRecoveredDraft(pathname: string): RecoveredDraft | undefined {
  const draft = recoveredDraft?.pathname === pathname ? recoveredDraft : undefined;
  if (draft) recoveredDraft = undefined;
  return draft;
}

async function recoverDraft(): Promise<void> {
  const draft = await takeDraft();
  if (!draft) return;
  // The form is restored even when its picture is unreadable.
  const result =
    draft.imageLimits &&
    (await getServices()
      .fileService.recoverPickedImage(draft.imageLimits)
      .catch(() => undefined));
  recoveredDraft = { ...draft, image: result?.status === 'picked' ? result.file : undefined };
  router.push(draft.href);
}
