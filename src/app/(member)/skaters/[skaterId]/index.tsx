export { SkaterProfileScreen as default } from '@/features/skaterProfile/screens/SkaterProfileScreen';
