export { CorrectCircularScreen as default } from '@/features/circulars/screens/CorrectCircularScreen';
