import { router } from 'expo-router';
import { useEffect } from 'react';

let isPromptScheduled = false;

/** Add Skater's route guard passes only after Role Setup, so it can be shown only once the tabs are mounted. */
export function scheduleAddSkaterPrompt(): void {
  isPromptScheduled = true;
}

export function useAddSkaterPrompt(): void {
  useEffect(() => {
    if (!isPromptScheduled) return;
    isPromptScheduled = false;
    router.push('/skaters/new?source=onboarding');
  }, []);
}
