export { CorrectSkaterScreen as default } from '@/features/skaterProfile/screens/CorrectSkaterScreen';
