import { openURL } from 'expo-linking';

import { i18n } from '@/core/i18n/i18n';
import { showToast } from '@/shared/state/toastStore';

/** Opens the system browser, from which a UPI app can be reached. It fails on a phone that has none. */
export async function openCheckoutPage(checkoutUrl: string): Promise<void> {
  await openURL(checkoutUrl).catch(() => showToast(i18n.t('payments.browserFailed'), 'danger'));
}
