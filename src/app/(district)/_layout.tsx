export { ScreenStack as default } from '@/core/navigation/ScreenStack';
