export { ManagedCircularListScreen as default } from '@/features/circulars/screens/ManagedCircularListScreen';
