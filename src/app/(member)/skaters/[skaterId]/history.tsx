export { IdentityHistoryScreen as default } from '@/features/skaterProfile/screens/IdentityHistoryScreen';
