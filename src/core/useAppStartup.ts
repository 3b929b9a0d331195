import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { fontAssets } from '@/shared/fontAssets';

import { getServices } from './device/services';
import { restoreLanguage } from './i18n/language';
import { monitorConnection } from './offline/connectionMonitor';
import { persistQueryChanges, restoreQueries } from './offline/queryPersistence';
import { persistSessionChanges, restoreSession } from './session/sessionPersistence';

async function restoreStoredState(): Promise<void> {
  await Promise.all([restoreLanguage(), restoreSession()]);
  await restoreQueries();
}

/** Returns true once the fonts and everything stored on the phone are loaded. It makes no request. */
export function useAppStartup(): boolean {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    const stopFunctions = [monitorConnection(), persistSessionChanges(), persistQueryChanges()];
    // Unreadable storage must not block the start: the app then opens signed out or without a cache.
    void restoreStoredState()
      .catch(getServices().crashReporter.recordError)
      .then(() => setIsRestored(true));
    return () => stopFunctions.forEach((stop) => stop());
  }, []);

  return isRestored && (areFontsLoaded || fontError !== null);
}
