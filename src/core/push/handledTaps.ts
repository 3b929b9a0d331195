import { File, Paths } from 'expo-file-system';
import type { Notification } from 'expo-notifications';

import { getServices } from '../device/services';

const FILE_NAME = 'handledTaps.txt';
const MAX_TAP_COUNT = 100;

/**
 * Returns false for a tap that was recorded before: Android repeats the tap that launched the app whenever it
 * restores the activity. The file holds the push service's message IDs alone, and outlives a sign-out as the tap does.
 */
export function recordTap({ request, date }: Notification): boolean {
  const tapKey = `${request.identifier} ${date}`;
  try {
    const file = new File(Paths.document, FILE_NAME);
    const tapKeys = file.exists ? file.textSync().split('\n') : [];
    if (tapKeys.includes(tapKey)) return false;
    file.write([tapKey, ...tapKeys].slice(0, MAX_TAP_COUNT).join('\n'));
  } catch (error) {
    // Full storage must not keep a notification from opening.
    getServices().crashReporter.recordError(error as Error);
  }
  return true;
}
