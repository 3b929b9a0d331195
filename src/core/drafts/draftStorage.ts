import { getServices, type ImageLimits } from '../device/services';

const DRAFT_KEY = 'formDraft';
const MAX_DRAFT_AGE_MS = 60 * 60 * 1000;

/** A form's input and its route, stored only while its user can be in the camera, a picker or a UPI app. */
export type FormDraft = {
  pathname: string;
  href: { pathname: string; params: Record<string, string> };
  values: Record<string, unknown>;
  /** Set when a picture is being picked. */
  imageLimits?: ImageLimits;
};

/** Sign-out erases the draft with the rest of the store. */
export function saveDraft(draft: FormDraft): Promise<void> {
  return writeDraft(JSON.stringify({ ...draft, savedAt: Date.now() }));
}

export function eraseDraft(): Promise<void> {
  return writeDraft('');
}

/** Erases the stored draft, and returns it unless it is too old to be expected. */
export async function takeDraft(): Promise<FormDraft | undefined> {
  const json = await getServices().cacheStore.getItem(DRAFT_KEY);
  if (!json) return undefined;
  await eraseDraft();
  const { savedAt, ...draft } = JSON.parse(json) as FormDraft & { savedAt: number };
  return Date.now() - savedAt <= MAX_DRAFT_AGE_MS ? draft : undefined;
}

/** A failed write must not keep the user from going on. */
function writeDraft(json: string): Promise<void> {
  const { cacheStore, crashReporter } = getServices();
  return cacheStore.setItem(DRAFT_KEY, json).catch(crashReporter.recordError);
}
