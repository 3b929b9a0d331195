import { type Href, router } from 'expo-router';
import { useEffect } from 'react';

let scheduledPath: Href | undefined;

/** The route guards pass only after Role Setup, so the screen can be shown only once the tabs are mounted. */
export function scheduleAddSkaterPrompt({ hasClaims }: { hasClaims: boolean }): void {
  scheduledPath = hasClaims ? '/claims' : '/skaters/new?source=onboarding';
}

export function useAddSkaterPrompt(): void {
  useEffect(() => {
    const path = scheduledPath;
    scheduledPath = undefined;
    if (path) router.push(path);
  }, []);
}
