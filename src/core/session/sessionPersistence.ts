import { Image } from 'expo-image';

import { useSessionStore } from './sessionStore';
import { queryClient } from '../api/queryClient';
import type { User } from '../api/types';
import { getServices } from '../device/services';
import { saveLanguage } from '../i18n/language';

const USER_KEY = 'user';

/** Reads the session from the phone alone, so that a start without a network opens signed in. */
export async function restoreSession(): Promise<void> {
  const { tokenStore, cacheStore } = getServices();
  const [token, userJson] = await Promise.all([tokenStore.getToken(), cacheStore.getItem(USER_KEY)]);
  // iOS keeps the keychain after an uninstall, so a token without its user belongs to an earlier install.
  const session =
    token && userJson ? { token, user: JSON.parse(userJson) as User } : { token: null, user: null };
  useSessionStore.setState(session);
}

/** Writes each change of the session to the phone. Returns a function that stops doing so. */
export function persistSessionChanges(): () => void {
  const { tokenStore, cacheStore, crashReporter } = getServices();
  let lastWrite = Promise.resolve();
  // Writes run in order, so that a slow sign-out cannot erase the next session.
  const enqueueWrite = (write: () => Promise<void>): void => {
    lastWrite = lastWrite.then(write).catch(crashReporter.recordError);
  };

  return useSessionStore.subscribe(({ token, user }, previousSession) => {
    if (previousSession.token && token !== previousSession.token) {
      queryClient.clear();
      enqueueWrite(clearDeviceData);
    }
    if (token && token !== previousSession.token) enqueueWrite(() => tokenStore.setToken(token));
    if (user) enqueueWrite(() => cacheStore.setItem(USER_KEY, JSON.stringify(user), { isDurable: true }));
  });
}

/** Keeps the language alone, so that the sign-in screen stays readable. */
async function clearDeviceData(): Promise<void> {
  const { tokenStore, cacheStore, fileService } = getServices();
  await Promise.all([tokenStore.deleteToken(), cacheStore.clear()]);
  await saveLanguage();
  fileService.deleteTemporaryFiles();
  await Image.clearMemoryCache();
}
