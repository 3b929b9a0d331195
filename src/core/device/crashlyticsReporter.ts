import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { removePersonalFields } from './removePersonalFields';
import type { CrashReporter } from './services';

/** Reports carry no user ID and no attributes. Crashlytics queues them on the device while it is unreachable. */
export function createCrashlyticsReporter(): CrashReporter {
  // This call installs the SDK's handler for uncaught errors, which the handler below wraps.
  const crashlytics = getCrashlytics();
  const handleUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) =>
    handleUncaughtError(removePersonalFields(error), isFatal),
  );

  return { recordError: (error) => recordError(crashlytics, removePersonalFields(error)) };
}
