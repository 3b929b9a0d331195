export { CircularListScreen as default } from '@/features/circulars/screens/CircularListScreen';
