export { ScreenStack as default } from '@/core/navigation/ScreenStack';

export const unstable_settings = { anchor: 'sign-in' };
