import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, ThemeProvider } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ToastHost } from '@/shared/components/ToastHost';
import { colorTokens } from '@/shared/theme';

import { queryClient } from '../api/queryClient';
import { useAppStartup } from '../useAppStartup';

const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colorTokens.screen } };

/** Renders nothing until the session is restored, so that a guard does not discard a deep link. */
export function AppProviders({ children }: { children: ReactNode }): ReactElement | null {
  const isReady = useAppStartup();

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider value={NAVIGATION_THEME}>
            <StatusBar style="light" />
            {children}
            <ToastHost />
          </ThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
