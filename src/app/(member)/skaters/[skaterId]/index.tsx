export { SkaterProfileScreen as default } from '@/features/skaters/screens/SkaterProfileScreen';
