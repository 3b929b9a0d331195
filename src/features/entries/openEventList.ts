import { router } from 'expo-router';

/** From a screen above the tabs, `navigate` would push a second set of tabs. */
export function openEventList(): void {
  if (router.canDismiss()) router.dismissTo('/events');
  else router.navigate('/events');
}
