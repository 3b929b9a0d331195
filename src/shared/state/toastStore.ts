import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

type Toast = { message: string; tone: 'success' | 'danger' };

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Acknowledges an action. The toast outlives the screen that showed it. */
export function showToast(message: string, tone: Toast['tone'] = 'success'): void {
  useToastStore.setState({ toast: { message, tone } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
