import { getLocales } from 'expo-localization';

import { i18n } from './i18n';
import type { Language } from '../api/types';
import { getServices } from '../device/services';

const LANGUAGE_KEY = 'language';

/** Each language is named in its own script, whatever the current one. */
export const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: 'en', label: 'English' },
  { value: 'kn', label: 'ಕನ್ನಡ' },
];

export function getAppLanguage(): Language {
  return i18n.language === 'kn' ? 'kn' : 'en';
}

/** Changes this phone's language. The session's language, which pushes use, is changed through the API. */
export async function changeAppLanguage(language: Language): Promise<void> {
  await i18n.changeLanguage(language);
  await saveLanguage();
}

export function saveLanguage(): Promise<void> {
  return getServices().cacheStore.setItem(LANGUAGE_KEY, getAppLanguage(), { isDurable: true });
}

/** Until the user chooses, the app follows the phone's language. */
export async function restoreLanguage(): Promise<void> {
  const language = (await getServices().cacheStore.getItem(LANGUAGE_KEY)) ?? getLocales()[0].languageCode;
  await i18n.changeLanguage(language === 'kn' ? 'kn' : 'en');
}
