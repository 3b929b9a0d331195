import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

/** Each screen draws its own `TitleBar`. */
export const STACK_SCREEN_OPTIONS = { headerShown: false };

/** The layout of a route group. */
export function ScreenStack(): ReactElement {
  return <Stack screenOptions={STACK_SCREEN_OPTIONS} />;
}
