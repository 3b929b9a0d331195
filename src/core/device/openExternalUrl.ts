import { openURL } from 'expo-linking';

import { showToast } from '@/shared/state/toastStore';

import { i18n } from '../i18n/i18n';

/** Opens `url` in another app, or shows a toast when the phone has none for it. */
export async function openExternalUrl(url: string): Promise<void> {
  await openURL(url).catch(() => showToast(i18n.t('common.errors.noAppForUrl'), 'danger'));
}
