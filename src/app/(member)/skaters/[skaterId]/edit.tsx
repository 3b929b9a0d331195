export { EditSkaterScreen as default } from '@/features/skaters/screens/EditSkaterScreen';
