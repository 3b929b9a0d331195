export { RoleSetupScreen as default } from '@/features/onboarding/screens/RoleSetupScreen';
