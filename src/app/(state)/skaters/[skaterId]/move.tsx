export { MoveSkaterScreen as default } from '@/features/skaterProfile/screens/MoveSkaterScreen';
