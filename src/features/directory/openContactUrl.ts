import { openURL } from 'expo-linking';

import { i18n } from '@/core/i18n/i18n';
import { showToast } from '@/shared/state/toastStore';

/** Opens a `tel:` or `mailto:` URL. */
export function openContactUrl(url: string): void {
  openURL(url).catch(() => showToast(i18n.t('directory.contact.noApp'), 'danger'));
}
