import { router } from 'expo-router';

/** Goes back, or to Home when the screen was opened by a deep link. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** From a screen above the tabs, `router.navigate` would push a second set of tabs. */
export function openTab(path: '/events' | '/entries' | '/manage'): void {
  if (router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}
